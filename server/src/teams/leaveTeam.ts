import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {DatabaseTransaction, Row} from '../db/database';
import {CLOCK_TIMESTAMP, NOW} from '../db/expressions';
import type {Viewer} from '../http/viewer';
import {publishChange} from '../realtime/events';
import {IS_PENDING_REQUEST} from './joinRequestQueries';
import {listEntries} from './leagueEntries';
import {buildMembershipUpdate, listMembers} from './members';
import {publishApprovedTeamsChange, publishTeamChange, queueTeamNotifications} from './teamEvents';

/** A registration with games stays approved, because only an admin can forfeit those games. */
async function withdrawRegistrationsWithoutGames(trx: DatabaseTransaction, team: Row<'teams'>) {
  const entries = await listEntries(trx, {teamIds: [team.id]});
  for (const {registrationId, leagueId, hasGames} of entries.filter(isActiveEntry)) {
    if (registrationId && !hasGames) {
      await trx
        .updateTable('registrations')
        .set({status: 'withdrawn'})
        .where('id', '=', registrationId)
        .execute();
    }
    await publishApprovedTeamsChange(trx, team.schoolId, leagueId);
  }
}

async function deleteEmptyTeam(trx: DatabaseTransaction, team: Row<'teams'>): Promise<void> {
  await withdrawRegistrationsWithoutGames(trx, team);
  await trx
    .updateTable('teams')
    .set({deletedAt: NOW, formingLeagueId: null, openToRequests: false})
    .where('id', '=', team.id)
    .execute();
  await trx.deleteFrom('channels').where('teamId', '=', team.id).execute();
  const cancelledRequests = await trx
    .updateTable('joinRequests')
    .set({status: 'cancelled'})
    .where('teamId', '=', team.id)
    .where(IS_PENDING_REQUEST)
    .returning('userId')
    .execute();
  const userIds = cancelledRequests.map(request => request.userId);
  await publishChange(trx, {userIds}, [{type: 'JoinRequests'}]);
}

export async function promoteToCaptain(
  trx: DatabaseTransaction,
  team: Row<'teams'>,
  userId: string,
): Promise<void> {
  await buildMembershipUpdate(trx, team.id, userId).set({role: 'captain'}).execute();
  await queueTeamNotifications(trx, team, [
    {text: `You're now a captain of ${team.name}.`, audience: {userIds: [userId]}},
  ]);
}

/** Ends a membership. A team left without a captain gets one, and an empty team is deleted. */
export async function endMembership(
  trx: DatabaseTransaction,
  team: Row<'teams'>,
  userId: string,
): Promise<void> {
  await buildMembershipUpdate(trx, team.id, userId).set({leftAt: CLOCK_TIMESTAMP}).execute();
  await publishTeamChange(trx, team, [userId]);

  const members = await listMembers(trx, team.id);
  const [longestServing] = members;
  if (!longestServing) {
    await deleteEmptyTeam(trx, team);
  } else if (!members.some(member => member.role === 'captain')) {
    await promoteToCaptain(trx, team, longestServing.userId);
  }
}

/** Ends every current membership of the viewer. `trx` must hold the school lock. */
export async function leaveAllTeams(trx: DatabaseTransaction, viewer: Viewer): Promise<void> {
  const teams = await trx
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .selectAll('teams')
    .where('userId', '=', viewer.userId)
    .where('leftAt', 'is', null)
    .execute();
  for (const team of teams) {
    await endMembership(trx, team, viewer.userId);
  }
}

import {describeConflicts} from '@pinnie/contract/leagueEntries';
import {hasBegun} from '@pinnie/contract/outcomes';
import type {Registration} from '@pinnie/contract/registrations';
import type {RosterConflict} from '@pinnie/contract/teams';
import type {Database, DatabaseTransaction} from '../db/database';
import {deactivateFreeAgentPosts} from '../free-agents/freeAgentPosts';
import {listLeagueGames} from '../games/queries';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {runWithSchoolLock} from '../schools/scope';
import {listRosterConflicts} from '../teams/entryDetails';
import {stopForming} from '../teams/forming';
import {listCaptainIds, listMemberIds} from '../teams/members';
import {publishApprovedTeamsChange, queueTeamNotifications} from '../teams/teamEvents';
import {assertEligible} from './eligibility';
import {
  assertCanDecide,
  assertTeamsEditable,
  lockRegistration,
  saveRegistrationStatus,
  type RegistrationContext,
} from './registrationStatus';

async function assertApprovable(
  trx: DatabaseTransaction,
  viewer: Viewer,
  {registration, league, team}: RegistrationContext,
): Promise<void> {
  assertTeamsEditable(league);
  if (league.status === 'draft') {
    throw new RuleError(`${league.name} is a draft. Open registration before you approve a team.`);
  }
  if (registration.status === 'withdrawn') {
    throw new RuleError(`${team.name} has withdrawn from ${league.name}.`);
  }
  await assertEligible(trx, team, league);
  if (league.type === 'tournament') {
    const games = await listLeagueGames(trx, viewer, league.id);
    if (games.some(hasBegun)) {
      throw new RuleError("The bracket has begun, so it can't take another team.");
    }
  }
}

/** Queues one notification per conflict, so that each is deleted with the account that it names. */
async function rejectForConflicts(
  trx: DatabaseTransaction,
  context: RegistrationContext,
  conflicts: RosterConflict[],
): Promise<Registration> {
  const {league, team} = context;
  await queueTeamNotifications(
    trx,
    team,
    conflicts.map(conflict => ({
      text: `${team.name} wasn't approved for ${league.name}. ${describeConflicts([conflict])}`,
      audience: {userIds: listCaptainIds(team)},
      leagueId: league.id,
      namedUserId: conflict.userId,
    })),
  );
  return saveRegistrationStatus(trx, context, 'rejected');
}

async function saveApproval(
  trx: DatabaseTransaction,
  context: RegistrationContext,
): Promise<Registration> {
  const {league, team} = context;
  if (team.formingLeagueId === league.id) {
    await stopForming(trx, team);
  }
  await deactivateFreeAgentPosts(trx, team.schoolId, {
    userIds: listMemberIds(team),
    leagueIds: [league.id],
  });
  await queueTeamNotifications(trx, team, [
    {
      text: `${team.name} is approved for ${league.name}.`,
      audience: {teamIds: [team.id]},
      leagueId: league.id,
    },
  ]);
  await publishApprovedTeamsChange(trx, team.schoolId, league.id);
  return saveRegistrationStatus(trx, context, 'approved');
}

/** Approves a pending or rejected registration. A roster conflict rejects it instead. */
export async function approveRegistration(
  db: Database,
  viewer: Viewer,
  registrationId: string,
): Promise<Registration> {
  const decision = await runWithSchoolLock(db, viewer, async trx => {
    const context = await lockRegistration(trx, viewer, registrationId);
    assertCanDecide(viewer);
    if (context.registration.status === 'approved') {
      return {registration: context.registration, conflicts: []};
    }
    await assertApprovable(trx, viewer, context);
    const conflicts = await listRosterConflicts(trx, [registrationId]);
    const registration =
      conflicts.length > 0
        ? await rejectForConflicts(trx, context, conflicts)
        : await saveApproval(trx, context);
    return {registration, conflicts};
  });
  // Thrown after the commit, because an error inside the transaction would roll back the rejection.
  if (decision.conflicts.length > 0) {
    throw new RuleError(`Registration rejected. ${describeConflicts(decision.conflicts)}`);
  }
  return decision.registration;
}

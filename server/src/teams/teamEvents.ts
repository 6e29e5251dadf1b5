import type {Resource} from '@pinnie/contract/resources';
import type {DatabaseTransaction, Row} from '../db/database';
import {queueNotifications} from '../notifications/queueNotifications';
import type {NotificationDraft} from '../notifications/recipients';
import {publishChange} from '../realtime/events';
import {listEntries} from './leagueEntries';
import {listMembers} from './members';

type TeamReference = Pick<Row<'teams'>, 'id' | 'name' | 'schoolId'>;
export type TeamNotification = Pick<
  NotificationDraft,
  'text' | 'audience' | 'namedUserId' | 'leagueId'
>;

/** Queues `team` notifications that open the team. */
export function queueTeamNotifications(
  trx: DatabaseTransaction,
  team: TeamReference,
  notifications: TeamNotification[],
): Promise<void> {
  return queueNotifications(
    trx,
    notifications.map(fields => ({kind: 'team', topic: team.name, teamId: team.id, ...fields})),
  );
}

/**
 * Invalidates the team and its leagues' team lists for the school, and the data that depends on
 * membership for its current members and `formerMemberIds`.
 */
export async function publishTeamChange(
  trx: DatabaseTransaction,
  {id, schoolId}: TeamReference,
  formerMemberIds: string[] = [],
): Promise<void> {
  const entries = await listEntries(trx, {teamIds: [id]});
  await publishChange(trx, {schoolId}, [
    {type: 'Team', id},
    ...entries
      .filter(entry => entry.leagueStatus !== 'completed')
      .map((entry): Resource => ({type: 'Registrations', id: entry.leagueId})),
  ]);
  const memberIds = (await listMembers(trx, id)).map(member => member.userId);
  await publishChange(trx, {userIds: [...memberIds, ...formerMemberIds]}, [
    {type: 'Me'},
    {type: 'TeamList'},
    {type: 'JoinRequests'},
    {type: 'Channels'},
  ]);
}

/** Invalidates the league's team count and tables after a change to its approved teams. */
export function publishApprovedTeamsChange(
  trx: DatabaseTransaction,
  schoolId: string,
  leagueId: string,
): Promise<void> {
  return publishChange(trx, {schoolId}, [
    {type: 'LeagueList'},
    {type: 'League', id: leagueId},
    {type: 'LeagueGames', id: leagueId},
  ]);
}

import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {PendingJoinRequest} from '@pinnie/contract/teams';
import {uniq} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {matchAnyRow} from '../db/expressions';
import type {Viewer} from '../http/viewer';
import {filterVisibleEntries, listEntries} from './leagueEntries';

export const JOIN_REQUEST_COLUMNS = [
  'joinRequests.id',
  'teamId',
  'userId',
  'direction',
  'status',
  'joinRequests.createdAt',
] as const;

/** A literal, because a generic plan cannot match a parameter to the partial index. */
export const IS_PENDING_REQUEST = sql<boolean>`join_requests.status = 'pending'`;

export function selectJoinRequests(db: Database, {schoolId}: Viewer) {
  return db
    .selectFrom('joinRequests')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(JOIN_REQUEST_COLUMNS)
    .where('teams.schoolId', '=', schoolId);
}

/** Lists the pending requests about the viewer or a team that the viewer captains, oldest first. */
export async function listPendingJoinRequests(
  db: Database,
  viewer: Viewer,
): Promise<PendingJoinRequest[]> {
  const anyCaptainedTeam = matchAnyRow(sql`
    select team_id from team_members
    where user_id = ${viewer.userId} and role = 'captain' and left_at is null
  `);
  const requests = await selectJoinRequests(db, viewer)
    .innerJoin('users', 'users.id', 'userId')
    .select(['teams.name as teamName', 'displayName', 'photoUrl'])
    .where(IS_PENDING_REQUEST)
    .where(eb => eb('userId', '=', viewer.userId).or('teamId', '=', anyCaptainedTeam))
    .orderBy('joinRequests.createdAt')
    .execute();
  const teamIds = uniq(requests.map(request => request.teamId));
  const entries = filterVisibleEntries(await listEntries(db, {teamIds}), viewer);
  return requests.map(request => ({
    ...request,
    leagueNames: entries
      .filter(entry => entry.teamId === request.teamId && isActiveEntry(entry))
      .map(entry => entry.leagueName),
  }));
}

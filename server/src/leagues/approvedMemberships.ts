import {sql} from 'kysely';
import type {Database} from '../db/database';
import {matchAny, ROW_COUNT} from '../db/expressions';

/** Selects one row for each current member of each approved team. */
export function selectApprovedMemberships(db: Database) {
  return db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .innerJoin('registrations', 'registrations.teamId', 'teams.id')
    .select(['userId', 'leagueId', 'teams.id as teamId', 'teams.name as teamName'])
    .where('leftAt', 'is', null)
    .where('registrations.status', '=', 'approved');
}

/** Finds the approved team that `userId` is on in one of `leagueIds`. */
export function findApprovedMembership(db: Database, userId: string, leagueIds: string[]) {
  return selectApprovedMemberships(db)
    .innerJoin('leagues', 'leagues.id', 'registrations.leagueId')
    .select('leagues.name as leagueName')
    .where('userId', '=', userId)
    .where('leagueId', '=', matchAny(leagueIds))
    .executeTakeFirst();
}

/** Finds a player on several of the league's approved teams, which only a completed league allows. */
export function findSharedPlayer(db: Database, leagueId: string) {
  return db
    .selectFrom(selectApprovedMemberships(db).where('leagueId', '=', leagueId).as('memberships'))
    .innerJoin('users', 'users.id', 'userId')
    .select(['displayName', sql<string[]>`array_agg(team_name order by team_name)`.as('teamNames')])
    .groupBy('users.id')
    .having(ROW_COUNT, '>', 1)
    .limit(1)
    .executeTakeFirst();
}

import type {PlayoffField} from '@pinnie/contract/brackets';
import {orderBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database, Row} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {RuleError} from '../http/errors';
import {requireLeague, type Scope} from '../schools/scope';
import {getStandings} from '../standings/getStandings';
import {listEligibleTeams} from './eligibleTeams';

export function assertLeagueHasStandings(league: Row<'leagues'>): void {
  if (league.type === 'tournament') {
    throw new RuleError(
      "Playoffs are seeded from a league's standings, and a tournament has none.",
    );
  }
}

/** Lists the tournaments that were created from `league`, each with its teams, best seed first. */
export function listPlayoffs(db: Database, league: Row<'leagues'>) {
  return db
    .selectFrom('leagues')
    .select([
      'id',
      'name',
      sql<string[]>`array(
        select team_id from registrations
        where league_id = leagues.id and status = 'approved'
        order by seed
      )`.as('teamIds'),
    ])
    .where('schoolId', '=', league.schoolId)
    .where('parentLeagueId', '=', league.id)
    .orderBy('createdAt')
    .execute();
}

export async function getPlayoffField(
  db: Database,
  scope: Scope,
  leagueId: string,
): Promise<PlayoffField> {
  const league = await requireLeague(db, scope, leagueId);
  assertLeagueHasStandings(league);
  const [standings, eligibleTeams, playoffs, {unscoredGameCount}] = await Promise.all([
    getStandings(db, scope, leagueId),
    listEligibleTeams(db, leagueId),
    listPlayoffs(db, league),
    db
      .selectFrom('games')
      .select(ROW_COUNT.as('unscoredGameCount'))
      .where('leagueId', '=', leagueId)
      .where('status', 'in', ['scheduled', 'live'])
      .executeTakeFirstOrThrow(),
  ]);
  const eligibleIds = new Set(eligibleTeams.map(team => team.teamId));
  const seededIds = new Set(playoffs.flatMap(tournament => tournament.teamIds));
  return {
    // Divisions can differ in size, so teams of equal rank are compared by points per game.
    teams: orderBy(
      standings.filter(({teamId}) => eligibleIds.has(teamId) && !seededIds.has(teamId)),
      ['rank', row => row.pts / Math.max(row.gp, 1), 'diff'],
      ['asc', 'desc', 'desc'],
    ),
    unscoredGameCount,
    existingPlayoffs: playoffs.map(({id, name}) => ({id, name})),
  };
}

import type {PlayoffField} from '@pinnie/contract/brackets';
import type {Standing} from '@pinnie/contract/standings';
import {groupBy, orderBy} from 'es-toolkit';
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
export function listPlayoffSeedings(db: Database, league: Row<'leagues'>) {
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

/**
 * Lists each division's best row, then each second best, and so on. Divisions can differ in size, so
 * rows of the same position are compared by points per game.
 */
function interleaveDivisions(standings: Standing[]): Standing[] {
  const divisions = Object.values(groupBy(standings, row => row.divisionId ?? 'none'));
  const entries = divisions.flatMap(rows => rows.map((row, position) => ({row, position})));
  return orderBy(
    entries,
    ['position', ({row}) => row.pts / Math.max(row.gp, 1), ({row}) => row.diff],
    ['asc', 'desc', 'desc'],
  ).map(entry => entry.row);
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
    listPlayoffSeedings(db, league),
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
    teams: interleaveDivisions(
      standings.filter(({teamId}) => eligibleIds.has(teamId) && !seededIds.has(teamId)),
    ),
    unscoredGameCount,
    existingPlayoffs: playoffs.map(({id, name}) => ({id, name})),
  };
}

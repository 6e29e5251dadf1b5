import type {Game} from '@pinnie/contract/games';
import {listTeamIds} from '@pinnie/contract/outcomes';
import type {PlannedGame, RoundRobinRequest, SchedulePreview} from '@pinnie/contract/scheduling';
import {groupBy, sortBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database, Row} from '../db/database';
import {publishScheduleChange} from '../games/gameEvents';
import {draftPostedNotification} from '../games/gameNotifications';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {assertGamesFit} from '../leagues/gameEditRules';
import {setLeagueStatus} from '../leagues/leagueStatus';
import {queueNotifications} from '../notifications/queueNotifications';
import {lockLeague, requireLeague, runWithSchoolLock, type Scope} from '../schools/scope';
import {listEligibleTeams} from './eligibleTeams';
import {
  assertGameCountAllowed,
  assertLeagueAcceptsGames,
  assertNotificationCountAllowed,
} from './leagueRules';
import {omitStoredGames, pairTeams} from './pairTeams';
import {previewPlan} from './previewPlan';
import {listGamesById} from './queries';
import {acceptPlan, buildSchedulePlan, loadPlanContext, type SchedulePlan} from './schedulePlan';

/** Lists the games of each division's round robin that the league does not have yet, by round. */
async function listMissingGames(
  db: Database,
  leagueId: string,
  request: RoundRobinRequest,
): Promise<PlannedGame[]> {
  const teams = await listEligibleTeams(db, leagueId);
  if (teams.length < 2) {
    throw new RuleError('A schedule needs at least 2 approved teams.');
  }
  const divisions = Object.values(groupBy(teams, team => team.divisionId ?? 'none'));
  const [unpairedTeam] = divisions.find(division => division.length === 1) ?? [];
  if (unpairedTeam) {
    throw new RuleError(
      `${unpairedTeam.teamName} would have nobody to play. Put it in a division with other teams first.`,
    );
  }

  const plannedGames = divisions
    .flatMap(division => pairTeams(division, request))
    .map(({round, home, away}) => ({
      round,
      roundName: `Round ${round}`,
      homeTeamId: home.teamId,
      homeName: home.teamName,
      awayTeamId: away.teamId,
      awayName: away.teamName,
    }));
  const storedGames = await db
    .selectFrom('games')
    .select(['homeTeamId', 'awayTeamId'])
    .where('leagueId', '=', leagueId)
    .execute();
  const missingGames = omitStoredGames(plannedGames, storedGames);
  assertGameCountAllowed(storedGames.length + missingGames.length);
  await assertNotificationCountAllowed(db, missingGames);
  return sortBy(missingGames, ['round']);
}

async function planRoundRobin(
  db: Database,
  scope: Scope,
  league: Row<'leagues'>,
  request: RoundRobinRequest,
): Promise<SchedulePlan> {
  assertLeagueAcceptsGames(league);
  // Publishing applies `gameMinutes` to the stored games too, which must not overlap as a result.
  const {gameMinutes = league.gameMinutes} = request;
  await assertGamesFit(db, {before: league, after: {...league, gameMinutes}});
  const games = await listMissingGames(db, league.id, request);
  const context = await loadPlanContext(db, scope, league, request);
  return buildSchedulePlan(
    context,
    games.map(game => ({game, slot: context.allocator.allocateSlot(listTeamIds(game))})),
  );
}

async function insertGames(db: Database, leagueId: string, {games}: SchedulePlan) {
  const {rows} = await sql<{id: string}>`
    insert into games (league_id, round, home_team_id, away_team_id, starts_at, venue)
    select ${leagueId}, * from json_to_recordset(${JSON.stringify(games)}) as (
      round integer, "homeTeamId" uuid, "awayTeamId" uuid, "startsAt" timestamptz, venue text
    )
    returning id
  `.execute(db);
  return rows.map(row => row.id);
}

export async function previewRoundRobin(
  db: Database,
  scope: Scope,
  leagueId: string,
  request: RoundRobinRequest,
): Promise<SchedulePreview> {
  const league = await requireLeague(db, scope, leagueId);
  return previewPlan(db, await planRoundRobin(db, scope, league, request));
}

/** Adds the games that the round robin lacks, makes the league active, and returns those games. */
export function publishRoundRobin(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  request: RoundRobinRequest,
): Promise<Game[]> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await lockLeague(trx, viewer, leagueId);
    const plan = await planRoundRobin(trx, viewer, league, request);
    await acceptPlan(trx, league, plan);
    await setLeagueStatus(trx, league, 'active');

    const games = await listGamesById(trx, viewer, await insertGames(trx, leagueId, plan));
    await queueNotifications(
      trx,
      games.map(game => draftPostedNotification(game)),
      `New games are posted in ${league.name}`,
    );
    await publishScheduleChange(trx, viewer.schoolId, leagueId);
    return games;
  });
}

import type {Leaderboard, LeagueStats, TeamStats} from '@pinnie/contract/stats';
import {groupBy} from 'es-toolkit';
import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../db/database';
import {NotFoundError} from '../http/errors';
import {isLeagueVisible, type Scope} from '../schools/scope';
import {getTeamGame} from '../standings/rankTeams';
import {compareNames} from '../utils/compareNames';
import {GAMES_PLAYED, selectCountedStatLines, selectFinalGames, STAT_TOTAL} from './queries';
import {rankLeaders} from './rankLeaders';
import {computeFigure, computeFiguresByKey, summarizeScoring, sumTotals} from './statFigures';

type LeagueTotals = Awaited<ReturnType<typeof loadLeagueTotals>>;

/** Reads everything in one statement, hence from one snapshot. */
function loadLeagueTotals(db: Database, scope: Scope, leagueId: string) {
  const statLines = selectCountedStatLines(db).where('leagueId', '=', leagueId);
  const totals = statLines
    .select(['teamId', 'userId', 'key', STAT_TOTAL.as('total')])
    .where('value', '>', 0)
    .groupBy(['teamId', 'userId', 'key']);
  const players = statLines
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select([
      'users.id as userId',
      'displayName',
      'photoUrl',
      sql<string>`(array_agg(teams.name order by starts_at desc))[1]`.as('teamName'),
      GAMES_PLAYED.as('gamesPlayed'),
    ])
    .groupBy('users.id');
  const teams = db
    .selectFrom('registrations')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['teamId', 'name as teamName'])
    .where('leagueId', '=', leagueId);

  return db
    .selectFrom('leagues')
    .innerJoin('sports', 'sports.id', 'sportId')
    .select([
      'statKeys',
      jsonArrayFrom(totals).as('totals'),
      jsonArrayFrom(players).as('players'),
      jsonArrayFrom(teams).as('teams'),
      jsonArrayFrom(selectFinalGames(db, leagueId)).as('games'),
    ])
    .where('leagues.id', '=', leagueId)
    .where(isLeagueVisible(scope))
    .executeTakeFirstOrThrow(() => new NotFoundError('league'));
}

function computeLeaderboards({statKeys, totals, players}: LeagueTotals): Leaderboard[] {
  const totalsByPlayer = groupBy(totals, row => row.userId ?? '');
  return statKeys.map(key => {
    const figures = players.map(player => ({
      ...player,
      ...computeFigure(sumTotals(totalsByPlayer[player.userId] ?? [], key), player.gamesPlayed),
    }));
    return {key, total: rankLeaders(figures, 'total'), perGame: rankLeaders(figures, 'perGame')};
  });
}

function computeTeamStats({statKeys, totals, teams, games}: LeagueTotals): TeamStats[] {
  const totalsByTeam = groupBy(totals, row => row.teamId);
  const homeGames = groupBy(games, game => game.homeTeamId);
  const awayGames = groupBy(games, game => game.awayTeamId);
  return teams
    .map(({teamId, teamName}) => {
      const teamGames = [...(homeGames[teamId] ?? []), ...(awayGames[teamId] ?? [])];
      return {
        teamId,
        teamName,
        ...summarizeScoring(teamGames.map(game => getTeamGame(game, teamId))),
        stats: computeFiguresByKey(statKeys, totalsByTeam[teamId] ?? [], teamGames.length),
      };
    })
    .filter(team => team.gamesPlayed > 0)
    .sort((first, second) => compareNames(first.teamName, second.teamName));
}

export async function getLeagueStats(
  db: Database,
  scope: Scope,
  leagueId: string,
): Promise<LeagueStats> {
  const leagueTotals = await loadLeagueTotals(db, scope, leagueId);
  return {leaderboards: computeLeaderboards(leagueTotals), teams: computeTeamStats(leagueTotals)};
}

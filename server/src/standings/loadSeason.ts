import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../db/database';
import {NotFoundError} from '../http/errors';
import {isLeagueVisible, type Scope} from '../schools/scope';
import type {PlayedGame, Season} from './computeStandings';

/** Approved teams, and withdrawn teams that have games. */
function selectRankedTeams(db: Database, leagueId: string) {
  return db
    .selectFrom('registrations')
    .innerJoin('teams', 'teams.id', 'registrations.teamId')
    .leftJoin('divisions', 'divisions.id', 'registrations.divisionId')
    .select([
      'teamId',
      'teams.name as teamName',
      'divisionId',
      'divisions.name as divisionName',
      sql<boolean>`registrations.status = 'withdrawn'`.as('withdrawn'),
    ])
    .where('registrations.leagueId', '=', leagueId)
    .where(
      sql<boolean>`(registrations.status = 'approved' or registrations.status = 'withdrawn' and exists (
        select from games
        where games.league_id = registrations.league_id and team_id in (home_team_id, away_team_id)
      ))`,
    );
}

type PlayedGameTuple = [
  homeTeamId: string,
  awayTeamId: string,
  homeScore: number,
  awayScore: number,
  forfeitTeamIds: string[] | null,
  playedAtMs: number,
];

/** Tuples, because building and parsing a JSON object for each game dominated the read. */
function selectPlayedGames(leagueId: string, excludedGameId: string | null) {
  return sql<PlayedGameTuple[]>`(
    select coalesce(json_agg(json_build_array(
      home_team_id, away_team_id, home_score, away_score, nullif(forfeit_team_ids, '{}'),
      (date_part('epoch', least(starts_at, updated_at)) * 1000)::bigint
    )), '[]')
    from games
    where league_id = ${leagueId} and status in ('final', 'forfeit')
      and id is distinct from ${excludedGameId}
  )`;
}

function convertToPlayedGame(tuple: PlayedGameTuple): PlayedGame {
  const [homeTeamId, awayTeamId, homeScore, awayScore, forfeitTeamIds, playedAtMs] = tuple;
  return {
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
    forfeitTeamIds: forfeitTeamIds ?? [],
    playedAtMs,
  };
}

/** Reads everything that the standings depend on in one statement, hence from one snapshot. */
export async function loadSeason(
  db: Database,
  scope: Scope,
  leagueId: string,
  excludedGameId: string | null = null,
): Promise<Season> {
  const season = await db
    .selectFrom('leagues')
    .innerJoin('schools', 'schools.id', 'leagues.schoolId')
    .select([
      'pointsWin',
      'pointsTie',
      'pointsLoss',
      'timeZone',
      jsonArrayFrom(selectRankedTeams(db, leagueId)).as('teams'),
      selectPlayedGames(leagueId, excludedGameId).as('games'),
    ])
    .where('leagues.id', '=', leagueId)
    .where(isLeagueVisible(scope))
    .executeTakeFirstOrThrow(() => new NotFoundError('league'));
  return {...season, games: season.games.map(convertToPlayedGame)};
}

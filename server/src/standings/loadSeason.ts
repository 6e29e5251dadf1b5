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

function selectPlayedGames(db: Database, leagueId: string, excludedGameId: string | null) {
  return db
    .selectFrom('games')
    .select([
      'homeTeamId',
      'awayTeamId',
      'homeScore',
      'awayScore',
      'forfeitTeamIds',
      sql<number>`date_part('epoch', least(starts_at, updated_at)) * 1000`.as('playedAtMs'),
    ])
    .where('leagueId', '=', leagueId)
    .where('games.status', 'in', ['final', 'forfeit'])
    .where('games.id', 'is distinct from', excludedGameId)
    .$narrowType<PlayedGame>();
}

/** Reads everything that the standings depend on in one statement, hence from one snapshot. */
export function loadSeason(
  db: Database,
  scope: Scope,
  leagueId: string,
  excludedGameId: string | null = null,
): Promise<Season> {
  return db
    .selectFrom('leagues')
    .innerJoin('schools', 'schools.id', 'leagues.schoolId')
    .select([
      'pointsWin',
      'pointsTie',
      'pointsLoss',
      'timeZone',
      jsonArrayFrom(selectRankedTeams(db, leagueId)).as('teams'),
      jsonArrayFrom(selectPlayedGames(db, leagueId, excludedGameId)).as('games'),
    ])
    .where('leagues.id', '=', leagueId)
    .where(isLeagueVisible(scope))
    .executeTakeFirstOrThrow(() => new NotFoundError('league'));
}

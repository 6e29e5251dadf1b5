import {sql} from 'kysely';
import type {Database, Row} from '../db/database';
import {matchAnyRow} from '../db/expressions';
import {selectGames} from '../games/queries';
import {NotFoundError} from '../http/errors';
import type {Scope} from '../schools/scope';
import type {ResultContext} from './planResult';

/** The game and the games that lead from it to the final. */
function selectPathToFinal(gameId: string) {
  return sql`
    with recursive path (id) as (
      select ${gameId}::uuid
      union all
      select (select next_game_id from games where games.id = path.id) from path where id is not null
    )
    select id from path
  `;
}

async function listWithdrawnTeamIds(db: Database, leagueId: string): Promise<string[]> {
  const registrations = await db
    .selectFrom('registrations')
    .select('teamId')
    .where('leagueId', '=', leagueId)
    .where('status', '=', 'withdrawn')
    .execute();
  return registrations.map(registration => registration.teamId);
}

export async function loadResultContext(
  db: Database,
  scope: Scope,
  league: Row<'leagues'>,
  gameId: string,
): Promise<ResultContext> {
  const isTournament = league.type === 'tournament';
  const games = await selectGames(db, scope)
    .where('games.id', '=', isTournament ? matchAnyRow(selectPathToFinal(gameId)) : gameId)
    .execute();
  const gamesById = new Map(games.map(game => [game.id, game]));
  const game = gamesById.get(gameId);
  if (!game) {
    throw new NotFoundError('game');
  }
  return {
    game,
    gamesById,
    withdrawnTeamIds: new Set(isTournament ? await listWithdrawnTeamIds(db, league.id) : []),
  };
}

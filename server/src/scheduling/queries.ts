import type {Game} from '@pinnie/contract/games';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import {presentGame, type GameRow} from '../games/presentGame';
import {selectGames} from '../games/queries';
import {NotFoundError} from '../http/errors';
import type {Scope} from '../schools/scope';

export interface GameWithDuration extends GameRow {
  gameMinutes: number;
}

export function selectGamesWithDuration(db: Database, scope: Scope) {
  return selectGames(db, scope).select('gameMinutes');
}

export function getGameWithDuration(
  db: Database,
  scope: Scope,
  gameId: string,
): Promise<GameWithDuration> {
  return selectGamesWithDuration(db, scope)
    .where('games.id', '=', gameId)
    .executeTakeFirstOrThrow(() => new NotFoundError('game'));
}

/** Ordered by start time. */
export async function listGamesById(
  db: Database,
  scope: Scope,
  gameIds: string[],
): Promise<Game[]> {
  const rows = await selectGames(db, scope)
    .where('games.id', '=', matchAny(gameIds))
    .orderBy('startsAt')
    .orderBy('venue')
    .execute();
  return rows.map(presentGame);
}

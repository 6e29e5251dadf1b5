import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import {orderBy} from 'es-toolkit/array/orderBy';

/** Returns the games that have a result, latest first. A bracket game may have no `startsAt`. */
export function listLatestResults(games: Game[]): Game[] {
  return orderBy(games.filter(hasResult), [game => game.startsAt ?? game.updatedAt], ['desc']);
}

import {hasBegun, hasResult, type Outcome} from '@pinnie/contract/outcomes';
import type {GameHistoryEntry} from '@pinnie/contract/results';
import type {GameChange} from '../brackets/advanceWinner';
import type {Database} from '../db/database';
import {pickOutcome} from '../games/outcomes';

function classifyChange(from: Outcome, to: Outcome): GameHistoryEntry['action'] {
  if (to.status === 'scheduled' || (hasResult(from) && !hasResult(to))) {
    return 'reopened';
  }
  return hasResult(from) ? 'corrected' : 'entered';
}

/** Builds a row for each change of outcome. `changes[0]` is the game that the admin edited. */
export function buildHistoryRows(changes: GameChange[], actorId: string) {
  return changes
    .filter(({before, after}) => hasBegun(before) || hasBegun(after))
    .map(({before, after}, index) => ({
      gameId: before.id,
      gameVersion: before.version + 1,
      actorId,
      action: index > 0 && hasBegun(before) ? ('reset' as const) : classifyChange(before, after),
      fromOutcome: pickOutcome(before),
      toOutcome: pickOutcome(after),
    }));
}

/** Newest first. */
export function listHistory(
  db: Database,
  gameId: string,
): Promise<(GameHistoryEntry & {gameVersion: number})[]> {
  return db
    .selectFrom('gameHistory')
    .leftJoin('users', 'users.id', 'actorId')
    .select([
      'gameHistory.id',
      'gameVersion',
      'action',
      'displayName as actorName',
      'fromOutcome as from',
      'toOutcome as to',
      'gameHistory.createdAt',
    ])
    .where('gameId', '=', gameId)
    .orderBy('gameVersion', 'desc')
    .execute();
}

import {hasBegun} from '@pinnie/contract/outcomes';
import type {UpdateGameRequest} from '@pinnie/contract/scheduling';
import type {ScheduleChangeKind} from '../games/gameNotifications';
import {RuleError} from '../http/errors';
import type {GameWithDuration} from './queries';

export interface GameUpdate {
  kind: ScheduleChangeKind;
  /** The game as it will be stored. */
  game: GameWithDuration;
}

function assertStatusChangeAllowed(game: GameWithDuration, {status}: UpdateGameRequest): void {
  if (status && hasBegun(game)) {
    const obstacle = game.status === 'live' ? 'a running score' : 'a result';
    const action = status === 'cancelled' ? 'cancel it' : 'schedule it again';
    throw new RuleError(`This game has ${obstacle}. Reopen it before you ${action}.`);
  }
}

function getChangeKind(before: GameWithDuration, after: GameWithDuration, isMoved: boolean) {
  if (after.status === 'cancelled') {
    return 'cancelled';
  }
  if (before.status === 'cancelled') {
    return 'rescheduled';
  }
  return isMoved ? 'moved' : 'scheduled';
}

/**
 * Applies `request` to `game` at the ISO time `now`; returns null if it is already stored. A new
 * time or venue schedules a cancelled game again, unless `request.status` says otherwise.
 */
export function planGameUpdate(
  game: GameWithDuration,
  request: UpdateGameRequest,
  now: string,
): GameUpdate | null {
  assertStatusChangeAllowed(game, request);
  const slot = {startsAt: request.startsAt ?? game.startsAt, venue: request.venue ?? game.venue};
  const changedFields = (['startsAt', 'venue'] as const).filter(key => slot[key] !== game[key]);
  const isRescheduled = game.status === 'cancelled' && changedFields.length > 0;
  const status = request.status ?? (isRescheduled ? 'scheduled' : game.status);
  if (status === game.status && changedFields.length === 0) {
    return null;
  }

  // A bracket game's first time or venue replaces nothing, so it is not a move.
  const isMoved = changedFields.some(key => game[key] !== null);
  const updatedGame = {
    ...game,
    ...slot,
    status,
    movedAt: isMoved ? now : game.movedAt,
    changeReason: request.reason || null,
    version: status === game.status ? game.version : game.version + 1,
    // Standings date a result that was entered early by `updatedAt`.
    updatedAt: hasBegun(game) ? game.updatedAt : now,
  };
  return {kind: getChangeKind(game, updatedGame, isMoved), game: updatedGame};
}

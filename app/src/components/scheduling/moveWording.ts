import type {Game} from '@pinnie/contract/games';

/** Names what choosing a time and venue does to `game`. */
export function getMoveWording({status, startsAt}: Game) {
  if (status === 'cancelled') {
    return {actionLabel: 'Reschedule game', successMessage: 'Rescheduled the game.'};
  }
  return startsAt === null
    ? {actionLabel: 'Set time and venue', successMessage: 'Scheduled the game.'}
    : {actionLabel: 'Move game', successMessage: 'Moved the game.'};
}

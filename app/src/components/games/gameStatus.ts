import type {Game} from '@pinnie/contract/games';
import {canTakeResult, hasResult, listTeamIds} from '@pinnie/contract/outcomes';
import type {BadgeProps} from '../Badge';

const STATUS_BADGES = {
  live: {label: 'Live', tone: 'danger'},
  final: {label: 'Final', tone: 'win'},
  forfeit: {label: 'Forfeit', tone: 'win'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
} as const;

/** Returns null for a game that is simply upcoming. */
export function getStatusBadge(game: Game, now: number): Required<BadgeProps> | null {
  if (game.status !== 'scheduled') {
    return STATUS_BADGES[game.status];
  }
  if (game.startsAt && Date.parse(game.startsAt) < now && listTeamIds(game).length === 2) {
    return {label: 'Awaiting score', tone: 'warning'};
  }
  return game.movedAt ? {label: 'Moved', tone: 'warning'} : null;
}

export function getScoreActionLabel(game: Game): string {
  if (hasResult(game)) {
    return 'Correct result';
  }
  return game.status === 'live' ? 'Update score' : 'Enter score';
}

export function canTakeStats(game: Game): boolean {
  return canTakeResult(game) && game.status !== 'forfeit';
}

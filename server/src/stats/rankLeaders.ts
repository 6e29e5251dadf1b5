import {LIMITS} from '@pinnie/contract/limits';
import type {StatFigure, StatLeader} from '@pinnie/contract/stats';
import {compareNames} from '../utils/compareNames';

/** Returns the top players by `measure`. A player whose total is 0 is not ranked. */
export function rankLeaders(
  players: Omit<StatLeader, 'rank'>[],
  measure: keyof StatFigure,
): StatLeader[] {
  const leaders = players
    .filter(player => player.total > 0)
    .toSorted(
      (first, second) =>
        second[measure] - first[measure] ||
        compareNames(first.displayName, second.displayName) ||
        first.userId.localeCompare(second.userId),
    )
    .slice(0, LIMITS.playersPerLeaderboard);
  return leaders.map(leader => ({
    ...leader,
    rank: leaders.findIndex(other => other[measure] === leader[measure]) + 1,
  }));
}

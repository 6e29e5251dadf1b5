import type {StatFigure, StatLeader} from '@pinnie/contract/stats';

const LEADERBOARD_SIZE = 10;
const nameCollator = new Intl.Collator('en', {sensitivity: 'base'});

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
        nameCollator.compare(first.displayName, second.displayName) ||
        first.userId.localeCompare(second.userId),
    )
    .slice(0, LEADERBOARD_SIZE);
  return leaders.map(leader => ({
    ...leader,
    rank: leaders.findIndex(other => other[measure] === leader[measure]) + 1,
  }));
}

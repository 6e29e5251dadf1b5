import type {ScoringSummary, StatFigure, TeamStats} from '@pinnie/contract/stats';
import {sumBy} from 'es-toolkit';

interface StatTotal {
  key: string;
  total: number;
}

export function sumTotals(totals: StatTotal[], key: string): number {
  return sumBy(totals, row => (row.key === key ? row.total : 0));
}

export function computeFigure(total: number, gamesPlayed: number): StatFigure {
  return {total, perGame: gamesPlayed === 0 ? 0 : total / gamesPlayed};
}

/** Returns one figure per stat key. Totals under a key that the sport has dropped are ignored. */
export function computeFiguresByKey(
  statKeys: string[],
  totals: StatTotal[],
  gamesPlayed: number,
): TeamStats['stats'] {
  return statKeys.map(key => ({key, ...computeFigure(sumTotals(totals, key), gamesPlayed)}));
}

export function summarizeScoring(games: {scored: number; conceded: number}[]): ScoringSummary {
  const totalScored = sumBy(games, game => game.scored);
  const totalConceded = sumBy(games, game => game.conceded);
  return {
    gamesPlayed: games.length,
    scored: computeFigure(totalScored, games.length),
    conceded: computeFigure(totalConceded, games.length),
  };
}

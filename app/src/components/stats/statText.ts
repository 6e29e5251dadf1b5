import type {StatFigure} from '@pinnie/contract/stats';

export type StatMeasure = keyof StatFigure;

/** "7" for a total, "1.4" for a per-game value. */
export function formatFigure(figure: StatFigure, measure: StatMeasure): string {
  return figure[measure].toFixed(measure === 'perGame' ? 1 : 0);
}

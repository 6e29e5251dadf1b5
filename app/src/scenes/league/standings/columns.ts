import type {Standing} from '@pinnie/contract/standings';
import {formatDifference} from '../../../utils/standingsText';

export interface StandingsColumn {
  key: 'gp' | 'w' | 'l' | 't' | 'pf' | 'pa' | 'forfeits' | 'diff' | 'pts';
  heading: string;
  /** Read by screen readers. */
  name: string;
  width: number;
}

const COLUMNS: StandingsColumn[] = [
  {key: 'gp', heading: 'GP', name: 'played', width: 24},
  {key: 'w', heading: 'W', name: 'won', width: 24},
  {key: 'l', heading: 'L', name: 'lost', width: 24},
  {key: 't', heading: 'T', name: 'tied', width: 24},
  {key: 'pf', heading: 'For', name: 'scored', width: 40},
  {key: 'pa', heading: 'Against', name: 'conceded', width: 48},
  {key: 'forfeits', heading: 'Forfeits', name: 'forfeits', width: 52},
  {key: 'diff', heading: 'Diff', name: 'difference', width: 38},
  {key: 'pts', heading: 'Pts', name: 'points', width: 32},
];

// Below this width, in text-scaled points, the team names need the room of the other columns.
const NARROW_WIDTH = 360;

export function listColumns(
  isFull: boolean,
  windowWidth: number,
  fontScale: number,
): StandingsColumn[] {
  const summaryKeys =
    windowWidth / fontScale < NARROW_WIDTH
      ? ['gp', 'diff', 'pts']
      : ['gp', 'w', 'l', 't', 'diff', 'pts'];
  return COLUMNS.filter(column => isFull || summaryKeys.includes(column.key)).map(column => ({
    ...column,
    width: column.width * Math.min(fontScale, 2),
  }));
}

export function formatCell(standing: Standing, {key}: StandingsColumn): string {
  return key === 'diff' ? formatDifference(standing.diff) : String(standing[key]);
}

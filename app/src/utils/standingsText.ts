import type {Standing, Tiebreak} from '@pinnie/contract/standings';
import {localeData} from 'moment';

const TIEBREAK_PHRASES: Record<Tiebreak, string> = {
  headToHead: 'on head-to-head',
  diff: 'on score difference',
  forfeits: 'on fewer forfeits',
  name: 'in alphabetical order',
};

/** "1st", "22nd" */
export function formatOrdinal(rank: number): string {
  return localeData().ordinal(rank);
}

/** "4–1–1": wins, losses and ties. */
export function formatRecord({w, l, t}: Pick<Standing, 'w' | 'l' | 't'>): string {
  return `${w}–${l}–${t}`;
}

/** "+2", "0" or "−2" */
export function formatDifference(difference: number): string {
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}

export function describeTiebreak({
  aheadBy,
  aheadOf,
}: Pick<Standing, 'aheadBy' | 'aheadOf'>): string | null {
  return aheadBy && `Ahead of ${aheadOf} ${TIEBREAK_PHRASES[aheadBy]}`;
}

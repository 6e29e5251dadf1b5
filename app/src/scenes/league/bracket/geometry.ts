import type {Game} from '@pinnie/contract/games';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MATCH_SIZE: Size = {width: 184, height: 102};
export const COLUMN_GAP = 24;
const ROW_GAP = 14;
const MARGIN = 12;

type BracketPosition = Pick<Game, 'round' | 'bracketSlot'>;

export function getColumnX(round: number): number {
  return MARGIN + (round - 1) * (MATCH_SIZE.width + COLUMN_GAP);
}

/** Each game sits midway between the two slots that feed it. */
export function getMatchCenter({round, bracketSlot}: BracketPosition): Point {
  const slotHeight = (MATCH_SIZE.height + ROW_GAP) * 2 ** ((round ?? 1) - 1);
  return {
    x: getColumnX(round ?? 1) + MATCH_SIZE.width / 2,
    y: ((bracketSlot ?? 0) + 0.5) * slotHeight,
  };
}

/** The center of a view of two whole rounds: the game's, and the one before it (or else after it). */
export function getFocusPoint(position: BracketPosition): Point {
  const rightRound = Math.max(2, position.round ?? 1);
  return {x: getColumnX(rightRound) - COLUMN_GAP / 2, y: getMatchCenter(position).y};
}

export function getBracketSize(roundCount: number): Size {
  return {
    width: getColumnX(roundCount) + MATCH_SIZE.width + MARGIN,
    height: (MATCH_SIZE.height + ROW_GAP) * 2 ** (roundCount - 1),
  };
}

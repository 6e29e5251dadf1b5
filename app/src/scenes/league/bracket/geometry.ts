import type {Game} from '@pinnie/contract/games';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MATCH_SIZE: Size = {width: 196, height: 92};
export const COLUMN_GAP = 24;
const ROW_GAP = 20;
const MARGIN = 12;
const HEADING_HEIGHT = 44;

export function getColumnX(round: number): number {
  return MARGIN + (round - 1) * (MATCH_SIZE.width + COLUMN_GAP);
}

/** Each game sits midway between the two slots that feed it. */
export function getMatchCenter({round, bracketSlot}: Pick<Game, 'round' | 'bracketSlot'>): Point {
  const slotHeight = (MATCH_SIZE.height + ROW_GAP) * 2 ** ((round ?? 1) - 1);
  return {
    x: getColumnX(round ?? 1) + MATCH_SIZE.width / 2,
    y: HEADING_HEIGHT + ((bracketSlot ?? 0) + 0.5) * slotHeight,
  };
}

export function getBracketSize(roundCount: number): Size {
  return {
    width: getColumnX(roundCount) + MATCH_SIZE.width + MARGIN,
    height: HEADING_HEIGHT + (MATCH_SIZE.height + ROW_GAP) * 2 ** (roundCount - 1),
  };
}

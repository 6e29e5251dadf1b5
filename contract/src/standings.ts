export type Tiebreak = 'headToHead' | 'diff' | 'forfeits' | 'name';
export type GameResult = 'W' | 'L' | 'T';

export interface Standing {
  teamId: string;
  teamName: string;
  divisionId: string | null;
  divisionName: string | null;
  withdrawn: boolean;
  /** Counts from 1 in each division. */
  rank: number;
  /** Ranks gained (positive) or lost (negative) on the latest game day. */
  movement: number;
  gp: number;
  w: number;
  l: number;
  t: number;
  pts: number;
  pf: number;
  pa: number;
  diff: number;
  forfeits: number;
  /** Points from the games among all teams level with this one. */
  headToHeadPts: number;
  /** The rule that puts this row ahead of the next; null unless they are level on points. */
  aheadBy: Tiebreak | null;
  /** The name of that next team. */
  aheadOf: string | null;
  /** The last five results, oldest first. */
  form: GameResult[];
}

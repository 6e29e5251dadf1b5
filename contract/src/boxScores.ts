import {array, object, type InferType} from 'yup';
import {defineId, defineInteger, defineText} from './fields';
import {LIMITS} from './limits';

export interface BoxScorePlayer {
  teamId: string;
  /** Null for the combined lines of a team's deleted accounts. */
  userId: string | null;
  displayName: string | null;
  photoUrl: string | null;
  /** Entered values by stat key; empty when the player has no stat line. */
  stats: Record<string, number>;
}

export interface BoxScore {
  statKeys: string[];
  /** Both rosters, and former members who have stat lines in the game. */
  players: BoxScorePlayer[];
}

/** Sets the listed stat lines and leaves the others unchanged. A null `value` deletes a line. */
export const updateBoxScoreSchema = object({
  lines: array(
    object({
      teamId: defineId('Team').required('Choose a team.'),
      userId: defineId('Player').required('Choose a player.'),
      key: defineText('Stat', LIMITS.statKeyLength).required('Choose a stat.'),
      value: defineInteger('A stat', 0, LIMITS.statValue).nullable().defined('Enter a value.'),
    }),
  )
    .typeError('Stat lines must be a list.')
    .required('Stat lines are required.'),
});
export type UpdateBoxScoreRequest = InferType<typeof updateBoxScoreSchema>;

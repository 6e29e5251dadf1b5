import {object, type InferType} from 'yup';
import {defineInteger, defineMultilineText, defineText} from './fields';
import {LIMITS} from './limits';

export interface FreeAgentPost {
  id: string;
  leagueId: string;
  userId: string;
  displayName: string;
  photoUrl: string | null;
  position: string;
  skill: number;
  note: string;
  active: boolean;
  createdAt: string;
}

export const saveFreeAgentPostSchema = object({
  position: defineText('Position', LIMITS.positionLength).required('Enter a position, or "Any".'),
  skill: defineInteger('Skill level', 1, LIMITS.skill).required('Choose a skill level.'),
  note: defineMultilineText('Note', LIMITS.noteLength).default(''),
});
export type SaveFreeAgentPostRequest = InferType<typeof saveFreeAgentPostSchema>;

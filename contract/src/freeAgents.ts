import {object, type InferType} from 'yup';
import {defineInteger, defineMultilineText, defineText} from './fields';
import {TEAM_LIMITS} from './teamLimits';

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
  position: defineText('Position', TEAM_LIMITS.positionLength).required(
    'Enter a position, or "Any".',
  ),
  skill: defineInteger('Skill level', 1, TEAM_LIMITS.skill).required('Choose a skill level.'),
  note: defineMultilineText('Note', TEAM_LIMITS.noteLength).default(''),
});
export type SaveFreeAgentPostRequest = InferType<typeof saveFreeAgentPostSchema>;

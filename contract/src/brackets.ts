import {object, type InferType} from 'yup';
import {defineIdList} from './fields';
import type {Game} from './games';
import {LIMITS} from './limits';

export interface Bracket {
  /** First round first; empty until the tournament is seeded. */
  roundNames: string[];
  /** Team ids, best seed first. */
  seededTeamIds: string[];
  /** Ordered by round, then by slot. */
  games: Game[];
  championTeamId: string | null;
}

export const seedBracketSchema = object({
  teamIds: defineIdList('Team')
    .min(2, 'A bracket needs at least 2 teams.')
    .max(LIMITS.teamsPerBracket, `A bracket holds at most ${LIMITS.teamsPerBracket} teams.`)
    .required('Choose the teams.'),
});
export type SeedBracketRequest = InferType<typeof seedBracketSchema>;

import {number, object, type InferType} from 'yup';
import {defineIdList, defineText} from './fields';
import type {Game} from './games';
import {LIMITS} from './limits';
import type {Standing} from './standings';

export interface Bracket {
  /** First round first; empty until the tournament is seeded. */
  roundNames: string[];
  /** Team ids, best seed first. */
  seededTeamIds: string[];
  /** Ordered by round, then by slot. */
  games: Game[];
  championTeamId: string | null;
}

/** A team that can be given games: it is approved, and has not been deleted. */
export type EligibleTeam = Pick<Standing, 'teamId' | 'teamName' | 'divisionId' | 'divisionName'>;

/** The first round of a bracket in terms of seeds, which count from 1. */
export interface FirstRound {
  roundName: string;
  /** From the top of the bracket; `seeds` lists the home side first. */
  games: {label: string; seeds: number[]}[];
  byeSeeds: number[];
}

export interface PlayoffField {
  /** The eligible teams that are in no playoffs yet, best first, with divisions interleaved by rank. */
  teams: Standing[];
  unscoredGameCount: number;
  existingPlayoffs: {id: string; name: string}[];
}

const TOO_FEW_TEAMS_MESSAGE = 'A bracket needs at least 2 teams.';
const TOO_MANY_TEAMS_MESSAGE = `A bracket holds at most ${LIMITS.teamsPerBracket} teams.`;

export const firstRoundQuerySchema = object({
  teamCount: number()
    .typeError('Enter the number of teams.')
    .integer('Enter a whole number of teams.')
    .min(2, TOO_FEW_TEAMS_MESSAGE)
    .max(LIMITS.teamsPerBracket, TOO_MANY_TEAMS_MESSAGE)
    .required('Enter the number of teams.'),
});

export const seedBracketSchema = object({
  teamIds: defineIdList('Team')
    .min(2, TOO_FEW_TEAMS_MESSAGE)
    .max(LIMITS.teamsPerBracket, TOO_MANY_TEAMS_MESSAGE)
    .required('Choose the teams.'),
});
export type SeedBracketRequest = InferType<typeof seedBracketSchema>;

export const createPlayoffsSchema = seedBracketSchema.shape({
  name: defineText('Name', LIMITS.leagueNameLength).required('Enter a name.'),
});
export type CreatePlayoffsRequest = InferType<typeof createPlayoffsSchema>;

import {array, object, type InferType, type TestConfig} from 'yup';
import {defineDay, defineEnum, defineId, defineInteger, defineText} from './fields';
import {LIMITS} from './limits';
import {hasDistinctNames} from './names';
import type {SportIcon} from './sports';

export const LEAGUE_TYPES = ['league', 'tournament'] as const;
export type LeagueType = (typeof LEAGUE_TYPES)[number];

export const LEAGUE_STATUSES = ['draft', 'registration', 'active', 'completed'] as const;
export type LeagueStatus = (typeof LEAGUE_STATUSES)[number];

export interface Division {
  id: string;
  name: string;
}

/** Where today, in the school's time zone, falls in a league's registration period. */
export type RegistrationWindow = 'upcoming' | 'open' | 'lastDay' | 'closed';

export interface League {
  id: string;
  schoolId: string;
  name: string;
  sport: string;
  sportIcon: SportIcon;
  statKeys: string[];
  type: LeagueType;
  status: LeagueStatus;
  season: string;
  regOpens: string;
  regCloses: string;
  registrationWindow: RegistrationWindow;
  rosterMin: number;
  rosterMax: number;
  maxTeams: number;
  /** The number of approved teams. */
  teamCount: number;
  pointsWin: number;
  pointsTie: number;
  pointsLoss: number;
  gameMinutes: number;
  divisions: Division[];
  /** For playoffs: the league whose standings seeded them. */
  parentLeagueId: string | null;
}

/** The counts that decide which edits a league allows, and the organizer's next step. */
export interface LeagueProgress {
  pendingTeamCount: number;
  approvedTeamCount: number;
  /** Teams that are forming for the league and have not registered yet. */
  formingTeamCount: number;
  freeAgentCount: number;
  gameCount: number;
  /** Scheduled and live games. */
  remainingGameCount: number;
  /** Scheduled bracket games that have no start time yet. */
  untimedGameCount: number;
  cancelledGameCount: number;
  playoffCount: number;
}

/** The registrations of one unfinished league that wait for an admin. */
export interface LeagueTasks {
  leagueId: string;
  leagueName: string;
  pendingTeamCount: number;
  /** Approved teams that have no members left, but have games left. */
  emptiedTeams: {id: string; name: string}[];
}

export const LEAGUE_DEFAULTS = {pointsWin: 2, pointsTie: 1, pointsLoss: 0, gameMinutes: 60};

/** Names the academic term that contains `day` (YYYY-MM-DD): "Spring 2027". */
export function getDefaultSeason(day: string): string {
  const [year, month] = [day.slice(0, 4), Number(day.slice(5, 7))];
  if (month >= 8) {
    return `Fall ${year}`;
  }
  return month >= 5 ? `Summer ${year}` : `Spring ${year}`;
}

/** A test that fails when a value is below the sibling field `otherName`. Either may be absent. */
function defineLowerBound(
  otherName: string,
  message: string,
): TestConfig<string | number | undefined> {
  return {
    name: 'lowerBound',
    message,
    test: (value, {parent}) =>
      value === undefined ||
      typeof parent[otherName] !== typeof value ||
      value >= parent[otherName],
  };
}

/** The fields that constrain each other. A partial update is checked against it after merging. */
export const leagueRulesSchema = object({
  type: defineEnum('Type', LEAGUE_TYPES).required('Choose league or tournament.'),
  regOpens: defineDay('Registration opening').required('Choose when registration opens.'),
  regCloses: defineDay('Registration closing')
    .required('Choose when registration closes.')
    .test(defineLowerBound('regOpens', "Registration can't close before it opens.")),
  rosterMin: defineInteger('Roster minimum', 1, LIMITS.playersPerRoster).required(
    'Enter a roster minimum.',
  ),
  rosterMax: defineInteger('Roster maximum', 1, LIMITS.playersPerRoster)
    .required('Enter a roster maximum.')
    .test(defineLowerBound('rosterMin', "The roster maximum can't be below the minimum.")),
  maxTeams: defineInteger('Team limit', 2, LIMITS.teamsPerLeague)
    .required('Enter a team limit.')
    .when('type', {
      is: 'tournament',
      then: schema =>
        schema.max(
          LIMITS.teamsPerBracket,
          `A tournament holds at most ${LIMITS.teamsPerBracket} teams.`,
        ),
    }),
  pointsWin: defineInteger('Points for a win', 0, LIMITS.pointsPerResult).test(
    defineLowerBound('pointsTie', "A win can't be worth less than a tie."),
  ),
  pointsTie: defineInteger('Points for a tie', 0, LIMITS.pointsPerResult).test(
    defineLowerBound('pointsLoss', "A tie can't be worth less than a loss."),
  ),
  pointsLoss: defineInteger('Points for a loss', 0, LIMITS.pointsPerResult),
});

/** With `id`, renames an existing division; without, adds one. */
const divisionSchema = object({
  id: defineId('Division'),
  name: defineText('A division name', LIMITS.divisionNameLength).required(
    'Name this division, or remove it.',
  ),
})
  .typeError('Each division must have a name.')
  .required('Each division must have a name.');
export type DivisionRequest = InferType<typeof divisionSchema>;

export const createLeagueSchema = leagueRulesSchema.shape({
  name: defineText('Name', LIMITS.leagueNameLength).required('Enter a name.'),
  sport: defineText('Sport', LIMITS.sportNameLength).required('Choose a sport.'),
  status: defineEnum('Status', LEAGUE_STATUSES),
  season: defineText('Season', LIMITS.seasonLength).min(1, 'Enter a season.'),
  gameMinutes: defineInteger('Game length', LIMITS.minGameMinutes, LIMITS.gameMinutes),
  divisions: array(divisionSchema)
    .typeError('Divisions must be a list.')
    .nonNullable('Divisions must be a list.')
    .max(
      LIMITS.divisionsPerLeague,
      `A league can have at most ${LIMITS.divisionsPerLeague} divisions.`,
    )
    .test(
      'distinct',
      'The same division is listed twice.',
      // Yup runs this test before it validates the items, so an item can still be null.
      (divisions = []) =>
        hasDistinctNames(divisions.map(division => division?.name)) &&
        hasDistinctNames(divisions.map(division => division?.id)),
    ),
});
export type CreateLeagueRequest = InferType<typeof createLeagueSchema>;

/** `divisions`, when present, replaces the league's whole list. */
export const updateLeagueSchema = createLeagueSchema.partial();
export type UpdateLeagueRequest = InferType<typeof updateLeagueSchema>;

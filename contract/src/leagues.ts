import {object, type InferType} from 'yup';
import {defineDay, defineEnum, defineInteger, defineText} from './fields';
import {LIMITS} from './limits';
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

export const createLeagueSchema = object({
  name: defineText('Name', 60).required('Enter a name.'),
  sport: defineText('Sport', 40).required('Choose a sport.'),
  type: defineEnum('Type', LEAGUE_TYPES).required('Choose league or tournament.'),
  status: defineEnum('Status', LEAGUE_STATUSES),
  season: defineText('Season', 30).min(1, 'Enter a season.'),
  regOpens: defineDay('Registration opening').required('Choose when registration opens.'),
  regCloses: defineDay('Registration closing').required('Choose when registration closes.'),
  rosterMin: defineInteger('Roster minimum', 1, LIMITS.playersPerRoster).required(
    'Enter a roster minimum.',
  ),
  rosterMax: defineInteger('Roster maximum', 1, LIMITS.playersPerRoster).required(
    'Enter a roster maximum.',
  ),
  maxTeams: defineInteger('Team limit', 2, LIMITS.teamsPerLeague).required('Enter a team limit.'),
  pointsWin: defineInteger('Points for a win', 0, 10),
  pointsTie: defineInteger('Points for a tie', 0, 10),
  pointsLoss: defineInteger('Points for a loss', 0, 10),
  gameMinutes: defineInteger('Game length', 5, 600),
});
export type CreateLeagueRequest = InferType<typeof createLeagueSchema>;

export const updateLeagueSchema = object({
  status: defineEnum('Status', LEAGUE_STATUSES).required('Choose a status.'),
});
export type UpdateLeagueRequest = InferType<typeof updateLeagueSchema>;

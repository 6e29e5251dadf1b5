import {array, object, type InferType, type Schema} from 'yup';
import {
  defineBoolean,
  defineDay,
  defineEnum,
  defineId,
  defineInstant,
  defineInteger,
  defineText,
} from './fields';
import type {Game} from './games';
import {LIMITS} from './limits';
import type {Matchup} from './outcomes';

export interface Slot {
  startsAt: string;
  venue: string;
}

export type PlannedGame = Matchup & Pick<Game, 'round' | 'roundName'>;

/** A player whose game in another league overlaps a planned game. */
export interface PlayerConflict {
  displayName: string;
  teamName: string;
  startsAt: string;
  otherLeagueName: string;
}

/** What publishing a plan would do. */
export interface SchedulePreview {
  /** Ordered by start time. */
  games: (PlannedGame & Slot)[];
  /** The games that found no slot. A plan with any cannot be published. */
  leftoverGames: PlannedGame[];
  /** What to add to the plan; null when every game fits. */
  advice: string | null;
  /** The earliest of `playerConflictCount` conflicts. */
  playerConflicts: PlayerConflict[];
  playerConflictCount: number;
}

// An empty picker holds '', which counts as no value.
const omitBlank = (value: unknown) => (value === '' ? undefined : value);

const definePickedDay = (label: string) => defineDay(label).transform(omitBlank);

function defineList<Item>(itemSchema: Schema<Item>, pluralLabel: string, maxLength: number) {
  return array(itemSchema)
    .typeError(`The ${pluralLabel} must be a list.`)
    .max(maxLength, `A plan can have at most ${maxLength} ${pluralLabel}.`);
}

const clockTimeSchema = defineText('Start time', 20)
  .transform(omitBlank)
  .matches(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Start time must be a time such as 19:00.')
  .required('Choose a start time.');
const venueSchema = defineText('Venue', LIMITS.venueLength).min(1, 'Enter a venue.');
const reasonSchema = defineText('Reason', LIMITS.changeReasonLength);
const allowClashSchema = defineBoolean('allowClash');

/** The form fields from which the app builds `startsAt`, and the venue. */
export const slotFormSchema = object({
  day: definePickedDay('Date').required('Choose a date.'),
  time: clockTimeSchema,
  venue: venueSchema.required('Enter a venue.'),
});

export const postGameSchema = object({
  leagueId: defineId('League').required('Choose a league.'),
  homeTeamId: defineId('Home team').required('Choose the home team.'),
  awayTeamId: defineId('Away team').required('Choose the away team.'),
  startsAt: defineInstant('Start time').required('Choose a start time.'),
  venue: venueSchema.required('Enter a venue.'),
  round: defineInteger('Round', 1, LIMITS.round),
  allowClash: allowClashSchema,
});
export type PostGameRequest = InferType<typeof postGameSchema>;

export const updateGameSchema = object({
  startsAt: defineInstant('Start time'),
  venue: venueSchema,
  status: defineEnum('Status', ['scheduled', 'cancelled']),
  reason: reasonSchema,
  allowClash: allowClashSchema,
});
export type UpdateGameRequest = InferType<typeof updateGameSchema>;

/** When and where games can be played. Days and times are in the school's time zone. */
export const slotPlanSchema = object({
  firstDay: definePickedDay('First day').required('Choose the first day.'),
  lastDay: definePickedDay('Last day').test(
    'span',
    'The last day must be on or after the first day, and within a year of it.',
    (lastDay, {parent}) => {
      const dayOffset = (Date.parse(lastDay ?? '') - Date.parse(parent.firstDay)) / 86_400_000;
      return Number.isNaN(dayOffset) || (dayOffset >= 0 && dayOffset < LIMITS.daysPerPlan);
    },
  ),
  weekdays: defineList(defineInteger('Weekday', 1, 7).required('Choose a weekday.'), 'weekdays', 7)
    .min(1, 'Choose at least one weekday.')
    .required('Choose at least one weekday.'),
  times: defineList(clockTimeSchema, 'start times', LIMITS.startTimesPerPlan)
    .min(1, 'Add a start time.')
    .required('Add a start time.'),
  venues: defineList(venueSchema.required('Enter a venue.'), 'venues', LIMITS.venuesPerPlan)
    .min(1, 'Add a venue.')
    .required('Add a venue.'),
  skipDays: defineList(
    definePickedDay('Day to skip').required('Choose the day to skip.'),
    'days to skip',
    LIMITS.daysPerPlan,
  ),
  gameMinutes: defineInteger('Game length', LIMITS.minGameMinutes, LIMITS.gameMinutes),
  maxGamesPerDay: defineInteger('Games a day', 1, LIMITS.gamesPerTeamPerDay),
});
export type SlotPlan = InferType<typeof slotPlanSchema>;

export const roundRobinSchema = slotPlanSchema.shape({
  /** How many times each pair of teams meets. */
  cycleCount: defineInteger('Times through', 1, 2),
  /** Stops after this round; null or absent plays every round. */
  roundCount: defineInteger('Number of rounds', 1, LIMITS.round).nullable(),
});
export type RoundRobinRequest = InferType<typeof roundRobinSchema>;

/** Selects a day in the school's time zone, at one venue or, without `venue`, at all. */
export const gameDaySchema = object({
  day: definePickedDay('Day').required('Choose the day.'),
  venue: venueSchema,
});
export type GameDayFilter = InferType<typeof gameDaySchema>;

export const rainDaySchema = gameDaySchema.shape({
  action: defineEnum('Action', ['move', 'cancel']).required('Choose to move or cancel the games.'),
  newDay: definePickedDay('New day').when(['action', 'day'], ([action, day], schema) =>
    action === 'move'
      ? schema
          .required('Choose the new day.')
          .test('different', 'Choose a different day.', newDay => newDay !== day)
      : schema.strip(),
  ),
  reason: reasonSchema.required('Enter a reason.'),
  allowClash: allowClashSchema,
});
export type RainDayRequest = InferType<typeof rainDaySchema>;

import {object, type InferType} from 'yup';
import {defineId, defineInstant, defineInteger, defineText} from './fields';

export const postGameSchema = object({
  leagueId: defineId('League').required('Choose a league.'),
  homeTeamId: defineId('Home team').required('Choose the home team.'),
  awayTeamId: defineId('Away team').required('Choose the away team.'),
  startsAt: defineInstant('Start time').required('Choose a start time.'),
  venue: defineText('Venue', 60).required('Enter a venue.'),
  round: defineInteger('Round', 1, 999),
});
export type PostGameRequest = InferType<typeof postGameSchema>;

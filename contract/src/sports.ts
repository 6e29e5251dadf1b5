import {array, object, type InferType} from 'yup';
import {defineEnum, defineText} from './fields';
import {LIMITS} from './limits';
import {hasDistinctNames} from './names';

export const SPORT_ICONS = [
  'soccer',
  'basketball',
  'volleyball',
  'football',
  'baseball',
  'tennis',
  'badminton',
  'tableTennis',
  'hockey',
  'disc',
  'dodgeball',
  'esports',
  'whistle',
] as const;
export type SportIcon = (typeof SPORT_ICONS)[number];

export interface Sport {
  id: string;
  name: string;
  icon: SportIcon;
  statKeys: string[];
  /** The number of leagues, among those that the viewer can see, that play this sport. */
  leagueCount: number;
}

export const createSportSchema = object({
  name: defineText('Name', LIMITS.sportNameLength).required('Enter a name.'),
  icon: defineEnum('Icon', SPORT_ICONS).required('Choose an icon.'),
  statKeys: array(
    defineText('A stat name', LIMITS.statKeyLength).required('Name this stat, or remove it.'),
  )
    .typeError('Stats must be a list.')
    .required('Stats must be a list.')
    .max(LIMITS.statKeysPerSport, `A sport can track at most ${LIMITS.statKeysPerSport} stats.`)
    .test('distinct', 'The same stat is listed twice.', (keys = []) => hasDistinctNames(keys)),
});
export type CreateSportRequest = InferType<typeof createSportSchema>;

export const updateSportSchema = createSportSchema.partial();
export type UpdateSportRequest = InferType<typeof updateSportSchema>;

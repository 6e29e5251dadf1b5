import {
  getDefaultSeason,
  LEAGUE_DEFAULTS,
  type CreateLeagueRequest,
  type League,
  type UpdateLeagueRequest,
} from '@pinnie/contract/leagues';
import {omitBy} from 'es-toolkit/object/omitBy';
import {pick} from 'es-toolkit/object/pick';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {Moment} from 'moment';
import {getLocalDay} from '../../utils/time';

const DEFAULT_REGISTRATION_DAYS = 14;

export function getStoredValues(league: League): CreateLeagueRequest {
  return pick(league, [
    'name',
    'sport',
    'type',
    'season',
    'regOpens',
    'regCloses',
    'rosterMin',
    'rosterMax',
    'maxTeams',
    'pointsWin',
    'pointsTie',
    'pointsLoss',
    'gameMinutes',
    'divisions',
  ]);
}

/** The values of a new league: the defaults or, with `source`, that league's settings. */
export function getNewLeagueValues(
  source: League | undefined,
  schoolTime: Moment,
): CreateLeagueRequest {
  const regCloses = getLocalDay(schoolTime.clone().add(DEFAULT_REGISTRATION_DAYS, 'days'));
  const period = {
    status: 'registration',
    season: getDefaultSeason(regCloses),
    regOpens: getLocalDay(schoolTime),
    regCloses,
  } as const;
  if (source) {
    return {
      ...getStoredValues(source),
      ...period,
      divisions: source.divisions.map(({name}) => ({name})),
    };
  }
  return {
    ...LEAGUE_DEFAULTS,
    ...period,
    name: '',
    sport: '',
    type: 'league',
    rosterMin: 5,
    rosterMax: 15,
    maxTeams: 16,
    divisions: [],
  };
}

/** Omits the unchanged fields, so that saving does not undo another admin's edit of them. */
export function getChangedFields(
  request: CreateLeagueRequest,
  initialValues: CreateLeagueRequest,
): UpdateLeagueRequest {
  return omitBy(request, (value, key) => isEqual(value, initialValues[key]));
}

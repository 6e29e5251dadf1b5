import {getDefaultSeason} from '@pinnie/contract/leagues';
import moment from 'moment-timezone';

/** The local date that is `dayOffset` days from today, as YYYY-MM-DD. */
export function getDay(dayOffset: number): string {
  return moment().add(dayOffset, 'days').format('YYYY-MM-DD');
}

export function getCurrentSeason(): string {
  return getDefaultSeason(getDay(0));
}

export function getPreviousSeason(): string {
  let dayOffset = 0;
  while (getDefaultSeason(getDay(dayOffset)) === getCurrentSeason()) {
    dayOffset -= 1;
  }
  return getDefaultSeason(getDay(dayOffset));
}

export function getStartTime(dayOffset: number, hour: number): string {
  return moment(getDay(dayOffset)).hour(hour).toISOString();
}

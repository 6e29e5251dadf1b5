import type {League, RegistrationWindow} from '@pinnie/contract/leagues';
import {memoize} from 'es-toolkit';
import {getToday} from '../schools/timeZone';

type RegistrationPeriod = Pick<League, 'status' | 'regOpens' | 'regCloses'>;

/** `today` is a YYYY-MM-DD date in the school's time zone. Both ends of the period are included. */
export function getRegistrationWindow(
  {status, regOpens, regCloses}: RegistrationPeriod,
  today: string,
): RegistrationWindow {
  if (status === 'active' || status === 'completed' || today > regCloses) {
    return 'closed';
  }
  if (status === 'draft' || today < regOpens) {
    return 'upcoming';
  }
  return today === regCloses ? 'lastDay' : 'open';
}

/** Replaces the `timeZone` of each row with today's `registrationWindow`. */
export function addRegistrationWindows<Row extends RegistrationPeriod & {timeZone: string}>(
  rows: Row[],
) {
  const getCachedToday = memoize(getToday);
  return rows.map(row => {
    const {timeZone, ...fields} = row;
    return {...fields, registrationWindow: getRegistrationWindow(row, getCachedToday(timeZone))};
  });
}

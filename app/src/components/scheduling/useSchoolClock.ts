import moment, {type Moment, type MomentInput} from 'moment';
import {useCurrentUser} from '../../repositories/currentUser';

/**
 * Returns a function that gives the date and clock time at the school at `time`, by default now, as
 * a local moment. The server reads days and planned start times in the school's time zone.
 */
export function useSchoolClock() {
  const timeZone = useCurrentUser().schoolTimeZone ?? undefined;
  return function getSchoolTime(time?: MomentInput): Moment {
    const text = moment(time).toDate().toLocaleString('en-US', {timeZone});
    return moment(text, 'M/D/YYYY, h:mm:ss A');
  };
}

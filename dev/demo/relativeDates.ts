import moment from 'moment-timezone';

/** The local date that is `dayOffset` days from today, as YYYY-MM-DD. */
export function getDay(dayOffset: number): string {
  return moment().add(dayOffset, 'days').format('YYYY-MM-DD');
}

export function getStartTime(dayOffset: number, hour: number): string {
  return moment(getDay(dayOffset)).hour(hour).toISOString();
}

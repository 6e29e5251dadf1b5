import moment, {type MomentInput} from 'moment';

/** Returns the device's calendar day of `time` as YYYY-MM-DD. */
export function getLocalDay(time?: MomentInput): string {
  return moment(time).format('YYYY-MM-DD');
}

/** "7:00 PM" */
export function formatTime(time: MomentInput): string {
  return moment(time).format('h:mm A');
}

/** "Mar 9", with the year when it is not the current one. */
export function formatShortDay(time: MomentInput): string {
  const day = moment(time);
  return day.format(day.isSame(moment(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** "Tuesday March 9", with the year when it is not the current one. */
export function formatLongDay(time: MomentInput): string {
  const day = moment(time);
  return day.format(day.isSame(moment(), 'year') ? 'dddd MMMM D' : 'dddd MMMM D, YYYY');
}

/** "Today", "Tomorrow", "Yesterday", or else "Tue Mar 9". */
export function formatRelativeDay(time: MomentInput): string {
  const otherDay = 'ddd MMM D';
  return moment(time).calendar({
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: '[Yesterday]',
    nextWeek: otherDay,
    lastWeek: otherDay,
    sameElse: otherDay,
  });
}

/** "Tue Mar 9, 7:00 PM" */
export function formatShortDateTime(time: MomentInput): string {
  return moment(time).format('ddd MMM D, h:mm A');
}

/** "just now" or "3 hours ago". A `time` ahead of the device's clock also reads "just now". */
export function formatTimeAgo(time: MomentInput, now: number): string {
  return moment(now).diff(time, 'minutes') < 1 ? 'just now' : moment(time).from(now);
}

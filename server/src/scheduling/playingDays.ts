import {LIMITS} from '@pinnie/contract/limits';
import type {SlotPlan} from '@pinnie/contract/scheduling';
import {range, uniq} from 'es-toolkit';
import moment from 'moment-timezone';
import type {Interval} from './intervals';

const DAY_FORMAT = 'YYYY-MM-DD';

export interface PlayingDay extends Interval {
  /** Epoch milliseconds, ascending. */
  startTimesMs: number[];
}

function getLastDay({firstDay, lastDay}: SlotPlan): string {
  return (
    lastDay ??
    moment
      .utc(firstDay)
      .add(LIMITS.daysPerPlan - 1, 'days')
      .format(DAY_FORMAT)
  );
}

/** The period that games of `plan` can occupy. A late game runs into the day after the last. */
export function getPlanPeriod(plan: SlotPlan, timeZone: string): Interval {
  return {
    startMs: moment.tz(plan.firstDay, timeZone).valueOf(),
    endMs: moment.tz(getLastDay(plan), timeZone).add(2, 'days').valueOf(),
  };
}

/** A clock time that daylight saving skips on `day` is left out. */
function listStartTimes(day: moment.Moment, times: string[], timeZone: string): number[] {
  const startTimesMs = times.flatMap(time => {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    const start = moment.tz([day.year(), day.month(), day.date(), hour, minute], timeZone);
    return start.hour() === hour && start.minute() === minute ? start.valueOf() : [];
  });
  return uniq(startTimesMs).sort((first, second) => first - second);
}

export function listPlayingDays(plan: SlotPlan, timeZone: string): PlayingDay[] {
  const dayCount = moment.utc(getLastDay(plan)).diff(moment.utc(plan.firstDay), 'days') + 1;
  return range(dayCount)
    .map(dayOffset => moment.utc(plan.firstDay).add(dayOffset, 'days'))
    .filter(date => plan.weekdays.includes(date.isoWeekday()))
    .map(date => date.format(DAY_FORMAT))
    .filter(date => !plan.skipDays?.includes(date))
    .map(date => moment.tz(date, timeZone))
    .map(day => ({
      startMs: day.valueOf(),
      endMs: day.clone().endOf('day').valueOf() + 1,
      startTimesMs: listStartTimes(day, plan.times, timeZone),
    }));
}

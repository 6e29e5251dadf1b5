import type {League} from '@pinnie/contract/leagues';
import type {Moment} from 'moment';
import {getLocalDay} from '../../utils/time';

export interface PlanFormValues {
  firstDay: string;
  lastDay: string;
  weekdays: number[];
  skipDays: string[];
  times: string[];
  venues: string[];
  gameMinutes: number | null;
  maxGamesPerDay: number | null;
  cycleCount: number;
  roundCount: number | null;
}

export function getInitialPlan({gameMinutes}: League, schoolTime: Moment): PlanFormValues {
  return {
    firstDay: getLocalDay(schoolTime.clone().add(1, 'day')),
    lastDay: '',
    weekdays: [],
    skipDays: [],
    times: ['18:00'],
    venues: [''],
    gameMinutes,
    maxGamesPerDay: 1,
    cycleCount: 1,
    roundCount: null,
  };
}

import type {Game} from '@pinnie/contract/games';
import {formatLongDay, getLocalDay} from '../../utils/time';

export interface AgendaEntry {
  game: Game;
  /** The device's calendar day; null while the game has no time. */
  day: string | null;
}

export function buildAgenda(games: Game[]): AgendaEntry[] {
  return games.map(game => ({game, day: game.startsAt && getLocalDay(game.startsAt)}));
}

/** Returns the next day that has games or, once the season is over, its last day. */
export function findOpeningDay(sortedGameDays: string[], today: string): string {
  return sortedGameDays.find(day => day >= today) ?? sortedGameDays.at(-1) ?? today;
}

export function formatDayHeading(day: string | null): string {
  if (day === null) {
    return 'Not scheduled yet';
  }
  return day === getLocalDay() ? `Today, ${formatLongDay(day)}` : formatLongDay(day);
}

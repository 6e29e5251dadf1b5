import type {League, LeagueStatus, LeagueType} from '@pinnie/contract/leagues';
import {groupBy} from 'es-toolkit/array/groupBy';
import {sortBy} from 'es-toolkit/array/sortBy';

/** Null, or an empty list, matches every league. */
export interface LeagueFilters {
  type: LeagueType | null;
  sport: string | null;
  season: string | null;
  statuses: LeagueStatus[];
}

export const NO_FILTERS: LeagueFilters = {type: null, sport: null, season: null, statuses: []};

const STATUS_ORDER: LeagueStatus[] = ['registration', 'active', 'draft', 'completed'];

/** Returns the matching leagues grouped by season, with those that can be joined first in each. */
export function filterLeagues(
  leagues: League[],
  {type, sport, season, statuses}: LeagueFilters,
): League[] {
  const matches = leagues.filter(
    league =>
      (type === null || league.type === type) &&
      (sport === null || league.sport === sport) &&
      (season === null || league.season === season) &&
      (statuses.length === 0 || statuses.includes(league.status)),
  );
  const ordered = sortBy(matches, [league => STATUS_ORDER.indexOf(league.status)]);
  return Object.values(groupBy(ordered, league => `season ${league.season}`)).flat();
}

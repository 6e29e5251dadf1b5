import type {Standing} from '@pinnie/contract/standings';
import moment from 'moment-timezone';
import {rankTeams, type CountedGame, type PointValues, type RankedTeam} from './rankTeams';

export interface PlayedGame extends CountedGame {
  /** Epoch milliseconds: the game's start or, for a result entered early, the time of entry. */
  playedAtMs: number;
}

export interface Season extends PointValues {
  timeZone: string;
  teams: RankedTeam[];
  games: PlayedGame[];
}

/** Ranks the season's teams, and compares each rank with the one before the latest game day. */
export function computeStandings(season: Season): Standing[] {
  const games = season.games.toSorted((first, second) => first.playedAtMs - second.playedAtMs);
  const latestDayStartMs = moment
    .tz(games.at(-1)?.playedAtMs ?? 0, season.timeZone)
    .startOf('day')
    .valueOf();
  const earlierGames = games.filter(game => game.playedAtMs < latestDayStartMs);
  const previousRows = earlierGames.length > 0 ? rankTeams(season.teams, earlierGames, season) : [];
  const previousRanks = new Map(previousRows.map(row => [row.teamId, row.rank]));

  return rankTeams(season.teams, games, season).map(row => ({
    movement: (previousRanks.get(row.teamId) ?? row.rank) - row.rank,
    ...row,
  }));
}

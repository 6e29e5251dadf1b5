import type {RoundRobinRequest} from '@pinnie/contract/scheduling';
import {countBy, range} from 'es-toolkit';

export interface Pairing<Team> {
  /** Counts from 1. */
  round: number;
  home: Team;
  away: Team;
}

interface TeamIdPair {
  homeTeamId: string | null;
  awayTeamId: string | null;
}

/**
 * Pairs `teams` by the circle method, ordered by round. With an odd `cycleLength`, the teams at
 * indexes i and j meet in round (i + j) mod `cycleLength`. The team that this would pair with itself
 * rests or, in an even field, plays the last team. The parity of i + j picks the home side, which
 * keeps home and away within one of each other, also after a team is appended.
 */
export function pairTeams<Team>(
  teams: Team[],
  {cycleCount = 1, roundCount}: Pick<RoundRobinRequest, 'cycleCount' | 'roundCount'>,
): Pairing<Team>[] {
  const cycleLength = teams.length % 2 === 0 ? teams.length - 1 : teams.length;
  const pairings: Pairing<Team>[] = [];
  for (const cycleIndex of range(cycleCount)) {
    for (const [secondIndex, second] of teams.entries()) {
      for (const [firstIndex, first] of teams.slice(0, secondIndex).entries()) {
        const indexSum = firstIndex + (secondIndex === cycleLength ? firstIndex : secondIndex);
        const round = cycleIndex * cycleLength + (indexSum % cycleLength) + 1;
        const isFirstAtHome = (firstIndex + secondIndex + cycleIndex) % 2 === 1;
        pairings.push(
          isFirstAtHome ? {round, home: first, away: second} : {round, home: second, away: first},
        );
      }
    }
  }
  return pairings
    .filter(pairing => pairing.round <= (roundCount ?? Infinity))
    .sort((first, second) => first.round - second.round);
}

/** Removes one planned game for each stored game of the same teams, by preference at the same home. */
export function omitStoredGames<Planned extends TeamIdPair>(
  plannedGames: Planned[],
  storedGames: TeamIdPair[],
): Planned[] {
  const unmatchedCounts = countBy(
    storedGames,
    game => `${game.homeTeamId}:${game.awayTeamId}` as string,
  );
  function consumeStoredGame(homeTeamId: string | null, awayTeamId: string | null): boolean {
    const key = `${homeTeamId}:${awayTeamId}`;
    if (!unmatchedCounts[key]) {
      return false;
    }
    unmatchedCounts[key] -= 1;
    return true;
  }
  return plannedGames
    .filter(game => !consumeStoredGame(game.homeTeamId, game.awayTeamId))
    .filter(game => !consumeStoredGame(game.awayTeamId, game.homeTeamId));
}

import {listTeamIds, type Matchup} from '@pinnie/contract/outcomes';
import type {RoundRobinRequest} from '@pinnie/contract/scheduling';
import {groupBy, range} from 'es-toolkit';

export interface Pairing<Team> {
  /** Counts from 1. */
  round: number;
  home: Team;
  away: Team;
}

type TeamIdPair = Pick<Matchup, 'homeTeamId' | 'awayTeamId'>;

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

function getPairKey(game: TeamIdPair): string {
  return listTeamIds(game).sort().join();
}

function swapSides<Game extends Matchup>(game: Game): Game {
  return {
    ...game,
    homeTeamId: game.awayTeamId,
    homeName: game.awayName,
    awayTeamId: game.homeTeamId,
    awayName: game.homeName,
  };
}

/**
 * Lets stored games stand for the earliest planned meetings of their teams. A remaining return game
 * is hosted by the team that was away in the stored one.
 */
export function omitStoredGames<Game extends Matchup>(
  plannedGames: Game[],
  storedGames: TeamIdPair[],
): Game[] {
  const storedByPair = groupBy(storedGames, getPairKey);
  return Object.entries(groupBy(plannedGames, getPairKey)).flatMap(([pairKey, meetings]) => {
    const storedMeetings = storedByPair[pairKey] ?? [];
    return meetings
      .slice(storedMeetings.length)
      .map(game => (game.homeTeamId === storedMeetings[0]?.homeTeamId ? swapSides(game) : game));
  });
}

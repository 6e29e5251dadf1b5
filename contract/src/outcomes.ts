export type GameStatus = 'scheduled' | 'live' | 'final' | 'forfeit' | 'cancelled';

/** The part of a game that a result changes. */
export interface Outcome {
  status: GameStatus;
  homeScore: number | null;
  awayScore: number | null;
  /** The teams that forfeited, home first. */
  forfeitTeamIds: string[];
}

export interface Matchup {
  homeTeamId: string | null;
  awayTeamId: string | null;
  /** The team's name or, while `homeTeamId` is null, its source: "Winner of SF1". */
  homeName: string;
  awayName: string;
}

export function hasResult({status}: Pick<Outcome, 'status'>): boolean {
  return status === 'final' || status === 'forfeit';
}

export function hasBegun(game: Pick<Outcome, 'status'>): boolean {
  return game.status === 'live' || hasResult(game);
}

export function listTeamIds(game: Pick<Matchup, 'homeTeamId' | 'awayTeamId'>): string[] {
  return [game.homeTeamId, game.awayTeamId].filter(teamId => teamId !== null);
}

export function canTakeResult(game: Matchup & Outcome): boolean {
  return game.status !== 'cancelled' && listTeamIds(game).length === 2;
}

export function getTeamName(game: Matchup, teamId: string): string {
  return teamId === game.homeTeamId ? game.homeName : game.awayName;
}

export function describeMatchup(game: Pick<Matchup, 'homeName' | 'awayName'>): string {
  return `${game.homeName} vs ${game.awayName}`;
}

function describeForfeit({homeTeamId, homeName, awayName, forfeitTeamIds}: Matchup & Outcome) {
  if (forfeitTeamIds.length === 2) {
    return `${homeName} and ${awayName} both forfeited`;
  }
  return forfeitTeamIds[0] === homeTeamId
    ? `${homeName} forfeited to ${awayName}`
    : `${awayName} forfeited to ${homeName}`;
}

export function describeOutcome(game: Matchup & Outcome): string {
  switch (game.status) {
    case 'final':
      return `${game.homeName} ${game.homeScore}–${game.awayScore} ${game.awayName}`;
    case 'live':
      return `${describeOutcome({...game, status: 'final'})}, still in play`;
    case 'forfeit':
      return describeForfeit(game);
    case 'scheduled':
      return `${describeMatchup(game)} has no result yet`;
    case 'cancelled':
      return `${describeMatchup(game)} is cancelled`;
  }
}

import type {Game} from '@pinnie/contract/games';

export interface GameSide {
  side: 'home' | 'away';
  teamId: string | null;
  name: string;
  score: number | null;
  hasLost: boolean;
}

export function getGameSide(game: Game, side: GameSide['side']): GameSide {
  const teamId = game[`${side}TeamId`];
  const hasForfeited = teamId !== null && game.forfeitTeamIds.includes(teamId);
  return {
    side,
    teamId,
    name: game[`${side}Name`],
    score: game[`${side}Score`],
    hasLost: hasForfeited || (game.winnerTeamId !== null && game.winnerTeamId !== teamId),
  };
}

export function listGameSides(game: Game): [home: GameSide, away: GameSide] {
  return [getGameSide(game, 'home'), getGameSide(game, 'away')];
}

export function includesAnyTeam(game: Game, teamIds: string[]): boolean {
  return teamIds.some(teamId => teamId === game.homeTeamId || teamId === game.awayTeamId);
}

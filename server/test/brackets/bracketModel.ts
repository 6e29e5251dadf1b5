import {range} from 'es-toolkit';
import {buildBracketGames} from '../../src/brackets/seedBracket';
import {NO_RESULT} from '../../src/games/outcomes';
import {planResult} from '../../src/results/planResult';

/** A bracket in memory, driven by the server's own planning code. Team ids are the seeds. */
export function createBracketModel(teamCount, withdrawnTeamIds = []) {
  const teamIds = range(1, teamCount + 1).map(String);
  const gamesById = new Map(
    buildBracketGames('league', teamIds).map(game => [game.id, {...game, ...NO_RESULT}]),
  );

  function applyResult(gameId, request) {
    const context = {
      game: gamesById.get(gameId),
      gamesById,
      withdrawnTeamIds: new Set(withdrawnTeamIds),
    };
    planResult(context, request).forEach(({after}) => gamesById.set(after.id, after));
  }

  return {teamIds, applyResult, listGames: () => [...gamesById.values()]};
}

import type {FirstRound} from '@pinnie/contract/brackets';
import {difference, range} from 'es-toolkit';
import {getBracketLabel, getRoundName} from '../games/bracketNames';
import {countRounds, layOutBracket} from './layOutBracket';

/** Describes the first round of a bracket of `teamCount` teams in terms of seeds. */
export function getFirstRound(teamCount: number): FirstRound {
  const seeds = range(1, teamCount + 1);
  const roundCount = countRounds(teamCount);
  const games = layOutBracket(seeds)
    .filter(game => game.round === 1)
    .map(({home, away, bracketSlot}) => ({
      label: getBracketLabel(1, bracketSlot, roundCount),
      seeds: [home, away].filter(seed => seed !== null),
    }));
  return {
    roundName: getRoundName(1, roundCount),
    games,
    byeSeeds: difference(
      seeds,
      games.flatMap(game => game.seeds),
    ),
  };
}

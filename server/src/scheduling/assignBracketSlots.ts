import {hasBegun, listTeamIds} from '@pinnie/contract/outcomes';
import {getWinnerId, type GameRow} from '../games/presentGame';
import {createInterval} from './intervals';
import type {PlanContext, SlotAssignment} from './schedulePlan';

/**
 * Finds a slot for each game of a bracket that has not begun; `games` is ordered by round. A game
 * starts after the games that feed it, at a time that suits every team that could reach it.
 */
export function assignBracketSlots<Game extends GameRow>(
  games: Game[],
  {allocator, gameMinutes}: PlanContext,
): SlotAssignment<Game>[] {
  const assignments: SlotAssignment<Game>[] = [];
  const undecidedGames: {nextGameId: string | null; teamIds: string[]; endMs: number}[] = [];

  for (const game of games.filter(candidate => getWinnerId(candidate) === null)) {
    const feeders = undecidedGames.filter(feeder => feeder.nextGameId === game.id);
    const teamIds = [...listTeamIds(game), ...feeders.flatMap(feeder => feeder.teamIds)];
    let endMs = createInterval(game.startsAt ?? 0, gameMinutes).endMs;
    if (!hasBegun(game)) {
      const slot = allocator.allocateSlot(
        teamIds,
        Math.max(0, ...feeders.map(feeder => feeder.endMs)),
      );
      assignments.push({game, slot});
      endMs = slot ? createInterval(slot.startsAt, gameMinutes).endMs : Infinity;
    }
    undecidedGames.push({nextGameId: game.nextGameId, teamIds, endMs});
  }
  return assignments;
}

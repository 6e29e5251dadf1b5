import type {Game} from '@pinnie/contract/games';
import {hasBegun} from '@pinnie/contract/outcomes';
import type {PlannedGame, SchedulePreview, SlotPlan} from '@pinnie/contract/scheduling';
import {pick} from 'es-toolkit';
import type {Database, Row} from '../db/database';
import {presentGame, type GameRow} from '../games/presentGame';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {lockLeague, requireLeague, runWithSchoolLock, type Scope} from '../schools/scope';
import {assignBracketSlots} from './assignBracketSlots';
import {assertScheduleEditable} from './leagueRules';
import {previewPlan} from './previewPlan';
import {selectGamesWithDuration} from './queries';
import {saveGameUpdates} from './saveGameUpdates';
import {acceptPlan, buildSchedulePlan, loadPlanContext} from './schedulePlan';

function presentPlannedGame(row: GameRow): PlannedGame {
  return pick(presentGame(row), [
    'round',
    'roundName',
    'homeTeamId',
    'homeName',
    'awayTeamId',
    'awayName',
  ]);
}

async function planBracketSchedule(
  db: Database,
  scope: Scope,
  tournament: Row<'leagues'>,
  request: SlotPlan,
) {
  assertScheduleEditable(tournament);
  const games = await selectGamesWithDuration(db, scope)
    .where('leagueId', '=', tournament.id)
    .where('bracketSlot', 'is not', null)
    .orderBy('round')
    .orderBy('bracketSlot')
    .execute();
  if (games.length === 0) {
    throw new RuleError('Seed a bracket before you give its games times.');
  }
  const replacedGameIds = new Set(games.filter(game => !hasBegun(game)).map(game => game.id));
  const context = await loadPlanContext(db, scope, tournament, request, replacedGameIds);
  const assignments = assignBracketSlots(games, context);
  const plan = buildSchedulePlan(
    context,
    assignments.map(({game, slot}) => ({game: presentPlannedGame(game), slot})),
  );
  return {assignments, plan};
}

export async function previewBracketSchedule(
  db: Database,
  scope: Scope,
  leagueId: string,
  request: SlotPlan,
): Promise<SchedulePreview> {
  const tournament = await requireLeague(db, scope, leagueId);
  const {plan} = await planBracketSchedule(db, scope, tournament, request);
  return previewPlan(db, plan);
}

/** Gives every bracket game that has not begun a time and a venue, and returns those that changed. */
export function publishBracketSchedule(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  request: SlotPlan,
): Promise<Game[]> {
  return runWithSchoolLock(db, viewer, async trx => {
    const tournament = await lockLeague(trx, viewer, leagueId);
    const {assignments, plan} = await planBracketSchedule(trx, viewer, tournament, request);
    await acceptPlan(trx, tournament, plan);
    return saveGameUpdates(
      trx,
      viewer,
      assignments.map(({game, slot}) => ({game, request: {...slot, status: 'scheduled'}})),
      // The allocator has already avoided every clash.
      {allowClash: true, batchSummary: `Game times are set in ${tournament.name}`},
    );
  });
}

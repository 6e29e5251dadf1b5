import {describeMatchup} from '@pinnie/contract/outcomes';
import type {PlannedGame, Slot, SlotPlan} from '@pinnie/contract/scheduling';
import {formatCount, formatList} from '@pinnie/contract/wording';
import {sortBy} from 'es-toolkit';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {RuleError} from '../http/errors';
import {publishLeagueChange} from '../leagues/leagueStatus';
import type {Scope} from '../schools/scope';
import {getSchoolTimeZone} from '../schools/timeZone';
import {listBookings, type Booking} from './bookings';
import {createInterval} from './intervals';
import {getPlanPeriod} from './playingDays';
import {createSlotAllocator, type SlotAllocator} from './slotAllocator';
import {loadVenueResolver} from './venues';

const NAMED_LEFTOVER_COUNT = 3;

export interface PlanContext {
  allocator: SlotAllocator;
  bookings: Booking[];
  gameMinutes: number;
}

export interface SlotAssignment<Game> {
  game: Game;
  /** Null when the game does not fit. */
  slot: Slot | null;
}

export interface SchedulePlan extends Omit<PlanContext, 'allocator'> {
  games: (PlannedGame & Slot)[];
  leftoverGames: PlannedGame[];
  advice: string | null;
}

/** Loads what `request` must work around. The games in `replacedGameIds` give up their slots. */
export async function loadPlanContext(
  db: Database,
  scope: Scope,
  league: Row<'leagues'>,
  request: SlotPlan,
  replacedGameIds: ReadonlySet<string> = new Set(),
): Promise<PlanContext> {
  const {gameMinutes = league.gameMinutes} = request;
  const timeZone = await getSchoolTimeZone(db, scope.schoolId);
  const venues = request.venues.map(await loadVenueResolver(db, scope));
  const storedBookings = await listBookings(db, scope, getPlanPeriod(request, timeZone));
  const bookings = storedBookings
    .filter(booking => !replacedGameIds.has(booking.gameId))
    // Publishing applies `gameMinutes` to the league's stored games too.
    .map(booking =>
      booking.leagueId === league.id
        ? {...booking, ...createInterval(booking.startMs, gameMinutes)}
        : booking,
    );
  const allocator = createSlotAllocator({...request, venues, gameMinutes}, timeZone, bookings);
  return {allocator, bookings, gameMinutes};
}

function getAdvice(allocator: SlotAllocator, leftoverCount: number): string {
  return allocator.hasFreeSlot()
    ? "The teams can't use the slots that are left. Add a weekday, choose a later last day, or let teams play more games a day."
    : `Add at least ${formatCount(leftoverCount, 'more slot')}: another start time, venue or weekday, or a later last day.`;
}

export function buildSchedulePlan(
  {allocator, ...context}: PlanContext,
  assignments: SlotAssignment<PlannedGame>[],
): SchedulePlan {
  const games = assignments.flatMap(({game, slot}) => (slot ? {...game, ...slot} : []));
  const leftoverGames = assignments.flatMap(({game, slot}) => (slot ? [] : game));
  return {
    ...context,
    games: sortBy(games, ['startsAt']),
    leftoverGames,
    advice: leftoverGames.length > 0 ? getAdvice(allocator, leftoverGames.length) : null,
  };
}

function assertPlanFits({leftoverGames, advice}: SchedulePlan): void {
  if (leftoverGames.length === 0) {
    return;
  }
  const names = leftoverGames.slice(0, NAMED_LEFTOVER_COUNT).map(describeMatchup);
  const unnamedCount = leftoverGames.length - names.length;
  const list = formatList(
    unnamedCount > 0 ? [...names, formatCount(unnamedCount, 'other')] : names,
  );
  throw new RuleError(
    `No room for ${formatCount(leftoverGames.length, 'game')}: ${list}. ${advice}`,
  );
}

/** Refuses a plan that does not fit, and otherwise stores its game length on the locked `league`. */
export async function acceptPlan(
  trx: DatabaseTransaction,
  league: Row<'leagues'>,
  plan: SchedulePlan,
): Promise<void> {
  assertPlanFits(plan);
  const {gameMinutes} = plan;
  if (gameMinutes !== league.gameMinutes && plan.games.length > 0) {
    await trx.updateTable('leagues').set({gameMinutes}).where('id', '=', league.id).execute();
    await publishLeagueChange(trx, league);
  }
}

import {listTeamIds} from '@pinnie/contract/outcomes';
import type {Database} from '../db/database';
import {isLeagueVisible, type Scope} from '../schools/scope';
import {createInterval, type Interval} from './intervals';
import type {Reservation} from './slotAllocator';

// Longer than any game, so that one that began before the period and reaches into it is loaded.
const LOOKBACK_MS = 24 * 60 * 60_000;

/** A stored game's claim on its venue and teams. */
export interface Booking extends Reservation {
  gameId: string;
  leagueId: string;
  leagueName: string;
}

/** Lists the school's bookings around `period`. A cancelled or forfeited game holds none. */
export async function listBookings(
  db: Database,
  scope: Scope,
  period: Interval,
): Promise<Booking[]> {
  const rows = await db
    .selectFrom('games')
    .innerJoin('leagues', 'leagues.id', 'games.leagueId')
    .select(['games.id as gameId', 'leagueId', 'leagues.name as leagueName', 'gameMinutes'])
    .select(['startsAt', 'venue', 'homeTeamId', 'awayTeamId'])
    .where(isLeagueVisible(scope))
    .where('games.status', 'in', ['scheduled', 'live', 'final'])
    .where('startsAt', '>', new Date(period.startMs - LOOKBACK_MS).toISOString())
    .where('startsAt', '<', new Date(period.endMs).toISOString())
    .orderBy('startsAt')
    .$narrowType<{startsAt: string}>()
    .execute();
  return rows.map(row => ({
    gameId: row.gameId,
    leagueId: row.leagueId,
    leagueName: row.leagueName,
    venue: row.venue,
    teamIds: listTeamIds(row),
    ...createInterval(row.startsAt, row.gameMinutes),
  }));
}

import type {Database} from '../db/database';
import {addSecondsToNow, ROW_COUNT} from '../db/expressions';
import {getVenueKey} from '../games/venueNames';
import {isLeagueVisible, type Scope} from '../schools/scope';

const VENUE_RETENTION_SECONDS = 366 * 24 * 60 * 60;

/** Lists the venues of unfinished leagues and of those completed within a year, most used first. */
export async function listVenues(db: Database, scope: Scope): Promise<string[]> {
  const rows = await db
    .selectFrom('games')
    .innerJoin('leagues', 'leagues.id', 'games.leagueId')
    .select('venue')
    .where(isLeagueVisible(scope))
    .where(eb =>
      eb('completedAt', 'is', null).or(
        'completedAt',
        '>',
        addSecondsToNow(-VENUE_RETENTION_SECONDS),
      ),
    )
    .groupBy('venue')
    .orderBy(ROW_COUNT, 'desc')
    .orderBy('venue')
    .execute();
  return rows.flatMap(row => row.venue ?? []);
}

/** Returns a function that maps a typed venue name to the spelling that the school already uses. */
export async function loadVenueResolver(db: Database, scope: Scope) {
  const venues = await listVenues(db, scope);
  const venuesByKey = new Map(venues.map(venue => [getVenueKey(venue), venue]));
  return (venue: string) => venuesByKey.get(getVenueKey(venue)) ?? venue;
}

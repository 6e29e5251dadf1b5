import {sql} from 'kysely';
import type {Database} from '../db/database';
import {isSameVenue} from '../games/venueNames';
import {RuleError} from '../http/errors';
import type {LeagueChange} from './editRules';

async function assertNoStatLines(db: Database, leagueId: string) {
  const statLine = await db
    .selectFrom('statLines')
    .innerJoin('games', 'games.id', 'gameId')
    .select('key')
    .where('games.leagueId', '=', leagueId)
    .limit(1)
    .executeTakeFirst();
  if (statLine) {
    throw new RuleError("The sport can't change, because player stats are already recorded.");
  }
}

/** Considers only the added minutes, so an overlap that an admin has confirmed does not count. */
async function assertNoNewOverlap(db: Database, {before, after}: LeagueChange) {
  const addMinutesToStart = (minutes: number) =>
    sql<string>`games.starts_at + make_interval(mins => ${minutes})`;
  const successions = await db
    .selectFrom(['games', 'games as next'])
    .innerJoin('leagues', 'leagues.id', 'next.leagueId')
    .select([
      'games.venue',
      'next.venue as nextVenue',
      sql<boolean>`array[games.home_team_id, games.away_team_id]
        && array[next.home_team_id, next.away_team_id]`.as('hasSharedTeam'),
    ])
    .distinct()
    .where('games.leagueId', '=', after.id)
    .where('games.status', '=', 'scheduled')
    .where('leagues.schoolId', '=', after.schoolId)
    .where('next.status', '=', 'scheduled')
    .where('next.startsAt', '>=', addMinutesToStart(before.gameMinutes))
    .where('next.startsAt', '<', addMinutesToStart(after.gameMinutes))
    .execute();
  for (const {venue, nextVenue, hasSharedTeam} of successions) {
    const hasSharedVenue = isSameVenue(venue, nextVenue);
    if (hasSharedVenue || hasSharedTeam) {
      throw new RuleError(
        `Games of ${after.gameMinutes} minutes would overlap ${hasSharedVenue ? `at ${venue}` : 'for a team that plays back to back'}. Move them further apart first.`,
      );
    }
  }
}

/** Throws a `RuleError` if a new sport or game length contradicts the league's games. */
export async function assertGamesFit(db: Database, change: LeagueChange): Promise<void> {
  const {before, after} = change;
  if (after.sportId !== before.sportId) {
    await assertNoStatLines(db, after.id);
  }
  if (after.gameMinutes > before.gameMinutes) {
    await assertNoNewOverlap(db, change);
  }
}

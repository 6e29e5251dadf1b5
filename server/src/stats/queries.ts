import {sql} from 'kysely';
import type {Database} from '../db/database';
import type {CountedGame} from '../standings/rankTeams';

export const STAT_TOTAL = sql<number>`sum(stat_lines.value)::integer`;

/** A game counts as played when the player has a stat line in it, even one of 0. */
export const GAMES_PLAYED = sql<number>`count(distinct stat_lines.game_id)::integer`;

/** Only the stat lines of final games count toward season stats. */
export function selectCountedStatLines(db: Database) {
  return db
    .selectFrom('statLines')
    .innerJoin('games', 'games.id', 'gameId')
    .where('games.status', '=', 'final');
}

export function selectFinalGames(db: Database, leagueId: string) {
  return db
    .selectFrom('games')
    .select(['homeTeamId', 'awayTeamId', 'homeScore', 'awayScore', 'forfeitTeamIds'])
    .where('leagueId', '=', leagueId)
    .where('games.status', '=', 'final')
    .$narrowType<CountedGame>();
}

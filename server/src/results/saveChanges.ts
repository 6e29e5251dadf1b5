import {sql} from 'kysely';
import type {GameChange} from '../brackets/advanceWinner';
import type {DatabaseTransaction} from '../db/database';
import type {GameRow} from '../games/presentGame';
import {buildHistoryRows} from './history';

/**
 * Writes the games and their history in one round trip, and returns the games as stored. A later
 * bracket game loses its stat lines, which belonged to its previous matchup.
 */
export async function saveChanges(
  trx: DatabaseTransaction,
  changes: GameChange[],
  actorId: string,
): Promise<GameRow[]> {
  const updatedAt = new Date().toISOString();
  const games = changes.map(({after}) => ({...after, version: after.version + 1, updatedAt}));
  const laterGameIds = games.slice(1).map(game => game.id);
  await sql`
    with history as (
      insert into game_history (game_id, game_version, actor_id, action, from_outcome, to_outcome)
      select * from json_to_recordset(${JSON.stringify(buildHistoryRows(changes, actorId))}) as (
        "gameId" uuid, "gameVersion" integer, "actorId" uuid, action text,
        "fromOutcome" jsonb, "toOutcome" jsonb
      )
    ), deleted_stats as (
      delete from stat_lines where game_id = any(${laterGameIds})
    )
    update games
    set home_team_id = "homeTeamId", away_team_id = "awayTeamId", status = changed.status,
      home_score = "homeScore", away_score = "awayScore", forfeit_team_ids = "forfeitTeamIds",
      version = changed.version, updated_at = "updatedAt"
    from json_to_recordset(${JSON.stringify(games)}) as changed (
      id uuid, "homeTeamId" uuid, "awayTeamId" uuid, status text, "homeScore" integer,
      "awayScore" integer, "forfeitTeamIds" uuid[], version integer, "updatedAt" timestamptz
    )
    where games.id = changed.id and games.id = any(${games.map(game => game.id)})
  `.execute(trx);
  return games;
}

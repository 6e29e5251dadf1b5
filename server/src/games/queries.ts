import type {Game} from '@pinnie/contract/games';
import type {Database} from '../db/database';
import {NotFoundError} from '../http/errors';
import {isLeagueVisible, requireLeague, type Scope} from '../schools/scope';
import {presentGame} from './presentGame';

/** Selects the games that `scope` can see. Pass each row to `presentGame`. */
export function selectGames(db: Database, scope: Scope) {
  return db
    .selectFrom('games')
    .innerJoin('leagues', 'leagues.id', 'games.leagueId')
    .selectAll('games')
    .select(eb => [
      'leagues.name as leagueName',
      eb
        .selectFrom('teams')
        .select('name')
        .whereRef('id', '=', 'games.homeTeamId')
        .as('homeTeamName'),
      eb
        .selectFrom('teams')
        .select('name')
        .whereRef('id', '=', 'games.awayTeamId')
        .as('awayTeamName'),
    ])
    .where(isLeagueVisible(scope));
}

export async function getGame(db: Database, scope: Scope, gameId: string): Promise<Game> {
  const row = await selectGames(db, scope)
    .where('games.id', '=', gameId)
    .executeTakeFirstOrThrow(() => new NotFoundError('game'));
  return presentGame(row);
}

/** Ordered by start time; games without one come last. */
export async function listLeagueGames(
  db: Database,
  scope: Scope,
  leagueId: string,
): Promise<Game[]> {
  await requireLeague(db, scope, leagueId);
  const rows = await selectGames(db, scope)
    .where('games.leagueId', '=', leagueId)
    .orderBy('startsAt')
    .orderBy('venue')
    .orderBy('round')
    .orderBy('bracketSlot')
    .execute();
  return rows.map(presentGame);
}

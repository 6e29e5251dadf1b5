import type {Game} from '@pinnie/contract/games';
import type {Database} from '../db/database';
import {presentGame} from '../games/presentGame';
import {selectGames} from '../games/queries';
import type {Scope} from '../schools/scope';

/**
 * Lists the cancelled games of unfinished leagues, oldest first. A league game of a withdrawn team
 * is left out, because it cannot be scheduled again.
 */
export async function listMakeups(db: Database, scope: Scope): Promise<Game[]> {
  const rows = await selectGames(db, scope)
    .where('games.status', '=', 'cancelled')
    .where('leagues.status', '<>', 'completed')
    .where(({eb, not, exists, selectFrom, ref}) =>
      eb('bracketSlot', 'is not', null).or(
        not(
          exists(
            selectFrom('registrations')
              .whereRef('registrations.leagueId', '=', 'games.leagueId')
              .where('teamId', 'in', [ref('games.homeTeamId'), ref('games.awayTeamId')])
              .where('registrations.status', '=', 'withdrawn'),
          ),
        ),
      ),
    )
    .orderBy('startsAt')
    .orderBy('venue')
    .execute();
  return rows.map(presentGame);
}

import type {Game} from '@pinnie/contract/games';
import type {UpdateGameRequest} from '@pinnie/contract/scheduling';
import type {Database} from '../db/database';
import {getGame} from '../games/queries';
import type {Viewer} from '../http/viewer';
import {lockLeagueOfGame, runWithSchoolLock} from '../schools/scope';
import {assertScheduleEditable} from './leagueRules';
import {getGameWithDuration} from './queries';
import {saveGameUpdates} from './saveGameUpdates';
import {loadVenueResolver} from './venues';

/** Moves, cancels or reschedules one game. Sending what is stored changes nothing. */
export function updateGame(
  db: Database,
  viewer: Viewer,
  gameId: string,
  {allowClash, venue, ...fields}: UpdateGameRequest,
): Promise<Game> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await lockLeagueOfGame(trx, viewer, gameId);
    // A game that a completed league never played can still be cancelled.
    if (fields.status !== 'cancelled') {
      assertScheduleEditable(league);
    }
    const game = await getGameWithDuration(trx, viewer, gameId);
    const resolveVenue = await loadVenueResolver(trx, viewer);
    const request = {...fields, venue: venue && resolveVenue(venue)};
    const [updatedGame] = await saveGameUpdates(trx, viewer, [{game, request}], {allowClash});
    return updatedGame ?? getGame(trx, viewer, gameId);
  });
}

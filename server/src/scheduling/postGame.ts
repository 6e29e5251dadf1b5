import type {Game} from '@pinnie/contract/games';
import type {PostGameRequest} from '@pinnie/contract/scheduling';
import type {Database} from '../db/database';
import {ROW_COUNT} from '../db/expressions';
import {publishGameChanges} from '../games/gameEvents';
import {draftPostedNotification} from '../games/gameNotifications';
import {getGame} from '../games/queries';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {assertTeamsApproved} from '../leagues/leagueRoster';
import {queueNotifications} from '../notifications/queueNotifications';
import {lockLeague, runWithSchoolLock} from '../schools/scope';
import {assertNoClash} from './clashes';
import {assertGameCountAllowed, assertLeagueAcceptsGames} from './leagueRules';
import {getGameWithDuration} from './queries';
import {loadVenueResolver} from './venues';

type GameFields = Omit<PostGameRequest, 'allowClash'>;

function findIdenticalGame(db: Database, {round, ...fields}: GameFields) {
  return db
    .selectFrom('games')
    .select('id')
    .where(eb => eb.and(fields))
    .where('status', '=', 'scheduled')
    .executeTakeFirst();
}

async function insertGame(db: Database, fields: GameFields): Promise<string> {
  const {gameCount} = await db
    .selectFrom('games')
    .select(ROW_COUNT.as('gameCount'))
    .where('leagueId', '=', fields.leagueId)
    .executeTakeFirstOrThrow();
  assertGameCountAllowed(gameCount + 1);
  const {id} = await db
    .insertInto('games')
    .values(fields)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Posting a game that is already scheduled returns the stored one, so a retry is safe. */
export function postGame(
  db: Database,
  viewer: Viewer,
  {allowClash, ...request}: PostGameRequest,
): Promise<Game> {
  return runWithSchoolLock(db, viewer, async trx => {
    assertLeagueAcceptsGames(await lockLeague(trx, viewer, request.leagueId));
    if (request.homeTeamId === request.awayTeamId) {
      throw new RuleError("A team can't play itself.");
    }
    await assertTeamsApproved(trx, request.leagueId, [request.homeTeamId, request.awayTeamId]);

    const resolveVenue = await loadVenueResolver(trx, viewer);
    const fields = {...request, venue: resolveVenue(request.venue)};
    const identicalGame = await findIdenticalGame(trx, fields);
    if (identicalGame) {
      return getGame(trx, viewer, identicalGame.id);
    }

    const gameId = await insertGame(trx, fields);
    if (!allowClash) {
      await assertNoClash(trx, viewer, [await getGameWithDuration(trx, viewer, gameId)]);
    }
    const game = await getGame(trx, viewer, gameId);
    await queueNotifications(trx, [draftPostedNotification(game)]);
    await publishGameChanges(trx, viewer.schoolId, [game]);
    return game;
  });
}

import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import type {ResultRequest} from '@pinnie/contract/results';
import type {GameChange} from '../brackets/advanceWinner';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {publishGameChanges} from '../games/gameEvents';
import {presentGame} from '../games/presentGame';
import type {Viewer} from '../http/viewer';
import {setLeagueStatus} from '../leagues/leagueStatus';
import {queueNotifications} from '../notifications/queueNotifications';
import {lockLeagueOfGame} from '../schools/scope';
import {assertResetConfirmed, assertVersionCurrent} from './confirmations';
import {loadResultContext} from './loadResultContext';
import {planResult} from './planResult';
import {draftResultNotifications} from './resultNotifications';
import {saveChanges} from './saveChanges';

/** The final's result completes a tournament, and losing that result makes it active again. */
async function updateTournamentStatus(
  trx: DatabaseTransaction,
  league: Row<'leagues'>,
  changes: GameChange[],
) {
  const final = changes.find(({after}) => after.bracketSlot !== null && after.nextGameId === null);
  if (final && hasResult(final.before) !== hasResult(final.after)) {
    await setLeagueStatus(trx, league, hasResult(final.after) ? 'completed' : 'active');
  }
}

/** Saves a result with its bracket advance, history and notifications, all within `trx`. */
export async function recordResultInTransaction(
  trx: DatabaseTransaction,
  viewer: Viewer,
  gameId: string,
  request: ResultRequest,
): Promise<Game> {
  const league = await lockLeagueOfGame(trx, viewer, gameId);
  const context = await loadResultContext(trx, viewer, league, gameId);
  const changes = planResult(context, request);
  // A retry after a lost reply names an old version, so this check precedes the version check.
  if (changes.length === 0) {
    return presentGame(context.game);
  }
  await assertVersionCurrent(trx, context.game, request);
  assertResetConfirmed(changes, request);

  const [savedGame = context.game] = await saveChanges(trx, changes, viewer.userId);
  await updateTournamentStatus(trx, league, changes);
  await queueNotifications(trx, draftResultNotifications(changes));
  await publishGameChanges(
    trx,
    viewer.schoolId,
    changes.map(change => change.after),
  );
  return presentGame(savedGame);
}

export function recordResult(
  db: Database,
  viewer: Viewer,
  gameId: string,
  request: ResultRequest,
): Promise<Game> {
  return db.transaction().execute(trx => recordResultInTransaction(trx, viewer, gameId, request));
}

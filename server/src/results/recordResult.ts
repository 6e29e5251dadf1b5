import type {Game} from '@pinnie/contract/games';
import type {ResultRequest} from '@pinnie/contract/results';
import type {GameChange} from '../brackets/advanceWinner';
import type {Database, DatabaseTransaction, Row} from '../db/database';
import {publishGameChanges} from '../games/gameEvents';
import {presentGame} from '../games/presentGame';
import type {Viewer} from '../http/viewer';
import {setLeagueStatus} from '../leagues/leagueStatus';
import {assertCanReopen} from '../leagues/rosterEditRules';
import {queueNotifications} from '../notifications/queueNotifications';
import {lockLeagueOfGame, runWithSchoolLock} from '../schools/scope';
import {assertResetConfirmed, assertVersionCurrent} from './confirmations';
import {loadResultContext} from './loadResultContext';
import {getNewTournamentStatus, planResult} from './planResult';
import {draftResultNotifications} from './resultNotifications';
import {saveChanges} from './saveChanges';

async function updateTournamentStatus(
  trx: DatabaseTransaction,
  league: Row<'leagues'>,
  changes: GameChange[],
) {
  const status = getNewTournamentStatus(changes);
  if (status === 'active') {
    await assertCanReopen(trx, league);
  }
  if (status) {
    await setLeagueStatus(trx, league, status);
  }
}

/** Saves a result with its bracket advance, history and notifications. `league` is locked in `trx`. */
async function saveResult(
  trx: DatabaseTransaction,
  viewer: Viewer,
  league: Row<'leagues'>,
  gameId: string,
  request: ResultRequest,
): Promise<Game> {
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

/** `trx` must hold the school lock. */
export async function recordResultInTransaction(
  trx: DatabaseTransaction,
  viewer: Viewer,
  gameId: string,
  request: ResultRequest,
): Promise<Game> {
  return saveResult(trx, viewer, await lockLeagueOfGame(trx, viewer, gameId), gameId, request);
}

/**
 * Locks only the game's league, except in a completed tournament. A result there can reopen it and
 * so depends on the rosters, whose school lock must be taken before the league's.
 */
export async function recordResult(
  db: Database,
  viewer: Viewer,
  gameId: string,
  request: ResultRequest,
): Promise<Game> {
  const game = await db.transaction().execute(async trx => {
    const league = await lockLeagueOfGame(trx, viewer, gameId);
    const needsSchoolLock = league.type === 'tournament' && league.status === 'completed';
    return needsSchoolLock ? null : saveResult(trx, viewer, league, gameId, request);
  });
  return (
    game ??
    runWithSchoolLock(db, viewer, trx => recordResultInTransaction(trx, viewer, gameId, request))
  );
}

import type {Game} from '@pinnie/contract/games';
import {getTeamName, listTeamIds} from '@pinnie/contract/outcomes';
import type {UpdateGameRequest} from '@pinnie/contract/scheduling';
import {sql} from 'kysely';
import type {DatabaseTransaction} from '../db/database';
import {matchAny} from '../db/expressions';
import {publishGameChanges, publishScheduleChange} from '../games/gameEvents';
import {draftMovedNotification} from '../games/gameNotifications';
import {presentGame, type GameRow} from '../games/presentGame';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {queueNotifications} from '../notifications/queueNotifications';
import {recordResultInTransaction} from '../results/recordResult';
import {assertNoClash} from './clashes';
import {planGameUpdate, type GameUpdate} from './planGameUpdate';
import {listGamesById, type GameWithDuration} from './queries';

interface SaveOptions {
  allowClash?: boolean;
  /** The one banner that stands for the notifications when several games change. */
  batchSummary?: string;
}

async function updateRows(trx: DatabaseTransaction, games: GameRow[]): Promise<void> {
  await sql`
    update games set
      starts_at = updated."startsAt", venue = updated.venue, status = updated.status,
      moved_at = updated."movedAt", change_reason = updated."changeReason",
      version = updated.version, updated_at = updated."updatedAt"
    from json_to_recordset(${JSON.stringify(games)}) as updated (
      id uuid, "startsAt" timestamptz, venue text, status text, "movedAt" timestamptz,
      "changeReason" text, version integer, "updatedAt" timestamptz
    )
    where games.id = updated.id
  `.execute(trx);
}

/**
 * A withdrawn team plays no make-up: a league game is refused, and a bracket game is forfeited so
 * that the opponent advances. Returns whether `game` was forfeited.
 */
async function forfeitIfTeamWithdrew(trx: DatabaseTransaction, viewer: Viewer, game: GameRow) {
  const teamIds = listTeamIds(game);
  if (teamIds.length < 2) {
    return false;
  }
  const withdrawal = await trx
    .selectFrom('registrations')
    .select('teamId')
    .where('leagueId', '=', game.leagueId)
    .where('teamId', '=', matchAny(teamIds))
    .where('status', '=', 'withdrawn')
    .executeTakeFirst();
  if (!withdrawal) {
    return false;
  }
  if (game.bracketSlot === null) {
    const teamName = getTeamName(presentGame(game), withdrawal.teamId);
    throw new RuleError(`${teamName} withdrew, so this game can't be scheduled again.`);
  }
  await recordResultInTransaction(trx, viewer, game.id, {
    action: 'forfeit',
    teamIds: [withdrawal.teamId],
  });
  return true;
}

async function publishUpdates(trx: DatabaseTransaction, {schoolId}: Viewer, games: GameRow[]) {
  if (games.length === 1) {
    await publishGameChanges(trx, schoolId, games);
    return;
  }
  for (const leagueId of new Set(games.map(game => game.leagueId))) {
    await publishScheduleChange(trx, schoolId, leagueId);
  }
}

/**
 * Moves, cancels or reschedules games whose leagues are locked in `trx`, and notifies their teams.
 * Returns the games that changed.
 */
export async function saveGameUpdates(
  trx: DatabaseTransaction,
  viewer: Viewer,
  requests: {game: GameWithDuration; request: UpdateGameRequest}[],
  {allowClash, batchSummary}: SaveOptions,
): Promise<Game[]> {
  const now = new Date().toISOString();
  const updates = requests.flatMap(({game, request}) => planGameUpdate(game, request, now) ?? []);
  const games = updates.map(update => update.game);
  await updateRows(trx, games);

  const playableUpdates: GameUpdate[] = [];
  for (const update of updates) {
    const isForfeited =
      update.kind === 'rescheduled' && (await forfeitIfTeamWithdrew(trx, viewer, update.game));
    if (!isForfeited) {
      playableUpdates.push(update);
    }
  }
  if (!allowClash) {
    await assertNoClash(
      trx,
      viewer,
      playableUpdates.map(update => update.game),
    );
  }
  await queueNotifications(
    trx,
    playableUpdates.map(({game, kind}) => draftMovedNotification(presentGame(game), kind)),
    playableUpdates.length > 1 ? batchSummary : null,
  );
  await publishUpdates(trx, viewer, games);
  return listGamesById(
    trx,
    viewer,
    games.map(game => game.id),
  );
}

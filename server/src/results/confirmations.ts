import {
  describeMatchup,
  describeOutcome,
  hasBegun,
  hasResult,
  listTeamIds,
} from '@pinnie/contract/outcomes';
import type {ResultConfirmation} from '@pinnie/contract/results';
import {formatList} from '@pinnie/contract/wording';
import type {GameChange} from '../brackets/advanceWinner';
import type {Database} from '../db/database';
import {presentGame, type GameRow} from '../games/presentGame';
import {RuleError} from '../http/errors';
import {listHistory} from './history';
import {listResetGames} from './planResult';

async function describeLatestChange(db: Database, row: GameRow): Promise<string> {
  const game = presentGame(row);
  const [entry] = await listHistory(db, game.id);
  if (entry?.gameVersion !== game.version || entry.action === 'reset') {
    return `This game changed after you opened it. It is now ${describeMatchup(game)}.`;
  }
  const actorName = entry.actorName || 'Another admin';
  return hasBegun(game)
    ? `${actorName} already saved: ${describeOutcome(game)}.`
    : `${actorName} reopened this game.`;
}

/** `version` may be omitted only while the game has no final or forfeit result. */
export async function assertVersionCurrent(
  db: Database,
  game: GameRow,
  {version}: ResultConfirmation,
): Promise<void> {
  const isCurrent = version === undefined ? !hasResult(game) : version === game.version;
  if (!isCurrent) {
    throw new RuleError(await describeLatestChange(db, game), {
      code: 'staleVersion',
      version: game.version,
      teamIds: listTeamIds(game),
    });
  }
}

export function assertResetConfirmed(
  changes: GameChange[],
  {resetLaterGames}: ResultConfirmation,
): void {
  const resetGames = listResetGames(changes).map(presentGame);
  if (resetGames.length > 0 && !resetLaterGames) {
    const names = formatList(
      resetGames.map(game => `${game.bracketLabel} (${describeOutcome(game)})`),
    );
    throw new RuleError(`This changes who advances, so ${names} must be reset and played again.`, {
      code: 'laterGamesBegun',
    });
  }
}

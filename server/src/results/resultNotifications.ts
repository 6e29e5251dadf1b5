import type {Game} from '@pinnie/contract/games';
import {describeMatchup, describeOutcome, hasResult, listTeamIds} from '@pinnie/contract/outcomes';
import {difference} from 'es-toolkit';
import type {GameChange} from '../brackets/advanceWinner';
import {draftGameNotification, draftPostedNotification} from '../games/gameNotifications';
import {presentGame} from '../games/presentGame';
import type {NotificationDraft} from '../notifications/recipients';

function draftFirstResult(game: Game): NotificationDraft {
  const prefix = game.status === 'final' ? 'Final: ' : '';
  return draftGameNotification(game, 'scored', prefix + describeOutcome(game));
}

function draftForRequestedGame(before: Game, after: Game): NotificationDraft[] {
  if (hasResult(before)) {
    return [draftGameNotification(after, 'scored', `Corrected: ${describeOutcome(after)}`)];
  }
  return hasResult(after) ? [draftFirstResult(after)] : [];
}

function draftForLaterGame(before: Game, after: Game): NotificationDraft[] {
  const drafts: NotificationDraft[] = [];
  if (hasResult(before)) {
    const text = `Corrected: ${describeMatchup(before)} was reset because an earlier result changed`;
    drafts.push(draftGameNotification(before, 'scored', text));
  }
  const placedTeamIds = difference(listTeamIds(after), listTeamIds(before));
  if (hasResult(after)) {
    drafts.push(draftFirstResult(after));
  } else if (placedTeamIds.length > 0) {
    drafts.push(draftPostedNotification(after, placedTeamIds));
  }
  return drafts;
}

/** `changes` comes from `planResult`, so its first entry is the requested game. */
export function draftResultNotifications(changes: GameChange[]): NotificationDraft[] {
  return changes.flatMap(({before, after}, index) => {
    const draftForGame = index === 0 ? draftForRequestedGame : draftForLaterGame;
    return draftForGame(presentGame(before), presentGame(after));
  });
}

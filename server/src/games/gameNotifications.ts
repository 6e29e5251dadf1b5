import type {Game} from '@pinnie/contract/games';
import type {NotificationKind} from '@pinnie/contract/notifications';
import {describeMatchup, listTeamIds} from '@pinnie/contract/outcomes';
import type {NotificationDraft} from '../notifications/recipients';

/** Drafts a notification about `game` for the members of `teamIds`, by default both its teams. */
export function draftGameNotification(
  game: Game,
  kind: NotificationKind,
  text: string,
  teamIds = listTeamIds(game),
): NotificationDraft {
  return {
    kind,
    text,
    topic: game.leagueName,
    gameId: game.id,
    leagueId: game.leagueId,
    startsAt: game.startsAt,
    audience: {teamIds},
  };
}

export function draftPostedNotification(game: Game, teamIds?: string[]): NotificationDraft {
  const round = game.bracketLabel ? ` in the ${game.roundName?.toLowerCase()}` : '';
  const venue = game.venue ? ` at ${game.venue}` : '';
  return draftGameNotification(
    game,
    'posted',
    `New game${round}: ${describeMatchup(game)}${venue}`,
    teamIds,
  );
}

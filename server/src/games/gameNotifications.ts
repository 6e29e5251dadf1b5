import type {Game} from '@pinnie/contract/games';
import type {NotificationKind} from '@pinnie/contract/notifications';
import {describeMatchup, describeOutcome, listTeamIds} from '@pinnie/contract/outcomes';
import type {NotificationDraft} from '../notifications/recipients';

/** `scheduled`: a bracket game received its first time or venue. */
export type ScheduleChangeKind = 'scheduled' | 'moved' | 'rescheduled' | 'cancelled';

const CHANGE_PREFIXES = {scheduled: 'Scheduled', moved: 'Moved', rescheduled: 'Rescheduled'};

function describeMatchupAndVenue(game: Game): string {
  return game.venue ? `${describeMatchup(game)} at ${game.venue}` : describeMatchup(game);
}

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
  return draftGameNotification(
    game,
    'posted',
    `New game${round}: ${describeMatchupAndVenue(game)}`,
    teamIds,
  );
}

/** The text omits the time, which travels as `startsAt` and is shown in the device's zone. */
export function draftMovedNotification(game: Game, change: ScheduleChangeKind): NotificationDraft {
  const text =
    change === 'cancelled'
      ? describeOutcome(game)
      : `${CHANGE_PREFIXES[change]}: ${describeMatchupAndVenue(game)}`;
  return draftGameNotification(
    game,
    'moved',
    game.changeReason ? `${text} (${game.changeReason})` : text,
  );
}

import type {NotificationTarget, PushNotification} from '@pinnie/contract/notifications';
import {formatCount} from '@pinnie/contract/wording';
import moment from 'moment-timezone';
import type {Mail} from '../mailer';

export interface EmailRecipient {
  email: string;
  timeZone: string;
}

function getTargetPath({gameId, announcementId, teamId, leagueId}: NotificationTarget): string {
  if (gameId) {
    return `/games/${gameId}`;
  }
  if (announcementId) {
    return `/announcements/${announcementId}`;
  }
  return teamId ? `/teams/${teamId}` : `/leagues/${leagueId}`;
}

function composeSubject(notifications: PushNotification[]): string {
  const headlines = new Set(notifications.map(({batchSummary, text}) => batchSummary ?? text));
  const [firstHeadline = ''] = headlines;
  return headlines.size === 1
    ? firstHeadline
    : `${formatCount(headlines.size, 'update')} from Pinnie`;
}

/** Composes one plain-text email that holds every notification. */
export function composeEmail(
  {email, timeZone}: EmailRecipient,
  notifications: PushNotification[],
  webAppUrl: string,
): Mail {
  const paragraphs = notifications.map(notification => {
    const {text, topic, startsAt} = notification;
    const time = startsAt && moment.tz(startsAt, timeZone).format('dddd MMMM D, h:mm A z');
    const caption = time ? `${topic}, ${time} (${timeZone})` : topic;
    return [text, caption, webAppUrl + getTargetPath(notification)].join('\n');
  });
  const footer = `Pinnie emails you when the app is closed. Turn this off at ${webAppUrl}/profile`;
  return {
    to: email,
    subject: composeSubject(notifications),
    text: [...paragraphs, footer].join('\n\n'),
  };
}

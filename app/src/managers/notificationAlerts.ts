import type {PushNotification} from '@pinnie/contract/notifications';
import {formatCount} from '@pinnie/contract/wording';
import {formatShortDateTime} from '../utils/time';
import type {NotificationAlert} from './devicePushGateway';

/** The notifications of a batch share one alert. */
export function getAlertId({id, batchId}: PushNotification): string {
  return batchId ?? id;
}

export function formatNotificationCaption({kind, topic, startsAt}: PushNotification): string {
  return startsAt && kind !== 'scored' ? `${topic} · ${formatShortDateTime(startsAt)}` : topic;
}

export function createAlert(notification: PushNotification): NotificationAlert {
  const {text, topic, batchSummary, gameId, announcementId, teamId, leagueId} = notification;
  const id = getAlertId(notification);
  return batchSummary
    ? {id, title: batchSummary, body: topic, target: null}
    : {
        id,
        title: text,
        body: formatNotificationCaption(notification),
        target: {gameId, announcementId, teamId, leagueId},
      };
}

/** Folds the alerts that a device missed into the newest one, which then opens the inbox. */
export function mergeAlerts(newest: NotificationAlert, olderCount: number): NotificationAlert {
  return olderCount === 0
    ? newest
    : {...newest, body: `And ${formatCount(olderCount, 'more update')}`, target: null};
}

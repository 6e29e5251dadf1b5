import {object, string} from 'yup';

export type NotificationKind = 'posted' | 'moved' | 'scored' | 'announcement' | 'team';

/** What a tap opens: the game, else the announcement, else the team, else the league. */
export interface NotificationTarget {
  gameId: string | null;
  announcementId: string | null;
  teamId: string | null;
  leagueId: string | null;
}

export interface NotificationDetails extends NotificationTarget {
  id: string;
  /** The name of the league or team that the notification is about. */
  topic: string;
  /** The game's start, which the app formats in device time. */
  startsAt: string | null;
  /** Shared by the notifications of one bulk change, which a device shows once, as `batchSummary`. */
  batchId: string | null;
  batchSummary: string | null;
  createdAt: string;
}

export interface PushNotification extends NotificationDetails {
  kind: NotificationKind;
  text: string;
}

export interface InboxNotification extends PushNotification {
  readAt: string | null;
}

const notificationIdSchema = string().matches(/^\d{1,18}$/, 'Notification is not a valid id.');

export const listNotificationsSchema = object({before: notificationIdSchema});

export const notificationReferenceSchema = object({
  id: notificationIdSchema.required('Notification is required.'),
});

import {LIMITS} from '@pinnie/contract/limits';
import type {InboxNotification} from '@pinnie/contract/notifications';
import type {Database} from '../db/database';
import {NOW} from '../db/expressions';
import {publishChange} from '../realtime/events';

export const NOTIFICATION_COLUMNS = [
  'notifications.id',
  'kind',
  'text',
  'topic',
  'gameId',
  'announcementId',
  'teamId',
  'leagueId',
  'startsAt',
  'batchId',
  'batchSummary',
  'notifications.createdAt',
] as const;

/** Returns one page, newest first, of the notifications older than `beforeId`. */
export function listNotifications(
  db: Database,
  userId: string,
  beforeId?: string,
): Promise<InboxNotification[]> {
  const query = db
    .selectFrom('notificationRecipients')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .select([...NOTIFICATION_COLUMNS, 'readAt'])
    .where('userId', '=', userId)
    .orderBy('notificationId', 'desc')
    .limit(LIMITS.notificationsPerPage);
  return (beforeId ? query.where('notificationId', '<', beforeId) : query).execute();
}

/** Marks `latestId` and all older notifications as read, which also cancels their email. */
export async function markNotificationsRead(
  db: Database,
  userId: string,
  latestId: string,
): Promise<void> {
  await db
    .updateTable('notificationRecipients')
    .set({readAt: NOW, emailDueAt: null})
    .where('userId', '=', userId)
    .where('notificationId', '<=', latestId)
    .where('readAt', 'is', null)
    .execute();
  await publishChange(db, {userIds: [userId]}, [{type: 'Notifications'}]);
}

/** Cancels the email for a notification that a device has shown, and for the rest of its batch. */
export async function acknowledgeNotification(
  db: Database,
  userId: string,
  notificationId: string,
): Promise<void> {
  const shownIds = db
    .selectFrom('notifications as shown')
    .leftJoin('notifications as sibling', 'sibling.batchId', 'shown.batchId')
    .select(eb => eb.fn.coalesce('sibling.id', 'shown.id').as('id'))
    .where('shown.id', '=', notificationId);
  await db
    .updateTable('notificationRecipients')
    .set({emailDueAt: null})
    .where('userId', '=', userId)
    .where('notificationId', 'in', shownIds)
    .where('emailDueAt', 'is not', null)
    .execute();
}

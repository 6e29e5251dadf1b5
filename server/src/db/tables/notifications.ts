import type {NotificationKind, NotificationTarget} from '@pinnie/contract/notifications';
import type {Generated} from 'kysely';

export interface NotificationTables {
  notifications: NotificationTarget & {
    id: Generated<string>;
    kind: NotificationKind;
    text: string;
    topic: string;
    namedUserId: string | null;
    startsAt: string | null;
    batchId: string | null;
    batchSummary: string | null;
    isPushed: Generated<boolean>;
    createdAt: Generated<string>;
  };
  notificationRecipients: {
    userId: string;
    notificationId: string;
    readAt: string | null;
    /** Null once a device has acknowledged the notification or its email has been sent. */
    emailDueAt: string | null;
  };
}

import {groupBy} from 'es-toolkit';
import type {FastifyBaseLogger} from 'fastify';
import type {Expression} from 'kysely';
import type {Database} from '../db/database';
import {addSecondsToNow, matchAny, NOW} from '../db/expressions';
import {RecipientRejectedError, type Mailer} from '../mailer';
import {composeEmail} from './composeEmail';
import {NOTIFICATION_COLUMNS} from './inbox';
import {EMAIL_DELAY_SECONDS} from './queueNotifications';

const CONCURRENT_EMAILS = 10;
// Claimed rows become due again after the lease, so a crashed process loses no email. The lease
// exceeds EMAIL_DELAY_SECONDS by more than a send takes, which keeps other claims off those rows.
const LEASE_SECONDS = 120;

export interface EmailDependencies {
  db: Database;
  mailer: Mailer;
  webAppUrl: string;
  log: FastifyBaseLogger;
}

/** Leases every unacknowledged notification of a few users who have at least one that is due. */
function claimDueNotifications(db: Database) {
  const dueUserIds = db
    .selectFrom('notificationRecipients')
    .select('userId')
    .where('emailDueAt', '<=', NOW)
    .groupBy('userId')
    .orderBy(eb => eb.fn.min('emailDueAt'))
    .limit(CONCURRENT_EMAILS);
  return db
    .updateTable('notificationRecipients')
    .set({emailDueAt: addSecondsToNow(LEASE_SECONDS)})
    .where('userId', 'in', dueUserIds)
    .where('emailDueAt', '<=', addSecondsToNow(EMAIL_DELAY_SECONDS))
    .returning(['userId', 'notificationId'])
    .execute();
}

async function sendEmail(
  {db, mailer, webAppUrl}: EmailDependencies,
  userId: string,
  notificationIds: string[],
) {
  const recipient = await db
    .selectFrom('users')
    .innerJoin('schools', 'schools.id', 'users.schoolId')
    .select(['email', 'timeZone', 'notifyPrefs'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  const notifications = await db
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where('id', '=', matchAny(notificationIds))
    .orderBy('id')
    .execute();
  if (recipient?.notifyPrefs.email && notifications.length > 0) {
    await mailer.send(composeEmail(recipient, notifications, webAppUrl));
  }
}

/** Returns false when the email failed and remains due. */
async function deliverToUser(
  dependencies: EmailDependencies,
  userId: string,
  notificationIds: string[],
): Promise<boolean> {
  let emailDueAt: Expression<string> | null = null;
  try {
    await sendEmail(dependencies, userId, notificationIds);
  } catch (error) {
    dependencies.log.warn({err: error, userId}, 'Notification email failed');
    if (!(error instanceof RecipientRejectedError)) {
      emailDueAt = addSecondsToNow(EMAIL_DELAY_SECONDS);
    }
  }
  await dependencies.db
    .updateTable('notificationRecipients')
    .set({emailDueAt})
    .where('userId', '=', userId)
    .where('notificationId', '=', matchAny(notificationIds))
    .where('emailDueAt', 'is not', null)
    .execute();
  return emailDueAt === null;
}

/** Sends one email to each user with due notifications. Stops early when a whole group fails. */
export async function emailDueNotifications(dependencies: EmailDependencies): Promise<void> {
  let deliveries: boolean[];
  do {
    const claimsByUser = groupBy(
      await claimDueNotifications(dependencies.db),
      claim => claim.userId,
    );
    deliveries = await Promise.all(
      Object.entries(claimsByUser).map(([userId, claims]) =>
        deliverToUser(
          dependencies,
          userId,
          claims.map(claim => claim.notificationId),
        ),
      ),
    );
  } while (deliveries.includes(true));
}

import type {PushSender} from '@pinnie/contract/pushGateway';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {addSecondsToNow} from '../db/expressions';
import {NOTIFICATION_COLUMNS} from './inbox';
import {EMAIL_DELAY_SECONDS} from './queueNotifications';

const PAGE_SIZE = 200;

const RECIPIENT_IDS = sql<string[]>`array(
  select user_id from notification_recipients where notification_id = notifications.id
)`;

async function scheduleEmailJob(db: Database): Promise<void> {
  const runAt = addSecondsToNow(EMAIL_DELAY_SECONDS);
  await sql`select id from graphile_worker.add_job('emailNotifications', run_at => ${runAt})`.execute(
    db,
  );
}

/** Returns the number pushed. A crash rolls back `isPushed`, and devices ignore the repeats. */
function pushNextPage(db: Database, pushGateway: PushSender): Promise<number> {
  return db.transaction().execute(async trx => {
    // Other senders wait on these row locks, so a correction cannot overtake its result.
    const notifications = await trx
      .updateTable('notifications')
      .set({isPushed: true})
      .where('id', 'in', eb =>
        eb
          .selectFrom('notifications')
          .select('id')
          .where(sql<boolean>`not is_pushed`)
          .orderBy('id')
          .limit(PAGE_SIZE)
          .forNoKeyUpdate(),
      )
      .returning([...NOTIFICATION_COLUMNS, RECIPIENT_IDS.as('userIds')])
      .execute();
    notifications.sort((first, second) => Number(first.id) - Number(second.id));
    for (const {userIds, kind, text, ...details} of notifications) {
      await pushGateway.send(userIds, kind, text, details);
    }
    if (notifications.length > 0) {
      await scheduleEmailJob(trx);
    }
    return notifications.length;
  });
}

export async function pushPendingNotifications(
  db: Database,
  pushGateway: PushSender,
): Promise<void> {
  let pushedCount: number;
  do {
    pushedCount = await pushNextPage(db, pushGateway);
  } while (pushedCount === PAGE_SIZE);
}

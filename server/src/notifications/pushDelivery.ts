import type {PushSender} from '@pinnie/contract/pushGateway';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {acquireLock} from '../db/expressions';
import {NOTIFICATION_COLUMNS} from './inbox';

const PAGE_SIZE = 200;

/** Returns the number pushed. A crash rolls back `isPushed`, and devices ignore the repeats. */
function pushNextPage(db: Database, pushGateway: PushSender): Promise<number> {
  return db.transaction().execute(async trx => {
    // One sender at a time keeps a correction from overtaking the result that it corrects.
    await acquireLock(trx, 'push-notifications');
    const notifications = await trx
      .updateTable('notifications')
      .set({isPushed: true})
      .where('id', 'in', eb =>
        eb
          .selectFrom('notifications')
          .select('id')
          .where(sql<boolean>`not is_pushed`)
          .orderBy('id')
          .limit(PAGE_SIZE),
      )
      .returning([
        ...NOTIFICATION_COLUMNS,
        sql<
          string[]
        >`array(select user_id from notification_recipients where notification_id = notifications.id)`.as(
          'userIds',
        ),
      ])
      .execute();
    notifications.sort((first, second) => Number(first.id) - Number(second.id));
    for (const {userIds, kind, text, ...details} of notifications) {
      await pushGateway.send(userIds, kind, text, details);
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

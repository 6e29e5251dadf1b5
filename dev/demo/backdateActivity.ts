import type {Database} from '@pinnie/server/src/db/database';
import {sql} from 'kysely';

/** The inbox is ordered by id, so each notification is inserted again in `createdAt` order. */
async function renumberNotifications(db: Database): Promise<void> {
  const rows = await db.selectFrom('notifications').selectAll().orderBy('createdAt').execute();
  for (const {id, ...fields} of rows) {
    const copy = await db
      .insertInto('notifications')
      .values(fields)
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .updateTable('notificationRecipients')
      .set({notificationId: copy.id})
      .where('notificationId', '=', id)
      .execute();
    await db.deleteFrom('notifications').where('id', '=', id).execute();
  }
}

/** Moves what seeding dated "now" into the past, and marks its notifications as delivered and read. */
export async function backdateActivity(db: Database): Promise<void> {
  await sql`
    update game_history set created_at = games.starts_at + interval '52 minutes'
    from games where games.id = game_id;

    update join_requests set created_at = created_at - interval '20 hours';
    update registrations set created_at = created_at - interval '26 hours';

    delete from notifications
    where kind = 'posted' or (kind = 'team' and id not in (
      select max(notifications.id)
      from notifications join join_requests using (team_id)
      where kind = 'team' and status = 'pending'
      group by team_id
    ));

    update notifications set
      is_pushed = true,
      created_at = case kind
        when 'announcement' then (select created_at from announcements where id = announcement_id)
        when 'scored' then starts_at + interval '52 minutes'
        when 'moved' then least(starts_at - interval '4 hours', created_at - interval '2 days')
        else created_at - interval '20 hours'
      end;

    update notification_recipients set email_due_at = null, read_at = now();
  `.execute(db);
  await renumberNotifications(db);
}

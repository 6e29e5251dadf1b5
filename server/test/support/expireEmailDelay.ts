import {sql} from 'kysely';

/** Makes every unacknowledged notification due, as if the delay had passed, and runs the email job. */
export async function expireEmailDelay(db) {
  await sql`
    update notification_recipients set email_due_at = now() where email_due_at is not null;
    select graphile_worker.add_job('emailNotifications');
  `.execute(db);
}

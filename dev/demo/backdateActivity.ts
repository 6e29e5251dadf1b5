import type {Database} from '@pinnie/server/src/db/database';
import {sql} from 'kysely';

/** Dates each result just after its game, and settles the notifications that seeding caused. */
export async function backdateActivity(db: Database): Promise<void> {
  await sql`
    update game_history set created_at = games.starts_at + interval '52 minutes'
    from games where games.id = game_id;

    delete from notifications where kind in ('posted', 'team');

    update notifications set
      is_pushed = true,
      created_at = least(created_at, starts_at + interval '52 minutes');

    update notification_recipients set email_due_at = null, read_at = now();
  `.execute(db);
}

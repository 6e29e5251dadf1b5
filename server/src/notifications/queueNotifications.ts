import {randomUUID} from 'node:crypto';
import {uniq} from 'es-toolkit';
import {sql} from 'kysely';
import type {DatabaseTransaction} from '../db/database';
import {addSecondsToNow, matchAny} from '../db/expressions';
import {addressNotifications, type NotificationDraft} from './recipients';

/** How long devices have to acknowledge a notification before it is emailed. */
export const EMAIL_DELAY_SECONDS = 30;

/**
 * Stores `drafts` for their recipients and adds the delivery job, all within `trx`.
 * With `batchSummary`, a device shows that one text instead of each notification.
 */
export async function queueNotifications(
  trx: DatabaseTransaction,
  drafts: NotificationDraft[],
  batchSummary: string | null = null,
): Promise<void> {
  const addressed = await addressNotifications(trx, drafts);
  const notifications = addressed.filter(({userIds}) => userIds.length > 0);
  if (notifications.length === 0) {
    return;
  }
  const batchId = batchSummary === null ? null : randomUUID();
  const recipientIds = uniq(notifications.flatMap(({userIds}) => userIds));
  // `for key share` skips a recipient whose account is being deleted instead of failing on it.
  await sql`
    with draft as (
      select nextval('notifications_id_seq') as id, *
      from json_to_recordset(${JSON.stringify(notifications)}) as (
        kind text, text text, topic text, "gameId" uuid, "announcementId" uuid, "teamId" uuid,
        "leagueId" uuid, "namedUserId" uuid, "startsAt" timestamptz, "userIds" uuid[]
      )
    ), stored as (
      insert into notifications (
        id, kind, text, topic, game_id, announcement_id, team_id, league_id, named_user_id,
        starts_at, batch_id, batch_summary
      )
      select id, kind, text, topic, "gameId", "announcementId", "teamId", "leagueId", "namedUserId",
        "startsAt", ${batchId}, ${batchSummary}
      from draft
    ), recipient as materialized (
      select id from users where id = ${matchAny(recipientIds)} for key share
    ), addressed as (
      insert into notification_recipients (notification_id, user_id, email_due_at)
      select draft.id, user_id, ${addSecondsToNow(EMAIL_DELAY_SECONDS)}
      from draft, unnest("userIds") user_id
      where user_id in (select id from recipient)
    )
    select id from graphile_worker.add_job('pushNotifications')
  `.execute(trx);
}

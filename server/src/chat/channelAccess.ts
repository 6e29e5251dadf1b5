import type {Database, DatabaseTransaction, Row} from '../db/database';
import {NotFoundError} from '../http/errors';

export function selectAccessibleChannelIds(db: Database, userId: string) {
  return db.selectFrom('channelMembers').select('channelId').where('userId', '=', userId);
}

function selectAccessibleChannel(db: Database, userId: string, channelId: string) {
  return db
    .selectFrom('channels')
    .selectAll()
    .where('id', '=', channelId)
    .where(eb =>
      eb.exists(selectAccessibleChannelIds(db, userId).where('channelId', '=', channelId)),
    );
}

export function requireChannel(
  db: Database,
  userId: string,
  channelId: string,
): Promise<Row<'channels'>> {
  return selectAccessibleChannel(db, userId, channelId).executeTakeFirstOrThrow(
    () => new NotFoundError('chat'),
  );
}

/** Like `requireChannel`, and serializes the channel's writers until the transaction ends. */
export function lockChannel(
  trx: DatabaseTransaction,
  userId: string,
  channelId: string,
): Promise<Row<'channels'>> {
  return selectAccessibleChannel(trx, userId, channelId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('chat'));
}

export async function listChannelMemberIds(db: Database, channelId: string): Promise<string[]> {
  const members = await db
    .selectFrom('channelMembers')
    .select('userId')
    .distinct()
    .where('channelId', '=', channelId)
    .execute();
  return members.map(member => member.userId);
}

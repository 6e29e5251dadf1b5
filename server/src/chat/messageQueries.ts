import type {ChatMessage, MessageKey} from '@pinnie/contract/chat';
import type {ListMessagesQuery} from '@pinnie/contract/chatSchemas';
import {LIMITS} from '@pinnie/contract/limits';
import {sql, type NotNull} from 'kysely';
import type {Database} from '../db/database';
import {requireChannel} from './channelAccess';

/** Selects the messages that are not deleted, as `ChatMessage` rows. */
export function selectMessages(db: Database) {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'authorId')
    .select([
      sql<string>`messages.sequence::text`.as('id'),
      'messages.channelId',
      'authorId',
      'displayName as authorName',
      'photoUrl as authorPhotoUrl',
      'isAdmin as authorIsAdmin',
      'body',
      'messages.createdAt',
    ])
    .where('body', 'is not', null)
    .$narrowType<{body: NotNull}>();
}

export function findMessage(
  db: Database,
  {channelId, messageId}: MessageKey,
): Promise<ChatMessage | undefined> {
  return selectMessages(db)
    .where('channelId', '=', channelId)
    .where('sequence', '=', Number(messageId))
    .executeTakeFirst();
}

/** Returns one page, oldest first: the page that follows `after`, or else the latest one. */
export async function listMessages(
  db: Database,
  userId: string,
  channelId: string,
  {after, before, limit}: ListMessagesQuery,
): Promise<ChatMessage[]> {
  await requireChannel(db, userId, channelId);
  const query = selectMessages(db)
    .where('channelId', '=', channelId)
    .$if(before !== undefined, qb => qb.where('sequence', '<', Number(before)))
    .limit(Number(limit ?? LIMITS.defaultMessagesPerPage));
  if (after !== undefined) {
    return query.where('sequence', '>', Number(after)).orderBy('sequence').execute();
  }
  const newestFirst = await query.orderBy('sequence', 'desc').execute();
  return newestFirst.toReversed();
}

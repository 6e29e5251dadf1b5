import type {MessageKey, SendMessageRequest} from '@pinnie/contract/chat';
import {LIMITS} from '@pinnie/contract/limits';
import type {Database} from '../db/database';
import {acquireLock, addSecondsToNow, ROW_COUNT} from '../db/expressions';
import {RateLimitError} from '../http/errors';
import {publishEvents} from '../realtime/events';
import {lockChannel} from './channelAccess';
import {advanceReadMarker} from './readMarkers';

/** Counts in PostgreSQL, so that the limit holds across sockets and server processes. */
async function assertWithinRateLimit(db: Database, authorId: string): Promise<void> {
  const {messageCount} = await db
    .selectFrom('messages')
    .select(ROW_COUNT.as('messageCount'))
    .where('authorId', '=', authorId)
    .where('createdAt', '>', addSecondsToNow(-60))
    .executeTakeFirstOrThrow();
  if (messageCount >= LIMITS.messagesPerMinute) {
    throw new RateLimitError("You're sending messages too fast. Try again in a minute.");
  }
}

function findDuplicate(db: Database, authorId: string, channelId: string, requestId: string) {
  return db
    .selectFrom('messages')
    .select('sequence')
    .where(eb => eb.and({authorId, channelId, requestId}))
    .executeTakeFirst();
}

export function postMessage(
  db: Database,
  authorId: string,
  {channelId, body, requestId}: SendMessageRequest,
): Promise<MessageKey> {
  return db.transaction().execute(async trx => {
    await acquireLock(trx, `messages:${authorId}`);
    // The row lock makes sequence order equal commit order, so an `after` cursor skips nothing.
    const {lastSequence} = await lockChannel(trx, authorId, channelId);
    const duplicate = requestId && (await findDuplicate(trx, authorId, channelId, requestId));
    if (duplicate) {
      return {channelId, messageId: String(duplicate.sequence)};
    }
    await assertWithinRateLimit(trx, authorId);

    const sequence = lastSequence + 1;
    await trx
      .updateTable('channels')
      .set({lastSequence: sequence})
      .where('id', '=', channelId)
      .execute();
    await trx
      .insertInto('messages')
      .values({channelId, sequence, authorId, body, requestId})
      .execute();
    await advanceReadMarker(trx, authorId, channelId, sequence);

    const messageKey = {channelId, messageId: String(sequence)};
    await publishEvents(trx, [{type: 'messagePosted', ...messageKey}]);
    return messageKey;
  });
}

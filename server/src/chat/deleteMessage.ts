import {canDeleteMessage, type MessageKey} from '@pinnie/contract/chat';
import type {Database} from '../db/database';
import {ForbiddenError, NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {publishEvents} from '../realtime/events';
import {requireChannel} from './channelAccess';

/** Idempotent: deleting a deleted message succeeds and publishes nothing. */
export function deleteMessage(
  db: Database,
  viewer: Viewer,
  {channelId, messageId}: MessageKey,
): Promise<void> {
  const primaryKey = {channelId, sequence: Number(messageId)};
  return db.transaction().execute(async trx => {
    const channel = await requireChannel(trx, viewer.userId, channelId);
    const message = await trx
      .selectFrom('messages')
      .select(['authorId', 'body'])
      .where(eb => eb.and(primaryKey))
      .executeTakeFirstOrThrow(() => new NotFoundError('message'));
    if (!canDeleteMessage(viewer, channel, message)) {
      throw new ForbiddenError('You can delete only your own messages.');
    }
    if (message.body === null) {
      return;
    }
    await trx
      .updateTable('messages')
      .set({body: null})
      .where(eb => eb.and(primaryKey))
      .execute();
    await publishEvents(trx, [{type: 'messageDeleted', channelId, messageId}]);
  });
}

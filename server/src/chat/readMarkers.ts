import type {MessageKey, ReadMarker} from '@pinnie/contract/chat';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {publishFrames} from '../realtime/events';
import {requireChannel} from './channelAccess';

/** The marker is monotonic, so a delayed request from another device cannot move it back. */
export async function advanceReadMarker(
  db: Database,
  userId: string,
  channelId: string,
  sequence: number,
): Promise<ReadMarker> {
  const {lastReadSequence} = await db
    .insertInto('readMarkers')
    .values({userId, channelId, lastReadSequence: sequence})
    .onConflict(conflict =>
      conflict.columns(['userId', 'channelId']).doUpdateSet({
        lastReadSequence: sql`greatest(read_markers.last_read_sequence, ${sequence})`,
      }),
    )
    .returning('lastReadSequence')
    .executeTakeFirstOrThrow();
  const marker = {channelId, lastReadId: String(lastReadSequence)};
  await publishFrames(db, {userIds: [userId]}, [{type: 'channelRead', ...marker}]);
  return marker;
}

/** Marks `messageId` and all earlier messages as read, on each of the user's devices. */
export async function markChannelRead(
  db: Database,
  userId: string,
  {channelId, messageId}: MessageKey,
): Promise<ReadMarker> {
  const {lastSequence} = await requireChannel(db, userId, channelId);
  return advanceReadMarker(db, userId, channelId, Math.min(Number(messageId), lastSequence));
}

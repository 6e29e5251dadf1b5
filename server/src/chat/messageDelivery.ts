import type {MessageKey} from '@pinnie/contract/chat';
import {partition} from 'es-toolkit';
import type {RouteContext} from '../context';
import {sendFrame, type Connection} from '../realtime/socketRegistry';
import {createKeyedQueue} from '../utils/keyedQueue';
import {listChannelMemberIds} from './channelAccess';
import {findMessage} from './messageQueries';

/** Forwards the chat events of every server process to the sockets of this one. */
export function startMessageDelivery({db, events, sockets}: RouteContext) {
  const joinedChannelIds = new WeakMap<Connection, Set<string>>();
  const enqueueTask = createKeyedQueue();

  function hasJoined(connection: Connection, channelId: string): boolean {
    return joinedChannelIds.get(connection)?.has(channelId) ?? false;
  }

  /** Membership is read for each event, so a join grants nothing once access has ended. */
  async function listRecipients(channelId: string): Promise<Connection[]> {
    return sockets.listFor({userIds: await listChannelMemberIds(db, channelId)});
  }

  async function deliverMessage(messageKey: MessageKey): Promise<void> {
    const message = await findMessage(db, messageKey);
    if (!message) {
      return;
    }
    const [subscribers, otherMembers] = partition(
      await listRecipients(message.channelId),
      connection =>
        connection.userId === message.authorId || hasJoined(connection, message.channelId),
    );
    sendFrame(subscribers, {type: 'message', ...message});
    sendFrame(otherMembers, {type: 'channelActivity', message});
  }

  /** When `deliver` fails, the sockets that joined the channel are told to refetch it. */
  async function enqueueDelivery(channelId: string, deliver: () => Promise<void>): Promise<void> {
    try {
      await enqueueTask(channelId, deliver);
    } catch (error) {
      const subscribers = sockets.listAll().filter(connection => hasJoined(connection, channelId));
      sendFrame(subscribers, {type: 'changed', resources: [{type: 'Messages', id: channelId}]});
      throw error;
    }
  }

  events.subscribe('messagePosted', event =>
    enqueueDelivery(event.channelId, () => deliverMessage(event)),
  );
  events.subscribe('messageDeleted', event =>
    enqueueDelivery(event.channelId, async () =>
      sendFrame(await listRecipients(event.channelId), event),
    ),
  );

  function joinChannel(connection: Connection, channelId: string): void {
    const channelIds = joinedChannelIds.get(connection) ?? new Set();
    joinedChannelIds.set(connection, channelIds.add(channelId));
  }

  return {joinChannel};
}

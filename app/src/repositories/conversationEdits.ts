import type {ChatMessage} from '@pinnie/contract/chat';
import {subscribeToMessages} from '../networking/chatSocket';
import type {SocketClient} from '../networking/socketClient';
import {combineSubscriptions} from '../utils/combineSubscriptions';

/** An idempotent change to a list of messages that is ordered oldest first. */
export type ConversationEdit = (messages: ChatMessage[]) => ChatMessage[];

function insertMessage(messages: ChatMessage[], message: ChatMessage): ChatMessage[] {
  return [
    ...messages.filter(({id}) => Number(id) < Number(message.id)),
    message,
    ...messages.filter(({id}) => Number(id) > Number(message.id)),
  ];
}

export function applyEdits(messages: ChatMessage[], edits: ConversationEdit[]): ChatMessage[] {
  return edits.reduce((result, applyEdit) => applyEdit(result), messages);
}

/** Reports each new or deleted message of the channel. Returns the unsubscribe function. */
export function subscribeToEdits(
  socket: SocketClient,
  channelId: string,
  onEdit: (edit: ConversationEdit) => void,
): () => void {
  return combineSubscriptions(
    subscribeToMessages(socket, message => {
      if (message.channelId === channelId) {
        onEdit(messages => insertMessage(messages, message));
      }
    }),
    socket.subscribe('messageDeleted', frame => {
      if (frame.channelId === channelId) {
        onEdit(messages => messages.filter(({id}) => id !== frame.messageId));
      }
    }),
  );
}

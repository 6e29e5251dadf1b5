import type {Channel, ChatMessage, MessageKey, ReadMarker} from '@pinnie/contract/chat';
import {LIMITS} from '@pinnie/contract/limits';

const getLastSequence = (channel: Channel) => Number(channel.lastMessage?.id ?? 0);

export function applyMessage(channel: Channel, message: ChatMessage): Channel {
  if (Number(message.id) <= getLastSequence(channel)) {
    return channel;
  }
  // The user's own message is preceded by a read marker that covers it.
  const isUnread = Number(message.id) > Number(channel.lastReadId);
  const unreadCount = Math.min(channel.unreadCount + (isUnread ? 1 : 0), LIMITS.unreadCount);
  return {...channel, lastMessage: message, unreadCount};
}

/** Returns null when `unreadCount` cannot be derived from the ids, and needs a refetch. */
export function applyReadMarker(channel: Channel, {lastReadId}: ReadMarker): Channel | null {
  if (Number(lastReadId) <= Number(channel.lastReadId)) {
    return channel;
  }
  const countIdsAfter = (id: string) => Math.max(0, getLastSequence(channel) - Number(id));
  const isContiguous = countIdsAfter(channel.lastReadId) === channel.unreadCount;
  const unreadCount = countIdsAfter(lastReadId);
  return isContiguous || unreadCount === 0 ? {...channel, lastReadId, unreadCount} : null;
}

/** Returns null when the deletion affects `lastMessage` or `unreadCount`, which needs a refetch. */
export function applyDeletion(channel: Channel, {messageId}: MessageKey): Channel | null {
  const isUnread = Number(messageId) > Number(channel.lastReadId);
  return isUnread || messageId === channel.lastMessage?.id ? null : channel;
}

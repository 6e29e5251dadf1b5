import type {Channel, ChatMessage} from '@pinnie/contract/chat';
import {useEffect, useState} from 'react';
import {useIsOffline} from '../../redux/hooks';
import {useMarkChannelReadMutation} from '../../repositories/channels';
import type {Conversation} from '../../repositories/conversationPages';
import {useIsScreenVisible} from '../../utils/useIsScreenVisible';

/**
 * Advances the read marker while the latest message is on screen. Returns the first message that
 * was unread on mount, for the length of the visit, or undefined until its page is loaded.
 */
export function useReadMarker(
  channel: Channel,
  {messages, cursor}: Conversation,
  isAtLatestMessage: boolean,
): ChatMessage | undefined {
  const [markChannelRead] = useMarkChannelReadMutation();
  const [initialChannel] = useState(channel);
  const isScreenVisible = useIsScreenVisible();
  const isOffline = useIsOffline();

  const latestId = messages.at(-1)?.id ?? '0';
  const isVisible = isAtLatestMessage && isScreenVisible;
  const shouldMarkRead = isVisible && !isOffline && Number(latestId) > Number(channel.lastReadId);
  useEffect(() => {
    if (shouldMarkRead) {
      markChannelRead({channelId: channel.id, messageId: latestId});
    }
  }, [channel.id, latestId, markChannelRead, shouldMarkRead]);

  const lastReadId = Number(initialChannel.lastReadId);
  const lastUnreadId = Number(initialChannel.lastMessage?.id ?? 0);
  return cursor > lastReadId
    ? undefined
    : messages.find(({id}) => Number(id) > lastReadId && Number(id) <= lastUnreadId);
}

import type {Channel, ChatMessage} from '@pinnie/contract/chat';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useIsOffline} from '../../redux/hooks';
import {useMarkChannelReadMutation} from '../../repositories/channels';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * Advances the read marker while the latest message is on screen. Returns the id of the first
 * message that was unread on mount, which stays the same for the length of the visit.
 */
export function useReadMarker(
  channel: Channel,
  messages: ChatMessage[],
  isAtLatestMessage: boolean,
): string | undefined {
  const [markChannelRead] = useMarkChannelReadMutation();
  const [initialChannel] = useState(channel);
  const isScreenFocused = useIsFocused();
  const isOffline = useIsOffline();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);

  const latestId = messages.at(-1)?.id ?? '0';
  const isVisible = isAtLatestMessage && isScreenFocused && appState === 'active';
  const shouldMarkRead = isVisible && !isOffline && Number(latestId) > Number(channel.lastReadId);
  useEffect(() => {
    if (shouldMarkRead) {
      markChannelRead({channelId: channel.id, messageId: latestId});
    }
  }, [channel.id, latestId, markChannelRead, shouldMarkRead]);

  return messages.find(
    ({id}) =>
      Number(id) > Number(initialChannel.lastReadId) &&
      Number(id) <= Number(initialChannel.lastMessage?.id ?? 0),
  )?.id;
}

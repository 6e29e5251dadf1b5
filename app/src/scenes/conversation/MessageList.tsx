import arrowDown from '@iconify-icons/mdi/arrow-down';
import messageTextOutline from '@iconify-icons/mdi/message-text-outline';
import {canDeleteMessage, type Channel, type ChatMessage} from '@pinnie/contract/chat';
import {useMemo, useState, type RefObject} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CountBadge} from '../../components/CountBadge';
import {Column} from '../../components/Flex';
import {IconButton} from '../../components/IconButton';
import {EmptyState} from '../../components/screen/EmptyState';
import type {Conversation} from '../../repositories/conversationPages';
import {useLoadOlderMessagesMutation} from '../../repositories/conversations';
import {useCurrentUser} from '../../repositories/currentUser';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {joinCaption} from '../../utils/text';
import {invertedListProps} from './invertedListProps';
import {getMessageLayout} from './messageLayout';
import {MessageRow} from './MessageRow';
import {useReadMarker} from './useReadMarker';

// Within this scroll offset the list follows new messages; beyond it, it keeps its position.
const AUTOSCROLL_THRESHOLD = 80;

interface MessageListProps {
  channel: Channel;
  conversation: Conversation;
  listRef: RefObject<FlatList<ChatMessage> | null>;
  onJumpToLatest(): void;
}

export function MessageList({channel, conversation, listRef, onJumpToLatest}: MessageListProps) {
  const {messages, cursor} = conversation;
  const {id: userId, isAdmin} = useCurrentUser();
  const [isAtLatestMessage, setIsAtLatestMessage] = useState(true);
  const [loadOlderMessages, {isLoading}] = useLoadOlderMessagesMutation();
  const firstUnreadId = useReadMarker(channel, messages, isAtLatestMessage);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  const hasOlderMessages = cursor > 0;

  function loadOlderPage() {
    if (hasOlderMessages && !isLoading) {
      loadOlderMessages({channelId: channel.id, cursor});
    }
  }

  if (messages.length === 0 && !hasOlderMessages) {
    return (
      <Column grow style={styles.emptyState}>
        <EmptyState
          icon={messageTextOutline}
          title="No messages yet"
          message={
            channel.teamId
              ? 'Say hello. Only your teammates can read this chat.'
              : "Say hello or ask a question. The league's players and admins can read this."
          }
        />
      </Column>
    );
  }

  return (
    <Column grow>
      <FlatList
        ref={listRef}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={newestFirst}
        renderItem={({item: message, index}) => (
          <MessageRow
            message={message}
            isOwn={message.authorId === userId}
            canDelete={canDeleteMessage({userId, isAdmin}, channel, message)}
            {...getMessageLayout(
              message,
              {previous: newestFirst[index + 1], next: newestFirst[index - 1]},
              firstUnreadId,
            )}
          />
        )}
        ListFooterComponent={
          hasOlderMessages ? (
            <Button
              label="Load earlier messages"
              variant="link"
              size="small"
              isBusy={isLoading}
              onPress={loadOlderPage}
            />
          ) : null
        }
        onEndReached={loadOlderPage}
        onScroll={({nativeEvent}) =>
          setIsAtLatestMessage(nativeEvent.contentOffset.y <= AUTOSCROLL_THRESHOLD)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        initialNumToRender={16}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...invertedListProps}
      />
      {!isAtLatestMessage && (
        <IconButton
          icon={arrowDown}
          label={joinCaption(
            'Jump to the latest message',
            channel.unreadCount > 0 && `${channel.unreadCount} unread`,
          )}
          variant="primary"
          onPress={onJumpToLatest}
          style={styles.jumpButton}>
          <CountBadge count={channel.unreadCount} style={styles.unreadBadge} />
        </IconButton>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {...READABLE_WIDTH, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12},
  emptyState: {overflow: 'hidden'},
  jumpButton: {position: 'absolute', bottom: 12, alignSelf: 'center'},
  unreadBadge: {position: 'absolute', top: -6, right: -6},
});

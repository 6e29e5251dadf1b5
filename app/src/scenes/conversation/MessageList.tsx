import arrowDown from '@iconify-icons/mdi/arrow-down';
import messageTextOutline from '@iconify-icons/mdi/message-text-outline';
import {canDeleteMessage, type Channel} from '@pinnie/contract/chat';
import {useState, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CountBadge} from '../../components/CountBadge';
import {Column} from '../../components/Flex';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import type {Conversation} from '../../repositories/conversationPages';
import {useLoadOlderMessagesMutation} from '../../repositories/conversations';
import {useCurrentUser} from '../../repositories/currentUser';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {joinCaption} from '../../utils/text';
import {getMessageLayout} from './messageLayout';
import {MessageRow} from './MessageRow';
import {MessageScroller} from './MessageScroller';
import type {MessageScrollerHandle} from './messageScrollerProps';
import {useReadMarker} from './useReadMarker';

interface MessageListProps {
  channel: Channel;
  conversation: Conversation;
  scrollerRef: Ref<MessageScrollerHandle>;
  onJumpToLatest(): void;
}

export function MessageList({
  channel,
  conversation,
  scrollerRef,
  onJumpToLatest,
}: MessageListProps) {
  const {messages, cursor} = conversation;
  const {id: userId, isAdmin} = useCurrentUser();
  const [isAtLatestMessage, setIsAtLatestMessage] = useState(true);
  const [loadOlderMessages, {isLoading}] = useLoadOlderMessagesMutation();
  const firstUnreadMessage = useReadMarker(channel, conversation, isAtLatestMessage);

  const hasOlderMessages = cursor > 0;

  function loadOlderPage() {
    if (hasOlderMessages && !isLoading) {
      loadOlderMessages({channelId: channel.id, cursor});
    }
  }

  if (messages.length === 0 && !hasOlderMessages) {
    return (
      <ScrollBody>
        <EmptyState
          icon={messageTextOutline}
          title="No messages yet"
          message={
            channel.teamId
              ? 'Say hello. Only your teammates can read this chat.'
              : "Say hello or ask a question. The league's players and admins can read this."
          }
        />
      </ScrollBody>
    );
  }

  return (
    <Column grow>
      <MessageScroller
        ref={scrollerRef}
        messages={messages}
        initialMessage={firstUnreadMessage}
        renderMessage={(message, index) => (
          <MessageRow
            message={message}
            isOwn={message.authorId === userId}
            canDelete={canDeleteMessage({userId, isAdmin}, channel, message)}
            {...getMessageLayout(
              message,
              {previous: messages[index - 1], next: messages[index + 1]},
              firstUnreadMessage?.id,
            )}
          />
        )}
        header={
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
        onStartReached={loadOlderPage}
        onIsAtEndChange={setIsAtLatestMessage}
        contentContainerStyle={styles.content}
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
  jumpButton: {position: 'absolute', bottom: 12, alignSelf: 'center'},
  unreadBadge: {position: 'absolute', top: -6, right: -6},
});

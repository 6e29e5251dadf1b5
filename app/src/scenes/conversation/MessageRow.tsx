import type {ChatMessage} from '@pinnie/contract/chat';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Column, Row} from '../../components/Flex';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TARGET_SIZE} from '../../styles/layout';
import {joinCaption} from '../../utils/text';
import {formatTime} from '../../utils/time';
import {DayDivider, UnreadDivider} from './dividers';
import {MessageBubble} from './MessageBubble';
import type {MessageLayout} from './messageLayout';

interface MessageRowProps extends MessageLayout {
  message: ChatMessage;
  isOwn: boolean;
  canDelete: boolean;
}

function OwnMessage({message, canDelete, endsGroup}: MessageRowProps) {
  return (
    <Column gap={4} align="flex-end" style={styles.ownMessage}>
      <MessageBubble message={message} isOwn canDelete={canDelete} />
      {endsGroup && (
        <Text variant="small" color="muted">
          {formatTime(message.createdAt)}
        </Text>
      )}
    </Column>
  );
}

function ReceivedMessage({message, canDelete, startsGroup, endsGroup}: MessageRowProps) {
  const navigation = useNavigation();
  const {authorId, authorName, authorPhotoUrl} = message;
  return (
    <Row align="flex-end" style={styles.receivedMessage}>
      {endsGroup ? (
        <Touchable
          aria-label={`Open ${authorName}'s profile`}
          onPress={() => navigation.navigate('Player', {userId: authorId})}
          style={styles.avatarSlot}>
          <Avatar userId={authorId} name={authorName} photoUrl={authorPhotoUrl} size={34} />
        </Touchable>
      ) : (
        <View style={styles.avatarSlot} />
      )}
      <Column grow gap={4} align="flex-start">
        {startsGroup && (
          <Row gap={6} style={styles.byline}>
            <Text variant="small" color="muted" style={styles.author}>
              {joinCaption(authorName, formatTime(message.createdAt))}
            </Text>
            {message.authorIsAdmin && <Badge label="Admin" />}
          </Row>
        )}
        <MessageBubble message={message} isOwn={false} canDelete={canDelete} />
      </Column>
    </Row>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const {message, isOwn, startsDay, startsUnread, startsGroup} = props;
  return (
    <Column gap={12} style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      {startsDay && <DayDivider time={message.createdAt} />}
      {startsUnread && <UnreadDivider />}
      {isOwn ? <OwnMessage {...props} /> : <ReceivedMessage {...props} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  groupStart: {paddingTop: 12},
  groupContinuation: {paddingTop: 4},
  ownMessage: {paddingLeft: '18%'},
  receivedMessage: {paddingRight: '10%'},
  avatarSlot: {width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, justifyContent: 'flex-end'},
  byline: {maxWidth: '100%', paddingLeft: 6},
  author: {flexShrink: 1},
});

import type {Channel} from '@pinnie/contract/chat';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {memo} from 'react';
import {Card} from '../../components/Card';
import {ChannelIcon} from '../../components/chat/ChannelIcon';
import {CountBadge} from '../../components/CountBadge';
import {Column, Row} from '../../components/Flex';
import {Text} from '../../components/Text';
import {useCurrentUser} from '../../repositories/currentUser';
import {joinCaption} from '../../utils/text';
import {formatShortDay, formatTime, getLocalDay} from '../../utils/time';

/** "7:00 PM", "Yesterday", "Tuesday", or from a week ago "Mar 9". */
function formatMessageTime(createdAt: string, today: string): string {
  const ageInDays = moment(today).diff(getLocalDay(createdAt), 'days');
  if (ageInDays < 1) {
    return formatTime(createdAt);
  }
  if (ageInDays === 1) {
    return 'Yesterday';
  }
  return ageInDays < 7 ? moment(createdAt).format('dddd') : formatShortDay(createdAt);
}

function formatPreview({lastMessage, season}: Channel, userId: string): string {
  if (!lastMessage) {
    return joinCaption(season, 'No messages yet');
  }
  const author = lastMessage.authorId === userId ? 'You' : lastMessage.authorName;
  return `${author}: ${lastMessage.body.replace(/\s+/g, ' ')}`;
}

interface ChannelCardProps {
  channel: Channel;
  /** The device's calendar day as YYYY-MM-DD. */
  today: string;
}

export const ChannelCard = memo(function ChannelCard({channel, today}: ChannelCardProps) {
  const navigation = useNavigation();
  const {name, lastMessage, unreadCount} = channel;
  const preview = formatPreview(channel, useCurrentUser().id);
  const time = lastMessage && formatMessageTime(lastMessage.createdAt, today);
  const isUnread = unreadCount > 0;
  return (
    <Card
      aria-label={joinCaption(name, isUnread && `${unreadCount} unread`, preview, time)}
      onPress={() => navigation.navigate('Conversation', {channelId: channel.id})}>
      <Row gap={12}>
        <ChannelIcon channel={channel} size={44} />
        <Column grow gap={2}>
          <Row gap={8}>
            <Text variant="subheading" grow>
              {name}
            </Text>
            <Text
              variant={isUnread ? 'smallStrong' : 'small'}
              color={isUnread ? 'primary' : 'muted'}>
              {time}
            </Text>
          </Row>
          <Row gap={8}>
            <Text variant="caption" color={isUnread ? 'text' : 'muted'} numberOfLines={2} grow>
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

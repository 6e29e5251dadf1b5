import type {Announcement} from '@pinnie/contract/announcements';
import {useNavigation} from '@react-navigation/native';
import {joinCaption} from '../../utils/text';
import {formatTimeAgo} from '../../utils/time';
import {useNow} from '../../utils/useNow';
import {Card} from '../Card';
import {Text} from '../Text';

interface AnnouncementCardProps {
  announcement: Announcement;
  /** Whether the caption names the league or the author. */
  source?: 'leagueName' | 'authorName';
  /** Truncates the body to two lines. */
  isCompact?: boolean;
}

export function AnnouncementCard({
  announcement,
  source = 'leagueName',
  isCompact,
}: AnnouncementCardProps) {
  const navigation = useNavigation();
  const now = useNow();
  const {id, title, body, createdAt, editedAt} = announcement;
  return (
    <Card gap={4} onPress={() => navigation.navigate('Announcement', {announcementId: id})}>
      <Text variant="bodyStrong">{title}</Text>
      {isCompact ? <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text> : <Text>{body}</Text>}
      <Text variant="caption" color="muted">
        {joinCaption(announcement[source], formatTimeAgo(createdAt, now), editedAt && 'Edited')}
      </Text>
    </Card>
  );
}

import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import bullhornOutline from '@iconify-icons/mdi/bullhorn-outline';
import calendarArrowRight from '@iconify-icons/mdi/calendar-arrow-right';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import scoreboardOutline from '@iconify-icons/mdi/scoreboard-outline';
import type {InboxNotification, NotificationKind} from '@pinnie/contract/notifications';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Icon, type IconSource} from '../../components/Icon';
import {useOpenTarget} from '../../components/notifications/useOpenTarget';
import {Text} from '../../components/Text';
import {formatNotificationCaption} from '../../managers/notificationAlerts';
import {capitalizeFirst} from '../../utils/text';
import {formatTimeAgo} from '../../utils/time';
import {useNow} from '../../utils/useNow';

const KIND_ICONS: Record<NotificationKind, IconSource> = {
  posted: calendarPlus,
  moved: calendarArrowRight,
  scored: scoreboardOutline,
  announcement: bullhornOutline,
  team: accountGroupOutline,
};

interface NotificationCardProps {
  notification: InboxNotification;
  isNew: boolean;
}

export function NotificationCard({notification, isNew}: NotificationCardProps) {
  const openTarget = useOpenTarget();
  const now = useNow();
  return (
    <Card onPress={() => openTarget(notification)}>
      <Row gap={12} align="flex-start">
        <Icon source={KIND_ICONS[notification.kind]} size={24} color="primary" />
        <Column grow gap={2}>
          <Text variant="bodyStrong">{notification.text}</Text>
          <Text variant="caption">{formatNotificationCaption(notification)}</Text>
          <Text variant="small" color="muted">
            {capitalizeFirst(formatTimeAgo(notification.createdAt, now))}
          </Text>
        </Column>
        {isNew && <Badge label="New" />}
      </Row>
    </Card>
  );
}

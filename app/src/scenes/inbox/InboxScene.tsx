import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import bullhornOutline from '@iconify-icons/mdi/bullhorn-outline';
import calendarArrowRight from '@iconify-icons/mdi/calendar-arrow-right';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import scoreboardOutline from '@iconify-icons/mdi/scoreboard-outline';
import type {InboxNotification, NotificationKind} from '@pinnie/contract/notifications';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Badge} from '../../components/Badge';
import {ListCard} from '../../components/Card';
import type {IconSource} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useOpenTarget} from '../../components/notifications/useOpenTarget';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {isAppFocused} from '../../managers/appFocus';
import {formatNotificationCaption} from '../../managers/notificationAlerts';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../repositories/notifications';
import {joinCaption} from '../../utils/text';
import {formatTimeAgo} from '../../utils/time';
import {useNow} from '../../utils/useNow';

const KIND_ICONS: Record<NotificationKind, IconSource> = {
  posted: calendarPlus,
  moved: calendarArrowRight,
  scored: scoreboardOutline,
  announcement: bullhornOutline,
  team: accountGroupOutline,
};

function InboxList({
  notifications,
  onEndReached,
}: {
  notifications: InboxNotification[];
  onEndReached(): void;
}) {
  const openTarget = useOpenTarget();
  const now = useNow();
  const isScreenFocused = useIsFocused();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  // Opening the inbox marks everything as read, but "New" stays for the length of the visit.
  const [initiallyReadId] = useState(
    () => notifications.find(notification => notification.readAt)?.id ?? '0',
  );
  const latestUnreadId = notifications.find(notification => !notification.readAt)?.id;

  useEffect(() => {
    if (latestUnreadId && isScreenFocused && isAppFocused()) {
      markNotificationsRead(latestUnreadId);
    }
  }, [isScreenFocused, latestUnreadId, markNotificationsRead]);

  return (
    <ListBody
      data={notifications}
      onEndReached={onEndReached}
      renderItem={({item}) => (
        <ListCard>
          <ListRow
            icon={KIND_ICONS[item.kind]}
            title={item.text}
            caption={joinCaption(
              formatNotificationCaption(item),
              formatTimeAgo(item.createdAt, now),
            )}
            trailing={Number(item.id) > Number(initiallyReadId) ? <Badge label="New" /> : undefined}
            onPress={() => openTarget(item)}
          />
        </ListCard>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={bellOutline}
          title="No notifications yet"
          message="Join a team to hear when its games are posted, moved or scored."
        />
      }
    />
  );
}

export default function InboxScene() {
  const query = useListNotificationsInfiniteQuery();
  return (
    <Screen title="Notifications">
      <QueryView query={query}>
        {({pages}) => (
          <InboxList
            notifications={pages.flat()}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          />
        )}
      </QueryView>
    </Screen>
  );
}

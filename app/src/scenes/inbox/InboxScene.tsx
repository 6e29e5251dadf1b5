import bellOutline from '@iconify-icons/mdi/bell-outline';
import type {InboxNotification} from '@pinnie/contract/notifications';
import {useEffect, useState} from 'react';
import {BrowseLeaguesButton} from '../../components/BrowseLeaguesButton';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../repositories/notifications';
import {useIsScreenVisible} from '../../utils/useIsScreenVisible';
import {NotificationCard} from './NotificationCard';

interface InboxListProps {
  notifications: InboxNotification[];
  onEndReached(): void;
}

function InboxList({notifications, onEndReached}: InboxListProps) {
  const isScreenVisible = useIsScreenVisible();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  // Opening the inbox marks everything as read, but "New" stays for the length of the visit.
  const [initiallyReadId] = useState(
    () => notifications.find(notification => notification.readAt)?.id ?? '0',
  );
  const latestUnreadId = notifications.find(notification => !notification.readAt)?.id;

  useEffect(() => {
    if (latestUnreadId && isScreenVisible) {
      markNotificationsRead(latestUnreadId);
    }
  }, [isScreenVisible, latestUnreadId, markNotificationsRead]);

  return (
    <ListBody
      data={notifications}
      onEndReached={onEndReached}
      renderItem={({item}) => (
        <NotificationCard notification={item} isNew={Number(item.id) > Number(initiallyReadId)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={bellOutline}
          title="No notifications yet"
          message="We'll tell you when your team's games are posted, moved or scored."
          action={<BrowseLeaguesButton />}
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

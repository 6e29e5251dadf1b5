import bullhornOutline from '@iconify-icons/mdi/bullhorn-outline';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState, type ReactElement} from 'react';
import {
  getNextCursor,
  useListLatestAnnouncementsQuery,
  useListOlderAnnouncementsInfiniteQuery,
  type AnnouncementFilter,
} from '../../repositories/announcements';
import {Button} from '../Button';
import {ListBody} from '../screen/Body';
import {EmptyState} from '../screen/EmptyState';
import {QueryView} from '../screen/QueryView';
import {AnnouncementCard} from './AnnouncementCard';

interface AnnouncementListProps extends AnnouncementFilter {
  emptyMessage: string;
  /** A button above the list or, without announcements, in the empty state. */
  action?: ReactElement;
}

export function AnnouncementList({leagueId, emptyMessage, action}: AnnouncementListProps) {
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const latestQuery = useListLatestAnnouncementsQuery({leagueId});
  const before = getNextCursor(latestQuery.data ?? []);
  const olderQuery = useListOlderAnnouncementsInfiniteQuery(
    before && isOlderRequested ? {leagueId, before} : skipToken,
  );
  const olderPages = olderQuery.currentData?.pages;
  const hasMore = olderPages ? olderQuery.hasNextPage : before !== undefined;

  return (
    <QueryView query={latestQuery}>
      {latest => (
        <ListBody
          data={[...latest, ...(olderPages?.flat() ?? [])]}
          ListHeaderComponent={latest.length > 0 ? action : undefined}
          renderItem={({item}) => (
            <AnnouncementCard announcement={item} source={leagueId ? 'authorName' : 'leagueName'} />
          )}
          ListFooterComponent={
            hasMore ? (
              <Button
                label="Show older"
                variant="secondary"
                isBusy={olderQuery.isFetching}
                onPress={() =>
                  isOlderRequested ? olderQuery.fetchNextPage() : setIsOlderRequested(true)
                }
              />
            ) : undefined
          }
          ListEmptyComponent={
            <EmptyState
              icon={bullhornOutline}
              title="No announcements yet"
              message={emptyMessage}
              action={action}
            />
          }
        />
      )}
    </QueryView>
  );
}

import {LIMITS} from '@pinnie/contract/limits';
import type {InboxNotification} from '@pinnie/contract/notifications';
import type {StoreThunk} from '../redux/store';
import {api} from './api';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLatestNotifications: build.query<InboxNotification[], void>({
      query: () => '/notifications',
      providesTags: ['Notifications'],
    }),
    listNotifications: build.infiniteQuery<InboxNotification[], void, string | null>({
      query: ({pageParam}) => ({url: '/notifications', params: {before: pageParam}}),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page =>
          page.length === LIMITS.notificationsPerPage ? page.at(-1)?.id : undefined,
      },
      providesTags: ['Notifications'],
    }),
    /** Marks the notification with this id, and all older ones, as read. */
    markNotificationsRead: build.mutation<void, string>({
      query: id => ({method: 'POST', url: '/notifications/read', data: {id}}),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const {
  useListLatestNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;

export function fetchUnreadNotifications(): StoreThunk<Promise<InboxNotification[]>> {
  const {endpoints, util} = notificationsApi;
  return async dispatch => {
    // A request that is already running may predate the notifications that were missed.
    await dispatch(util.getRunningQueryThunk('listLatestNotifications', undefined));
    const {data = []} = await dispatch(
      endpoints.listLatestNotifications.initiate(undefined, {subscribe: false, forceRefetch: true}),
    );
    return data.filter(notification => notification.readAt === null);
  };
}

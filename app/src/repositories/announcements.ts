import type {
  Announcement,
  CreateAnnouncementRequest,
  UpdateAnnouncementRequest,
} from '@pinnie/contract/announcements';
import {LIMITS} from '@pinnie/contract/limits';
import type {Resource} from '@pinnie/contract/resources';
import {shallowEqual} from 'react-redux';
import {useStoreSelector} from '../redux/hooks';
import type {StoreState} from '../redux/store';
import {api} from './api';

/** Without `leagueId`, the announcements of all the user's leagues. */
export interface AnnouncementFilter {
  leagueId?: string;
}

function getListPath({leagueId}: AnnouncementFilter): string {
  return leagueId ? `/leagues/${leagueId}/announcements` : '/announcements';
}

function listResources({leagueId}: AnnouncementFilter): Resource[] {
  return leagueId
    ? [{type: 'Announcements', id: leagueId}]
    : [{type: 'Announcements'}, {type: 'TeamList'}];
}

/** Returns the `before` of the page that follows `page`, or undefined after the last page. */
export function getNextCursor(page: Announcement[]): string | undefined {
  return page[LIMITS.announcementsPerPage - 1]?.id;
}

const announcementsApi = api.injectEndpoints({
  endpoints: build => ({
    /** The first page, which is the only one kept for offline use. */
    listLatestAnnouncements: build.query<Announcement[], AnnouncementFilter>({
      query: getListPath,
      providesTags: (_page, _error, filter) => listResources(filter),
      extraOptions: {persist: true},
    }),
    listOlderAnnouncements: build.infiniteQuery<
      Announcement[],
      AnnouncementFilter & {before: string},
      string | null
    >({
      query: ({queryArg, pageParam}) => ({
        url: getListPath(queryArg),
        params: {before: pageParam ?? queryArg.before},
      }),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: getNextCursor},
      providesTags: (_pages, _error, filter) => listResources(filter),
    }),
    getAnnouncement: build.query<Announcement, string>({
      query: announcementId => `/announcements/${announcementId}`,
      providesTags: announcement => [{type: 'Announcements', id: announcement?.leagueId}],
      extraOptions: {persist: true},
    }),
    postAnnouncement: build.mutation<Announcement, CreateAnnouncementRequest & {leagueId: string}>({
      query: ({leagueId, ...data}) => ({method: 'POST', url: getListPath({leagueId}), data}),
      invalidatesTags: ['Announcements'],
    }),
    updateAnnouncement: build.mutation<
      Announcement,
      UpdateAnnouncementRequest & {announcementId: string}
    >({
      query: ({announcementId, ...data}) => ({
        method: 'PATCH',
        url: `/announcements/${announcementId}`,
        data,
      }),
      invalidatesTags: ['Announcements'],
    }),
    deleteAnnouncement: build.mutation<void, string>({
      query: announcementId => ({method: 'DELETE', url: `/announcements/${announcementId}`}),
      invalidatesTags: ['Announcements'],
    }),
  }),
});

export const {
  useListLatestAnnouncementsQuery,
  useListOlderAnnouncementsInfiniteQuery,
  useGetAnnouncementQuery,
  usePostAnnouncementMutation,
  useUpdateAnnouncementMutation,
  useDeleteAnnouncementMutation,
} = announcementsApi;

function selectListedAnnouncement(state: StoreState, announcementId: string) {
  const {endpoints, util} = announcementsApi;
  for (const filter of util.selectCachedArgsForQuery(state, 'listLatestAnnouncements')) {
    const {data: page, fulfilledTimeStamp} =
      endpoints.listLatestAnnouncements.select(filter)(state);
    const data = page?.find(({id}) => id === announcementId);
    if (data) {
      return {data, fulfilledTimeStamp};
    }
  }
  return undefined;
}

/** Like `useGetAnnouncementQuery`, but until that has data it uses the copy in a loaded list. */
export function useAnnouncementOrListedCopy(announcementId: string) {
  const query = useGetAnnouncementQuery(announcementId);
  const listed = useStoreSelector(
    state => selectListedAnnouncement(state, announcementId),
    shallowEqual,
  );
  return query.data ? query : {...query, ...listed};
}

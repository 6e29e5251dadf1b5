import type {FreeAgentPost, SaveFreeAgentPostRequest} from '@pinnie/contract/freeAgents';
import {api} from './api';

export const {
  useListFreeAgentPostsQuery,
  useSaveFreeAgentPostMutation,
  useWithdrawFreeAgentPostMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listFreeAgentPosts: build.query<FreeAgentPost[], string>({
      query: leagueId => `/leagues/${leagueId}/free-agents`,
      providesTags: (_posts, _error, id) => [{type: 'FreeAgents', id}],
      extraOptions: {persist: true},
    }),
    saveFreeAgentPost: build.mutation<FreeAgentPost, SaveFreeAgentPostRequest & {leagueId: string}>(
      {
        query: ({leagueId, ...data}) => ({
          method: 'POST',
          url: `/leagues/${leagueId}/free-agents`,
          data,
        }),
        invalidatesTags: ['FreeAgents', 'Channels'],
      },
    ),
    withdrawFreeAgentPost: build.mutation<void, string>({
      query: leagueId => ({method: 'DELETE', url: `/leagues/${leagueId}/free-agents/me`}),
      invalidatesTags: ['FreeAgents', 'Channels'],
    }),
  }),
});

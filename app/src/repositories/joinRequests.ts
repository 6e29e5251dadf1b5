import type {
  AnswerJoinRequest,
  CreateJoinRequest,
  JoinRequest,
  PendingJoinRequest,
} from '@pinnie/contract/teams';
import {api} from './api';
import {TEAM_TAGS} from './teams';

export const {
  useListJoinRequestsQuery,
  useCreateJoinRequestMutation,
  useAnswerJoinRequestMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listJoinRequests: build.query<PendingJoinRequest[], void>({
      query: () => '/me/join-requests',
      providesTags: ['JoinRequests'],
      extraOptions: {persist: true},
    }),
    createJoinRequest: build.mutation<JoinRequest, CreateJoinRequest>({
      query: data => ({method: 'POST', url: '/join-requests', data}),
      invalidatesTags: TEAM_TAGS,
    }),
    answerJoinRequest: build.mutation<JoinRequest, AnswerJoinRequest & {requestId: string}>({
      query: ({requestId, ...data}) => ({
        method: 'PATCH',
        url: `/join-requests/${requestId}`,
        data,
      }),
      invalidatesTags: TEAM_TAGS,
    }),
  }),
});

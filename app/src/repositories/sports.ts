import type {CreateSportRequest, Sport, UpdateSportRequest} from '@pinnie/contract/sports';
import {api} from './api';

export const {
  useListSportsQuery,
  useCreateSportMutation,
  useUpdateSportMutation,
  useDeleteSportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listSports: build.query<Sport[], void>({
      query: () => '/sports',
      providesTags: ['Sports', 'LeagueList'],
      extraOptions: {persist: true},
    }),
    createSport: build.mutation<Sport, CreateSportRequest>({
      query: data => ({method: 'POST', url: '/sports', data}),
      invalidatesTags: ['Sports'],
    }),
    updateSport: build.mutation<Sport, UpdateSportRequest & {sportId: string}>({
      query: ({sportId, ...data}) => ({method: 'PATCH', url: `/sports/${sportId}`, data}),
      invalidatesTags: ['Sports'],
    }),
    deleteSport: build.mutation<void, string>({
      query: sportId => ({method: 'DELETE', url: `/sports/${sportId}`}),
      invalidatesTags: ['Sports'],
    }),
  }),
});

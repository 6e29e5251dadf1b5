import type {
  CreateLeagueRequest,
  League,
  LeagueProgress,
  LeagueTasks,
  UpdateLeagueRequest,
} from '@pinnie/contract/leagues';
import type {Resource} from '@pinnie/contract/resources';
import {api} from './api';

export const {
  useListLeaguesQuery,
  useGetLeagueQuery,
  useListPlayoffsQuery,
  useGetLeagueProgressQuery,
  useListLeagueTasksQuery,
  useCreateLeagueMutation,
  useUpdateLeagueMutation,
  useDeleteLeagueMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listLeagues: build.query<League[], void>({
      query: () => '/leagues',
      providesTags: ['LeagueList'],
      extraOptions: {persist: true},
    }),
    getLeague: build.query<League, string>({
      query: leagueId => `/leagues/${leagueId}`,
      providesTags: (_league, _error, id) => [{type: 'League', id}],
      extraOptions: {persist: true},
    }),
    listPlayoffs: build.query<League[], string>({
      query: leagueId => `/leagues/${leagueId}/playoffs`,
      providesTags: ['LeagueList'],
      extraOptions: {persist: true},
    }),
    getLeagueProgress: build.query<LeagueProgress, string>({
      query: leagueId => `/leagues/${leagueId}/progress`,
      providesTags: (_progress, _error, id) => [
        {type: 'Registrations', id},
        {type: 'FreeAgents', id},
        {type: 'LeagueGames', id},
      ],
      extraOptions: {persist: true},
    }),
    listLeagueTasks: build.query<LeagueTasks[], void>({
      query: () => '/leagues/tasks',
      providesTags: (tasks = []) => [
        'LeagueList',
        'GameList',
        ...tasks.map(({leagueId}): Resource => ({type: 'Registrations', id: leagueId})),
      ],
      extraOptions: {persist: true},
    }),
    createLeague: build.mutation<League, CreateLeagueRequest>({
      query: data => ({method: 'POST', url: '/leagues', data}),
      invalidatesTags: ['LeagueList'],
    }),
    updateLeague: build.mutation<League, UpdateLeagueRequest & {leagueId: string}>({
      query: ({leagueId, ...data}) => ({method: 'PATCH', url: `/leagues/${leagueId}`, data}),
      invalidatesTags: (_league, _error, {leagueId}) => [
        'LeagueList',
        {type: 'League', id: leagueId},
      ],
    }),
    deleteLeague: build.mutation<void, string>({
      query: leagueId => ({method: 'DELETE', url: `/leagues/${leagueId}`}),
      invalidatesTags: ['LeagueList'],
    }),
  }),
});

import type {
  Bracket,
  CreatePlayoffsRequest,
  FirstRound,
  PlayoffField,
  SeedBracketRequest,
} from '@pinnie/contract/brackets';
import type {League} from '@pinnie/contract/leagues';
import {api} from './api';
import {listScheduleResources} from './scheduling';

export const {
  useGetFirstRoundQuery,
  useGetPlayoffFieldQuery,
  useSeedBracketMutation,
  useCreatePlayoffsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getFirstRound: build.query<FirstRound, number>({
      query: teamCount => ({url: '/brackets/first-round', params: {teamCount}}),
    }),
    getPlayoffField: build.query<PlayoffField, string>({
      query: leagueId => `/leagues/${leagueId}/playoff-field`,
      providesTags: (_field, _error, id) => [
        'LeagueList',
        {type: 'LeagueGames', id},
        {type: 'Registrations', id},
      ],
    }),
    seedBracket: build.mutation<Bracket, SeedBracketRequest & {leagueId: string}>({
      query: ({leagueId, ...data}) => ({method: 'POST', url: `/leagues/${leagueId}/bracket`, data}),
      invalidatesTags: listScheduleResources,
    }),
    createPlayoffs: build.mutation<League, CreatePlayoffsRequest & {leagueId: string}>({
      query: ({leagueId, ...data}) => ({
        method: 'POST',
        url: `/leagues/${leagueId}/playoffs`,
        data,
      }),
      invalidatesTags: listScheduleResources,
    }),
  }),
});

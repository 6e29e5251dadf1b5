import type {League} from '@pinnie/contract/leagues';
import {api} from './api';

export const {useListLeaguesQuery, useGetLeagueQuery} = api.injectEndpoints({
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
  }),
});

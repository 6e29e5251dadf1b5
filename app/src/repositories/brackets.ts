import type {Bracket} from '@pinnie/contract/brackets';
import {api} from './api';

export const {useGetBracketQuery} = api.injectEndpoints({
  endpoints: build => ({
    getBracket: build.query<Bracket, string>({
      query: leagueId => `/leagues/${leagueId}/bracket`,
      providesTags: (_bracket, _error, id) => [{type: 'LeagueGames', id}],
      extraOptions: {persist: true},
    }),
  }),
});

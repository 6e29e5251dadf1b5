import type {Standing} from '@pinnie/contract/standings';
import {api} from './api';

export const {useGetStandingsQuery} = api.injectEndpoints({
  endpoints: build => ({
    getStandings: build.query<Standing[], string>({
      query: leagueId => `/leagues/${leagueId}/standings`,
      providesTags: (_standings, _error, id) => [
        {type: 'LeagueGames', id},
        {type: 'League', id},
        {type: 'Registrations', id},
      ],
      extraOptions: {persist: true},
    }),
  }),
});

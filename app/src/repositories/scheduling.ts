import type {Game} from '@pinnie/contract/games';
import {api} from './api';

export const {useListMakeupsQuery} = api.injectEndpoints({
  endpoints: build => ({
    listMakeups: build.query<Game[], void>({
      query: () => '/games/makeups',
      providesTags: ['GameList', 'LeagueList'],
      extraOptions: {persist: true},
    }),
  }),
});

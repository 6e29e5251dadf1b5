import type {BoxScore, UpdateBoxScoreRequest} from '@pinnie/contract/boxScores';
import type {Game} from '@pinnie/contract/games';
import type {GameHistoryEntry, ResultPreview, ResultRequest} from '@pinnie/contract/results';
import {api} from './api';
import {listSavedGameResources} from './games';

export const {
  useRecordResultMutation,
  usePreviewResultQuery,
  useListGamesToScoreQuery,
  useListGameHistoryQuery,
  useGetBoxScoreQuery,
  useUpdateBoxScoreMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    recordResult: build.mutation<Game, ResultRequest & {gameId: string}>({
      query: ({gameId, action, ...data}) => ({
        method: 'POST',
        url: `/games/${gameId}/${action}`,
        data,
      }),
      invalidatesTags: listSavedGameResources,
    }),
    previewResult: build.query<ResultPreview, ResultRequest & {gameId: string; leagueId: string}>({
      query: ({gameId, leagueId, action, ...data}) => ({
        method: 'POST',
        url: `/games/${gameId}/${action}/preview`,
        data,
      }),
      providesTags: (_preview, _error, {leagueId}) => [{type: 'LeagueGames', id: leagueId}],
      keepUnusedDataFor: 0,
    }),
    listGamesToScore: build.query<Game[], void>({
      query: () => '/games/to-score',
      providesTags: ['GameList'],
      extraOptions: {persist: true},
    }),
    listGameHistory: build.query<GameHistoryEntry[], string>({
      query: gameId => `/games/${gameId}/history`,
      providesTags: (_history, _error, id) => [{type: 'Game', id}],
      extraOptions: {persist: true},
    }),
    getBoxScore: build.query<BoxScore, string>({
      query: gameId => `/games/${gameId}/box-score`,
      providesTags: (_boxScore, _error, id) => [{type: 'Game', id}, 'Sports'],
      extraOptions: {persist: true},
    }),
    updateBoxScore: build.mutation<BoxScore, UpdateBoxScoreRequest & {gameId: string}>({
      query: ({gameId, ...data}) => ({method: 'PATCH', url: `/games/${gameId}/box-score`, data}),
      invalidatesTags: (_boxScore, _error, {gameId}) => [{type: 'Game', id: gameId}],
    }),
  }),
});

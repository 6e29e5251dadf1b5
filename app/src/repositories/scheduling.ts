import type {EligibleTeam} from '@pinnie/contract/brackets';
import type {Game} from '@pinnie/contract/games';
import type {LeagueType} from '@pinnie/contract/leagues';
import type {Resource} from '@pinnie/contract/resources';
import type {
  GameDayFilter,
  PostGameRequest,
  RainDayRequest,
  RoundRobinRequest,
  SchedulePreview,
  UpdateGameRequest,
} from '@pinnie/contract/scheduling';
import {api} from './api';
import {listSavedGameResources} from './games';

/** A league's plan makes its round robin; a tournament's gives its bracket times and venues. */
export interface ScheduleRequest {
  leagueId: string;
  leagueType: LeagueType;
  plan: RoundRobinRequest;
}

const SCHEDULE_RESOURCE_TYPES = [
  'LeagueGames',
  'GameList',
  'Game',
  'Team',
  'League',
  'LeagueList',
] as const;

/** The `invalidatesTags` of a mutation that changes many games. A failure invalidates nothing. */
export function listScheduleResources(response: unknown): Resource[] {
  return response ? SCHEDULE_RESOURCE_TYPES.map(type => ({type})) : [];
}

function getSchedulePath({leagueId, leagueType}: ScheduleRequest): string {
  return `/leagues/${leagueId}/${leagueType === 'tournament' ? 'bracket/schedule' : 'schedule'}`;
}

export const {
  useListMakeupsQuery,
  useListVenuesQuery,
  useListEligibleTeamsQuery,
  useListRainDayGamesQuery,
  useLazyPreviewScheduleQuery,
  usePostGameMutation,
  useUpdateGameMutation,
  usePublishScheduleMutation,
  useRainOutDayMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listMakeups: build.query<Game[], void>({
      query: () => '/games/makeups',
      providesTags: ['GameList', 'LeagueList'],
      extraOptions: {persist: true},
    }),
    listVenues: build.query<string[], void>({query: () => '/venues', providesTags: ['GameList']}),
    listEligibleTeams: build.query<EligibleTeam[], string>({
      query: leagueId => `/leagues/${leagueId}/eligible-teams`,
      providesTags: (_teams, _error, id) => [
        {type: 'League', id},
        {type: 'Registrations', id},
      ],
    }),
    listRainDayGames: build.query<Game[], GameDayFilter>({
      query: params => ({url: '/rain-day', params}),
      providesTags: ['GameList'],
    }),
    previewSchedule: build.query<SchedulePreview, ScheduleRequest>({
      query: request => ({
        method: 'POST',
        url: `${getSchedulePath(request)}/preview`,
        data: request.plan,
      }),
      providesTags: (_preview, _error, {leagueId}) => [
        'GameList',
        {type: 'Registrations', id: leagueId},
      ],
      keepUnusedDataFor: 0,
    }),
    postGame: build.mutation<Game, PostGameRequest>({
      query: data => ({method: 'POST', url: '/games', data}),
      invalidatesTags: listSavedGameResources,
    }),
    updateGame: build.mutation<Game, UpdateGameRequest & {gameId: string}>({
      query: ({gameId, ...data}) => ({method: 'PATCH', url: `/games/${gameId}`, data}),
      invalidatesTags: listSavedGameResources,
    }),
    publishSchedule: build.mutation<Game[], ScheduleRequest>({
      query: request => ({method: 'POST', url: getSchedulePath(request), data: request.plan}),
      invalidatesTags: listScheduleResources,
    }),
    rainOutDay: build.mutation<Game[], RainDayRequest>({
      query: data => ({method: 'POST', url: '/rain-day', data}),
      invalidatesTags: listScheduleResources,
    }),
  }),
});

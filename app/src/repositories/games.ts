import type {Game} from '@pinnie/contract/games';
import {listTeamIds} from '@pinnie/contract/outcomes';
import type {Resource} from '@pinnie/contract/resources';
import {shallowEqual} from 'react-redux';
import {useStoreSelector} from '../redux/hooks';
import type {StoreState} from '../redux/store';
import {api} from './api';

/** Lists everything that becomes stale when a game changes. */
export function listGameResources({
  gameId,
  leagueId,
  teamIds,
}: {
  gameId: string;
  leagueId: string;
  teamIds: string[];
}): Resource[] {
  return [
    {type: 'Game', id: gameId},
    {type: 'LeagueGames', id: leagueId},
    {type: 'GameList'},
    ...teamIds.map((id): Resource => ({type: 'Team', id})),
  ];
}

/** The `invalidatesTags` of a mutation that answers with the game it changed. */
export function listSavedGameResources(game: Game | undefined): Resource[] {
  return game
    ? listGameResources({gameId: game.id, leagueId: game.leagueId, teamIds: listTeamIds(game)})
    : [];
}

export const gamesApi = api.injectEndpoints({
  endpoints: build => ({
    getGame: build.query<Game, string>({
      query: gameId => `/games/${gameId}`,
      providesTags: (_game, _error, id) => [{type: 'Game', id}],
      extraOptions: {persist: true},
    }),
    listLeagueGames: build.query<Game[], string>({
      query: leagueId => `/leagues/${leagueId}/games`,
      providesTags: (_games, _error, id) => [{type: 'LeagueGames', id}],
      extraOptions: {persist: true},
    }),
    /** Takes the user's `teamIds`, so that other teams' games cause no refetch. */
    listOwnGames: build.query<Game[], string[]>({
      query: () => '/me/games',
      providesTags: (_games, _error, teamIds) => [
        'Me',
        ...teamIds.map((id): Resource => ({type: 'Team', id})),
      ],
      extraOptions: {persist: true},
    }),
  }),
});

export const {useGetGameQuery, useListLeagueGamesQuery, useListOwnGamesQuery} = gamesApi;

function selectListedGame(state: StoreState, gameId: string) {
  const {endpoints, util} = gamesApi;
  const schedules = [
    ...util
      .selectCachedArgsForQuery(state, 'listLeagueGames')
      .map(leagueId => endpoints.listLeagueGames.select(leagueId)(state)),
    ...util
      .selectCachedArgsForQuery(state, 'listOwnGames')
      .map(teamIds => endpoints.listOwnGames.select(teamIds)(state)),
  ];
  return schedules
    .map(({data, fulfilledTimeStamp}) => ({
      data: data?.find(game => game.id === gameId),
      fulfilledTimeStamp,
    }))
    .find(listed => listed.data);
}

/** Like `useGetGameQuery`, but until that has data it uses the copy in a loaded schedule. */
export function useGameOrListedCopy(gameId: string) {
  const query = useGetGameQuery(gameId);
  const listed = useStoreSelector(
    state => (query.data ? undefined : selectListedGame(state, gameId)),
    shallowEqual,
  );
  return {...query, ...listed};
}

import type {Game} from '@pinnie/contract/games';
import {listTeamIds} from '@pinnie/contract/outcomes';
import type {Resource} from '@pinnie/contract/resources';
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

export const {useGetGameQuery, useListLeagueGamesQuery, useListOwnGamesQuery} = api.injectEndpoints(
  {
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
  },
);

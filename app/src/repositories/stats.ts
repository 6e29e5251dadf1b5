import type {Resource} from '@pinnie/contract/resources';
import type {LeagueStats, Player, TeamScoring} from '@pinnie/contract/stats';
import {api} from './api';

export const {useGetLeagueStatsQuery, useGetTeamScoringQuery, useGetPlayerQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getLeagueStats: build.query<LeagueStats, string>({
        query: leagueId => `/leagues/${leagueId}/stats`,
        providesTags: (_stats, _error, id) => [
          {type: 'LeagueGames', id},
          {type: 'League', id},
        ],
        extraOptions: {persist: true},
      }),
      getTeamScoring: build.query<TeamScoring, {leagueId: string; teamId: string}>({
        query: ({leagueId, teamId}) => `/leagues/${leagueId}/teams/${teamId}/scoring`,
        providesTags: (_scoring, _error, {teamId}) => [{type: 'Team', id: teamId}],
        extraOptions: {persist: true},
      }),
      getPlayer: build.query<Player, string>({
        query: userId => `/players/${userId}`,
        providesTags: player => [
          'Me',
          ...[...(player?.teams ?? []), ...(player?.seasonLines ?? [])].map(
            ({teamId}): Resource => ({type: 'Team', id: teamId}),
          ),
        ],
        extraOptions: {persist: true},
      }),
    }),
  });

import type {Game} from '@pinnie/contract/games';
import type {
  CreateTeamRequest,
  LeagueEntry,
  OwnTeam,
  Team,
  TeamMember,
  UpdateMemberRequest,
  UpdateTeamRequest,
} from '@pinnie/contract/teams';
import {api} from './api';

/** The tags that a change to a team or its roster invalidates. */
export const TEAM_TAGS = [
  'Me',
  'Team',
  'TeamList',
  'JoinRequests',
  'Registrations',
  'FreeAgents',
  'Channels',
] as const;

type MemberKey = Pick<TeamMember, 'teamId' | 'userId'>;

export const {
  useListOwnTeamsQuery,
  useListLeagueTeamsQuery,
  useGetTeamQuery,
  useGetTeamByJoinCodeQuery,
  useListTeamGamesQuery,
  useCreateTeamMutation,
  useUpdateTeamMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listOwnTeams: build.query<OwnTeam[], void>({
      query: () => '/me/teams',
      providesTags: ['TeamList', 'LeagueList'],
      extraOptions: {persist: true},
    }),
    listLeagueTeams: build.query<LeagueEntry[], string>({
      query: leagueId => `/leagues/${leagueId}/teams`,
      providesTags: (_entries, _error, id) => [
        {type: 'Registrations', id},
        {type: 'League', id},
      ],
      extraOptions: {persist: true},
    }),
    getTeam: build.query<Team, {teamId: string; leagueId?: string}>({
      query: ({teamId, leagueId}) => ({url: `/teams/${teamId}`, params: {leagueId}}),
      providesTags: (_team, _error, {teamId}) => [{type: 'Team', id: teamId}, 'LeagueList'],
      extraOptions: {persist: true},
    }),
    getTeamByJoinCode: build.query<Team, string>({
      query: joinCode => `/team-links/${encodeURIComponent(joinCode)}`,
      providesTags: team => [{type: 'Team', id: team?.id}],
    }),
    listTeamGames: build.query<Game[], {teamId: string; leagueId: string}>({
      query: ({teamId, leagueId}) => `/leagues/${leagueId}/teams/${teamId}/games`,
      providesTags: (_games, _error, {leagueId}) => [{type: 'LeagueGames', id: leagueId}],
      extraOptions: {persist: true},
    }),
    createTeam: build.mutation<Team, CreateTeamRequest>({
      query: data => ({method: 'POST', url: '/teams', data}),
      invalidatesTags: TEAM_TAGS,
    }),
    updateTeam: build.mutation<Team, UpdateTeamRequest & {teamId: string}>({
      query: ({teamId, ...data}) => ({method: 'PATCH', url: `/teams/${teamId}`, data}),
      invalidatesTags: TEAM_TAGS,
    }),
    updateMember: build.mutation<TeamMember, UpdateMemberRequest & MemberKey>({
      query: ({teamId, userId, ...data}) => ({
        method: 'PATCH',
        url: `/teams/${teamId}/members/${userId}`,
        data,
      }),
      invalidatesTags: TEAM_TAGS,
    }),
    removeMember: build.mutation<void, MemberKey>({
      query: ({teamId, userId}) => ({method: 'DELETE', url: `/teams/${teamId}/members/${userId}`}),
      invalidatesTags: TEAM_TAGS,
    }),
  }),
});

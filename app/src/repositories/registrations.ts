import type {
  AssignDivisionRequest,
  CreateRegistrationRequest,
  Registration,
  UpdateRegistrationRequest,
} from '@pinnie/contract/registrations';
import type {RegisteredEntry} from '@pinnie/contract/teams';
import {api} from './api';
import {TEAM_TAGS} from './teams';

type RegistrationKey = Pick<RegisteredEntry, 'registrationId'>;

export const {
  useListRegistrationsQuery,
  useRegisterTeamMutation,
  useUpdateRegistrationMutation,
  useAssignDivisionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listRegistrations: build.query<RegisteredEntry[], string>({
      query: leagueId => `/leagues/${leagueId}/registrations`,
      providesTags: (_entries, _error, id) => [{type: 'Registrations', id}],
      extraOptions: {persist: true},
    }),
    registerTeam: build.mutation<Registration, CreateRegistrationRequest>({
      query: data => ({method: 'POST', url: '/registrations', data}),
      invalidatesTags: TEAM_TAGS,
    }),
    updateRegistration: build.mutation<Registration, UpdateRegistrationRequest & RegistrationKey>({
      query: ({registrationId, ...data}) => ({
        method: 'PATCH',
        url: `/registrations/${registrationId}`,
        data,
      }),
      invalidatesTags: [...TEAM_TAGS, 'League', 'LeagueList', 'LeagueGames'],
    }),
    assignDivision: build.mutation<Registration, AssignDivisionRequest & RegistrationKey>({
      query: ({registrationId, ...data}) => ({
        method: 'PUT',
        url: `/registrations/${registrationId}/division`,
        data,
      }),
      invalidatesTags: ['Registrations', 'Team'],
    }),
  }),
});

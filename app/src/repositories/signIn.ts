import type {
  CreateSessionRequest,
  School,
  SignInMethod,
  SignInResult,
} from '@pinnie/contract/accounts';
import {api} from './api';

export const {useStartSignInMutation, useCreateSessionMutation, useListSchoolsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      startSignIn: build.mutation<SignInMethod, {email: string}>({
        query: data => ({method: 'POST', url: '/auth/start', data}),
      }),
      createSession: build.mutation<SignInResult, CreateSessionRequest>({
        query: data => ({method: 'POST', url: '/auth/session', data}),
      }),
      listSchools: build.query<School[], void>({query: () => '/schools', providesTags: ['Me']}),
    }),
  });

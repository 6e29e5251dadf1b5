import type {
  CreateSessionRequest,
  School,
  SignInMethod,
  SignInResult,
  StartSignInRequest,
} from '@pinnie/contract/accounts';
import {api} from './api';

export const signInApi = api.injectEndpoints({
  endpoints: build => ({
    startSignIn: build.mutation<SignInMethod, StartSignInRequest>({
      query: data => ({method: 'POST', url: '/auth/start', data}),
    }),
    createSession: build.mutation<SignInResult, CreateSessionRequest>({
      query: data => ({method: 'POST', url: '/auth/session', data}),
    }),
    deleteSession: build.mutation<void, void>({
      query: () => ({method: 'DELETE', url: '/auth/session'}),
    }),
    listSchools: build.query<School[], void>({query: () => '/schools'}),
  }),
});

export const {useStartSignInMutation, useCreateSessionMutation, useListSchoolsQuery} = signInApi;

import type {UpdateUserRequest, User} from '@pinnie/contract/accounts';
import {createRequiredContext} from '../utils/createRequiredContext';
import {api} from './api';

export const {useGetCurrentUserQuery, useUpdateCurrentUserMutation} = api.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<User, void>({
      query: () => '/me',
      providesTags: ['Me'],
      extraOptions: {persist: true},
    }),
    updateCurrentUser: build.mutation<User, UpdateUserRequest>({
      query: data => ({method: 'PATCH', url: '/me', data}),
      invalidatesTags: ['Me'],
    }),
  }),
});

/** Provided around every screen that follows sign-in. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');

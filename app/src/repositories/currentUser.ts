import type {UpdateUserRequest, User} from '@pinnie/contract/accounts';
import {createPhotoForm} from '../networking/photoForm';
import {createRequiredContext} from '../utils/createRequiredContext';
import {api} from './api';

export const currentUserApi = api.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<User, void>({
      query: () => '/me',
      providesTags: ['Me'],
      extraOptions: {persist: true},
    }),
    updateCurrentUser: build.mutation<User, UpdateUserRequest>({
      query: data => ({method: 'PATCH', url: '/me', data}),
      invalidatesTags: ['Me'],
      // Preferences are updated optimistically, so that a switch does not snap back while saving.
      onQueryStarted({notifyPrefs}, {dispatch, queryFulfilled}) {
        const patch = dispatch(
          currentUserApi.util.updateQueryData('getCurrentUser', undefined, user => {
            Object.assign(user.notifyPrefs, notifyPrefs);
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    /** Takes the local URI of a JPEG. */
    uploadPhoto: build.mutation<unknown, string>({
      queryFn: async (uri, _context, _options, baseQuery) =>
        baseQuery({
          method: 'PUT',
          url: '/me/photo',
          headers: {'Content-Type': 'multipart/form-data'},
          data: await createPhotoForm(uri),
        }),
      invalidatesTags: ['Me'],
    }),
    removePhoto: build.mutation<User, void>({
      query: () => ({method: 'DELETE', url: '/me/photo'}),
      invalidatesTags: ['Me'],
    }),
    deleteCurrentUser: build.mutation<void, void>({query: () => ({method: 'DELETE', url: '/me'})}),
  }),
});

export const {
  useGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
  useUploadPhotoMutation,
  useRemovePhotoMutation,
} = currentUserApi;

/** Provided around every screen that follows sign-in. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');

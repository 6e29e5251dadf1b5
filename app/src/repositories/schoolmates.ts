import type {Schoolmate} from '@pinnie/contract/accounts';
import {api} from './api';

export const {useSearchSchoolmatesQuery} = api.injectEndpoints({
  endpoints: build => ({
    searchSchoolmates: build.query<Schoolmate[], string>({
      query: search => ({url: '/users', params: {search}}),
      // Each result carries `isAdmin`.
      providesTags: ['Admins'],
      // No frame reports a new or renamed student, so a repeated search is sent again.
      keepUnusedDataFor: 0,
    }),
  }),
});

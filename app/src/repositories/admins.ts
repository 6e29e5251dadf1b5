import type {Schoolmate} from '@pinnie/contract/accounts';
import {api} from './api';

export const {useListAdminsQuery, useAppointAdminMutation, useRemoveAdminMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      listAdmins: build.query<Required<Schoolmate>[], void>({
        query: () => '/admins',
        providesTags: ['Admins'],
      }),
      appointAdmin: build.mutation<Schoolmate, string>({
        query: userId => ({method: 'PUT', url: `/admins/${userId}`, data: {}}),
        invalidatesTags: ['Admins'],
      }),
      removeAdmin: build.mutation<Schoolmate, string>({
        query: userId => ({method: 'DELETE', url: `/admins/${userId}`}),
        invalidatesTags: ['Admins'],
      }),
    }),
  });

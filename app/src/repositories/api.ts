import {RESOURCE_TYPES} from '@pinnie/contract/resources';
import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** Each repository injects its endpoints here. */
export const api = createApi({
  baseQuery,
  tagTypes: RESOURCE_TYPES,
  // By default, one slow request would delay every invalidation until it has settled.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function invalidateAllResources() {
  return api.util.invalidateTags([...RESOURCE_TYPES]);
}

import {
  isFulfilled,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {api} from './api';
import type {ResponseMeta} from './baseQuery';

interface QueryActionMeta {
  arg: {endpointName: never; originalArgs: never};
  baseQueryMeta?: ResponseMeta;
}

/** Dates a response from the offline cache by when it was saved, then requests a current one. */
export const revalidateCachedResponses: Middleware<
  object,
  unknown,
  ThunkDispatch<unknown, unknown, UnknownAction>
> =
  ({dispatch}) =>
  next =>
  action => {
    if (!isFulfilled(action)) {
      return next(action);
    }
    const {arg, baseQueryMeta} = action.meta as QueryActionMeta;
    if (!baseQueryMeta?.savedAt) {
      return next(action);
    }
    const result = next({
      ...action,
      meta: {...action.meta, fulfilledTimeStamp: baseQueryMeta.savedAt},
    });
    dispatch(api.util.prefetch(arg.endpointName, arg.originalArgs, {force: true}));
    return result;
  };

import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';
import type {AxiosRequestConfig} from 'axios';
import type {Services} from '../managers/services';
import type {ApiError} from '../networking/apiError';
import {convertToApiError} from '../networking/httpClient';
import {connectionLost, connectionRestored} from '../redux/connectionSlice';
import {sessionEnded, type SessionState} from '../redux/sessionSlice';

/** A path to GET, or a full request. */
type ApiRequest = string | AxiosRequestConfig;

interface EndpointOptions {
  /** Keeps the response on the device, to show it at once next time and while offline. */
  persist?: boolean;
}

export interface ResponseMeta {
  /** Set when the response was read from the offline cache: when it was saved. */
  savedAt?: number;
}

/** The state that requests read. `StoreState` cannot be used, because it derives from this file. */
interface RequestState {
  session: SessionState;
  connection: {isOffline: boolean};
  api: {queries: Record<string, {data?: unknown} | undefined>};
}

const getRequestState = (context: BaseQueryApi) => context.getState() as RequestState;

function reportConnection(context: BaseQueryApi, isOffline: boolean) {
  if (getRequestState(context).connection.isOffline !== isOffline) {
    context.dispatch(isOffline ? connectionLost() : connectionRestored());
  }
}

async function sendRequest(http: Services['http'], request: ApiRequest, token: string | null) {
  const config = typeof request === 'string' ? {url: request} : request;
  const headers = {...config.headers, Authorization: token && `Bearer ${token}`};
  try {
    const {data} = await http.request<unknown>({...config, headers});
    return {data};
  } catch (error) {
    return {error: convertToApiError(error)};
  }
}

export const baseQuery: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError,
  EndpointOptions,
  ResponseMeta
> = async (request, context, {persist} = {}) => {
  const {http, offlineCache} = context.extra as Services;
  const {session, api} = getRequestState(context);
  const cacheKey = persist ? context.queryCacheKey : undefined;

  const isFirstLoad = cacheKey && api.queries[cacheKey]?.data === undefined;
  const cached = isFirstLoad && (await offlineCache.read(cacheKey));
  if (cached) {
    return {data: cached.data, meta: {savedAt: cached.savedAt}};
  }

  const wasOffline = getRequestState(context).connection.isOffline;
  const result = await sendRequest(http, request, session.token);

  // A response that outlives its session must not affect the next user's session or cache.
  if (session.token === null || session.token !== getRequestState(context).session.token) {
    return result;
  }
  // Only a request sent while offline ends that state. Otherwise one failing route among healthy
  // ones would toggle it, and refetch everything, in a loop.
  const isUnavailable = result.error?.kind === 'unavailable';
  if (isUnavailable || wasOffline) {
    reportConnection(context, isUnavailable);
  }
  if (result.error?.status === 401) {
    context.dispatch(sessionEnded());
  } else if (cacheKey && !result.error) {
    offlineCache.write(cacheKey, result.data);
  } else if (cacheKey && result.error?.kind === 'refused') {
    offlineCache.remove(cacheKey);
  }
  return result;
};

import axios, {AxiosError} from 'axios';
import {accountRoutes} from './routes/accountRoutes';
import {communityRoutes} from './routes/communityRoutes';
import {competitionRoutes} from './routes/competitionRoutes';
import {consoleRoutes} from './routes/consoleRoutes';
import {schedulingRoutes} from './routes/schedulingRoutes';
import {teamRoutes} from './routes/teamRoutes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns a handler that answers with an error status. */
export const respondWithError = (status, data) => () => {
  throw new AxiosError(`Status ${status}`, undefined, undefined, undefined, {status, data});
};

export const respondAfter = (delayMs, handleRequest) => () =>
  new Promise(resolve => setTimeout(resolve, delayMs)).then(handleRequest);

/** A handler for a request that gets no answer. */
export function dropConnection() {
  throw new AxiosError('Network Error');
}

/**
 * Answers the API's routes from memory, for the axios clients that are created afterwards. It holds
 * no league rules. A handler takes the request's body and query, and returns the response's body.
 */
export function startInMemoryServer(overrides = {}) {
  const routes = {
    ...accountRoutes,
    ...communityRoutes,
    ...competitionRoutes,
    ...consoleRoutes,
    ...schedulingRoutes,
    ...teamRoutes,
    ...overrides,
  };
  const requests = [];

  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url.replace(UUID_PATTERN, ':id')}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({route, body});
    const handleRequest =
      routes[route] ?? respondWithError(404, {message: `No handler for ${route}`});
    return {status: 200, config, headers: {}, data: await handleRequest(body, config.params ?? {})};
  };

  const listBodies = route =>
    requests.filter(request => request.route === route).map(request => request.body);
  return {routes, listBodies};
}

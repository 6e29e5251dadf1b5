import type {FastifyRequest} from 'fastify';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {ForbiddenError, UnauthorizedError} from '../http/errors';
import {findSession} from './sessions';

/** A browser's WebSocket cannot set headers, so an upgrade carries its token in the query. */
function readToken(request: FastifyRequest): string | undefined {
  if (request.ws) {
    const {token} = request.query as {token?: unknown};
    return typeof token === 'string' ? token : undefined;
  }
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Enforces each route's `access` level. */
export function registerAccessControl(api: Api, {db}: RouteContext): void {
  api.decorateRequest('session');
  api.decorateRequest('viewer');

  api.addHook('onRequest', async request => {
    const {access = 'member'} = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = readToken(request);
    const session = token && (await findSession(db, token));
    if (!session) {
      throw new UnauthorizedError();
    }
    request.session = session;
    if (access === 'account') {
      return;
    }
    const {userId, schoolId, isAdmin} = session;
    if (!schoolId) {
      throw new ForbiddenError('Pick your school first.');
    }
    if (access === 'admin' && !isAdmin) {
      throw new ForbiddenError('Only a league admin can do that.');
    }
    request.viewer = {userId, schoolId, isAdmin};
  });
}

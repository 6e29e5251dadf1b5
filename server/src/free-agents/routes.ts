import {saveFreeAgentPostSchema} from '@pinnie/contract/freeAgents';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {RATE_LIMITS} from '../http/rateLimits';
import {idParams} from '../http/validation';
import {listFreeAgentPosts, saveFreeAgentPost, withdrawFreeAgentPost} from './freeAgentPosts';

export function registerFreeAgentRoutes(api: Api, {db}: RouteContext): void {
  api.get('/leagues/:id/free-agents', {schema: {params: idParams}}, ({viewer, params}) =>
    listFreeAgentPosts(db, viewer, params.id),
  );

  api.post(
    '/leagues/:id/free-agents',
    {
      config: {rateLimit: RATE_LIMITS.teamWrite},
      schema: {params: idParams, body: saveFreeAgentPostSchema},
    },
    ({viewer, params, body}) => saveFreeAgentPost(db, viewer, params.id, body),
  );

  api.delete('/leagues/:id/free-agents/me', {schema: {params: idParams}}, ({viewer, params}) =>
    withdrawFreeAgentPost(db, viewer, params.id),
  );
}

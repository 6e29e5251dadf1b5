import {saveFreeAgentPostSchema} from '@pinnie/contract/freeAgents';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {listFreeAgentPosts, saveFreeAgentPost, withdrawFreeAgentPost} from './freeAgentPosts';

export function registerFreeAgentRoutes(api: Api, {db}: RouteContext): void {
  api.get('/leagues/:id/free-agents', {schema: {params: idParams}}, ({viewer, params}) =>
    listFreeAgentPosts(db, viewer, params.id),
  );

  api.post(
    '/leagues/:id/free-agents',
    {schema: {params: idParams, body: saveFreeAgentPostSchema}},
    ({viewer, params, body}) => saveFreeAgentPost(db, viewer, params.id, body),
  );

  api.delete(
    '/leagues/:id/free-agents/me',
    {schema: {params: idParams}},
    async ({viewer, params}, reply) => {
      await withdrawFreeAgentPost(db, viewer, params.id);
      return reply.status(204).send();
    },
  );
}

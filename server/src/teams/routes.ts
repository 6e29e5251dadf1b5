import {
  answerJoinRequestSchema,
  createJoinRequestSchema,
  createTeamSchema,
} from '@pinnie/contract/teams';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {createTeam} from './createTeam';
import {answerJoinRequest, createJoinRequest} from './joinRequests';
import {getTeam} from './queries';

export function registerTeamRoutes(api: Api, {db}: RouteContext): void {
  api.post('/teams', {schema: {body: createTeamSchema}}, ({viewer, body}) =>
    createTeam(db, viewer, body),
  );

  api.get('/teams/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getTeam(db, viewer, params.id),
  );

  api.post('/join-requests', {schema: {body: createJoinRequestSchema}}, ({viewer, body}) =>
    createJoinRequest(db, viewer, body),
  );

  api.patch(
    '/join-requests/:id',
    {schema: {params: idParams, body: answerJoinRequestSchema}},
    ({viewer, params, body}) => answerJoinRequest(db, viewer, params.id, body),
  );
}

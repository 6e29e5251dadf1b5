import {firstRoundQuerySchema, seedBracketSchema} from '@pinnie/contract/brackets';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {getBracket} from './getBracket';
import {getFirstRound} from './getFirstRound';
import {seedBracket} from './seedBracket';

export function registerBracketRoutes(api: Api, {db}: RouteContext): void {
  api.get('/leagues/:id/bracket', {schema: {params: idParams}}, ({viewer, params}) =>
    getBracket(db, viewer, params.id),
  );

  api.get(
    '/brackets/first-round',
    {config: {access: 'admin'}, schema: {querystring: firstRoundQuerySchema}},
    ({query}) => getFirstRound(query.teamCount),
  );

  api.post(
    '/leagues/:id/bracket',
    {config: {access: 'admin'}, schema: {params: idParams, body: seedBracketSchema}},
    ({viewer, params, body}) => seedBracket(db, viewer, params.id, body.teamIds),
  );
}

import {createLeagueSchema, updateLeagueSchema} from '@pinnie/contract/leagues';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {createLeague} from './createLeague';
import {getLeague, listLeagues} from './queries';
import {updateLeague} from './updateLeague';

export function registerLeagueRoutes(api: Api, {db}: RouteContext): void {
  api.get('/leagues', ({viewer}) => listLeagues(db, viewer));

  api.get('/leagues/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getLeague(db, viewer, params.id),
  );

  api.post(
    '/leagues',
    {config: {access: 'admin'}, schema: {body: createLeagueSchema}},
    ({viewer, body}) => createLeague(db, viewer, body),
  );

  api.patch(
    '/leagues/:id',
    {config: {access: 'admin'}, schema: {params: idParams, body: updateLeagueSchema}},
    ({viewer, params, body}) => updateLeague(db, viewer, params.id, body),
  );
}

import {createLeagueSchema, updateLeagueSchema} from '@pinnie/contract/leagues';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {createLeague} from './createLeague';
import {deleteLeague} from './deleteLeague';
import {getLeagueProgress} from './leagueProgress';
import {listLeagueTasks} from './listLeagueTasks';
import {getLeague, listLeagues, listPlayoffs} from './queries';
import {registerSportRoutes} from './sports/routes';
import {updateLeague} from './updateLeague';

export function registerLeagueRoutes(api: Api, context: RouteContext): void {
  const {db} = context;
  registerSportRoutes(api, context);

  api.get('/leagues', ({viewer}) => listLeagues(db, viewer));

  api.get('/leagues/tasks', {config: {access: 'admin'}}, ({viewer}) => listLeagueTasks(db, viewer));

  api.get('/leagues/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getLeague(db, viewer, params.id),
  );

  api.get('/leagues/:id/playoffs', {schema: {params: idParams}}, ({viewer, params}) =>
    listPlayoffs(db, viewer, params.id),
  );

  api.get(
    '/leagues/:id/progress',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => getLeagueProgress(db, viewer, params.id),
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

  api.delete(
    '/leagues/:id',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => deleteLeague(db, viewer, params.id),
  );
}

import {createSportSchema, updateSportSchema} from '@pinnie/contract/sports';
import type {RouteContext} from '../../context';
import type {Api} from '../../http/api';
import {idParams} from '../../http/validation';
import {createSport, deleteSport, updateSport} from './editSports';
import {listSports} from './queries';

export function registerSportRoutes(api: Api, {db}: RouteContext): void {
  api.get('/sports', ({viewer}) => listSports(db, viewer));

  api.post(
    '/sports',
    {config: {access: 'admin'}, schema: {body: createSportSchema}},
    ({viewer, body}) => createSport(db, viewer, body),
  );

  api.patch(
    '/sports/:id',
    {config: {access: 'admin'}, schema: {params: idParams, body: updateSportSchema}},
    ({viewer, params, body}) => updateSport(db, viewer, params.id, body),
  );

  api.delete(
    '/sports/:id',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => deleteSport(db, viewer, params.id),
  );
}

import {createRegistrationSchema, updateRegistrationSchema} from '@pinnie/contract/registrations';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {approveRegistration} from './approveRegistration';
import {registerTeam} from './registerTeam';

export function registerRegistrationRoutes(api: Api, {db}: RouteContext): void {
  api.post('/registrations', {schema: {body: createRegistrationSchema}}, ({viewer, body}) =>
    registerTeam(db, viewer, body),
  );

  api.patch(
    '/registrations/:id',
    {config: {access: 'admin'}, schema: {params: idParams, body: updateRegistrationSchema}},
    ({viewer, params}) => approveRegistration(db, viewer, params.id),
  );
}

import {
  assignDivisionSchema,
  createRegistrationSchema,
  updateRegistrationSchema,
} from '@pinnie/contract/registrations';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {RATE_LIMITS} from '../http/rateLimits';
import {idParams} from '../http/validation';
import {approveRegistration} from './approveRegistration';
import {assignDivision} from './assignDivision';
import {listRegistrations} from './listRegistrations';
import {registerTeam} from './registerTeam';
import {rejectRegistration} from './rejectRegistration';
import {withdrawRegistration} from './withdrawRegistration';

export function registerRegistrationRoutes(api: Api, {db}: RouteContext): void {
  api.get(
    '/leagues/:id/registrations',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => listRegistrations(db, viewer, params.id),
  );

  api.post(
    '/registrations',
    {config: {rateLimit: RATE_LIMITS.teamWrite}, schema: {body: createRegistrationSchema}},
    ({viewer, body}) => registerTeam(db, viewer, body),
  );

  api.patch(
    '/registrations/:id',
    {schema: {params: idParams, body: updateRegistrationSchema}},
    ({viewer, params, body}) => {
      switch (body.status) {
        case 'approved':
          return approveRegistration(db, viewer, params.id);
        case 'rejected':
          return rejectRegistration(db, viewer, params.id, body.reason);
        case 'withdrawn':
          return withdrawRegistration(db, viewer, params.id, body.forfeitGames);
      }
    },
  );

  api.put(
    '/registrations/:id/division',
    {config: {access: 'admin'}, schema: {params: idParams, body: assignDivisionSchema}},
    ({viewer, params, body}) => assignDivision(db, viewer, params.id, body),
  );
}

import {searchSchoolmatesSchema, updateUserSchema} from '@pinnie/contract/accounts';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {RATE_LIMITS} from '../http/rateLimits';
import {idParams} from '../http/validation';
import {listAdmins} from '../schools/adminRole';
import {setAdminRole} from './admins';
import {deleteAccount} from './deleteAccount';
import {listEligibleSchools} from './eligibleSchools';
import {registerPhotoRoutes} from './photoRoutes';
import {getUser, updateUser} from './profile';
import {searchSchoolmates} from './schoolmates';
import {registerSessionCleanup} from './sessionCleanup';
import {registerSignInRoutes} from './signInRoutes';

export function registerAccountRoutes(api: Api, routeContext: RouteContext): void {
  const context = {...routeContext, log: api.log};
  const {db} = context;
  registerSessionCleanup(api, context);
  registerSignInRoutes(api, context);
  api.register(async (scope: Api) => registerPhotoRoutes(scope, context));

  api.get('/schools', {config: {access: 'account'}}, async ({session}) => {
    const {email} = await getUser(db, session.userId);
    return listEligibleSchools(db, email);
  });

  api.get('/me', {config: {access: 'account'}}, ({session}) => getUser(db, session.userId));

  api.patch(
    '/me',
    {
      config: {access: 'account', rateLimit: RATE_LIMITS.profileEdit},
      schema: {body: updateUserSchema},
    },
    ({session, body}) => updateUser(db, session.userId, body),
  );

  api.delete('/me', {config: {access: 'account'}}, ({session}) => deleteAccount(db, session));

  api.get(
    '/users',
    {config: {rateLimit: RATE_LIMITS.search}, schema: {querystring: searchSchoolmatesSchema}},
    ({viewer, query}) => searchSchoolmates(db, viewer, query.search),
  );

  api.get('/admins', {config: {access: 'admin'}}, ({viewer}) => listAdmins(db, viewer.schoolId));

  api.put(
    '/admins/:id',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => setAdminRole(db, viewer, params.id, {isAdmin: true}),
  );

  api.delete(
    '/admins/:id',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => setAdminRole(db, viewer, params.id, {isAdmin: false}),
  );
}

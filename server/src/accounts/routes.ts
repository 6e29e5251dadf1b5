import {
  createSessionSchema,
  searchSchoolmatesSchema,
  startSignInSchema,
  updateUserSchema,
} from '@pinnie/contract/accounts';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {listEligibleSchools} from './eligibleSchools';
import {getUser, updateUser} from './profile';
import {searchSchoolmates} from './schoolmates';
import {endSession} from './sessions';
import {completeSignIn, startSignIn} from './signIn';

// A whole campus shares one IP address, so this ceiling is high. The strict limit is per email.
const SIGN_IN_CONFIG = {access: 'public', rateLimit: {max: 3000, timeWindow: '1 minute'}} as const;

export function registerAccountRoutes(api: Api, {db, mailer}: RouteContext): void {
  api.post('/auth/start', {config: SIGN_IN_CONFIG, schema: {body: startSignInSchema}}, ({body}) =>
    startSignIn(db, mailer, body.email),
  );

  api.post(
    '/auth/session',
    {config: SIGN_IN_CONFIG, schema: {body: createSessionSchema}},
    ({body}) => completeSignIn(db, body),
  );

  api.delete('/auth/session', {config: {access: 'account'}}, async ({session}, reply) => {
    await endSession(db, session);
    return reply.status(204).send();
  });

  api.get('/schools', {config: {access: 'account'}}, async ({session}) => {
    const {email} = await getUser(db, session.userId);
    return listEligibleSchools(db, email);
  });

  api.get('/users', {schema: {querystring: searchSchoolmatesSchema}}, ({viewer, query}) =>
    searchSchoolmates(db, viewer, query.search),
  );

  api.get('/me', {config: {access: 'account'}}, ({session}) => getUser(db, session.userId));

  api.patch(
    '/me',
    {config: {access: 'account'}, schema: {body: updateUserSchema}},
    ({session, body}) => updateUser(db, session.userId, body),
  );
}

import {createSessionSchema, startSignInSchema} from '@pinnie/contract/accounts';
import {defineText} from '@pinnie/contract/fields';
import {object} from 'yup';
import type {Api} from '../http/api';
import type {AccountContext} from './accountContext';
import {endSession} from './sessions';
import {completeSignIn, startSignIn} from './signIn';
import {handleSsoCallback} from './sso/callback';

// A whole campus shares one IP address, so this limit is high. The strict limit is per email.
const SIGN_IN_CONFIG = {access: 'public', rateLimit: {max: 3000, timeWindow: '1 minute'}} as const;

const callbackQuerySchema = object({state: defineText('State', 64).default('')});

export function registerSignInRoutes(api: Api, context: AccountContext): void {
  const {db, settings} = context;

  api.post('/auth/start', {config: SIGN_IN_CONFIG, schema: {body: startSignInSchema}}, ({body}) =>
    startSignIn(context, body),
  );

  api.get(
    '/auth/callback',
    {config: SIGN_IN_CONFIG, schema: {querystring: callbackQuerySchema}},
    async ({query, url}, reply) => {
      const callbackUrl = new URL(url, settings.publicUrl);
      return reply.redirect(await handleSsoCallback(context, query.state, callbackUrl));
    },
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
}

import {createSessionSchema, startSignInSchema} from '@pinnie/contract/accounts';
import {defineText} from '@pinnie/contract/fields';
import {object} from 'yup';
import type {Api} from '../http/api';
import {RATE_LIMITS} from '../http/rateLimits';
import type {AccountContext} from './accountContext';
import {endSession} from './sessions';
import {completeSignIn, startSignIn} from './signIn';
import {handleSsoCallback} from './sso/callback';

const SIGN_IN_CONFIG = {access: 'public', rateLimit: RATE_LIMITS.signIn} as const;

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

  api.delete('/auth/session', {config: {access: 'account'}}, ({session}) =>
    endSession(db, session),
  );
}

import type {
  CreateSessionRequest,
  SignInMethod,
  SignInResult,
  StartSignInRequest,
} from '@pinnie/contract/accounts';
import type {Database} from '../db/database';
import {getEmailDomain} from '../schools/domains';
import {findOidcProvider} from '../schools/oidcProviders';
import type {AccountContext} from './accountContext';
import {assertSchoolExists} from './eligibleSchools';
import {getUser} from './profile';
import {createSession} from './sessions';
import {redeemSignInCode, sendSignInCode} from './signInCodes';
import {redeemSsoCode, startSsoAttempt} from './sso/attempts';

export async function startSignIn(
  context: AccountContext,
  request: StartSignInRequest,
): Promise<SignInMethod> {
  await assertSchoolExists(context.db, request.email);
  const provider = await findOidcProvider(context.db, getEmailDomain(request.email));
  if (provider) {
    return {method: 'sso', ...(await startSsoAttempt(context, provider, request))};
  }
  await sendSignInCode(context, request.email);
  return {method: 'code'};
}

/** Returns the verified email. A provider's email takes precedence over the typed one. */
async function redeemCode(
  db: Database,
  {email, code, deviceSecret = ''}: CreateSessionRequest,
): Promise<string> {
  if (await findOidcProvider(db, getEmailDomain(email))) {
    return redeemSsoCode(db, code, deviceSecret);
  }
  await redeemSignInCode(db, email, code);
  return email;
}

export async function completeSignIn(
  db: Database,
  request: CreateSessionRequest,
): Promise<SignInResult> {
  await assertSchoolExists(db, request.email);
  const email = await redeemCode(db, request);
  return db.transaction().execute(async trx => {
    const {id} = await trx
      .insertInto('users')
      .values({email})
      .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
      .returning('id')
      .executeTakeFirstOrThrow();
    return {token: await createSession(trx, id), user: await getUser(trx, id)};
  });
}

import type {CreateSessionRequest, SignInMethod, SignInResult} from '@pinnie/contract/accounts';
import type {Database} from '../db/database';
import type {Mailer} from '../mailer';
import {assertSchoolExists} from './eligibleSchools';
import {getUser} from './profile';
import {createSession} from './sessions';
import {CODE_LIFETIME_MINUTES, issueSignInCode, redeemSignInCode} from './signInCodes';

export async function startSignIn(
  db: Database,
  mailer: Mailer,
  email: string,
): Promise<SignInMethod> {
  await assertSchoolExists(db, email);
  const code = await issueSignInCode(db, email);
  await mailer.send({
    to: email,
    subject: `${code} is your Pinnie sign-in code`,
    text: `Enter ${code} in Pinnie to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
  });
  return {method: 'code'};
}

export async function completeSignIn(
  db: Database,
  {email, code}: CreateSessionRequest,
): Promise<SignInResult> {
  await assertSchoolExists(db, email);
  await redeemSignInCode(db, email, code);
  const {id} = await db
    .insertInto('users')
    .values({email})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returning('id')
    .executeTakeFirstOrThrow();
  return {token: await createSession(db, id), user: await getUser(db, id)};
}

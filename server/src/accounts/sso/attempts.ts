import type {SsoRequest, StartSignInRequest} from '@pinnie/contract/accounts';
import type {Database} from '../../db/database';
import {addSecondsToNow} from '../../db/expressions';
import {HttpError, UnauthorizedError} from '../../http/errors';
import {OIDC_CALLBACK_PATH, type OidcProvider} from '../../schools/oidcProviders';
import type {AccountContext} from '../accountContext';
import {generateToken, hashSecret} from '../secrets';
import {buildAuthorizationUrl} from './oidcClient';
import {assertReturnUrlAllowed, getDefaultReturnUrl} from './returnUrls';

const ATTEMPT_LIFETIME_SECONDS = 10 * 60;

/** An attempt that was created before this time has expired. */
export const ATTEMPT_EXPIRY_CUTOFF = addSecondsToNow(-ATTEMPT_LIFETIME_SECONDS);

export async function startSsoAttempt(
  {db, settings, log}: AccountContext,
  provider: OidcProvider,
  {email, returnUrl = getDefaultReturnUrl(settings)}: StartSignInRequest,
): Promise<SsoRequest> {
  assertReturnUrlAllowed(settings, returnUrl);
  const checks = {state: generateToken(), nonce: generateToken(), pkceVerifier: generateToken()};
  const callbackUrl = settings.publicUrl + OIDC_CALLBACK_PATH;
  const url = await buildAuthorizationUrl(provider, checks, {email, callbackUrl}).catch(error => {
    log.error(error, `OpenID Connect discovery failed for ${provider.issuer}`);
    throw new HttpError(503, "Your school's sign-in isn't answering. Try again in a moment.");
  });
  const deviceSecret = generateToken();
  await db
    .insertInto('ssoAttempts')
    .values({
      ...checks,
      returnUrl,
      domain: provider.domain,
      deviceSecretHash: hashSecret(deviceSecret),
    })
    .execute();
  return {url, deviceSecret};
}

/** Consumes the one-time `code`, and returns the email that the provider verified. */
export async function redeemSsoCode(
  db: Database,
  code: string,
  deviceSecret: string,
): Promise<string> {
  const attempt = await db
    .deleteFrom('ssoAttempts')
    .where('codeHash', '=', hashSecret(code))
    .where('deviceSecretHash', '=', hashSecret(deviceSecret))
    .where('createdAt', '>', ATTEMPT_EXPIRY_CUTOFF)
    .returning('verifiedEmail')
    .executeTakeFirst();
  if (!attempt?.verifiedEmail) {
    throw new UnauthorizedError('That sign-in has expired. Start again.');
  }
  return attempt.verifiedEmail;
}

export async function deleteExpiredSsoAttempts(db: Database): Promise<void> {
  await db.deleteFrom('ssoAttempts').where('createdAt', '<', ATTEMPT_EXPIRY_CUTOFF).execute();
}

import {emailSchema} from '@pinnie/contract/accounts';
import type {SsoErrorCode} from '@pinnie/contract/ssoReturn';
import type {Database, Row} from '../../db/database';
import {getEmailDomain} from '../../schools/domains';
import type {OidcProvider} from '../../schools/oidcProviders';
import type {AccountContext} from '../accountContext';
import {generateToken, hashSecret} from '../secrets';
import {ATTEMPT_EXPIRY_CUTOFF} from './attempts';
import {fetchEmailClaim} from './oidcClient';
import {getDefaultReturnUrl} from './returnUrls';

type PendingAttempt = Row<'ssoAttempts'> & OidcProvider;
type CallbackResult = {code: string} | {error: SsoErrorCode};

function findPendingAttempt(db: Database, state: string): Promise<PendingAttempt | undefined> {
  return db
    .selectFrom('ssoAttempts')
    .innerJoin('oidcProviders', 'oidcProviders.domain', 'ssoAttempts.domain')
    .selectAll()
    .where('state', '=', state)
    .where('codeHash', 'is', null)
    .where('createdAt', '>', ATTEMPT_EXPIRY_CUTOFF)
    .executeTakeFirst();
}

async function verifyAttempt(
  {db, log}: AccountContext,
  attempt: PendingAttempt,
  callbackUrl: URL,
): Promise<CallbackResult> {
  if (callbackUrl.searchParams.get('error') === 'access_denied') {
    return {error: 'denied'};
  }
  let emailClaim;
  try {
    emailClaim = await fetchEmailClaim(attempt, callbackUrl);
  } catch (error) {
    log.error(error, `OpenID Connect code exchange failed for ${attempt.issuer}`);
    return {error: 'providerFailed'};
  }
  const verifiedEmail = await emailSchema.validate(emailClaim).catch(() => undefined);
  if (!verifiedEmail || getEmailDomain(verifiedEmail) !== attempt.domain) {
    return {error: 'emailRejected'};
  }
  const code = generateToken();
  await db
    .updateTable('ssoAttempts')
    .set({verifiedEmail, codeHash: hashSecret(code)})
    .where('state', '=', attempt.state)
    .execute();
  return {code};
}

function formatReturnUrl(returnUrl: string, result: CallbackResult): string {
  return `${returnUrl}?${new URLSearchParams(result)}`;
}

/** Handles the provider's redirect to `callbackUrl`, and returns the app URL to redirect to. */
export async function handleSsoCallback(
  context: AccountContext,
  state: string,
  callbackUrl: URL,
): Promise<string> {
  const attempt = await findPendingAttempt(context.db, state);
  return attempt
    ? formatReturnUrl(attempt.returnUrl, await verifyAttempt(context, attempt, callbackUrl))
    : formatReturnUrl(getDefaultReturnUrl(context.settings), {error: 'expired'});
}

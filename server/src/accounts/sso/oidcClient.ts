import * as oidc from 'openid-client';
import type {Row} from '../../db/database';
import {discoverProvider, type OidcProvider} from '../../schools/oidcProviders';

const DISCOVERY_TTL_MS = 60 * 60 * 1000;

type AuthorizationChecks = Pick<Row<'ssoAttempts'>, 'state' | 'nonce' | 'pkceVerifier'>;

const discoveryCache = new Map<string, {configuration: oidc.Configuration; expiresAt: number}>();

async function getConfiguration(provider: OidcProvider): Promise<oidc.Configuration> {
  const cacheKey = JSON.stringify([provider.issuer, provider.clientId, provider.clientSecret]);
  const cached = discoveryCache.get(cacheKey);
  if (cached && cached.expiresAt > Date.now()) {
    return cached.configuration;
  }
  const configuration = await discoverProvider(provider);
  discoveryCache.set(cacheKey, {configuration, expiresAt: Date.now() + DISCOVERY_TTL_MS});
  return configuration;
}

export async function buildAuthorizationUrl(
  provider: OidcProvider,
  {state, nonce, pkceVerifier}: AuthorizationChecks,
  {email, callbackUrl}: {email: string; callbackUrl: string},
): Promise<string> {
  const url = oidc.buildAuthorizationUrl(await getConfiguration(provider), {
    redirect_uri: callbackUrl,
    scope: 'openid email',
    login_hint: email,
    // On a shared device, the provider may still hold the previous user's session.
    prompt: 'login',
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
    code_challenge_method: 'S256',
  });
  return url.href;
}

/** Exchanges the code in `callbackUrl`, and returns the `email` claim unless it is marked unverified. */
export async function fetchEmailClaim(
  {state, nonce, pkceVerifier, ...provider}: OidcProvider & AuthorizationChecks,
  callbackUrl: URL,
): Promise<string | undefined> {
  const configuration = await getConfiguration(provider);
  const tokens = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: pkceVerifier,
  });
  const idToken = tokens.claims();
  if (!idToken) {
    throw new Error('The token response has no ID token.');
  }
  const claims = idToken.email
    ? idToken
    : await oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
  // Some providers omit `email_verified`, and some send it as a string.
  const isUnverified = String(claims.email_verified) === 'false';
  return typeof claims.email === 'string' && !isUnverified ? claims.email : undefined;
}

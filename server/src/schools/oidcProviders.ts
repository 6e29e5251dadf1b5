import {allowInsecureRequests, discovery, type Configuration} from 'openid-client';
import type {Database, Row} from '../db/database';
import {RuleError} from '../http/errors';

export const OIDC_CALLBACK_PATH = '/api/auth/callback';

const REQUEST_TIMEOUT_SECONDS = 10;

export type OidcProvider = Row<'oidcProviders'>;

export function discoverProvider({
  issuer,
  clientId,
  clientSecret,
}: OidcProvider): Promise<Configuration> {
  const issuerUrl = new URL(issuer);
  return discovery(issuerUrl, clientId, clientSecret ?? undefined, undefined, {
    timeout: REQUEST_TIMEOUT_SECONDS,
    // `set-oidc` accepts an http issuer only on loopback.
    execute: issuerUrl.protocol === 'http:' ? [allowInsecureRequests] : [],
  });
}

export function findOidcProvider(db: Database, domain: string): Promise<OidcProvider | undefined> {
  return db.selectFrom('oidcProviders').selectAll().where('domain', '=', domain).executeTakeFirst();
}

/** Runs discovery first, because a wrong issuer would block every sign-in at the domain. */
export async function setOidcProvider(db: Database, provider: OidcProvider): Promise<void> {
  await db
    .selectFrom('schoolDomains')
    .select('domain')
    .where('domain', '=', provider.domain)
    .executeTakeFirstOrThrow(() => new RuleError(`No school has the domain ${provider.domain}.`));
  await discoverProvider(provider).catch((error: Error) => {
    throw new RuleError(`OpenID Connect discovery failed for ${provider.issuer}: ${error.message}`);
  });
  await db
    .insertInto('oidcProviders')
    .values(provider)
    .onConflict(conflict => conflict.column('domain').doUpdateSet(provider))
    .execute();
}

export async function removeOidcProvider(db: Database, domain: string): Promise<void> {
  await db
    .deleteFrom('oidcProviders')
    .where('domain', '=', domain)
    .returning('domain')
    .executeTakeFirstOrThrow(() => new RuleError(`${domain} has no OpenID Connect provider.`));
}

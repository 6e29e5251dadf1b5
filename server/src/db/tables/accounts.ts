import type {NotifyPrefs} from '@pinnie/contract/accounts';
import type {Generated} from 'kysely';

export interface AccountTables {
  schools: {id: Generated<string>; name: string; timeZone: string; createdAt: Generated<string>};
  schoolDomains: {domain: string; schoolId: string};
  users: {
    id: Generated<string>;
    schoolId: string | null;
    email: string;
    displayName: Generated<string>;
    /** `displayName` as `normalizeName` returns it. */
    searchName: Generated<string>;
    photoUrl: string | null;
    isAdmin: Generated<boolean>;
    pushToken: string | null;
    notifyPrefs: Generated<NotifyPrefs>;
    createdAt: Generated<string>;
  };
  photos: {userId: string; id: string; jpeg: Buffer};
  oidcProviders: {domain: string; issuer: string; clientId: string; clientSecret: string | null};
  ssoAttempts: {
    state: string;
    domain: string;
    pkceVerifier: string;
    nonce: string;
    deviceSecretHash: string;
    returnUrl: string;
    /** Null, as is `codeHash`, until the provider has authenticated the user. */
    verifiedEmail: string | null;
    codeHash: string | null;
    createdAt: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    lastUsedAt: Generated<string>;
  };
  signInCodes: {
    id: Generated<string>;
    email: string;
    codeHash: string;
    attemptCount: Generated<number>;
    isActive: boolean;
    createdAt: Generated<string>;
  };
}

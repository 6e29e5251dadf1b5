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
    photoUrl: string | null;
    isAdmin: Generated<boolean>;
    pushToken: string | null;
    notifyPrefs: Generated<NotifyPrefs>;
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
    isActive: Generated<boolean>;
    createdAt: Generated<string>;
  };
}

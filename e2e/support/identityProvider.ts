import {startIdentityProvider} from '../../dev/server/identity-provider/startIdentityProvider';
import {findFreePort} from '../../server/test/support/findFreePort';
import {test as base} from './fixtures';

export const test = base.extend({
  /** `enableSso()` starts a local OpenID Connect provider and sets it up for the campus's domain. */
  enableSso: async ({stack, campus}, provide) => {
    const providers = [];
    await provide(async (configuration = {}) => {
      const provider = await startIdentityProvider({
        schoolName: campus.schoolName,
        issuer: `http://127.0.0.1:${await findFreePort()}`,
        listenHost: '127.0.0.1',
        redirectUri: `${stack.origin}/api/auth/callback`,
        configuration,
      });
      providers.push(provider);
      const {issuer, clientId, clientSecret} = provider.registration;
      await stack.runAdminCommand(
        'set-oidc',
        `--domain=${campus.domain}`,
        `--issuer=${issuer}`,
        `--client-id=${clientId}`,
        `--client-secret=${clientSecret}`,
      );
      return provider;
    });
    providers.forEach(provider => provider.stop());
  },
});

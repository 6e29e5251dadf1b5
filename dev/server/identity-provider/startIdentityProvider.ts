import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import Provider, {type Configuration} from 'oidc-provider';
import {renderLoginPage} from './loginPage';

const CLIENT_ID = 'pinnie';
const TTL_SECONDS = 600;

interface IdentityProviderOptions {
  schoolName: string;
  /** The provider's origin. It listens on this URL's port. */
  issuer: string;
  listenHost: string;
  redirectUri: string;
  /** Overrides parts of the default oidc-provider configuration. */
  configuration?: Configuration;
}

function createProvider(
  {issuer, redirectUri, configuration}: IdentityProviderOptions,
  clientSecret: string,
) {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  return new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    // oidc-provider returns these claims from its userinfo endpoint, and not in the ID token.
    claims: {email: ['email', 'email_verified']},
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({sub: email, email, email_verified: true}),
    }),
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    cookies: {keys: [randomUUID()], long: {sameSite: 'lax'}},
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    // The built-in pages load a font from the internet.
    features: {devInteractions: {enabled: false}, rpInitiatedLogout: {enabled: false}},
    renderError: (context, {error, error_description}) => {
      context.type = 'text';
      context.body = `${error}: ${error_description}`;
    },
    ...configuration,
  });
}

/** Shows the login page and, when it is submitted, grants the requested scopes with no consent step. */
async function handleInteraction(
  provider: Provider,
  schoolName: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const {params} = await provider.interactionDetails(request, response);
  if (request.method !== 'POST') {
    response.setHeader('content-type', 'text/html');
    response.end(renderLoginPage(schoolName, String(params.login_hint ?? '')));
    return;
  }
  const form = new URLSearchParams(await readText(request));
  const accountId = form.get('email');
  if (form.has('cancel') || !accountId) {
    return provider.interactionFinished(request, response, {error: 'access_denied'});
  }
  const grant = new provider.Grant({accountId, clientId: CLIENT_ID});
  grant.addOIDCScope(String(params.scope));
  return provider.interactionFinished(request, response, {
    login: {accountId},
    consent: {grantId: await grant.save()},
  });
}

/** Starts an OpenID Connect provider that authenticates any email without a password. */
export async function startIdentityProvider(options: IdentityProviderOptions) {
  const {issuer, schoolName, listenHost} = options;
  const clientSecret = randomUUID();
  const provider = createProvider(options, clientSecret);
  const handleProtocolRequest = provider.callback();

  const server = createServer((request, response) => {
    if (request.url?.startsWith('/interaction/')) {
      handleInteraction(provider, schoolName, request, response).catch(() => {
        response.writeHead(400).end('This sign-in has expired. Start again in Pinnie.');
      });
    } else {
      handleProtocolRequest(request, response);
    }
  });
  await once(server.listen(Number(new URL(issuer).port), listenHost), 'listening');

  return {
    registration: {issuer, clientId: CLIENT_ID, clientSecret},
    stop: () => server.close().closeAllConnections(),
  };
}

import {Option, type Command} from 'commander';
import type {Database} from '../../db/database';
import {OIDC_CALLBACK_PATH, removeOidcProvider, setOidcProvider} from '../oidcProviders';
import {defineAction} from './defineAction';
import {parseClientId, parseDomain, parseIssuer} from './optionParsers';

const REGISTRATION_HELP = `
Register Pinnie with the provider as a web application:
  Redirect URI           <PUBLIC_URL>${OIDC_CALLBACK_PATH}
  Scopes                 openid email
  Client authentication  client_secret_post, or none without a secret`;

async function runSetOidc(
  db: Database,
  options: {domain: string; issuer: string; clientId: string; clientSecret?: string},
) {
  await setOidcProvider(db, {...options, clientSecret: options.clientSecret?.trim() || null});
  return `${options.domain} signs in at ${options.issuer}. Emailed codes are off for it.`;
}

async function runRemoveOidc(db: Database, {domain}: {domain: string}) {
  await removeOidcProvider(db, domain);
  return `${domain} signs in with emailed codes.`;
}

export function registerOidcCommands(program: Command): void {
  program
    .command('set-oidc')
    .description("sign a domain in through the school's OpenID Connect provider")
    .requiredOption('--domain <domain>', "one of a school's email domains", parseDomain)
    .requiredOption('--issuer <url>', "the provider's issuer URL", parseIssuer)
    .requiredOption('--client-id <id>', "Pinnie's client id at the provider", parseClientId)
    .addOption(
      new Option('--client-secret <secret>', 'the client secret').env('OIDC_CLIENT_SECRET'),
    )
    .addHelpText('after', REGISTRATION_HELP)
    .action(defineAction(runSetOidc));

  program
    .command('remove-oidc')
    .description('return a domain to emailed codes')
    .requiredOption('--domain <domain>', 'a domain that has a provider', parseDomain)
    .action(defineAction(runRemoveOidc));
}

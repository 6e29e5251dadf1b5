import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';
import {createSmtpMailer} from '@pinnie/server/adapters/smtpMailer';
import {createSocketPushGateway} from '@pinnie/server/adapters/socketPushGateway';
import {buildServer} from '@pinnie/server/src/buildServer';
import {OIDC_CALLBACK_PATH, setOidcProvider} from '@pinnie/server/src/schools/oidcProviders';
import {exitWithError} from '@pinnie/server/src/startupError';
import {MailDev} from 'maildev';
import {DEMO_SCHOOL, SECOND_SCHOOL} from '../demo/testLogins';
import {DEV_PORTS} from '../ports';
import {registerDevRoutes} from './devRoutes';
import {startIdentityProvider} from './identity-provider/startIdentityProvider';
import {prepareDatabase} from './prepareDatabase';
import {createRecordingPushGateway} from './recordingPushGateway';
import {startExpo} from './startExpo';

const LOOPBACK = '127.0.0.1';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(address => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) {
    throw new Error('--lan needs a network connection, and this computer has none.');
  }
  return lanAddress.address;
}

async function startDevelopment() {
  const {values: options} = parseArgs({
    options: {lan: {type: 'boolean', default: false}, reset: {type: 'boolean', default: false}},
  });
  const hostname = options.lan ? findLanAddress() : 'localhost';
  const publicUrl = `http://${hostname}:${DEV_PORTS.api}`;
  const webAppUrl = `http://${hostname}:${DEV_PORTS.app}`;
  const listenHost = options.lan ? '0.0.0.0' : 'localhost';
  const appHosts = [hostname, 'localhost', LOOPBACK].map(host => `${host}:${DEV_PORTS.app}`);

  const database = await prepareDatabase(options);
  await new MailDev({
    smtp: DEV_PORTS.smtp,
    web: DEV_PORTS.mailbox,
    ip: LOOPBACK,
    webIp: LOOPBACK,
    silent: true,
  }).start();

  const {registration} = await startIdentityProvider({
    schoolName: SECOND_SCHOOL.name,
    issuer: `http://${hostname}:${DEV_PORTS.identityProvider}`,
    listenHost,
    redirectUri: publicUrl + OIDC_CALLBACK_PATH,
  });
  await setOidcProvider(database.db, {domain: SECOND_SCHOOL.domain, ...registration});

  const pushGateway = createRecordingPushGateway(createSocketPushGateway(database.db));
  const server = await buildServer({
    database,
    pushGateway,
    mailer: createSmtpMailer(
      `smtp://${LOOPBACK}:${DEV_PORTS.smtp}?ignoreTLS=true`,
      'Pinnie <pinnie@example.edu>',
    ),
    settings: {
      publicUrl,
      webAppUrl,
      allowedOrigins: appHosts.map(host => `http://${host}`),
      extraLinkPrefixes: appHosts.map(host => `exp://${host}/--/`),
      logLevel: 'warn',
    },
  });
  registerDevRoutes(server, database.db, pushGateway.sends);
  await server.listen({host: listenHost, port: DEV_PORTS.api});

  console.log(`
  App              ${webAppUrl}
  Expo Go          exp://${hostname}:${DEV_PORTS.app}
  Mailbox          http://localhost:${DEV_PORTS.mailbox}
  Recorded pushes  ${publicUrl}/dev/pushes

  Any address at ${DEMO_SCHOOL.domain} signs in with a code from the mailbox.
  Any address at ${SECOND_SCHOOL.domain} signs in on a local school sign-in page.

  Ctrl-C stops everything.
`);

  // Expo is the only child process: each of the two ends when the other does.
  const expo = startExpo(options).on('exit', exitCode => process.exit(exitCode ?? 0));
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) {
    process.on(event, () => expo.kill());
  }
}

startDevelopment().catch(exitWithError);

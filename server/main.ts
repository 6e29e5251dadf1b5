import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {createSmtpMailer} from './adapters/smtpMailer';
import {createSocketPushGateway} from './adapters/socketPushGateway';
import {buildServer} from './src/buildServer';
import {connectDatabase} from './src/db/database';
import {readEnvironment} from './src/settings';
import {exitWithError} from './src/startupError';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer() {
  const environment = readEnvironment();
  const publicUrl = new URL(environment.PUBLIC_URL).origin;
  const database = connectDatabase(environment.DATABASE_URL);
  const server = await buildServer({
    database,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushGateway: createSocketPushGateway(database.db),
    settings: {
      publicUrl,
      webAppUrl: publicUrl,
      allowedOrigins: [],
      // Relative to the bundle, server/dist/main.js.
      webAppDirectory: fileURLToPath(new URL('../../app/dist', import.meta.url)),
      trustProxy: environment.TRUST_PROXY,
      logLevel: environment.LOG_LEVEL,
    },
  });
  await server.listen({host: environment.HOST, port: environment.PORT});

  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err}) => {
    if (err) {
      server.log.fatal(err);
    }
    await server.close();
    await database.db.destroy();
  });
}

startServer().catch(exitWithError);

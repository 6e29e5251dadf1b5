import {afterAll} from 'vitest';
import {createSmtpMailer} from '../../adapters/smtpMailer';
import {createSocketPushGateway} from '../../adapters/socketPushGateway';
import {buildServer} from '../../src/buildServer';
import {connectDatabase} from '../../src/db/database';
import {findFreePort} from './findFreePort';
import {startSmtpServer} from './smtpServer';
import {createTemporaryDatabase} from './temporaryDatabase';

/** Starts the server in this process, with its production adapters, until the test file ends. */
export async function startTestServer({beforeListen = _server => undefined} = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const smtp = await startSmtpServer();
  const database = connectDatabase(temporaryDatabase.url);
  const port = await findFreePort();
  const origin = `http://127.0.0.1:${port}`;
  const server = await buildServer({
    database,
    mailer: createSmtpMailer(smtp.url, 'pinnie@example.edu'),
    pushGateway: createSocketPushGateway(database.db),
    settings: {
      publicUrl: origin,
      webAppUrl: origin,
      allowedOrigins: [],
      logLevel: process.env.LOG_LEVEL ?? 'silent',
    },
  });
  beforeListen(server);
  await server.listen({host: '127.0.0.1', port});

  afterAll(async () => {
    await server.close();
    await database.db.destroy();
    await smtp.stop();
    await temporaryDatabase.drop();
  });
  return {origin, smtp, db: database.db, databaseUrl: temporaryDatabase.url};
}

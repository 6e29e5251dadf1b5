import {afterAll} from 'vitest';
import {createSmtpMailer} from '../../adapters/smtpMailer';
import {createSocketPushGateway} from '../../adapters/socketPushGateway';
import {buildServer} from '../../src/buildServer';
import {connectDatabase} from '../../src/db/database';
import {findFreePort} from './findFreePort';
import {startSmtpServer} from './smtpServer';
import {createTemporaryDatabase} from './temporaryDatabase';

async function startInstance(databaseUrl, smtp, beforeListen) {
  const database = connectDatabase(databaseUrl);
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

  async function stop() {
    await server.close();
    await database.db.destroy();
  }
  return {origin, db: database.db, stop};
}

/**
 * Starts the server in this process, with its production adapters, until the test file ends.
 * `instanceCount` servers share the database; `origins` lists them all, and `origin` is the first.
 */
export async function startTestServer({
  beforeListen = _server => undefined,
  instanceCount = 1,
} = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const smtp = await startSmtpServer();
  const instances = await Promise.all(
    Array.from({length: instanceCount}, () =>
      startInstance(temporaryDatabase.url, smtp, beforeListen),
    ),
  );

  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stop()));
    await smtp.stop();
    await temporaryDatabase.drop();
  });
  const [{origin, db}] = instances;
  const origins = instances.map(instance => instance.origin);
  return {origin, origins, smtp, db, databaseUrl: temporaryDatabase.url};
}

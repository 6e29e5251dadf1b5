import type {PushSender} from '@pinnie/contract/pushGateway';
import type {DatabaseConnection} from './db/database';
import {migrateDatabase} from './db/migrate';
import type {Api} from './http/api';
import {createHttpServer} from './http/createHttpServer';
import {serveWebApp} from './http/webApp';
import type {Mailer} from './mailer';
import {startDeliveryWorker} from './notifications/deliveryWorker';
import {startEventListener} from './realtime/eventListener';
import {createFrameRouter} from './realtime/frameRouter';
import {createSocketRegistry} from './realtime/socketRegistry';
import {registerApi} from './registerApi';
import type {ServerSettings} from './settings';

export interface ServerDependencies {
  database: DatabaseConnection;
  mailer: Mailer;
  pushGateway: PushSender;
  settings: ServerSettings;
}

/** Migrates the database and returns a server that is ready to listen. The caller owns `database`. */
export async function buildServer({
  database,
  mailer,
  pushGateway,
  settings,
}: ServerDependencies): Promise<Api> {
  const {db, pool} = database;
  await migrateDatabase(database);

  const server = await createHttpServer(settings);
  const {log} = server;
  const events = await startEventListener(pool, log);
  const worker = await startDeliveryWorker(pool, {
    db,
    mailer,
    pushGateway,
    log,
    webAppUrl: settings.webAppUrl,
  });
  server.addHook('onClose', async () => {
    await worker.stop();
    await events.close();
  });

  const context = {
    db,
    mailer,
    settings,
    events,
    sockets: createSocketRegistry(),
    frames: createFrameRouter(log),
  };
  server.register(async (api: Api) => registerApi(api, context), {prefix: '/api'});
  if (settings.webAppDirectory) {
    await serveWebApp(server, settings.webAppDirectory);
  }
  return server;
}

import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import type {Api} from '../http/api';
import type {Connection} from '../realtime/socketRegistry';
import type {AccountContext} from './accountContext';
import {deleteExpiredSessions} from './sessions';
import {deleteExpiredCodes} from './signInCodes';
import {deleteExpiredSsoAttempts} from './sso/attempts';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;

/** Skips the closing handshake, during which the client could still send frames. */
function terminateConnections(connections: Connection[]): void {
  connections.forEach(({socket}) => socket.terminate());
}

async function disconnectEndedSessions(db: Database, connections: Connection[]): Promise<void> {
  const sessionIds = connections.map(connection => connection.sessionId);
  const activeSessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', matchAny(sessionIds))
    .execute();
  const activeIds = new Set(activeSessions.map(session => session.id));
  terminateConnections(connections.filter(({sessionId}) => !activeIds.has(sessionId)));
}

export async function purgeExpiredCredentials(db: Database): Promise<void> {
  await deleteExpiredCodes(db);
  await deleteExpiredSsoAttempts(db);
  await deleteExpiredSessions(db);
}

/** Closes this process's sockets when their session ends, and purges expired credentials. */
export function registerSessionCleanup(api: Api, {db, events, sockets, log}: AccountContext): void {
  events.subscribe('sessionEnded', ({userId, sessionId}) => {
    const connections = sockets.listFor({userIds: [userId]});
    terminateConnections(
      connections.filter(connection => !sessionId || connection.sessionId === sessionId),
    );
  });

  // `sessionEnded` is missed during a listener outage, and between a token check and `add`.
  events.subscribe('reconnected', () => disconnectEndedSessions(db, sockets.listAll()));
  sockets.onAdd(connection => {
    disconnectEndedSessions(db, [connection]).catch(() => terminateConnections([connection]));
  });

  const purgeTimer = setInterval(async () => {
    try {
      await purgeExpiredCredentials(db);
      await disconnectEndedSessions(db, sockets.listAll());
    } catch (error) {
      log.error(error, 'Purging expired credentials failed');
    }
  }, PURGE_INTERVAL_MS);
  api.addHook('onClose', async () => clearInterval(purgeTimer));
}

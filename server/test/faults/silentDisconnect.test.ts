import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {fastify} from 'fastify';
import {expect, onTestFinished, test, vi} from 'vitest';
import {connectDatabase} from '../../src/db/database';
import {startEventListener} from '../../src/realtime/eventListener';
import {getLocalDatabaseUrl} from '../../tools/localDatabase';

/** Starts a TCP proxy to PostgreSQL. `dropTraffic` silences its connections without closing them. */
async function startDatabaseProxy() {
  const databaseUrl = getLocalDatabaseUrl('postgres');
  const sockets = [];
  const proxy = createServer(downstream => {
    const upstream = connect(Number(databaseUrl.port || 5432), databaseUrl.hostname);
    downstream.pipe(upstream).pipe(downstream);
    sockets.push(downstream, upstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    sockets.forEach(socket => socket.destroy());
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {url: url.href, dropTraffic: () => sockets.forEach(socket => socket.unpipe())};
}

test('the event listener replaces a connection that has stopped answering', async () => {
  const proxy = await startDatabaseProxy();
  const listener = await startEventListener(connectDatabase(proxy.url).pool, fastify().log);
  onTestFinished(listener.close);
  const handleReconnect = vi.fn();
  listener.subscribe('reconnected', handleReconnect);

  proxy.dropTraffic();

  await expect.poll(() => handleReconnect, {timeout: 30_000}).toHaveBeenCalledOnce();
});

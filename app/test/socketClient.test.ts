import {createSocketClient} from '../src/networking/socketClient';
import {installEchoSocket} from './support/echoSocket';

async function openClient(mode = 'echoing') {
  const server = Object.assign(installEchoSocket(), {mode});
  const client = createSocketClient('https://pinnie.test');
  const handleResync = jest.fn();
  client.subscribe('resync', handleResync);
  client.open('token');
  await jest.advanceTimersByTimeAsync(0);
  return {server, client, handleResync};
}

test('connects with the token in the query', async () => {
  const {server} = await openClient();
  expect(server.sockets[0].url).toBe('wss://pinnie.test/api/ws?token=token');
});

test('reconnects after 1, 2, 4, 8, 16 and then 30 seconds', async () => {
  const {server} = await openClient('refusing');
  const delays = [];
  while (server.sockets.length < 8) {
    const startedAt = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startedAt) / 1000);
  }
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('emits resync again after a gap', async () => {
  const {server, handleResync} = await openClient();
  server.dropConnection();
  await jest.advanceTimersByTimeAsync(1000);
  expect(handleResync).toHaveBeenCalledTimes(2);
});

test('keeps a connection that answers its pings', async () => {
  const {server} = await openClient();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(server.sockets).toHaveLength(1);
});

test('replaces a connection that stops answering', async () => {
  const {server} = await openClient('silent');
  await jest.advanceTimersByTimeAsync(31_000);
  expect(server.sockets.map(socket => socket.readyState)).toEqual([
    WebSocket.CLOSED,
    WebSocket.OPEN,
  ]);
});

test('a repeated check does not postpone the response timeout', async () => {
  const {server, client} = await openClient('silent');
  client.checkConnection();
  await jest.advanceTimersByTimeAsync(9000);
  client.checkConnection();
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.sockets[0].readyState).toBe(WebSocket.CLOSED);
});

test('does not queue a frame that is sent while disconnected', async () => {
  const {server, client} = await openClient();
  server.dropConnection();
  expect(client.send({type: 'ack', id: '1'})).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.sentFrames).toEqual([]);
});

test('does not reconnect after close', async () => {
  const {server, client} = await openClient();
  client.close();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(server.sockets).toHaveLength(1);
});

import {on} from 'node:events';
import type {WebSocket} from 'ws';
import {object} from 'yup';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {sendFrame} from './socketRegistry';

const HEARTBEAT_INTERVAL_MS = 30_000;
// The socket is paused while this many of its frames wait to be handled.
const MAX_QUEUED_FRAMES = 16;

export function registerSocketRoutes(api: Api, {events, sockets, frames}: RouteContext): void {
  const awaitingPong = new WeakSet<WebSocket>();

  api.get('/ws', {websocket: true}, async (socket, {session, viewer}) => {
    const connection = {
      socket,
      sessionId: session.sessionId,
      userId: viewer.userId,
      schoolId: viewer.schoolId,
    };
    sockets.add(connection);
    socket.on('pong', () => awaitingPong.delete(socket));
    for await (const [payload] of on(socket, 'message', {
      close: ['close'],
      highWaterMark: MAX_QUEUED_FRAMES,
    })) {
      await frames.dispatch(connection, String(payload));
    }
  });

  // Browsers and React Native cannot send protocol-level pings, so apps probe with a frame.
  frames.register('ping', object(), connection => sendFrame([connection], {type: 'pong'}));

  events.subscribe('frame', ({audience, frame}) => sendFrame(sockets.listFor(audience), frame));
  events.subscribe('reconnected', () => sendFrame(sockets.listAll(), {type: 'resync'}));

  const heartbeatTimer = setInterval(() => {
    for (const {socket} of sockets.listAll()) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        awaitingPong.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);
  api.addHook('onClose', async () => clearInterval(heartbeatTimer));
}

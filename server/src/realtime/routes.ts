import type {WebSocket} from 'ws';
import {object} from 'yup';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {sendFrame} from './socketRegistry';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Handles frames one at a time, and pauses the socket meanwhile so that a flood cannot queue up. */
function consumeFrames(socket: WebSocket, handleFrame: (payload: string) => Promise<void>): void {
  let lastFrame = Promise.resolve();
  let pendingCount = 0;
  socket.on('message', payload => {
    pendingCount += 1;
    socket.pause();
    lastFrame = lastFrame.then(async () => {
      await handleFrame(String(payload));
      pendingCount -= 1;
      if (pendingCount === 0) {
        socket.resume();
      }
    });
  });
}

export function registerSocketRoutes(api: Api, {events, sockets, frames}: RouteContext): void {
  const awaitingPong = new WeakSet<WebSocket>();

  api.get('/ws', {websocket: true}, (socket, {session, viewer}) => {
    const connection = {
      socket,
      sessionId: session.sessionId,
      userId: viewer.userId,
      schoolId: viewer.schoolId,
    };
    sockets.add(connection);
    socket.on('pong', () => awaitingPong.delete(socket));
    consumeFrames(socket, payload => frames.dispatch(connection, payload));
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

import type {ServerFrame} from '@pinnie/contract/frames';
import type {WebSocket} from 'ws';
import type {Audience} from './events';

// A client that falls this far behind is disconnected; it refetches when it reconnects.
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Holds no role, because roles can change while the socket is open. */
export interface Connection {
  socket: WebSocket;
  sessionId: string;
  userId: string;
  schoolId: string;
}

export type SocketRegistry = ReturnType<typeof createSocketRegistry>;

export function sendFrame(connections: Iterable<Connection>, frame: ServerFrame): void {
  const payload = JSON.stringify(frame);
  for (const {socket} of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(payload);
    }
  }
}

/** Tracks the open sockets of this process. */
export function createSocketRegistry() {
  const connectionsByUser = new Map<string, Set<Connection>>();
  const addHandlers: ((connection: Connection) => void)[] = [];

  function add(connection: Connection): void {
    const connections = connectionsByUser.get(connection.userId) ?? new Set();
    connectionsByUser.set(connection.userId, connections.add(connection));
    connection.socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) {
        connectionsByUser.delete(connection.userId);
      }
    });
    addHandlers.forEach(handler => handler(connection));
  }

  /** Calls `handler` for each later connection, once it is registered. */
  function onAdd(handler: (connection: Connection) => void): void {
    addHandlers.push(handler);
  }

  function listAll(): Connection[] {
    return [...connectionsByUser.values()].flatMap(connections => [...connections]);
  }

  function listFor(audience: Audience): Connection[] {
    return 'schoolId' in audience
      ? listAll().filter(connection => connection.schoolId === audience.schoolId)
      : audience.userIds.flatMap(userId => [...(connectionsByUser.get(userId) ?? [])]);
  }

  return {add, onAdd, listAll, listFor};
}

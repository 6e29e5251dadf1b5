import {EventEmitter} from 'node:events';
import type {FastifyBaseLogger} from 'fastify';
import pg from 'pg';
import {EVENT_CHANNEL, type ServerEvent} from './events';

// Idempotent, so it also serves as the heartbeat.
const LISTEN_STATEMENT = `listen ${EVENT_CHANNEL}`;
const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_MS = 5000;

/** `reconnected` is local to this process: events published during the outage were lost. */
type ReceivedEvent = ServerEvent | {type: 'reconnected'};

export interface EventListener {
  subscribe<Type extends ReceivedEvent['type']>(
    type: Type,
    handler: (event: Extract<ReceivedEvent, {type: Type}>) => void | Promise<void>,
  ): void;
  close(): Promise<void>;
}

/** Ends `client` once it stops answering. A listener sends nothing else that would reveal this. */
function startHeartbeat(client: pg.Client): void {
  const timer = setInterval(() => {
    client.query(LISTEN_STATEMENT).catch(() => client.end());
  }, HEARTBEAT_INTERVAL_MS);
  client.once('end', () => clearInterval(timer));
}

/** Listens for `publishEvents` on a dedicated connection, which it restores after an outage. */
export async function startEventListener(
  pool: pg.Pool,
  log: FastifyBaseLogger,
): Promise<EventListener> {
  const emitter = new EventEmitter({captureRejections: true});
  emitter.on('error', error => log.error(error, 'Event handler failed'));

  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connectClient() {
    client = new pg.Client({...pool.options, query_timeout: HEARTBEAT_TIMEOUT_MS});
    client.on('error', error => log.warn(`Event listener connection failed: ${error.message}`));
    client.on('notification', ({payload}) => {
      const event = JSON.parse(payload ?? '') as ServerEvent;
      emitter.emit(event.type, event);
    });
    await client.connect();
    startHeartbeat(client);
    await client.query(LISTEN_STATEMENT);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect() {
    if (isClosed) {
      return;
    }
    reconnectTimer = setTimeout(() => {
      connectClient().then(
        () => emitter.emit('reconnected', {type: 'reconnected'}),
        scheduleReconnect,
      );
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  return {
    subscribe(type, handler) {
      emitter.on(type, handler);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}

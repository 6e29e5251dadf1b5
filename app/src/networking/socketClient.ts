import type {ClientFrame, ServerFrame} from '@pinnie/contract/frames';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/** The client also emits `resync` on each connection, because frames may have been missed before. */
type SocketEvent = ServerFrame | {type: 'closed'};

export type SocketClient = ReturnType<typeof createSocketClient>;

/** A WebSocket that reconnects with exponential backoff and detects a silent connection. */
export function createSocketClient(apiUrl: string) {
  const listeners = new Set<(event: SocketEvent) => void>();
  let url: string | null = null;
  let socket: WebSocket | null = null;
  let failureCount = 0;
  // The one pending step: reconnect, send a ping, or give up waiting for a response.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAwaitingResponse = false;

  function scheduleStep(step: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function emitEvent(event: SocketEvent) {
    listeners.forEach(listener => listener(event));
  }

  function receiveFrame(frame: ServerFrame) {
    failureCount = 0;
    isAwaitingResponse = false;
    scheduleStep(checkConnection, PING_INTERVAL_MS);
    emitEvent(frame);
  }

  function discardSocket() {
    clearTimeout(timer);
    isAwaitingResponse = false;
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function handleConnectionLoss() {
    discardSocket();
    scheduleStep(
      checkConnection,
      Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS),
    );
    failureCount += 1;
    emitEvent({type: 'closed'});
  }

  /** Returns false, and queues nothing, when the socket is not open. */
  function send(frame: ClientFrame): boolean {
    if (socket?.readyState !== WebSocket.OPEN) {
      return false;
    }
    socket.send(JSON.stringify(frame));
    return true;
  }

  /** Pings an open socket, or connects at once if there is none. */
  function checkConnection() {
    // A repeated check must not postpone the timeout of the one in progress.
    if (url === null || isAwaitingResponse) {
      return;
    }
    isAwaitingResponse = true;
    scheduleStep(handleConnectionLoss, RESPONSE_TIMEOUT_MS);
    if (socket) {
      send({type: 'ping'});
      return;
    }
    socket = new WebSocket(url);
    socket.onopen = () => receiveFrame({type: 'resync'});
    socket.onmessage = ({data}) => receiveFrame(JSON.parse(String(data)) as ServerFrame);
    socket.onclose = handleConnectionLoss;
  }

  function open(token: string) {
    url = `${apiUrl.replace(/^http/, 'ws')}/api/ws?token=${encodeURIComponent(token)}`;
    checkConnection();
  }

  function close() {
    url = null;
    failureCount = 0;
    discardSocket();
  }

  /** Returns the unsubscribe function. */
  function subscribe<Type extends SocketEvent['type']>(
    type: Type,
    handler: (event: Extract<SocketEvent, {type: Type}>) => void,
  ): () => void {
    const listener = (event: SocketEvent) => {
      if (event.type === type) {
        handler(event as Extract<SocketEvent, {type: Type}>);
      }
    };
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {open, close, send, subscribe, checkConnection};
}

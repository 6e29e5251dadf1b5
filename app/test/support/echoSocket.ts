import {buildMessage} from './communityFixtures';

const FIRST_ECHOED_MESSAGE_ID = 1000;

let messageCount = 0;

function echoMessage({channelId, body, requestId}) {
  const id = String(FIRST_ECHOED_MESSAGE_ID + messageCount++);
  return [
    {type: 'sent', requestId, channelId, messageId: id},
    {type: 'channelRead', channelId, lastReadId: id},
    {type: 'message', ...buildMessage({id, channelId, body})},
  ];
}

const REPLIES = {
  ping: () => [{type: 'pong'}],
  join: ({channelId}) => [{type: 'joined', channelId}],
  message: echoMessage,
};

/** Replaces the global WebSocket with an in-process one that echoes messages back to their author. */
export function installEchoSocket() {
  const controller = {
    sockets: [],
    sentFrames: [],
    /** `refusing` fails each connection attempt; `silent` stays connected but never replies. */
    mode: 'echoing',
    emitFrame: frame => controller.sockets.at(-1).onmessage?.({data: JSON.stringify(frame)}),
    dropConnection: () => controller.sockets.at(-1).close(),
  };

  globalThis.WebSocket = class {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSED = 3;
    readyState = WebSocket.CONNECTING;

    constructor(url) {
      this.url = url;
      controller.sockets.push(this);
      Promise.resolve().then(() => (controller.mode === 'refusing' ? this.close() : this.open()));
    }

    open() {
      this.readyState = WebSocket.OPEN;
      this.onopen?.();
    }

    close() {
      this.readyState = WebSocket.CLOSED;
      this.onclose?.();
    }

    send(payload) {
      const frame = JSON.parse(payload);
      controller.sentFrames.push(frame);
      const replies = REPLIES[frame.type]?.(frame);
      if (replies && controller.mode === 'echoing') {
        Promise.resolve().then(() => replies.forEach(reply => controller.emitFrame(reply)));
      }
    }
  };
  return controller;
}

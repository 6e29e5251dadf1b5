import type {ChatMessage, SendMessageRequest} from '@pinnie/contract/chat';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import type {ApiError} from './apiError';
import type {SocketClient} from './socketClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

const NOT_SENT_ERROR: ApiError = {
  kind: 'unavailable',
  status: null,
  message: "Your message wasn't sent. Check your connection.",
};

/** Reports new messages of all the user's channels, joined or not. Returns the unsubscribe function. */
export function subscribeToMessages(
  socket: SocketClient,
  onMessage: (message: ChatMessage) => void,
): () => void {
  return combineSubscriptions(
    socket.subscribe('message', ({type, ...message}) => onMessage(message)),
    socket.subscribe('channelActivity', ({message}) => onMessage(message)),
  );
}

/**
 * Resolves to null when the server acknowledges the message, or else to the error. A closed socket
 * gets one immediate connection attempt; nothing is sent after the promise has resolved.
 */
export function sendChatMessage(
  socket: SocketClient,
  request: Required<SendMessageRequest>,
): Promise<ApiError | null> {
  return new Promise(resolve => {
    const sendFrame = () => socket.send({type: 'message', ...request});
    const timer = setTimeout(() => settleRequest(NOT_SENT_ERROR), ACKNOWLEDGEMENT_TIMEOUT_MS);
    const unsubscribe = combineSubscriptions(
      socket.subscribe('sent', ({requestId}) => {
        if (requestId === request.requestId) {
          settleRequest(null);
        }
      }),
      socket.subscribe('error', ({requestId, message}) => {
        if (requestId === request.requestId) {
          settleRequest({kind: 'refused', status: null, message});
        }
      }),
      socket.subscribe('closed', () => settleRequest(NOT_SENT_ERROR)),
      socket.subscribe('resync', sendFrame),
    );

    function settleRequest(error: ApiError | null) {
      clearTimeout(timer);
      unsubscribe();
      resolve(error);
    }

    if (!sendFrame()) {
      socket.checkConnection();
    }
  });
}

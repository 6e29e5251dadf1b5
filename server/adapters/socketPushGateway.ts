import type {PushSender} from '@pinnie/contract/pushGateway';
import type {Database} from '../src/db/database';
import {publishFrames} from '../src/realtime/events';

/** Sends each notification to its recipients' open sockets, on every server process. */
export function createSocketPushGateway(db: Database): PushSender {
  return {
    send: (userIds, kind, text, details) =>
      publishFrames(db, {userIds}, [{type: 'notification', kind, text, ...details}]),
  };
}

import type {PushNotification} from '@pinnie/contract/notifications';
import type {PushSender} from '@pinnie/contract/pushGateway';

export type RecordedSend = PushNotification & {userIds: string[]};

/** Records each send, newest first, and forwards it so that open apps show their banner. */
export function createRecordingPushGateway(
  delegate: PushSender,
): PushSender & {sends: RecordedSend[]} {
  const sends: RecordedSend[] = [];
  return {
    sends,
    send(userIds, kind, text, details) {
      sends.unshift({kind, text, userIds, ...details});
      return delegate.send(userIds, kind, text, details);
    },
  };
}

import type {NotificationDetails, NotificationKind, PushNotification} from './notifications';

export interface PushGateway {
  /** Requests permission, and resolves to this installation's id, or to null if it is denied. */
  register(): Promise<string | null>;
  /** Subscribes `handler` to this device's notifications, and returns the unsubscribe function. */
  onReceive(handler: (notification: PushNotification) => void): () => void;
  send(
    userIds: string[],
    kind: NotificationKind,
    text: string,
    details: NotificationDetails,
  ): Promise<void>;
}

export type PushSender = Pick<PushGateway, 'send'>;
export type PushReceiver = Pick<PushGateway, 'register' | 'onReceive'>;

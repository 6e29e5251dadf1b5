import type {NotificationTarget} from '@pinnie/contract/notifications';
import type {PushReceiver} from '@pinnie/contract/pushGateway';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** One or more notifications, formatted for a banner or a system notification. */
export interface NotificationAlert {
  id: string;
  title: string;
  body: string;
  /** Null opens the inbox. */
  target: NotificationTarget | null;
}

export interface SystemNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<boolean>;
  /**
   * Resolves to null if nothing was displayed. `isDelivered` reports whether this kind of display
   * may be acknowledged to the server.
   */
  showAlert(alert: NotificationAlert): Promise<{isDelivered: boolean} | null>;
  dismissAlerts(): Promise<void>;
  onOpenAlert(handler: (target: NotificationTarget | null) => void): () => void;
}

/** The app's half of `PushGateway`, with the means to display what it receives. */
export type DevicePushGateway = PushReceiver & Omit<SystemNotifications, 'requestPermission'>;

import type {NotificationTarget} from '@pinnie/contract/notifications';
import type {NotificationAlert, SystemNotifications} from '../src/managers/devicePushGateway';

// Safari on iOS has no Notification API in an ordinary tab.
const IS_SUPPORTED = 'Notification' in window;

const openHandlers = new Set<(target: NotificationTarget | null) => void>();
const shownNotifications = new Set<Notification>();

/** Returns null in Chrome on Android, which grants the permission but throws from the constructor. */
function createNotification({id, title, body}: NotificationAlert): Notification | null {
  try {
    // Tabs that use the same tag share one notification.
    return new Notification(title, {body, tag: id, icon: '/favicon.ico'});
  } catch {
    return null;
  }
}

export const systemNotifications: SystemNotifications = {
  async getPermission() {
    const permission = IS_SUPPORTED ? Notification.permission : 'denied';
    return permission === 'default' ? 'undetermined' : permission;
  },

  async requestPermission() {
    return IS_SUPPORTED && (await Notification.requestPermission()) === 'granted';
  },

  async showAlert(alert) {
    const notification = createNotification(alert);
    if (!notification) {
      return null;
    }
    shownNotifications.add(notification);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      openHandlers.forEach(handler => handler(alert.target));
    });
    // The tab may be open on an unattended computer, so the email must still be sent.
    return {isDelivered: false};
  },

  async dismissAlerts() {
    shownNotifications.forEach(notification => notification.close());
    shownNotifications.clear();
  },

  onOpenAlert(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};

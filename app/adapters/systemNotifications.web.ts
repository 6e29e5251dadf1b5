import type {NotificationTarget} from '@pinnie/contract/notifications';
import type {SystemNotifications} from '../src/managers/devicePushGateway';

// Safari on iOS has no Notification API in an ordinary tab.
const IS_SUPPORTED = 'Notification' in window;

const openHandlers = new Set<(target: NotificationTarget | null) => void>();

export const systemNotifications: SystemNotifications = {
  async getPermission() {
    const permission = IS_SUPPORTED ? Notification.permission : 'denied';
    return permission === 'default' ? 'undetermined' : permission;
  },

  async requestPermission() {
    return IS_SUPPORTED && (await Notification.requestPermission()) === 'granted';
  },

  async showAlert({id, title, body, target}) {
    // Tabs that use the same tag share one notification.
    const notification = new Notification(title, {body, tag: id, icon: '/favicon.ico'});
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      openHandlers.forEach(handler => handler(target));
    });
    // The tab may be open on an unattended computer, so the email must still be sent.
    return {isDelivered: false};
  },

  onOpenAlert(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};

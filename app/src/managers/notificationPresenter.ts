import type {PushNotification} from '@pinnie/contract/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {AppState} from 'react-native';
import {isAppFocused} from './appFocus';
import type {DevicePushGateway, NotificationAlert} from './devicePushGateway';
import {createAlert, getAlertId, mergeAlerts} from './notificationAlerts';

// More than one inbox page, which is all that a catch-up reads.
const MAX_SHOWN_IDS = 200;

interface PresenterOptions {
  userId: string;
  pushGateway: DevicePushGateway;
  /** Aborted when the session ends, after which nothing is displayed. */
  signal: AbortSignal;
  showBanner(alert: NotificationAlert): void;
  acknowledge(notificationId: string): void;
}

/** Returns a function that displays notifications, given newest first, once each on this device. */
export function createNotificationPresenter({
  userId,
  pushGateway,
  signal,
  showBanner,
  acknowledge,
}: PresenterOptions) {
  const storageKey = `shownAlertIds:${userId}`;
  let lastPresentation = Promise.resolve();

  /** Resolves to null when the alert cannot be displayed now. */
  async function displayAlert(alert: NotificationAlert) {
    if (signal.aborted) {
      return null;
    }
    if (AppState.currentState === 'active') {
      showBanner(alert);
      return {isDelivered: isAppFocused()};
    }
    return (await pushGateway.getPermission()) === 'granted' ? pushGateway.showAlert(alert) : null;
  }

  async function presentUnseen(notifications: PushNotification[]) {
    const shownIds = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]') as string[];
    const unseen = uniqBy(notifications, getAlertId).filter(
      notification => !shownIds.includes(getAlertId(notification)),
    );
    const [newest] = unseen;
    const display =
      newest && (await displayAlert(mergeAlerts(createAlert(newest), unseen.length - 1)));
    if (!display) {
      return;
    }
    if (display.isDelivered) {
      unseen.forEach(notification => acknowledge(notification.id));
    }
    await AsyncStorage.setItem(
      storageKey,
      JSON.stringify([...unseen.map(getAlertId), ...shownIds].slice(0, MAX_SHOWN_IDS)),
    );
  }

  // Calls are serialized, because a push and a catch-up can carry the same notification.
  return function presentNotifications(notifications: PushNotification[]): Promise<void> {
    lastPresentation = lastPresentation
      .then(() => presentUnseen(notifications))
      .catch(console.warn);
    return lastPresentation;
  };
}

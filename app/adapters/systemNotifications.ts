import type {NotificationTarget} from '@pinnie/contract/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import type {SystemNotifications} from '../src/managers/devicePushGateway';

const CHANNEL_ID = 'updates';
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

// Without a handler, iOS drops a notification while the app is inactive, as under Control Center.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Games and teams',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const systemNotifications: SystemNotifications = {
  async getPermission() {
    const {status, canAskAgain} = await Notifications.getPermissionsAsync();
    // Android 13 reports this state both before the first prompt and after one refusal.
    if (status === 'denied' && canAskAgain) {
      return (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) ? 'denied' : 'undetermined';
    }
    return status;
  },

  async requestPermission() {
    // Android 13 shows its permission prompt only after a channel exists.
    await createAndroidChannel();
    const {granted} = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    return granted;
  },

  async showAlert({id, title, body, target}) {
    // Android 12 and below grant the permission without `requestPermission`.
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {title, body, sound: true, data: {target}},
      trigger: Platform.OS === 'android' ? {channelId: CHANNEL_ID} : null,
    });
    return {isDelivered: true};
  },

  async dismissAlerts() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpenAlert(handler) {
    function handleResponse({notification}: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      handler((notification.request.content.data?.target ?? null) as NotificationTarget | null);
    }

    // The tap that launched the app happened before any listener existed.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

import type {NotificationTarget} from '@pinnie/contract/notifications';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import type {SystemNotifications} from '../src/managers/devicePushGateway';

const CHANNEL_ID = 'updates';

export const systemNotifications: SystemNotifications = {
  async getPermission() {
    const {status} = await Notifications.getPermissionsAsync();
    return status;
  },

  async requestPermission() {
    // Android 13 shows its permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Games and teams',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const {granted} = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async showAlert({id, title, body, target}) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {title, body, sound: true, data: {target}},
      trigger: Platform.OS === 'android' ? {channelId: CHANNEL_ID} : null,
    });
    return {isDelivered: true};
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

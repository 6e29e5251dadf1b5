import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from '@reduxjs/toolkit';
import type {DevicePushGateway} from '../src/managers/devicePushGateway';
import type {SocketClient} from '../src/networking/socketClient';
import {systemNotifications} from './systemNotifications';

const INSTALLATION_ID_KEY = 'installationId';

async function getInstallationId(): Promise<string> {
  const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? nanoid();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** Receives notifications over Pinnie's own socket. No push vendor is asked for a token. */
export function createPushGateway(socket: SocketClient): DevicePushGateway {
  const {requestPermission, ...display} = systemNotifications;
  return {
    ...display,
    register: async () => ((await requestPermission()) ? getInstallationId() : null),
    onReceive: handler => socket.subscribe('notification', handler),
  };
}

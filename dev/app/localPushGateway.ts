import type {DevicePushGateway} from '@pinnie/app/src/managers/devicePushGateway';
import type {SocketClient} from '@pinnie/app/src/networking/socketClient';

/** Feeds the in-app banners, and needs neither a permission nor system notifications. */
export function createLocalPushGateway(socket: SocketClient): DevicePushGateway {
  return {
    register: async () => 'local-device',
    onReceive: handler => socket.subscribe('notification', handler),
    getPermission: async () => 'granted',
    showAlert: async () => null,
    dismissAlerts: async () => undefined,
    onOpenAlert: () => () => undefined,
  };
}

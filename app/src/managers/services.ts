import type {AxiosInstance} from 'axios';
import type {SocketClient} from '../networking/socketClient';
import {createRequiredContext} from '../utils/createRequiredContext';
import type {DevicePushGateway} from './devicePushGateway';
import type {OfflineCache} from './offlineCache';

/** The app's connections to the outside, created once by `createApp`. */
export interface Services {
  /** The server's origin, without `/api`. */
  apiUrl: string;
  /** The origin of the web app, for links that users share. */
  webAppUrl: string;
  http: AxiosInstance;
  socket: SocketClient;
  offlineCache: OfflineCache;
  pushGateway: DevicePushGateway;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

import {createApp} from '@pinnie/app/src/createApp';
import {registerRootComponent} from 'expo';
import {getDevHostname} from './app/devHostname';
import {createLocalPushGateway} from './app/localPushGateway';
import {TestLogins} from './app/TestLogins';
import {DEV_PORTS} from './ports';

const hostname = getDevHostname();

registerRootComponent(
  createApp({
    apiUrl: `http://${hostname}:${DEV_PORTS.api}`,
    webAppUrl: `http://${hostname}:${DEV_PORTS.app}`,
    createPushGateway: createLocalPushGateway,
    SignInExtras: TestLogins,
  }),
);

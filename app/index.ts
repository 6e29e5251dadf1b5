import {registerRootComponent} from 'expo';
import {getApiUrl} from './adapters/apiUrl';
import {createPushGateway} from './adapters/pushGateway';
import {createApp} from './src/createApp';

registerRootComponent(createApp({apiUrl: getApiUrl(), createPushGateway}));

import {render} from '@testing-library/react-native';
import {getLinkingURL} from 'expo-linking';
import {createPushGateway} from '../../adapters/pushGateway';
import {createApp} from '../../src/createApp';
import {tokenStore} from '../../src/managers/tokenStore';
import {installEchoSocket} from './echoSocket';
import {startInMemoryServer} from './inMemoryServer';

/** Renders the whole app at a deep link, against the in-memory server and the echo socket. */
export async function renderApp(path, routeOverrides = {}, {isSignedIn = true} = {}) {
  const server = startInMemoryServer(routeOverrides);
  const socket = installEchoSocket();
  await (isSignedIn ? tokenStore.write('test-token') : tokenStore.clear());
  getLinkingURL.mockReturnValue(`pinnie:/${path}`);

  const App = createApp({apiUrl: 'https://pinnie.test', createPushGateway});
  render(<App />);
  return {server, socket};
}

import {act, renderAsync} from '@testing-library/react-native';
import {getLinkingURL} from 'expo-linking';
import {AppState} from 'react-native';
import {createPushGateway} from '../../adapters/pushGateway';
import {createApp} from '../../src/createApp';
import {tokenStore} from '../../src/managers/tokenStore';
import {installEchoSocket} from './echoSocket';
import {startInMemoryServer} from './inMemoryServer';

const TIME_STEP_MS = 50;

/** Advances the fake clock in steps, and lets React render after each. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

export async function changeAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

/** Renders the whole app at a deep link, against the in-memory server and the echo socket. */
export async function renderApp(path, routeOverrides = {}, {isSignedIn = true} = {}) {
  const server = startInMemoryServer(routeOverrides);
  const socket = installEchoSocket();
  await (isSignedIn ? tokenStore.write('test-token') : tokenStore.clear());
  getLinkingURL.mockReturnValue(`pinnie:/${path}`);

  const App = createApp({apiUrl: 'https://pinnie.test', createPushGateway});
  await renderAsync(<App />);
  return {server, socket};
}

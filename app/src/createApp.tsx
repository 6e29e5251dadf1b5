import {loadAsync as loadFonts} from 'expo-font';
import {hide as hideSplashScreen, preventAutoHideAsync} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState, type ComponentType} from 'react';
import {View} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastProvider} from './components/overlays/ToastProvider';
import type {DevicePushGateway} from './managers/devicePushGateway';
import {createOfflineCache} from './managers/offlineCache';
import {ServicesContext, type Services} from './managers/services';
import {restoreSession} from './managers/session';
import {SessionGate} from './navigation/SessionGate';
import {createHttpClient} from './networking/httpClient';
import {createSocketClient, type SocketClient} from './networking/socketClient';
import {createStore} from './redux/store';
import {SignInExtrasContext} from './scenes/sign-in/SignInExtrasContext';
import {ThemeProvider, usePalette} from './styles/theme';
import {FONT_ASSETS} from './styles/typography';

interface AppOptions {
  apiUrl: string;
  /** Defaults to `apiUrl`, because the production server also serves the web app. */
  webAppUrl?: string;
  createPushGateway(socket: SocketClient): DevicePushGateway;
  SignInExtras?: ComponentType;
}

function AppContent({fontsSettled}: {fontsSettled: Promise<unknown>}) {
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    fontsSettled.then(() => setIsReady(true));
  }, [fontsSettled]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    <View style={{flex: 1, backgroundColor: palette.background}}>
      <StatusBar style="auto" />
      <ToastProvider>{isReady && <SessionGate />}</ToastProvider>
    </View>
  );
}

/** Returns the root component. Each entry point calls it once, with its own adapters. */
export function createApp({apiUrl, webAppUrl = apiUrl, createPushGateway, ...extras}: AppOptions) {
  preventAutoHideAsync();
  // The fonts and the session load in parallel. A font that fails falls back to the system's.
  const fontsSettled = loadFonts(FONT_ASSETS).catch(console.warn);
  const socket = createSocketClient(apiUrl);
  const services: Services = {
    apiUrl,
    webAppUrl,
    socket,
    http: createHttpClient(apiUrl),
    offlineCache: createOfflineCache(),
    pushGateway: createPushGateway(socket),
  };
  const store = createStore(services);
  store.dispatch(restoreSession());

  return function App() {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <SignInExtrasContext value={extras}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <AppContent fontsSettled={fontsSettled} />
              </ThemeProvider>
            </SafeAreaProvider>
          </SignInExtrasContext>
        </ServicesContext>
      </Provider>
    );
  };
}

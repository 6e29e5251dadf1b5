import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {AppState} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async key => void items.delete(key),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `pinnie://${path.replace(/^\//, '')}`,
  getLinkingURL: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  getPermissionsAsync: jest.fn(async () => ({status: 'granted'})),
  requestPermissionsAsync: jest.fn(async () => ({granted: true})),
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({remove: jest.fn()})),
}));

// Not `fakeTimers.enableGlobally`: Testing Library replaces the fake clock when it is imported,
// which leaves React's scheduler with the `setImmediate` of a clock that never advances.
jest.useFakeTimers();

// Counted in fake time, so it does not depend on the speed of the machine.
configure({asyncUtilTimeout: 2500});

const consoleErrorSpy = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleErrorSpy).not.toHaveBeenCalled();
});

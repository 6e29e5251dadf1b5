import Constants from 'expo-constants';

/** The computer that serves the bundle also runs the API. */
export function getDevHostname(): string {
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

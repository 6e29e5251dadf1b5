import {openAuthSessionAsync} from 'expo-web-browser';
import {savePendingLink} from '../../managers/pendingLink';
import {parseSsoResponse, type SsoAttempt, type SsoResponse} from './ssoResponse';

/** Returns a function that opens the school's sign-in. `onResponse` is not called if it is dismissed. */
export function useSsoBrowser(onResponse: (response: SsoResponse) => void) {
  return async function openSsoBrowser(attempt: SsoAttempt): Promise<void> {
    savePendingLink();
    const result = await openAuthSessionAsync(attempt.url, attempt.returnUrl);
    if (result.type === 'success') {
      onResponse(parseSsoResponse(result.url, attempt));
    }
  };
}

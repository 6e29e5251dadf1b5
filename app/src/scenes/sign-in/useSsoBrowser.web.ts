import {SSO_RETURN_PATH} from '@pinnie/contract/ssoReturn';
import {useEffect, useEffectEvent} from 'react';
import {getPendingLink} from '../../managers/pendingLink';
import {parseSsoResponse, type SsoAttempt, type SsoResponse} from './ssoResponse';

const STORAGE_KEY = 'ssoAttempt';

interface StoredAttempt {
  attempt?: SsoAttempt;
  pendingLink?: string;
}

/** Navigates this tab, because a popup that opens after a request would be blocked. */
async function openSsoBrowser(attempt: SsoAttempt): Promise<void> {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({attempt, pendingLink: getPendingLink()}));
  window.location.assign(attempt.url);
}

/** Reads the response from the address bar, and restores the address at which the sign-in began. */
function consumeResponse(): SsoResponse {
  const stored = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as StoredAttempt;
  const response = parseSsoResponse(window.location.href, stored.attempt);
  sessionStorage.removeItem(STORAGE_KEY);
  window.history.replaceState(null, '', stored.pendingLink ?? '/');
  return response;
}

/** Calls `onResponse` on mount, when the page was loaded by the return from the school's sign-in. */
export function useSsoBrowser(onResponse: (response: SsoResponse) => void) {
  const handleResponse = useEffectEvent(onResponse);
  useEffect(() => {
    if (window.location.pathname === `/${SSO_RETURN_PATH}`) {
      handleResponse(consumeResponse());
    }
  }, []);
  return openSsoBrowser;
}

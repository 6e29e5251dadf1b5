import {SSO_RETURN_PATH} from '@pinnie/contract/ssoReturn';
import {clearInitialURL, createURL, getLinkingURL} from 'expo-linking';

let savedLink: string | null = null;

/** Returns the latest deep link, which the navigator opens when it mounts after sign-in. */
export function getPendingLink(): string | null {
  const latestLink = getLinkingURL();
  return latestLink?.startsWith(createURL(SSO_RETURN_PATH)) ? savedLink : latestLink;
}

/** On Android the return from single sign-on is itself a deep link, which replaces the latest one. */
export function savePendingLink(): void {
  savedLink = getPendingLink();
}

export function clearPendingLink(): void {
  savedLink = null;
  clearInitialURL();
}

/** In a browser, the address bar holds the link that the navigator opens after sign-in. */
export function getPendingLink(): string {
  return window.location.href;
}

export function clearPendingLink(): void {
  window.history.replaceState(null, '', '/');
  document.title = 'Pinnie';
}

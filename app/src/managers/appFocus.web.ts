export function isAppFocused(): boolean {
  return document.hasFocus();
}

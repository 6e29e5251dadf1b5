/** Inserts a zero-width space, so that a long address wraps before the "@" and not within a word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200b@');
}

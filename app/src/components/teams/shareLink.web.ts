import {showErrorToast, showSuccessToast} from '../overlays/toasts';

/** Opens the share sheet or, in a browser without one, copies `url` to the clipboard. */
export async function shareLink(text: string, url: string): Promise<void> {
  try {
    if (navigator.share) {
      await navigator.share({text, url});
    } else {
      await navigator.clipboard.writeText(url);
      showSuccessToast('Copied the link.');
    }
  } catch (error) {
    const isDismissal = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissal) {
      showErrorToast("This browser can't share the link. Copy it from the Invite screen.");
    }
  }
}

import {useCallback, useEffect, useRef} from 'react';
import {getErrorMessage, isApiError, isRefusal} from '../../networking/apiError';
import {hideToast, showErrorToast} from '../overlays/toasts';

/** Reports a failed save in a toast, which is hidden on unmount so that Retry cannot outlive its form. */
export function useFailureToast() {
  const isRetryOffered = useRef(false);

  const hideFailure = useCallback(() => {
    if (isRetryOffered.current) {
      isRetryOffered.current = false;
      hideToast();
    }
  }, []);
  useEffect(() => hideFailure, [hideFailure]);

  function showFailure(error: unknown, retry: () => void) {
    if (!isApiError(error)) {
      console.error(error);
    }
    isRetryOffered.current = !isRefusal(error);
    showErrorToast(getErrorMessage(error), isRefusal(error) ? undefined : retry);
  }

  return {showFailure, hideFailure};
}

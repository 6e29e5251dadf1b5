import {useCallback, useEffect, useRef} from 'react';
import {getErrorMessage, isAbortError, isApiError, isRefusal} from '../../networking/apiError';
import {hideToast, showErrorToast} from '../overlays/toasts';

/** Reports a failed save in a toast. Retry is offered only for as long as the caller is mounted. */
export function useFailureToast() {
  const isMounted = useRef(false);
  const isRetryOffered = useRef(false);

  const hideFailure = useCallback(() => {
    if (isRetryOffered.current) {
      isRetryOffered.current = false;
      hideToast();
    }
  }, []);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      hideFailure();
    };
  }, [hideFailure]);

  function showFailure(error: unknown, retry: () => void) {
    if (isAbortError(error)) {
      showErrorToast('You were signed out. Sign in and try again.');
      return;
    }
    if (!isApiError(error)) {
      console.error(error);
    }
    isRetryOffered.current = isMounted.current && !isRefusal(error);
    showErrorToast(getErrorMessage(error), isRetryOffered.current ? retry : undefined);
  }

  return {showFailure, hideFailure};
}

import {useEffect, useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useFailureToast} from './useFailureToast';

/**
 * Wraps a write outside a form. A refusal shows the server's message; any other failure adds Retry.
 * A call that repeats the arguments of the pending one, as a double tap does, is ignored.
 */
export function useSave<Args extends unknown[]>(operation: (...args: Args) => Promise<unknown>) {
  const {showFailure, hideFailure} = useFailureToast();
  const [pendingCount, setPendingCount] = useState(0);
  const pendingArgs = useRef<Args>(null);
  // Retry is tapped after later renders, and must use their props and state.
  const latestOperation = useRef(operation);
  useEffect(() => {
    latestOperation.current = operation;
  });

  async function save(...args: Args): Promise<void> {
    if (shallowEqual(args, pendingArgs.current)) {
      return;
    }
    pendingArgs.current = args;
    hideFailure();
    setPendingCount(count => count + 1);
    try {
      await latestOperation.current(...args);
    } catch (error) {
      showFailure(error, () => save(...args));
    }
    pendingArgs.current = null;
    setPendingCount(count => count - 1);
  }

  return [save, pendingCount > 0] as const;
}

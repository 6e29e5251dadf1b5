import {useState} from 'react';
import {useFailureToast} from './useFailureToast';

/** Wraps a write outside a form. A refusal shows the server's message; any other failure adds Retry. */
export function useSave<Args extends unknown[]>(operation: (...args: Args) => Promise<unknown>) {
  const {showFailure, hideFailure} = useFailureToast();
  const [isSaving, setIsSaving] = useState(false);

  async function save(...args: Args): Promise<void> {
    hideFailure();
    setIsSaving(true);
    try {
      await operation(...args);
    } catch (error) {
      showFailure(error, () => save(...args));
    }
    setIsSaving(false);
  }

  return [save, isSaving] as const;
}

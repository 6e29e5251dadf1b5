import type {RefusalCode} from '@pinnie/contract/errors';
import {isRefusal} from '../../networking/apiError';
import {useConfirm, type Question} from './ConfirmProvider';

/**
 * Returns a function that sends a request and, if the server refuses it with `code`, shows the
 * server's message and sends it again as confirmed. It resolves to null if the user declines.
 */
export function useOverride(code: RefusalCode, question: Omit<Question, 'message'>) {
  const confirm = useConfirm();
  return async function sendWithOverride<Result>(
    sendRequest: (isConfirmed: boolean) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await sendRequest(false);
    } catch (error) {
      if (!isRefusal(error) || error.code !== code) {
        throw error;
      }
      return (await confirm({...question, message: error.message})) ? sendRequest(true) : null;
    }
  };
}

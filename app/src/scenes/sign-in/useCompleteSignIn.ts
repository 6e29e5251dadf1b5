import type {CreateSessionRequest} from '@pinnie/contract/accounts';
import {startSession} from '../../managers/session';
import {useStoreDispatch} from '../../redux/hooks';
import {useCreateSessionMutation} from '../../repositories/signIn';

/** Returns a function that exchanges a one-time code for a session. */
export function useCompleteSignIn() {
  const dispatch = useStoreDispatch();
  const [createSession] = useCreateSessionMutation();
  return async function completeSignIn(request: CreateSessionRequest): Promise<void> {
    const {token} = await createSession(request).unwrap();
    await dispatch(startSession(token));
  };
}

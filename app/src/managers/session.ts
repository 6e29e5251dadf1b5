import {sessionEnded, sessionStarted} from '../redux/sessionSlice';
import type {StoreThunk} from '../redux/store';
import {tokenStore} from './tokenStore';

/** An unreadable token, as after restoring a backup to another phone, means signed out. */
export function restoreSession(): StoreThunk<Promise<void>> {
  return async dispatch => {
    const token = await tokenStore.read().catch(() => null);
    dispatch(token ? sessionStarted(token) : sessionEnded());
  };
}

export function startSession(token: string): StoreThunk<Promise<void>> {
  return async dispatch => {
    await tokenStore.write(token);
    dispatch(sessionStarted(token));
  };
}

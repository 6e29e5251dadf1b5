import {sessionEnded, sessionStarted} from '../redux/sessionSlice';
import type {StoreThunk} from '../redux/store';
import {currentUserApi} from '../repositories/currentUser';
import {gamesApi} from '../repositories/games';
import {signInApi} from '../repositories/signIn';
import {clearPendingLink} from './pendingLink';
import {tokenStore} from './tokenStore';

/** Loads Home's data while the fonts load and the navigator renders. */
function prefetchHome(): StoreThunk<Promise<void>> {
  return async dispatch => {
    const {data: user} = await dispatch(
      currentUserApi.endpoints.getCurrentUser.initiate(undefined, {subscribe: false}),
    );
    if (user?.schoolId && user.displayName) {
      dispatch(gamesApi.util.prefetch('listOwnGames', user.teamIds));
    }
  };
}

/** An unreadable token, as after restoring a backup to another phone, means signed out. */
export function restoreSession(): StoreThunk<Promise<void>> {
  return async dispatch => {
    const token = await tokenStore.read().catch(() => null);
    if (token) {
      dispatch(sessionStarted(token));
      await dispatch(prefetchHome());
    } else {
      dispatch(sessionEnded());
    }
  };
}

export function startSession(token: string): StoreThunk<Promise<void>> {
  return async dispatch => {
    await tokenStore.write(token);
    dispatch(sessionStarted(token));
  };
}

/** Unlike a 401, this also drops the pending link, so that the next user starts on Home. */
function clearSession(): StoreThunk<void> {
  return dispatch => {
    dispatch(sessionEnded());
    clearPendingLink();
  };
}

/** Clears the device even when the server is unreachable. The unused session then expires there. */
export function signOut(): StoreThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(signInApi.endpoints.deleteSession.initiate());
    dispatch(clearSession());
  };
}

export function deleteAccount(): StoreThunk<Promise<void>> {
  return async (dispatch, getState, {socket}) => {
    // If the server closed the socket, a refetch could get a 401 first and abort this request.
    socket.close();
    try {
      await dispatch(currentUserApi.endpoints.deleteCurrentUser.initiate()).unwrap();
    } catch (error) {
      const {token} = getState().session;
      if (token) {
        socket.open(token);
      }
      throw error;
    }
    dispatch(clearSession());
  };
}

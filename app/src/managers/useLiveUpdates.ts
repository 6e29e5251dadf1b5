import {RESOURCE_TYPES, type Resource} from '@pinnie/contract/resources';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsOffline, useStoreDispatch} from '../redux/hooks';
import type {StoreThunk} from '../redux/store';
import {api} from '../repositories/api';
import {useGetCurrentUserQuery} from '../repositories/currentUser';
import {listGameResources} from '../repositories/games';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {useServices} from './services';

const OFFLINE_POLLING_INTERVAL_MS = 5000;
const MAX_RESYNC_JITTER_MS = 2000;
const ALL_RESOURCES = RESOURCE_TYPES.map(type => ({type}));

/** Does nothing in the background, because the app refetches everything when it becomes active. */
function refetchResources(resources: Resource[]): StoreThunk<Promise<void>> {
  return async dispatch => {
    if (AppState.currentState === 'background') {
      return;
    }
    // A write's frame can precede its response, and must not replace the form that is saving.
    await Promise.all(dispatch(api.util.getRunningMutationsThunk()));
    dispatch(api.util.invalidateTags(resources));
  };
}

/** After an outage every client resyncs at once, so all but a client's first resync have jitter. */
function subscribeToResync(): StoreThunk<() => void> {
  return (dispatch, _getState, {socket}) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return combineSubscriptions(
      socket.subscribe('resync', () => {
        const delayMs = timer === undefined ? 0 : Math.random() * MAX_RESYNC_JITTER_MS;
        clearTimeout(timer);
        timer = setTimeout(() => dispatch(refetchResources(ALL_RESOURCES)), delayMs);
      }),
      () => clearTimeout(timer),
    );
  };
}

/** Keeps the socket open while mounted, and refetches whatever its frames report as stale. */
export function useLiveUpdates(token: string): void {
  const {socket} = useServices();
  const dispatch = useStoreDispatch();
  const isOffline = useIsOffline();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        socket.checkConnection();
        dispatch(refetchResources(ALL_RESOURCES));
      }
    });
    socket.open(token);
    return combineSubscriptions(
      socket.subscribe('game', frame => dispatch(refetchResources(listGameResources(frame)))),
      socket.subscribe('changed', frame => dispatch(refetchResources(frame.resources))),
      socket.subscribe('notification', () => dispatch(refetchResources([{type: 'Notifications'}]))),
      // A socket does not say why it closed. This request tells an outage from an ended session.
      socket.subscribe('closed', () => dispatch(api.util.invalidateTags(['Me']))),
      dispatch(subscribeToResync()),
      () => appStateSubscription.remove(),
      socket.close,
    );
  }, [dispatch, socket, token]);

  useGetCurrentUserQuery(undefined, {pollingInterval: isOffline ? OFFLINE_POLLING_INTERVAL_MS : 0});
}

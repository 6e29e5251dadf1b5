import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsOffline, useStoreDispatch} from '../redux/hooks';
import {api, invalidateAllResources} from '../repositories/api';
import {useGetCurrentUserQuery} from '../repositories/currentUser';
import {listGameResources} from '../repositories/games';
import {useServices} from './services';

const OFFLINE_POLLING_INTERVAL_MS = 5000;

/** Keeps the socket open while mounted, and refetches whatever its frames report as stale. */
export function useLiveUpdates(token: string): void {
  const {socket} = useServices();
  const dispatch = useStoreDispatch();
  const isOffline = useIsOffline();

  useEffect(() => {
    const {invalidateTags} = api.util;
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && socket.checkConnection(),
    );
    const unsubscribers = [
      socket.subscribe('game', frame => dispatch(invalidateTags(listGameResources(frame)))),
      socket.subscribe('changed', frame => dispatch(invalidateTags(frame.resources))),
      socket.subscribe('notification', () => dispatch(invalidateTags(['Notifications']))),
      socket.subscribe('resync', () => dispatch(invalidateAllResources())),
      // A socket does not say why it closed. This request tells an outage from an ended session.
      socket.subscribe('closed', () => dispatch(invalidateTags(['Me']))),
      () => appStateSubscription.remove(),
    ];
    socket.open(token);
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      socket.close();
    };
  }, [dispatch, socket, token]);

  useGetCurrentUserQuery(undefined, {pollingInterval: isOffline ? OFFLINE_POLLING_INTERVAL_MS : 0});
}

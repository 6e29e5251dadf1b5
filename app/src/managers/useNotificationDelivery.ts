import {useEffect} from 'react';
import {AppState} from 'react-native';
import {bannerQueued} from '../redux/bannersSlice';
import {useStoreDispatch} from '../redux/hooks';
import {useCurrentUser} from '../repositories/currentUser';
import {fetchUnreadNotifications} from '../repositories/notifications';
import {createNotificationPresenter} from './notificationPresenter';
import {useServices} from './services';

/** Displays notifications as they arrive, and catches up after each gap in delivery. */
export function useNotificationDelivery(): void {
  const {socket, pushGateway} = useServices();
  const dispatch = useStoreDispatch();
  const userId = useCurrentUser().id;

  useEffect(() => {
    const presentNotifications = createNotificationPresenter({
      userId,
      pushGateway,
      showBanner: alert => dispatch(bannerQueued(alert)),
      acknowledge: id => socket.send({type: 'ack', id}),
    });
    const presentMissed = async () =>
      presentNotifications(await dispatch(fetchUnreadNotifications()));

    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && presentMissed(),
    );
    const unsubscribers = [
      pushGateway.onReceive(notification => presentNotifications([notification])),
      socket.subscribe('resync', presentMissed),
      () => appStateSubscription.remove(),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [dispatch, pushGateway, socket, userId]);
}

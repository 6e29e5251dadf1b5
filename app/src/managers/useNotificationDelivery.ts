import {useEffect} from 'react';
import {AppState} from 'react-native';
import {bannerQueued} from '../redux/bannersSlice';
import {useStoreDispatch} from '../redux/hooks';
import {useCurrentUser} from '../repositories/currentUser';
import {fetchUnreadNotifications} from '../repositories/notifications';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {createNotificationPresenter} from './notificationPresenter';
import {useServices} from './services';

/** Displays notifications as they arrive, and catches up after each gap in delivery. */
export function useNotificationDelivery(): void {
  const {socket, pushGateway} = useServices();
  const dispatch = useStoreDispatch();
  const userId = useCurrentUser().id;

  useEffect(() => {
    const controller = new AbortController();
    // On return from the background, the catch-up can finish before the socket has reconnected.
    const unacknowledgedIds: string[] = [];

    function acknowledgeNotification(id: string) {
      if (!socket.send({type: 'ack', id})) {
        unacknowledgedIds.push(id);
      }
    }

    const presentNotifications = createNotificationPresenter({
      userId,
      pushGateway,
      signal: controller.signal,
      showBanner: alert => dispatch(bannerQueued(alert)),
      acknowledge: acknowledgeNotification,
    });
    const presentMissed = async () =>
      presentNotifications(await dispatch(fetchUnreadNotifications()));

    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && presentMissed(),
    );
    return combineSubscriptions(
      pushGateway.onReceive(notification => presentNotifications([notification])),
      socket.subscribe('resync', presentMissed),
      socket.subscribe('resync', () =>
        unacknowledgedIds.splice(0).forEach(acknowledgeNotification),
      ),
      () => appStateSubscription.remove(),
      () => controller.abort(),
    );
  }, [dispatch, pushGateway, socket, userId]);
}

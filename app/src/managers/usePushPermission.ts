import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {useStoreDispatch, useStoreSelector} from '../redux/hooks';
import {pushPermissionRead} from '../redux/sessionSlice';
import {useCurrentUser, useUpdateCurrentUserMutation} from '../repositories/currentUser';
import {useServices} from './services';

/** `permission` is null until `usePushRegistration` has read it. */
export function usePushPermission() {
  const {pushGateway} = useServices();
  const dispatch = useStoreDispatch();
  const permission = useStoreSelector(state => state.session.pushPermission);

  const readPermission = useCallback(async () => {
    dispatch(pushPermissionRead(await pushGateway.getPermission()));
  }, [dispatch, pushGateway]);

  async function requestPermission() {
    await pushGateway.register();
    await readPermission();
  }

  return {permission, readPermission, requestPermission};
}

/** Tracks the permission, which can change in the system settings, and saves the token once granted. */
export function usePushRegistration(): void {
  const {pushGateway} = useServices();
  const {permission, readPermission} = usePushPermission();
  const hasPushToken = useCurrentUser().pushToken !== null;
  const [updateCurrentUser] = useUpdateCurrentUserMutation();

  useEffect(() => {
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [readPermission]);

  useEffect(() => {
    if (permission === 'granted' && !hasPushToken) {
      pushGateway.register().then(pushToken => updateCurrentUser({pushToken}));
    }
  }, [hasPushToken, permission, pushGateway, updateCurrentUser]);
}

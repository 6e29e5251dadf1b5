import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useUpdateCurrentUserMutation} from '../repositories/currentUser';
import type {PushPermission} from './devicePushGateway';
import {useServices} from './services';

/** `permission` is null until it is read, and is read again on return from the system settings. */
export function usePushPermission() {
  const {pushGateway} = useServices();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    const readPermission = () => pushGateway.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [pushGateway]);

  async function requestPermission() {
    const pushToken = await pushGateway.register();
    setPermission(await pushGateway.getPermission());
    await updateCurrentUser({pushToken}).unwrap();
  }

  return {permission, requestPermission};
}

import {lazy, useEffect} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {LazyBoundary} from '../components/screen/LazyBoundary';
import {QueryView} from '../components/screen/QueryView';
import {restoreSession} from '../managers/session';
import {useLiveUpdates} from '../managers/useLiveUpdates';
import {useNotificationDelivery} from '../managers/useNotificationDelivery';
import {usePushRegistration} from '../managers/usePushPermission';
import {useStoreDispatch, useStoreSelector} from '../redux/hooks';
import {CurrentUserContext, useGetCurrentUserQuery} from '../repositories/currentUser';
import {RootNavigator} from './RootNavigator';

const SignInScene = lazy(() => import('../scenes/sign-in/SignInScene'));
const WelcomeScene = lazy(() => import('../scenes/welcome/WelcomeScene'));

function MemberApp({token}: {token: string}) {
  useLiveUpdates(token);
  useNotificationDelivery();
  usePushRegistration();
  return <RootNavigator />;
}

function SignedInApp({token}: {token: string}) {
  const userQuery = useGetCurrentUserQuery();
  return (
    <SafeAreaView edges={userQuery.data ? [] : ['top']} style={{flex: 1}}>
      <QueryView query={userQuery}>
        {user => (
          <CurrentUserContext value={user}>
            {user.schoolId && user.displayName ? <MemberApp token={token} /> : <WelcomeScene />}
          </CurrentUserContext>
        )}
      </QueryView>
    </SafeAreaView>
  );
}

/** Sign-in renders outside the navigator, so a deep link is still pending when the navigator mounts. */
export function SessionGate() {
  const dispatch = useStoreDispatch();
  const {isRestored, token} = useStoreSelector(state => state.session);

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  return (
    isRestored && (
      <LazyBoundary>{token ? <SignedInApp token={token} /> : <SignInScene />}</LazyBoundary>
    )
  );
}

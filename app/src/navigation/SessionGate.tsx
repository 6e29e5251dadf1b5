import {SafeAreaView} from 'react-native-safe-area-context';
import {ConfirmProvider} from '../components/overlays/ConfirmProvider';
import {MenuProvider} from '../components/overlays/MenuProvider';
import {createLazyComponent} from '../components/screen/createLazyComponent';
import {LazyBoundary} from '../components/screen/LazyBoundary';
import {QueryView} from '../components/screen/QueryView';
import {useLiveUpdates} from '../managers/useLiveUpdates';
import {useNotificationDelivery} from '../managers/useNotificationDelivery';
import {usePushRegistration} from '../managers/usePushPermission';
import {useStoreSelector} from '../redux/hooks';
import {CurrentUserContext, useGetCurrentUserQuery} from '../repositories/currentUser';
import {RootNavigator} from './RootNavigator';

const SignInScene = createLazyComponent(() => import('../scenes/sign-in/SignInScene'));
const WelcomeScene = createLazyComponent(() => import('../scenes/welcome/WelcomeScene'));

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
            <ConfirmProvider>
              <MenuProvider>
                {user.schoolId && user.displayName ? <MemberApp token={token} /> : <WelcomeScene />}
              </MenuProvider>
            </ConfirmProvider>
          </CurrentUserContext>
        )}
      </QueryView>
    </SafeAreaView>
  );
}

/** Sign-in renders outside the navigator, so a deep link is still pending when the navigator mounts. */
export function SessionGate() {
  const {isRestored, token} = useStoreSelector(state => state.session);

  return (
    isRestored && (
      <LazyBoundary>{token ? <SignedInApp token={token} /> : <SignInScene />}</LazyBoundary>
    )
  );
}

import {useNavigation, type NavigationState} from '@react-navigation/native';
import {useEffect, type PropsWithChildren} from 'react';
import {Column, Row} from '../components/Flex';
import {NotificationBanner} from '../components/notifications/NotificationBanner';
import {useOpenTarget} from '../components/notifications/useOpenTarget';
import {useServices} from '../managers/services';
import {useIsWideWindow} from '../styles/layout';
import {getActiveTab} from './getActiveTab';
import {SideRail} from './NavigationBar';

interface RootLayoutProps extends PropsWithChildren {
  state: NavigationState;
  isReady: boolean;
}

/** What surrounds every screen: the notification banner and, in a wide window, the side rail. */
export function RootLayout({state, isReady, children}: RootLayoutProps) {
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();
  const {pushGateway} = useServices();
  const openTarget = useOpenTarget();

  useEffect(
    () => (isReady ? pushGateway.onOpenAlert(openTarget) : undefined),
    [isReady, openTarget, pushGateway],
  );

  return (
    <Row grow align="stretch">
      {isWideWindow && (
        <SideRail
          activeTab={getActiveTab(state)}
          onSelectTab={screen => navigation.navigate('Tabs', {screen}, {pop: true})}
        />
      )}
      <Column grow>
        {children}
        <NotificationBanner />
      </Column>
    </Row>
  );
}

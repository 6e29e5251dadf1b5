import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState, type ComponentType} from 'react';
import {useServices} from '../managers/services';
import {useIsDark, usePalette} from '../styles/theme';
import {ignoreClosedScreens} from './ignoreClosedScreens';
import {createLinking} from './linking';
import {RootLayout} from './RootLayout';
import {stackRoutes} from './stackRoutes';
import {TabNavigator} from './TabNavigator';
import {usePrefetchScenes} from './usePrefetchScenes';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // Without `flex: 1`, a card on the web grows with its content instead of scrolling.
  cardStyle: {flex: 1},
  // At the default of 50 points, iOS's back swipe captures pans on the bracket and on tables.
  gestureResponseDistance: 24,
};

/** Identifies a screen by its id params, so that another game opens above the current one. */
function getScreenId({params = {}}: {params?: object}): string {
  return Object.entries(params)
    .filter(([name]) => name.endsWith('Id'))
    .join();
}

function useNavigationTheme(): Theme {
  const {primary, background, card, text, line, dangerFill} = usePalette();
  return {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {primary, background, card, text, border: line, notification: dangerFill},
  };
}

export function RootNavigator() {
  const {webAppUrl} = useServices();
  const linking = useMemo(() => createLinking(webAppUrl), [webAppUrl]);
  const navigationRef = useNavigationContainerRef();
  const [initialRouteName, setInitialRouteName] = useState<string>();
  usePrefetchScenes(initialRouteName);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: options => (options?.title ? `${options.title} – Pinnie` : 'Pinnie'),
      }}
      onReady={() => setInitialRouteName(navigationRef.getCurrentRoute()?.name)}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        UNSTABLE_router={ignoreClosedScreens}
        layout={({state, children}) => (
          <RootLayout state={state} isReady={initialRouteName !== undefined}>
            {children}
          </RootLayout>
        )}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(stackRoutes).map(([name, {component}]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            getId={getScreenId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

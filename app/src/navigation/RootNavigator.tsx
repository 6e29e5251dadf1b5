import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState, type ComponentType} from 'react';
import {useServices} from '../managers/services';
import {useIsDark, usePalette} from '../styles/theme';
import {createLinking} from './linking';
import {RootLayout} from './RootLayout';
import {stackRoutes} from './stackRoutes';
import {TabNavigator} from './TabNavigator';
import {usePrefetchScenes} from './usePrefetchScenes';

const Stack = createStackNavigator();

// Without `flex: 1`, a card on the web grows with its content instead of scrolling.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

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
  const [isReady, setIsReady] = useState(false);
  usePrefetchScenes();

  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{
        formatter: options => (options?.title ? `${options.title} – Pinnie` : 'Pinnie'),
      }}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({state, children}) => (
          <RootLayout state={state} isReady={isReady}>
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

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsWideWindow} from '../styles/layout';
import {BottomBar} from './NavigationBar';
import {TAB_NAMES, tabRoutes} from './tabRoutes';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const isWideWindow = useIsWideWindow();
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={({state, navigation}) =>
        !isWideWindow && (
          <BottomBar
            activeTab={state.routeNames[state.index]}
            onSelectTab={name => navigation.navigate(name)}
          />
        )
      }>
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={name} component={tabRoutes[name].component} />
      ))}
    </Tabs.Navigator>
  );
}

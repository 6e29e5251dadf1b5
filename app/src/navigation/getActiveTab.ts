import {getFocusedRouteNameFromRoute, type NavigationState} from '@react-navigation/native';
import {stackRoutes} from './stackRoutes';
import {TAB_NAMES, tabRoutes} from './tabRoutes';

/** A deep link opens above Home, so a screen there belongs to the tab whose path it extends. */
export function getActiveTab({routes: [tabsRoute, stackedRoute]}: NavigationState): string {
  const focusedTab = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';
  if (focusedTab !== 'Home' || !stackedRoute) {
    return focusedTab;
  }
  const [firstSegment] =
    stackRoutes[stackedRoute.name as keyof typeof stackRoutes]?.path.split('/') ?? [];
  return TAB_NAMES.find(name => tabRoutes[name].path === firstSegment) ?? focusedTab;
}

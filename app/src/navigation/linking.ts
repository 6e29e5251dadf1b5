import type {LinkingOptions} from '@react-navigation/native';
import {createURL} from 'expo-linking';
import {getPendingLink} from '../managers/pendingLink';
import {stackRoutes} from './stackRoutes';
import {tabRoutes} from './tabRoutes';

function mapToPaths(routes: Record<string, {path: string}>) {
  return Object.fromEntries(Object.entries(routes).map(([name, {path}]) => [name, path]));
}

export function createLinking(webAppUrl: string): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: [createURL('/'), webAppUrl],
    getInitialURL: getPendingLink,
    config: {
      initialRouteName: 'Tabs',
      screens: {Tabs: {screens: mapToPaths(tabRoutes)}, ...mapToPaths(stackRoutes)},
    },
  };
}

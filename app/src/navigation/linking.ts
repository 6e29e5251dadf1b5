import type {LinkingOptions} from '@react-navigation/native';
import {createURL, getLinkingURL} from 'expo-linking';
import {stackRoutes} from './stackRoutes';
import {tabRoutes} from './tabRoutes';

function mapToPaths(routes: Record<string, {path: string}>) {
  return Object.fromEntries(Object.entries(routes).map(([name, {path}]) => [name, path]));
}

export function createLinking(webAppUrl: string): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: [createURL('/'), webAppUrl],
    // Unlike the launch URL, the latest URL includes a link that was opened during sign-in.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: 'Tabs',
      screens: {Tabs: {screens: mapToPaths(tabRoutes)}, ...mapToPaths(stackRoutes)},
    },
  };
}

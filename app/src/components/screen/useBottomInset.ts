import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideWindow} from '../../styles/layout';

export function useIsInTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The space to leave for the home indicator. The bottom tab bar leaves it for its screens. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const isInTab = useIsInTab();
  return isInTab && !isWideWindow ? 0 : bottom;
}

import {useWindowDimensions} from 'react-native';

export const SCREEN_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;
export const RADIUS = {card: 12, input: 10, pill: 999};

const WIDE_WINDOW_WIDTH = 900;

/** Centers content at a readable width in a wide window. */
export const READABLE_WIDTH = {width: '100%', maxWidth: 792, alignSelf: 'center'} as const;

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}

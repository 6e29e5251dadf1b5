import {useWindowDimensions} from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on a small phone or with large text, where side-by-side columns would split long names. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}

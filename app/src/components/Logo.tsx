import {View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {usePalette} from '../styles/theme';

// The vest, then the letter P and its counter, which the even-odd rule cuts out of it.
const LOGO_PATH =
  'M24 5H38C38 17 43 24 50 24S62 17 62 5H76C76 24 79 33 86 39V90Q86 95 81 95H19Q14 95 14 90V39C21 33 24 24 24 5Z' +
  'M39 43H52C59 43 63 47.5 63 54.5S59 66 52 66H46.5V81H39Z' +
  'M46.5 49.5V59.5H51C54 59.5 55.5 57.5 55.5 54.5S54 49.5 51 49.5Z';

export function Logo({size}: {size: number}) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_PATH} fill={palette.accent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

/** The logo on its navy square, as on the home screen of a phone. */
export function AppIcon({size}: {size: number}) {
  const palette = usePalette();
  return (
    <View
      style={{padding: size * 0.16, borderRadius: size / 4, backgroundColor: palette.scoreboard}}>
      <Logo size={size * 0.68} />
    </View>
  );
}

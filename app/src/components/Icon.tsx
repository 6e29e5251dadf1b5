import {View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import type {ColorName} from '../styles/palette';
import {usePalette} from '../styles/theme';

/** The default export of a module of `@iconify-icons/mdi`. */
export interface IconSource {
  body: string;
}

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

export function Icon({source, size = 22, color = 'text'}: IconProps) {
  const palette = usePalette();
  const pathData = [...source.body.matchAll(/ d="([^"]+)"/g)].map(match => match[1]).join(' ');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={pathData} fill={palette[color]} />
      </Svg>
    </View>
  );
}

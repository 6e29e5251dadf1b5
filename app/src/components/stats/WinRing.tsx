import {StyleSheet, View} from 'react-native';
import {Circle, Svg} from 'react-native-svg';
import {usePalette} from '../../styles/theme';
import {Text} from '../Text';

const SIZE = 92;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none'};

/** `winRatio` is between 0 and 1. */
export function WinRing({winRatio}: {winRatio: number}) {
  const palette = usePalette();
  const percentage = `${Math.round(winRatio * 100)}%`;
  return (
    <View accessible role="img" aria-label={`${percentage} of games won`} style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={palette.primaryTint} />
        {winRatio > 0 && (
          <Circle
            {...RING}
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[winRatio * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant="numeral" color="primary" allowFontScaling={false} style={styles.percentage}>
        {percentage}
      </Text>
      <Text variant="small" color="muted" allowFontScaling={false}>
        won
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
  percentage: {fontSize: 26, lineHeight: 28},
});

import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {Text} from '../../../components/Text';
import {usePalette} from '../../../styles/theme';
import type {Camera} from './camera';
import {getColumnX} from './geometry';

export const HEADINGS_HEIGHT = 40;

// Below these camera scales a column is too narrow for a full-size name, and for any readable name.
const MIN_FULL_SIZE_SCALE = 0.42;
const MIN_VISIBLE_SCALE = 0.26;

interface RoundHeadingProps {
  name: string;
  columnX: number;
  camera: SharedValue<Camera>;
}

function RoundHeading({name, columnX, camera}: RoundHeadingProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const {x, scale} = camera.get();
    return {
      opacity: scale < MIN_VISIBLE_SCALE ? 0 : 1,
      transform: [
        {translateX: x + columnX * scale},
        {scale: Math.min(1, scale / MIN_FULL_SIZE_SCALE)},
      ],
    };
  });
  return (
    <Animated.View style={[styles.heading, animatedStyle]}>
      <Text variant="captionStrong" color="muted" allowFontScaling={false}>
        {name}
      </Text>
    </Animated.View>
  );
}

interface RoundHeadingsProps {
  roundNames: string[];
  camera: SharedValue<Camera>;
}

/** Follows only the camera's horizontal movement, so the names stay in view. */
export function RoundHeadings({roundNames, camera}: RoundHeadingsProps) {
  const palette = usePalette();
  return (
    <View style={[styles.strip, {borderColor: palette.line}]}>
      {roundNames.map((name, index) => (
        <RoundHeading key={name} name={name} columnX={getColumnX(index + 1)} camera={camera} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {height: HEADINGS_HEIGHT, borderBottomWidth: 1, overflow: 'hidden'},
  heading: {position: 'absolute', top: 10, paddingLeft: 4, transformOrigin: 'left'},
});

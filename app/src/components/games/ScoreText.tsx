import {Animated} from 'react-native';
import {useChangeAnimation} from '../../styles/motion';
import {Text, type TextProps} from '../Text';

/** A score that pulses when it changes. */
export function ScoreText({score, ...textProps}: TextProps & {score: number | null}) {
  const {progress} = useChangeAnimation(score);
  const scale = progress.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 1.35, 1]});
  return (
    <Animated.View style={{transform: [{scale}]}}>
      <Text variant="numeral" {...textProps}>
        {score}
      </Text>
    </Animated.View>
  );
}

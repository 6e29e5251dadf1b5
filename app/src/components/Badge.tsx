import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../styles/palette';
import {usePalette} from '../styles/theme';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({label, tone = 'primary'}: BadgeProps) {
  const palette = usePalette();
  const {color, tint} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: palette[tint]}]}>
      <Text variant="smallStrong" color={color} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10},
});

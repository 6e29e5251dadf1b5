import {View} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';
import type {ChoiceProps} from './choices';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value>({label, choices, value, onChange}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'muted'}
                align="center">
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: palette.track},
  // Each segment starts at its label's width, so that a long word is not broken.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    padding: 4,
    borderRadius: RADIUS.card,
  },
  segment: {flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: 8},
  selected: {backgroundColor: palette.raised, boxShadow: `0 1px 3px ${palette.shadow}`},
}));

import check from '@iconify-icons/mdi/check';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import {MIN_TARGET_SIZE, RADIUS} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** A `toggle` is a checkbox; a `menu` opens a list of choices. */
  kind?: 'toggle' | 'menu';
  onPress(): void;
}

export function Chip({label, isSelected, kind = 'toggle', onPress}: ChipProps) {
  const styles = useStyles();
  const isToggle = kind === 'toggle';
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}>
      <Row gap={4} style={[styles.chip, isSelected && styles.selected]}>
        {isToggle && isSelected && <Icon source={check} size={16} color={color} />}
        <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} style={styles.label}>
          {label}
        </Text>
        {!isToggle && <Icon source={chevronDown} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  label: {flexShrink: 1},
  target: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  chip: {
    minHeight: 34,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primaryTint},
}));

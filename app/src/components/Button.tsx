import {ActivityIndicator, StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS} from '../styles/layout';
import {usePalette} from '../styles/theme';
import {Icon, type IconSource} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export const BUTTON_COLORS = {
  primary: {background: 'primaryFill', content: 'onFill'},
  secondary: {background: 'primaryTint', content: 'primary'},
  danger: {background: 'dangerFill', content: 'onFill'},
  link: {background: 'transparent', content: 'primary'},
  plain: {background: 'transparent', content: 'muted'},
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  size?: 'large' | 'small';
  icon?: IconSource;
  isBusy?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy,
  grow,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const {background, content} = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        background === 'transparent' && styles.unfilled,
        grow && styles.grow,
        {backgroundColor: palette[background]},
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-label="Working" color={palette[content]} />}
      {icon && !isBusy && <Icon source={icon} size={20} color={content} />}
      <Text
        variant={size === 'large' ? 'subheading' : 'captionStrong'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  large: {minHeight: 52, paddingHorizontal: 20},
  small: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16},
  unfilled: {paddingHorizontal: 4},
  grow: {flex: 1},
  label: {flexShrink: 1},
});

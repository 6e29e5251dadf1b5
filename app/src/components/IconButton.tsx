import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS} from '../styles/layout';
import {usePalette} from '../styles/theme';
import {BUTTON_COLORS} from './Button';
import {Icon, type IconSource} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const ICON_BUTTON_COLORS = {
  ...BUTTON_COLORS,
  header: {background: 'transparent', content: 'text'},
} as const;

interface IconButtonProps extends TouchableProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_BUTTON_COLORS;
}

export function IconButton({
  icon,
  label,
  variant = 'header',
  style,
  children,
  ...props
}: IconButtonProps) {
  const palette = usePalette();
  const {background, content} = ICON_BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {backgroundColor: palette[background]}, style]}
      {...props}>
      <Icon source={icon} size={24} color={content} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

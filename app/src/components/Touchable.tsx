import type {ReactNode, Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {useIsOffline} from '../redux/hooks';
import {createThemedStyles} from '../styles/theme';
import {getSpaceKeyProps} from './spaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Marks a control that saves or leads to a form. It is disabled while the app is offline. */
  writes?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a role, hovered, pressed and disabled states, and the offline rule. */
export function Touchable({writes, disabled, onPress, style, ...props}: TouchableProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (writes && isOffline));
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({hovered, pressed}) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...getSpaceKeyProps(props.role, isDisabled ? undefined : onPress)}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  // An inset shadow tints any background, and leaves the text's color unchanged.
  hovered: {boxShadow: `inset 0 0 0 999px ${palette.hover}`},
  pressed: {opacity: 0.64},
  disabled: {opacity: 0.48},
}));

import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useIsOffline} from '../redux/hooks';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Marks a control that saves or leads to a form. It is disabled while the app is offline. */
  writes?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, pressed and disabled states, and the offline rule. */
export function Touchable({writes, disabled, onPress, style, ...props}: TouchableProps) {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (writes && isOffline));
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.64}, disabled: {opacity: 0.48}});

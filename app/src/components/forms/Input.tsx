import {useState, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {usePalette} from '../../styles/theme';
import {FONTS} from '../../styles/typography';
import {Icon, type IconSource} from '../Icon';
import {useInputBoxStyles} from './FieldFrame';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconSource;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** An outlined text input that is not bound to a form, as for a search box. */
export function Input({icon, isInvalid, boxStyle, style, ...props}: InputProps) {
  const palette = usePalette();
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        isInvalid && boxStyles.invalid,
        isFocused && boxStyles.focused,
        boxStyle,
      ]}>
      {icon && <Icon source={icon} size={20} color="muted" />}
      <TextInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        style={[styles.input, props.multiline && styles.multiline, {color: palette.text}, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus, so the browser's own outline is removed.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});

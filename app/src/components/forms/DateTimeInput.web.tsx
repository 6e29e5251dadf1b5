import {useState} from 'react';
import {View} from 'react-native';
import {useIsDark, usePalette} from '../../styles/theme';
import {FONTS} from '../../styles/typography';
import type {DateTimeInputProps} from './dateTimeFormats';
import {useInputBoxStyles} from './FieldFrame';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: FONTS.regular,
  fontSize: 16,
};

export function DateTimeInput({mode, label, value, isInvalid, onChange}: DateTimeInputProps) {
  const palette = usePalette();
  const boxStyles = useInputBoxStyles();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isInvalid && boxStyles.invalid, isFocused && boxStyles.focused]}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{...INPUT_STYLE, color: palette.text, colorScheme}}
      />
    </View>
  );
}

import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import type {ColorName} from '../styles/palette';
import {usePalette} from '../styles/theme';
import {TYPE_SCALE, type TextVariant} from '../styles/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({variant = 'body', color = 'text', align, grow, style, ...props}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant.startsWith('numeral') ? 1.3 : 2}
      style={[
        styles[variant],
        grow && styles.grow,
        {color: palette[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({...TYPE_SCALE, grow: {flex: 1, minWidth: 0}});

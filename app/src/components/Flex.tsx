import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';

export interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({gap, align, justify, grow, wrap, style, ...props}: FlexProps) {
  return (
    <View
      style={[
        {gap, alignItems: align, justifyContent: justify},
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({align = 'center', style, ...props}: FlexProps) {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  grow: {flex: 1},
  wrap: {flexWrap: 'wrap'},
});

import {View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: the enclosing control's label must state the count. */
export function CountBadge({count, style}: {count: number; style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const label = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
  return (
    count > 0 && (
      <View aria-hidden style={[styles.badge, {width: 11 + 7 * label.length}, style]}>
        <Text variant="smallStrong" color="onFill" align="center" allowFontScaling={false}>
          {label}
        </Text>
      </View>
    )
  );
}

const useStyles = createThemedStyles(palette => ({
  badge: {
    height: 18,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.dangerFill,
  },
}));

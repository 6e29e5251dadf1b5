import {View} from 'react-native';
import {RADIUS} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';

/** Decorative: the text beside it must state the same figure. `fraction` is from 0 to 1. */
export function ProgressBar({fraction}: {fraction: number}) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {width: `${Math.min(fraction, 1) * 100}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {borderRadius: RADIUS.pill, backgroundColor: palette.line},
  fill: {height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.primary},
}));

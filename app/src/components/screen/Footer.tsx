import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {useToastClearance} from '../overlays/ToastProvider';
import {useBottomInset} from './useBottomInset';

/** Holds a screen's primary action in thumb reach, above the keyboard and the home indicator. */
export function Footer({children}: PropsWithChildren) {
  const styles = useStyles();
  const reportLayout = useToastClearance({isEnabled: useIsFocused()});
  return (
    <View onLayout={reportLayout} style={[styles.footer, {paddingBottom: useBottomInset()}]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  footer: {borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.card},
  content: {...READABLE_WIDTH, gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12},
}));

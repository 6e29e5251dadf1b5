import arrowLeft from '@iconify-icons/mdi/arrow-left';
import close from '@iconify-icons/mdi/close';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READABLE_WIDTH, SCREEN_PADDING, useIsWideWindow} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {Column, Row} from '../Flex';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {OfflineBoundary} from './OfflineBoundary';
import {useBottomInset} from './useBottomInset';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** A `tab` has a large title, a `detail` screen a back arrow, and a `form` a close button. */
  kind?: 'tab' | 'detail' | 'form';
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Content attached below the title, such as a `TabStrip`. */
  headerContent?: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard avoidance and the offline label. */
export function Screen({
  title,
  subtitle,
  kind = 'detail',
  actions,
  headerContent,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // In a wide window, the side rail covers the left inset.
  const leftInset = useIsWideWindow() ? 0 : insets.left;

  useEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, {paddingLeft: leftInset, paddingRight: insets.right}]}>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <Row gap={4} style={[styles.titleRow, kind === 'tab' && styles.tabTitleRow]}>
          {kind === 'detail' && (
            <IconButton icon={arrowLeft} label="Back" onPress={navigation.goBack} />
          )}
          {kind === 'form' && <IconButton icon={close} label="Close" onPress={navigation.goBack} />}
          <Column grow style={styles.titles}>
            <Text
              role="heading"
              aria-level={1}
              variant={kind === 'tab' ? 'title' : 'subheading'}
              numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions}
        </Row>
        {headerContent}
      </View>
      <OfflineBoundary>{children}</OfflineBoundary>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
  header: {borderBottomWidth: 1, borderColor: palette.line, backgroundColor: palette.card},
  titleRow: {...READABLE_WIDTH, minHeight: 64, paddingHorizontal: 4, paddingVertical: 8},
  titles: {paddingRight: 8},
  tabTitleRow: {minHeight: 72, paddingLeft: SCREEN_PADDING, paddingRight: 8},
}));

import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {
  FlatList,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import {useStoreDispatch} from '../../redux/hooks';
import {api, invalidateAllResources} from '../../repositories/api';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {usePalette} from '../../styles/theme';
import {useBottomInset} from './useBottomInset';
import {useRevealFocusedInput} from './useRevealFocusedInput';

const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // iOS has no system button that closes the keyboard.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;

function useRefreshControl() {
  const palette = usePalette();
  const dispatch = useStoreDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    dispatch(invalidateAllResources());
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={palette.muted}
      colors={[palette.primaryFill]}
    />
  );
}

function useContentStyle() {
  return [styles.content, {paddingBottom: SCREEN_PADDING + useBottomInset()}];
}

interface ScrollBodyProps extends PropsWithChildren {
  /** Full-width content above the padded column. */
  hero?: ReactNode;
  isRefreshable?: boolean;
}

/** A screen's scrolling content: padded, at a readable width, with pull to refresh. */
export function ScrollBody({hero, isRefreshable = true, children}: ScrollBodyProps) {
  const refreshControl = useRefreshControl();
  const scrollProps = useRevealFocusedInput();
  return (
    <ScrollView
      tabIndex={0}
      {...KEYBOARD_PROPS}
      {...scrollProps}
      contentContainerStyle={styles.fill}
      refreshControl={isRefreshable ? refreshControl : undefined}>
      {hero}
      <View style={useContentStyle()}>{children}</View>
    </ScrollView>
  );
}

/** The virtualized counterpart of `ScrollBody`, for lists that can grow long. */
export function ListBody<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      tabIndex={0}
      {...KEYBOARD_PROPS}
      contentContainerStyle={useContentStyle()}
      refreshControl={useRefreshControl()}
      windowSize={7}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  content: {...READABLE_WIDTH, flexGrow: 1, gap: 12, padding: SCREEN_PADDING},
});

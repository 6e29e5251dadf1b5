import close from '@iconify-icons/mdi/close';
import {useEffect} from 'react';
import {AccessibilityInfo, Animated} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {bannerDismissed} from '../../redux/bannersSlice';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks';
import {RADIUS} from '../../styles/layout';
import {useChangeAnimation} from '../../styles/motion';
import {createThemedStyles} from '../../styles/theme';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {AppIcon} from '../Logo';
import {useOpenTarget} from './useOpenTarget';

const BANNER_DURATION_MS = 6000;
const ENTRANCE_DURATION_MS = 200;

export function NotificationBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const openTarget = useOpenTarget();
  const banner = useStoreSelector(state => state.banners[0]);
  const {progress} = useChangeAnimation(banner?.id, {durationMs: ENTRANCE_DURATION_MS});

  useEffect(() => {
    if (!banner) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(banner.title);
    const timer = setTimeout(() => dispatch(bannerDismissed()), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, dispatch]);

  if (!banner) {
    return null;
  }
  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [-48, 0]});
  return (
    <Animated.View
      role="alert"
      style={[styles.banner, {top: insets.top + 8, transform: [{translateY}]}]}>
      <ListRow
        title={banner.title}
        caption={banner.body}
        leading={<AppIcon size={40} />}
        trailing={null}
        onPress={() => {
          dispatch(bannerDismissed());
          openTarget(banner.target);
        }}
        actions={
          <IconButton
            icon={close}
            label="Dismiss"
            variant="plain"
            onPress={() => dispatch(bannerDismissed())}
          />
        }
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '95%',
    maxWidth: 480,
    paddingLeft: 12,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    boxShadow: `0 8px 24px -8px ${palette.backdrop}`,
  },
}));

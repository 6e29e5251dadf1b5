import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CountBadge} from '../components/CountBadge';
import {Row} from '../components/Flex';
import {Icon} from '../components/Icon';
import {AppIcon} from '../components/Logo';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useUnreadMessageCount} from '../repositories/channels';
import {RADIUS, TAB_BAR_HEIGHT} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';
import {TAB_NAMES, tabRoutes, type TabName} from './tabRoutes';

interface NavigationBarProps {
  activeTab: string | undefined;
  onSelectTab(name: TabName): void;
}

function TabButtons({isInRail, activeTab, onSelectTab}: NavigationBarProps & {isInRail: boolean}) {
  const styles = useStyles();
  const unreadCount = useUnreadMessageCount();
  return TAB_NAMES.map(name => {
    const isActive = name === activeTab;
    const color = isActive ? 'primary' : 'muted';
    const badgeCount = name === 'Messages' ? unreadCount : 0;
    const barVariant = isActive ? 'smallStrong' : 'small';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
        onPress={() => onSelectTab(name)}
        style={isInRail ? [styles.railTab, isActive && styles.activeRailTab] : styles.barTab}>
        <View>
          <Icon
            source={tabRoutes[name][isActive ? 'activeIcon' : 'icon']}
            size={26}
            color={color}
          />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
        <Text
          variant={isInRail ? 'bodyStrong' : barVariant}
          color={color}
          maxFontSizeMultiplier={1.15}>
          {name}
        </Text>
      </Touchable>
    );
  });
}

export function BottomBar(props: NavigationBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        {paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <TabButtons isInRail={false} {...props} />
    </View>
  );
}

export function SideRail(props: NavigationBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.rail, {paddingTop: insets.top, paddingLeft: insets.left}]}>
      <Row gap={12} style={styles.brand}>
        <AppIcon size={40} />
        <Text variant="title">Pinnie</Text>
      </Row>
      <View role="tablist" aria-label="Main" style={styles.railTabs}>
        <TabButtons isInRail {...props} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  barTab: {flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: TAB_BAR_HEIGHT},
  rail: {borderRightWidth: 1, borderColor: palette.line, backgroundColor: palette.card},
  brand: {padding: 16},
  railTabs: {width: 200, gap: 4, padding: 8},
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  activeRailTab: {backgroundColor: palette.primaryTint},
  badge: {position: 'absolute', top: -4, left: 16},
}));

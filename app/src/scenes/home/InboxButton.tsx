import bellOutline from '@iconify-icons/mdi/bell-outline';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {CountBadge} from '../../components/CountBadge';
import {IconButton} from '../../components/IconButton';
import {useListLatestNotificationsQuery} from '../../repositories/notifications';

export function InboxButton() {
  const navigation = useNavigation();
  const {data: notifications = []} = useListLatestNotificationsQuery();
  const unreadCount = notifications.filter(notification => notification.readAt === null).length;
  return (
    <IconButton
      icon={bellOutline}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}>
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({badge: {position: 'absolute', top: 4, right: 2}});

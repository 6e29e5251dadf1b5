import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import shieldAccountOutline from '@iconify-icons/mdi/shield-account-outline';
import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetCurrentUserQuery} from '../../repositories/currentUser';
import {AccountSection} from './AccountSection';
import {NotificationsSection} from './NotificationsSection';
import {ProfileCard} from './ProfileCard';

export default function ProfileScene() {
  const navigation = useNavigation();
  return (
    <Screen kind="tab" title="Profile">
      <QueryView query={useGetCurrentUserQuery()}>
        {user => (
          <ScrollBody>
            <ProfileCard user={user} />
            <ListCard>
              <ListRow
                title="My stats"
                icon={chartBoxOutline}
                onPress={() => navigation.navigate('Player', {userId: user.id})}
              />
              {user.isAdmin && (
                <ListRow
                  title="Admin console"
                  icon={shieldAccountOutline}
                  onPress={() => navigation.navigate('Console')}
                />
              )}
            </ListCard>
            <NotificationsSection notifyPrefs={user.notifyPrefs} />
            <AccountSection />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

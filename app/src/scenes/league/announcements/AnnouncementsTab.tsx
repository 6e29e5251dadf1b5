import plus from '@iconify-icons/mdi/plus';
import type {League} from '@pinnie/contract/leagues';
import {useNavigation} from '@react-navigation/native';
import {AnnouncementList} from '../../../components/announcements/AnnouncementList';
import {Button} from '../../../components/Button';
import {useCurrentUser} from '../../../repositories/currentUser';

export function AnnouncementsTab({league}: {league: League}) {
  const navigation = useNavigation();
  const {isAdmin} = useCurrentUser();
  const leagueId = league.id;
  if (!isAdmin) {
    return (
      <AnnouncementList
        leagueId={leagueId}
        emptyMessage="News from the organizers shows up here."
      />
    );
  }
  return (
    <AnnouncementList
      leagueId={leagueId}
      emptyMessage="Reach every team and free agent at once."
      action={
        <Button
          writes
          label="Write an announcement"
          variant="secondary"
          icon={plus}
          onPress={() => navigation.navigate('PostAnnouncement', {leagueId})}
        />
      }
    />
  );
}

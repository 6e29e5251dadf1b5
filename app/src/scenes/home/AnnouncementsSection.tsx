import bullhornOutline from '@iconify-icons/mdi/bullhorn-outline';
import {useNavigation} from '@react-navigation/native';
import {AnnouncementCard} from '../../components/announcements/AnnouncementCard';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {useListLatestAnnouncementsQuery} from '../../repositories/announcements';

const MAX_CARDS = 3;

export function AnnouncementsSection() {
  const navigation = useNavigation();
  const {data: announcements = []} = useListLatestAnnouncementsQuery({});
  if (announcements.length === 0) {
    return null;
  }
  return (
    <Section
      title="Announcements"
      icon={bullhornOutline}
      action={
        <Button
          label="See all"
          aria-label="See all announcements"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('Announcements')}
        />
      }>
      {announcements.slice(0, MAX_CARDS).map(announcement => (
        <AnnouncementCard key={announcement.id} announcement={announcement} isCompact />
      ))}
    </Section>
  );
}

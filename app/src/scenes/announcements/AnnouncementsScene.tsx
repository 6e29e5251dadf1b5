import {AnnouncementList} from '../../components/announcements/AnnouncementList';
import {Screen} from '../../components/screen/Screen';

export default function AnnouncementsScene() {
  return (
    <Screen title="Announcements" subtitle="From your leagues">
      <AnnouncementList emptyMessage="Join a league to hear from its organizers." />
    </Screen>
  );
}

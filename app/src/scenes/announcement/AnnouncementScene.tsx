import type {StaticScreenProps} from '@react-navigation/native';
import {Screen} from '../../components/screen/Screen';

export default function AnnouncementScene(_props: StaticScreenProps<{announcementId: string}>) {
  return <Screen title="Announcement" />;
}

import type {StaticScreenProps} from '@react-navigation/native';
import {Screen} from '../../components/screen/Screen';

export default function GenerateScheduleScene(_props: StaticScreenProps<{leagueId: string}>) {
  return <Screen title="GenerateSchedule" />;
}

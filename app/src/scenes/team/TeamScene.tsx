import type {StaticScreenProps} from '@react-navigation/native';
import {Screen} from '../../components/screen/Screen';

export default function TeamScene(_props: StaticScreenProps<{teamId: string; leagueId?: string}>) {
  return <Screen title="Team" />;
}

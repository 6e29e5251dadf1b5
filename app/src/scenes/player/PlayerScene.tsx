import type {StaticScreenProps} from '@react-navigation/native';
import {Screen} from '../../components/screen/Screen';

export default function PlayerScene(_props: StaticScreenProps<{userId: string}>) {
  return <Screen title="Player" />;
}

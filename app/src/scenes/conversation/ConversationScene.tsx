import type {StaticScreenProps} from '@react-navigation/native';
import {Screen} from '../../components/screen/Screen';

export default function ConversationScene(_props: StaticScreenProps<{channelId: string}>) {
  return <Screen title="Conversation" />;
}

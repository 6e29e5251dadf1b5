import messageLockOutline from '@iconify-icons/mdi/message-lock-outline';
import type {Channel} from '@pinnie/contract/chat';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ChannelIcon} from '../../components/chat/ChannelIcon';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {Touchable} from '../../components/Touchable';
import {useListChannelsQuery} from '../../repositories/channels';
import {useGetConversationQuery} from '../../repositories/conversations';
import {joinCaption} from '../../utils/text';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import type {MessageScrollerHandle} from './messageScrollerProps';

function describeChannel({memberCount, season}: Channel): string {
  return memberCount === null
    ? joinCaption('League channel', season)
    : joinCaption('Team chat', formatCount(memberCount, 'member'));
}

function ChannelLink({channel}: {channel: Channel}) {
  const navigation = useNavigation();
  const {teamId, leagueId} = channel;

  function openDetail() {
    if (teamId) {
      navigation.navigate('Team', {teamId});
    } else if (leagueId) {
      navigation.navigate('League', {leagueId});
    }
  }

  return (
    <Touchable aria-label={`Open ${channel.name}`} onPress={openDetail} style={styles.channelLink}>
      <ChannelIcon channel={channel} size={36} />
    </Touchable>
  );
}

function ConversationView({channel}: {channel: Channel}) {
  // A cached conversation has a gap if the user lost and regained access since it was last open.
  const query = useGetConversationQuery(channel.id, {refetchOnMountOrArgChange: true});
  const scrollerRef = useRef<MessageScrollerHandle>(null);
  const scrollToLatest = () => scrollerRef.current?.scrollToEnd();
  return (
    <QueryView query={query}>
      {conversation => (
        <>
          <MessageList
            channel={channel}
            conversation={conversation}
            scrollerRef={scrollerRef}
            onJumpToLatest={scrollToLatest}
          />
          <Composer channel={channel} onSent={scrollToLatest} />
        </>
      )}
    </QueryView>
  );
}

export default function ConversationScene({
  route: {params},
}: StaticScreenProps<{channelId: string}>) {
  const navigation = useNavigation();
  const query = useListChannelsQuery();
  const channel = query.data?.find(({id}) => id === params.channelId);
  return (
    <Screen
      title={channel?.name ?? 'Chat'}
      subtitle={channel && describeChannel(channel)}
      actions={channel && <ChannelLink channel={channel} />}>
      <QueryView query={query} waitsForRefresh>
        {() =>
          channel ? (
            <ConversationView channel={channel} />
          ) : (
            <EmptyState
              icon={messageLockOutline}
              title="You're not in this chat"
              message="Only current members of the team or league can read it."
              action={
                <Button
                  label="See your chats"
                  onPress={() => navigation.navigate('Tabs', {screen: 'Messages'}, {pop: true})}
                />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({channelLink: {padding: 4, marginRight: 8}});

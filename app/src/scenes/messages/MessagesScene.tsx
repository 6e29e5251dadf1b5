import magnify from '@iconify-icons/mdi/magnify';
import messageTextOutline from '@iconify-icons/mdi/message-text-outline';
import type {Channel} from '@pinnie/contract/chat';
import {normalizeName} from '@pinnie/contract/names';
import {orderBy} from 'es-toolkit/array/orderBy';
import {useState} from 'react';
import {View} from 'react-native';
import {BrowseLeaguesButton} from '../../components/BrowseLeaguesButton';
import {Input} from '../../components/forms/Input';
import {GroupHeading} from '../../components/GroupHeading';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useListChannelsQuery} from '../../repositories/channels';
import {getLocalDay} from '../../utils/time';
import {useNow} from '../../utils/useNow';
import {ChannelCard} from './ChannelCard';

const MIN_SEARCHABLE_CHANNEL_COUNT = 10;

const getGroupTitle = (channel: Channel) => (channel.teamId ? 'Team chats' : 'League channels');

/** Orders team chats before league channels, and each group by its latest message. */
function buildRows(channels: Channel[]) {
  const sorted = orderBy(
    channels,
    [channel => channel.teamId !== null, channel => channel.lastMessage?.createdAt ?? ''],
    ['desc'],
  );
  const titles = sorted.map(getGroupTitle);
  return sorted.map((channel, index) => ({
    key: channel.id,
    channel,
    heading: titles[index] === titles[index - 1] ? null : getGroupTitle(channel),
  }));
}

function ChannelList({channels}: {channels: Channel[]}) {
  const today = getLocalDay(useNow());
  const [searchText, setSearchText] = useState('');
  const isSearchable = searchText !== '' || channels.length >= MIN_SEARCHABLE_CHANNEL_COUNT;
  const matches = channels.filter(({name}) =>
    normalizeName(name).includes(normalizeName(searchText)),
  );
  return (
    <ListBody
      data={buildRows(matches)}
      renderItem={({item: {channel, heading}}) => (
        <View>
          {heading ? <GroupHeading title={heading} /> : null}
          <ChannelCard channel={channel} today={today} />
        </View>
      )}
      ListHeaderComponent={
        isSearchable ? (
          <Input
            icon={magnify}
            aria-label="Search chats"
            placeholder="Search chats"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState icon={magnify} title="No chats match" message="Try a team or league name." />
      }
    />
  );
}

export default function MessagesScene() {
  return (
    <Screen kind="tab" title="Messages">
      <QueryView query={useListChannelsQuery()}>
        {channels =>
          channels.length > 0 ? (
            <ChannelList channels={channels} />
          ) : (
            <EmptyState
              icon={messageTextOutline}
              title="No chats yet"
              message="Join a team to chat with your teammates and reach the league's admins."
              action={<BrowseLeaguesButton />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

import type {Channel, MessageKey, ReadMarker} from '@pinnie/contract/chat';
import {subscribeToMessages} from '../networking/chatSocket';
import type {StoreDispatch, StoreThunk} from '../redux/store';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {api} from './api';
import {applyMessage, applyReadMarker, applyDeletion} from './channelUpdates';

const channelsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Socket frames keep the cached list current, so a new message causes no request. */
    listChannels: build.query<Channel[], void>({
      query: () => '/channels',
      providesTags: ['Channels', 'Me'],
      extraOptions: {persist: true},
      async onCacheEntryAdded(_arg, {dispatch, cacheEntryRemoved}) {
        const unsubscribe = (dispatch as StoreDispatch)(subscribeToChannelUpdates());
        await cacheEntryRemoved;
        unsubscribe();
      },
    }),
    markChannelRead: build.mutation<ReadMarker, MessageKey>({
      query: ({channelId, ...data}) => ({method: 'POST', url: `/channels/${channelId}/read`, data}),
    }),
  }),
});

export const {useListChannelsQuery, useMarkChannelReadMutation} = channelsApi;

export function useUnreadMessageCount(): number {
  const {unreadCount} = useListChannelsQuery(undefined, {
    selectFromResult: ({data = []}) => ({
      unreadCount: data.reduce((sum, channel) => sum + channel.unreadCount, 0),
    }),
  });
  return unreadCount;
}

function updateChannel(
  channelId: string,
  applyUpdate: (channel: Channel) => Channel | null,
): StoreThunk<void> {
  const {endpoints, util} = channelsApi;
  return (dispatch, getState) => {
    const {data: channels = [], isLoading} = endpoints.listChannels.select()(getState());
    const cached = channels.find(({id}) => id === channelId);
    const updated = cached && applyUpdate(cached);
    if (updated) {
      const nextChannels = channels.map(channel => (channel === cached ? updated : channel));
      dispatch(util.updateQueryData('listChannels', undefined, () => nextChannels));
    }
    // The response to a pending request may predate the frame, and would overwrite the update.
    if (!updated || isLoading) {
      dispatch(util.invalidateTags(['Channels']));
    }
  };
}

function subscribeToChannelUpdates(): StoreThunk<() => void> {
  return (dispatch, _getState, {socket}) =>
    combineSubscriptions(
      subscribeToMessages(socket, message =>
        dispatch(updateChannel(message.channelId, channel => applyMessage(channel, message))),
      ),
      socket.subscribe('channelRead', frame =>
        dispatch(updateChannel(frame.channelId, channel => applyReadMarker(channel, frame))),
      ),
      socket.subscribe('messageDeleted', frame =>
        dispatch(updateChannel(frame.channelId, channel => applyDeletion(channel, frame))),
      ),
    );
}

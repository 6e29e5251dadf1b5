import type {ChatMessage, MessageKey, SendMessageRequest} from '@pinnie/contract/chat';
import {current} from '@reduxjs/toolkit';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {Services} from '../managers/services';
import {sendChatMessage} from '../networking/chatSocket';
import type {StoreState} from '../redux/store';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {api} from './api';
import {baseQuery} from './baseQuery';
import {applyEdits, subscribeToEdits, type ConversationEdit} from './conversationEdits';
import {
  fetchAllPagesAfter,
  fetchPageBefore,
  type Conversation,
  type FetchPage,
  type FetchResult,
} from './conversationPages';

/** Runs `fetchPages`, then replays the frames that arrived meanwhile, which a response may predate. */
async function fetchConversation(
  channelId: string,
  context: BaseQueryApi,
  fetchPages: (fetchPage: FetchPage) => Promise<FetchResult<Conversation>>,
): Promise<FetchResult<Conversation>> {
  const {socket} = context.extra as Services;
  const url = `/channels/${channelId}/messages`;
  const edits: ConversationEdit[] = [];
  const unsubscribe = subscribeToEdits(socket, channelId, edit => edits.push(edit));
  const {data, error} = await fetchPages(
    async params => (await baseQuery({url, params}, context, {})) as FetchResult<ChatMessage[]>,
  ).finally(unsubscribe);
  return error ? {error} : {data: {...data, messages: applyEdits(data.messages, edits)}};
}

function selectCursor(context: BaseQueryApi, channelId: string): number | undefined {
  const selectQuery = conversationsApi.endpoints.getConversation.select(channelId);
  return selectQuery(context.getState() as StoreState).data?.cursor;
}

function editConversation(channelId: string, applyEdit: ConversationEdit) {
  return conversationsApi.util.updateQueryData('getConversation', channelId, conversation => {
    // `current` avoids creating an Immer proxy for each loaded message.
    conversation.messages = applyEdit(current(conversation).messages);
  });
}

const conversationsApi = api.injectEndpoints({
  endpoints: build => ({
    /** A refetch rereads the whole loaded range, so it finds missed messages and missed deletions. */
    getConversation: build.query<Conversation, string>({
      queryFn(channelId, context): Promise<FetchResult<Conversation>> {
        const cursor = selectCursor(context, channelId);
        return fetchConversation(channelId, context, fetchPage =>
          cursor === undefined ? fetchPageBefore(fetchPage) : fetchAllPagesAfter(fetchPage, cursor),
        );
      },
      providesTags: (_conversation, _error, id) => [{type: 'Messages', id}],
      async onCacheEntryAdded(channelId, {dispatch, extra, cacheEntryRemoved}) {
        const {socket} = extra as Services;
        const joinChannel = () => socket.send({type: 'join', channelId});
        const unsubscribe = combineSubscriptions(
          socket.subscribe('resync', joinChannel),
          subscribeToEdits(socket, channelId, edit => dispatch(editConversation(channelId, edit))),
        );
        joinChannel();
        await cacheEntryRemoved;
        unsubscribe();
      },
    }),

    loadOlderMessages: build.mutation<Conversation, {channelId: string; cursor: number}>({
      queryFn: ({channelId, cursor}, context) =>
        fetchConversation(channelId, context, fetchPage => fetchPageBefore(fetchPage, cursor + 1)),
      async onQueryStarted({channelId, cursor}, {dispatch, queryFulfilled}) {
        const page = (await queryFulfilled.catch(() => null))?.data;
        dispatch(
          conversationsApi.util.updateQueryData('getConversation', channelId, conversation => {
            if (page && conversation.cursor === cursor) {
              const olderMessages = page.messages.filter(({id}) => Number(id) <= cursor);
              conversation.messages = [...olderMessages, ...current(conversation).messages];
              conversation.cursor = page.cursor;
            }
          }),
        );
      },
    }),

    sendMessage: build.mutation<null, Required<SendMessageRequest>>({
      async queryFn(request, {extra}) {
        const error = await sendChatMessage((extra as Services).socket, request);
        return error ? {error} : {data: null};
      },
    }),

    deleteMessage: build.mutation<void, MessageKey>({
      query: ({channelId, messageId}) => ({
        method: 'DELETE',
        url: `/channels/${channelId}/messages/${messageId}`,
      }),
      invalidatesTags: (_result, _error, {channelId}) => [{type: 'Messages', id: channelId}],
    }),
  }),
});

export const {
  useGetConversationQuery,
  useLoadOlderMessagesMutation,
  useSendMessageMutation,
  useDeleteMessageMutation,
} = conversationsApi;

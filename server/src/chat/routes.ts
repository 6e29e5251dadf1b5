import {
  joinChannelSchema,
  listMessagesSchema,
  messageIdSchema,
  sendMessageSchema,
} from '@pinnie/contract/chatSchemas';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {sendFrame} from '../realtime/socketRegistry';
import {requireChannel} from './channelAccess';
import {deleteMessage} from './deleteMessage';
import {listChannels} from './listChannels';
import {startMessageDelivery} from './messageDelivery';
import {listMessages} from './messageQueries';
import {postMessage} from './postMessage';
import {markChannelRead} from './readMarkers';

export function registerChatRoutes(api: Api, context: RouteContext): void {
  const {db, frames} = context;
  const {joinChannel} = startMessageDelivery(context);

  frames.register('join', joinChannelSchema, async (connection, {channelId}) => {
    await requireChannel(db, connection.userId, channelId);
    joinChannel(connection, channelId);
    sendFrame([connection], {type: 'joined', channelId});
  });

  frames.register('message', sendMessageSchema, async (connection, request) => {
    const messageKey = await postMessage(db, connection.userId, request);
    if (request.requestId) {
      sendFrame([connection], {type: 'sent', requestId: request.requestId, ...messageKey});
    }
  });

  api.get('/channels', ({viewer}) => listChannels(db, viewer.userId));

  api.get(
    '/channels/:id/messages',
    {schema: {params: idParams, querystring: listMessagesSchema}},
    ({viewer, params, query}) => listMessages(db, viewer.userId, params.id, query),
  );

  api.delete(
    '/channels/:id/messages/:messageId',
    {schema: {params: idParams.concat(messageIdSchema)}},
    ({viewer, params}) =>
      deleteMessage(db, viewer, {channelId: params.id, messageId: params.messageId}),
  );

  api.post(
    '/channels/:id/read',
    {schema: {params: idParams, body: messageIdSchema}},
    ({viewer, params, body}) =>
      markChannelRead(db, viewer.userId, {channelId: params.id, messageId: body.messageId}),
  );
}

import {object, type InferType} from 'yup';
import {defineId, defineMultilineText, defineText} from './fields';
import {LIMITS} from './limits';

// Nine digits always fit PostgreSQL's `integer`.
const MESSAGE_ID_PATTERN = /^\d{1,9}$/;

function defineMessageId(label: string) {
  return defineText(label, 64).matches(MESSAGE_ID_PATTERN, `${label} is not a valid message id.`);
}

export const joinChannelSchema = object({
  channelId: defineId('Channel').required('Choose a channel.'),
});

export const sendMessageSchema = joinChannelSchema.shape({
  body: defineMultilineText('A message', LIMITS.messageLength).required('Write a message.'),
  requestId: defineText('requestId', LIMITS.requestIdLength).min(1, 'requestId must not be empty.'),
});

export const listMessagesSchema = object({
  after: defineMessageId('after'),
  before: defineMessageId('before'),
  limit: defineText('limit', 64).test(
    'pageSize',
    `limit must be a whole number from 1 to ${LIMITS.messagesPerPage}.`,
    value =>
      value === undefined || (/^[1-9]\d*$/.test(value) && Number(value) <= LIMITS.messagesPerPage),
  ),
});
export type ListMessagesQuery = InferType<typeof listMessagesSchema>;

export const messageIdSchema = object({
  messageId: defineMessageId('messageId').required('Choose a message.'),
});

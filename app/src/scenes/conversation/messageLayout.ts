import type {ChatMessage} from '@pinnie/contract/chat';
import moment from 'moment';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

/** The dividers above a message, and its position in a group of one author's messages. */
export interface MessageLayout {
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

function isSameDay(first: ChatMessage, second: ChatMessage): boolean {
  return moment(first.createdAt).isSame(second.createdAt, 'day');
}

export function getMessageLayout(
  message: ChatMessage,
  {previous, next}: {previous?: ChatMessage; next?: ChatMessage},
  firstUnreadId: string | undefined,
): MessageLayout {
  const isSameGroup = (earlier: ChatMessage, later: ChatMessage) =>
    earlier.authorId === later.authorId &&
    later.id !== firstUnreadId &&
    isSameDay(earlier, later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) <= MAX_GROUP_GAP_MS;

  return {
    startsDay: !previous || !isSameDay(previous, message),
    startsUnread: message.id === firstUnreadId,
    startsGroup: !previous || !isSameGroup(previous, message),
    endsGroup: !next || !isSameGroup(message, next),
  };
}

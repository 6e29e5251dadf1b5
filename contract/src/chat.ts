import type {SportIcon} from './sports';

export interface ChatMessage {
  /** The message's sequence number in its channel, from "1". Never reused. */
  id: string;
  channelId: string;
  authorId: string;
  authorName: string;
  authorPhotoUrl: string | null;
  authorIsAdmin: boolean;
  body: string;
  createdAt: string;
}

/** A team's chat or a league's channel. The fields of the other kind are null. */
export interface Channel {
  id: string;
  name: string;
  teamId: string | null;
  memberCount: number | null;
  leagueId: string | null;
  season: string | null;
  sportIcon: SportIcon | null;
  lastMessage: ChatMessage | null;
  /** The id of the last message that the user has read, or "0". */
  lastReadId: string;
  unreadCount: number;
}

export interface ReadMarker {
  channelId: string;
  lastReadId: string;
}

export interface MessageKey {
  channelId: string;
  messageId: string;
}

export interface SendMessageRequest {
  channelId: string;
  body: string;
  /** An idempotency key: an author's frames with the same `requestId` post once in a channel. */
  requestId?: string;
}

export type ChatClientFrame =
  {type: 'join'; channelId: string} | ({type: 'message'} & SendMessageRequest);

export type ChatServerFrame =
  | {type: 'joined'; channelId: string}
  | ({type: 'message'} & ChatMessage)
  /** Replaces `message` on the sockets of other members that have not joined the channel. */
  | {type: 'channelActivity'; message: ChatMessage}
  /** Acknowledges a `message` frame that had a `requestId`. */
  | ({type: 'sent'; requestId: string} & MessageKey)
  | ({type: 'messageDeleted'} & MessageKey)
  | ({type: 'channelRead'} & ReadMarker);

/** Authors delete their own messages; admins delete any in a league channel. */
export function canDeleteMessage(
  viewer: {userId: string; isAdmin: boolean},
  channel: Pick<Channel, 'leagueId'>,
  message: Pick<ChatMessage, 'authorId'>,
): boolean {
  return message.authorId === viewer.userId || (viewer.isAdmin && channel.leagueId !== null);
}

import type {Channel, ChatMessage} from '@pinnie/contract/chat';
import {createId, IDS, TIMESTAMP} from './fixtures';

export const CHANNEL_ID = createId(600);

/** Builds a message by the signed-in user. */
export const buildMessage = (overrides: Partial<ChatMessage> = {}): ChatMessage => ({
  id: '1',
  channelId: CHANNEL_ID,
  authorId: IDS.user,
  authorName: 'Maya Okafor',
  authorPhotoUrl: null,
  authorIsAdmin: false,
  body: 'Field 1 at seven',
  createdAt: TIMESTAMP,
  ...overrides,
});

export const buildTeammateMessage = (overrides: Partial<ChatMessage> = {}): ChatMessage =>
  buildMessage({authorId: createId(601), authorName: 'Jonah Park', ...overrides});

export const buildChannel = (overrides: Partial<Channel> = {}): Channel => ({
  id: CHANNEL_ID,
  name: 'Ants',
  teamId: IDS.homeTeam,
  memberCount: 2,
  leagueId: null,
  season: null,
  sportIcon: null,
  lastMessage: buildMessage(),
  lastReadId: '1',
  unreadCount: 0,
  ...overrides,
});

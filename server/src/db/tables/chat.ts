import type {Generated} from 'kysely';

export interface ChatTables {
  channels: {
    id: Generated<string>;
    teamId: string | null;
    leagueId: string | null;
    lastSequence: Generated<number>;
  };
  messages: {
    channelId: string;
    sequence: number;
    authorId: string;
    /** Null once deleted. The row stays for `requestId` deduplication and the rate limit. */
    body: string | null;
    requestId: string | null;
    createdAt: Generated<string>;
  };
  readMarkers: {userId: string; channelId: string; lastReadSequence: number};
  /** The view that defines who gets a channel, and with a league's channel its announcements. */
  channelMembers: {
    channelId: string;
    leagueId: string | null;
    userId: string;
    /** A user has one row for each source of access. */
    source: 'team' | 'admin' | 'registration' | 'freeAgent';
  };
}

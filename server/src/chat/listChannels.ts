import type {Channel} from '@pinnie/contract/chat';
import {LIMITS} from '@pinnie/contract/limits';
import {sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Database} from '../db/database';
import {matchAnyRow} from '../db/expressions';
import {selectAccessibleChannelIds} from './channelAccess';
import {selectMessages} from './messageQueries';

const LAST_READ_SEQUENCE = sql`coalesce(read_markers.last_read_sequence, 0)`;

// Posting advances the author's marker, so no message past the marker is the user's own.
const UNREAD_COUNT = sql<number>`(
  select count(*)::integer from (
    select from messages
    where channel_id = channels.id and sequence > ${LAST_READ_SEQUENCE} and body is not null
    order by sequence desc
    limit ${sql.lit(LIMITS.unreadCount)}
  ) unread
)`;

const MEMBER_COUNT = sql<number | null>`case when teams.id is not null then (
  select count(*)::integer from team_members where team_id = teams.id and left_at is null
) end`;

/** Returns team chats by name, then league channels with the latest league first. */
export async function listChannels(db: Database, userId: string): Promise<Channel[]> {
  const rows = await db
    .selectFrom('channels')
    .leftJoin('teams', 'teams.id', 'channels.teamId')
    .leftJoin('leagues', 'leagues.id', 'channels.leagueId')
    .leftJoin('sports', 'sports.id', 'leagues.sportId')
    .leftJoin('readMarkers', join =>
      join.onRef('readMarkers.channelId', '=', 'channels.id').on('readMarkers.userId', '=', userId),
    )
    .select([
      'channels.id',
      sql<string>`coalesce(teams.name, leagues.name)`.as('name'),
      'channels.teamId',
      MEMBER_COUNT.as('memberCount'),
      'channels.leagueId',
      'leagues.season',
      'sports.icon as sportIcon',
      jsonObjectFrom(
        selectMessages(db)
          .where('messages.channelId', '=', sql.ref<string>('channels.id'))
          .orderBy('sequence', 'desc')
          .limit(1),
      ).as('lastMessage'),
      sql<string>`${LAST_READ_SEQUENCE}::text`.as('lastReadId'),
      UNREAD_COUNT.as('unreadCount'),
    ])
    .where('channels.id', '=', matchAnyRow(selectAccessibleChannelIds(db, userId)))
    .orderBy('teams.name')
    .orderBy('leagues.regCloses', 'desc')
    .orderBy('leagues.name')
    .execute();

  // A timestamp inside JSON bypasses the driver's parser, so it is normalized to UTC here.
  return rows.map(({lastMessage, ...channel}) => ({
    ...channel,
    lastMessage: lastMessage && {
      ...lastMessage,
      createdAt: new Date(lastMessage.createdAt).toISOString(),
    },
  }));
}

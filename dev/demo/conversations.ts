import {postMessage} from '@pinnie/server/src/chat/postMessage';
import {markChannelRead} from '@pinnie/server/src/chat/readMarkers';
import type {Database} from '@pinnie/server/src/db/database';
import type {Viewer} from '@pinnie/server/src/http/viewer';
import {findTeam, type DemoCampus, type DemoLeague, type DemoLeagues} from './demoCampus';
import {
  BASKETBALL_LEAGUE_MESSAGES,
  BASKETBALL_TEAM_MESSAGES,
  FOOTBALL_LEAGUE_MESSAGES,
  FOOTBALL_TEAM_MESSAGES,
  PLAYOFF_MESSAGES,
  SOCCER_LEAGUE_MESSAGES,
  SOCCER_TEAM_MESSAGES,
  STAFF_TEAM_MESSAGES,
  VOLLEYBALL_MESSAGES,
  type DemoMessage,
} from './messages';

interface DemoConversation {
  owner: {teamId: string} | {leagueId: string};
  /** Indexed by each message's `authorIndex`. */
  participants: Viewer[];
  messages: DemoMessage[];
  /** The number of trailing messages that the participants have not read. */
  unreadCount?: number;
}

async function seedConversation(
  db: Database,
  {owner, participants, messages, unreadCount = 0}: DemoConversation,
): Promise<void> {
  const {id: channelId} = await db
    .selectFrom('channels')
    .select('id')
    .where(eb => eb.and(owner))
    .executeTakeFirstOrThrow();

  for (const [createdAt, authorIndex, body] of messages) {
    const author = participants[authorIndex];
    if (!author) {
      throw new Error(`authorIndex ${authorIndex} is out of range for channel ${channelId}.`);
    }
    const {messageId} = await postMessage(db, author.userId, {channelId, body});
    await db
      .updateTable('messages')
      .set({createdAt})
      .where(eb => eb.and({channelId, sequence: Number(messageId)}))
      .execute();
  }

  const messageId = String(messages.length - unreadCount);
  for (const {userId} of participants) {
    await markChannelRead(db, userId, {channelId, messageId});
  }
}

export async function seedConversations(
  {db, admin}: DemoCampus,
  {soccer, football, playoffs, basketball, volleyball}: DemoLeagues,
): Promise<void> {
  function getTeamChat({teams}: DemoLeague, teamName: string) {
    const {id, members} = findTeam(teams, teamName);
    return {owner: {teamId: id}, participants: members};
  }

  function getLeagueChannel({leagueId, teams}: DemoLeague, teamName: string) {
    return {owner: {leagueId}, participants: [admin, ...findTeam(teams, teamName).members]};
  }

  const conversations = [
    {...getTeamChat(soccer, 'Net Results'), messages: SOCCER_TEAM_MESSAGES, unreadCount: 2},
    {...getTeamChat(soccer, 'Office Hours'), messages: STAFF_TEAM_MESSAGES},
    {...getTeamChat(football, 'Blitz Scholars'), messages: FOOTBALL_TEAM_MESSAGES},
    {...getTeamChat(basketball, 'Fast Break'), messages: BASKETBALL_TEAM_MESSAGES},
    {...getLeagueChannel(soccer, 'Net Results'), messages: SOCCER_LEAGUE_MESSAGES, unreadCount: 1},
    {...getLeagueChannel(football, 'Blitz Scholars'), messages: FOOTBALL_LEAGUE_MESSAGES},
    {...getLeagueChannel(playoffs, 'Blitz Scholars'), messages: PLAYOFF_MESSAGES},
    {...getLeagueChannel(basketball, 'Buzzer Beaters'), messages: BASKETBALL_LEAGUE_MESSAGES},
    {...getLeagueChannel(volleyball, 'Serves You Right'), messages: VOLLEYBALL_MESSAGES},
  ];
  for (const conversation of conversations) {
    await seedConversation(db, conversation);
  }
}

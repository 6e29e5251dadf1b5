import {postMessage} from '@pinnie/server/src/chat/postMessage';
import {markChannelRead} from '@pinnie/server/src/chat/readMarkers';
import type {Database} from '@pinnie/server/src/db/database';
import type {Viewer} from '@pinnie/server/src/http/viewer';
import moment from 'moment-timezone';
import {findTeam, type DemoCampus, type DemoTeam} from './demoCampus';
import {getDay} from './relativeDates';

type DemoMessage = [createdAt: string, authorIndex: number, body: string];

interface DemoConversation {
  owner: {teamId: string} | {leagueId: string};
  /** Indexed by each message's `authorIndex`. */
  participants: Viewer[];
  messages: DemoMessage[];
  /** The number of trailing messages that the participants have not read. */
  unreadCount: number;
}

const getTimestamp = (dayOffset: number, time: string) =>
  moment(`${getDay(dayOffset)}T${time}`).toISOString();
const subtractMinutes = (minutes: number) => moment().subtract(minutes, 'minutes').toISOString();

const SOCCER_TEAM_MESSAGES: DemoMessage[] = [
  [getTimestamp(-7, '19:12'), 3, '5–1! Who even are we'],
  [getTimestamp(-7, '19:14'), 0, 'Great game, everyone. Night Owls next, and they are top.'],
  [getTimestamp(-2, '12:05'), 0, 'Kickabout tomorrow at 4 on the quad? I want to work on corners.'],
  [getTimestamp(-2, '12:11'), 1, "I'm in"],
  [getTimestamp(-2, '12:12'), 1, 'I can borrow cones from the rec desk'],
  [getTimestamp(-2, '13:40'), 5, "Midterm until 4:30, I'll come straight after"],
  [getTimestamp(-1, '18:02'), 4, "Someone left a blue water bottle. I've got it."],
  [getTimestamp(-1, '18:20'), 6, 'Mine, thank you!'],
  [subtractMinutes(190), 1, 'North Field 1 tonight, right?'],
  [subtractMinutes(188), 0, 'Yes, 7:00. I have the ball and the pinnies.'],
  [subtractMinutes(47), 2, "Lab runs late, I'll be there by ten past"],
  [subtractMinutes(21), 3, 'Win this and we go top of the table. Pizza at the union after?'],
];

const SOCCER_LEAGUE_MESSAGES: DemoMessage[] = [
  [getTimestamp(-5, '09:30'), 0, 'Reminder: shin guards are required, and no metal cleats.'],
  [getTimestamp(-3, '15:18'), 3, 'Can we still add a player before playoffs?'],
  [getTimestamp(-3, '15:41'), 0, 'Yes, up to 12 on a roster. Invite them from your team page.'],
  [getTimestamp(-1, '20:06'), 1, 'Any word on the fields after all that rain?'],
  [subtractMinutes(95), 0, 'Both North fields drained well. All four games are on.'],
];

const FOOTBALL_TEAM_MESSAGES: DemoMessage[] = [
  [getTimestamp(-6, '11:02'), 0, 'Top seed means a bye. Rest those legs.'],
  [getTimestamp(-3, '16:25'), 4, 'Watched the quarterfinals. They rush two on every down.'],
  [getTimestamp(-3, '16:31'), 1, 'Quick slants all day, then'],
  [getTimestamp(-3, '16:33'), 2, "I'll draw up a few plays before the semi"],
];

const PLAYOFF_MESSAGES: DemoMessage[] = [
  [getTimestamp(-6, '10:15'), 0, 'The bracket is up. All games are on South Turf.'],
  [getTimestamp(-4, '17:48'), 1, 'What happens if a game ends level?'],
  [getTimestamp(-4, '18:05'), 0, 'Overtime: four downs each from the 10, until someone leads.'],
];

async function seedConversation(
  db: Database,
  {owner, participants, messages, unreadCount}: DemoConversation,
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
  {
    soccer,
    football,
  }: {
    soccer: {leagueId: string; teams: DemoTeam[]};
    football: {playoffsId: string; teams: DemoTeam[]};
  },
): Promise<void> {
  const soccerTeam = findTeam(soccer.teams, 'Net Results');
  const footballTeam = findTeam(football.teams, 'Blitz Scholars');
  const rivalCaptain = findTeam(soccer.teams, 'Lab Rats').captain;

  await seedConversation(db, {
    owner: {teamId: soccerTeam.id},
    participants: soccerTeam.members,
    messages: SOCCER_TEAM_MESSAGES,
    unreadCount: 2,
  });
  await seedConversation(db, {
    owner: {leagueId: soccer.leagueId},
    participants: [admin, ...soccerTeam.members.slice(0, 2), rivalCaptain],
    messages: SOCCER_LEAGUE_MESSAGES,
    unreadCount: 1,
  });
  await seedConversation(db, {
    owner: {teamId: footballTeam.id},
    participants: footballTeam.members,
    messages: FOOTBALL_TEAM_MESSAGES,
    unreadCount: 0,
  });
  await seedConversation(db, {
    owner: {leagueId: football.playoffsId},
    participants: [admin, ...footballTeam.members],
    messages: PLAYOFF_MESSAGES,
    unreadCount: 0,
  });
}

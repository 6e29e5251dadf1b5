import moment from 'moment-timezone';
import {getDay} from './relativeDates';

export type DemoMessage = [createdAt: string, authorIndex: number, body: string];

const getTimestamp = (dayOffset: number, time: string) =>
  moment(`${getDay(dayOffset)}T${time}`).toISOString();

/** A time today that precedes both now and tonight's game, by `minutes` if the day is that old. */
function getPregameTimestamp(minutes: number): string {
  const latest = moment.min(moment(), moment(getTimestamp(0, '18:30')));
  return moment.max(latest.subtract(minutes, 'minutes'), moment().startOf('day')).toISOString();
}

export const SOCCER_TEAM_MESSAGES: DemoMessage[] = [
  [getTimestamp(-7, '19:12'), 3, '5–1! Who even are we'],
  [getTimestamp(-7, '19:14'), 0, 'Great game, everyone. Night Owls next, and they are top.'],
  [getTimestamp(-2, '12:05'), 0, 'Kickabout tomorrow at 4 on the quad? I want to work on corners.'],
  [getTimestamp(-2, '12:11'), 1, "I'm in"],
  [getTimestamp(-2, '12:12'), 1, 'I can borrow cones from the rec desk'],
  [getTimestamp(-2, '13:40'), 5, "Midterm until 4:30, I'll come straight after"],
  [getTimestamp(-1, '18:02'), 4, "Someone left a blue water bottle. I've got it."],
  [getTimestamp(-1, '18:20'), 6, 'Mine, thank you!'],
  [getPregameTimestamp(190), 1, 'What time are we warming up today?'],
  [getPregameTimestamp(188), 0, '6:40 behind the north goal. Wear something light.'],
  [getPregameTimestamp(47), 2, 'I have three free seats from West Campus'],
  [getPregameTimestamp(21), 3, 'Save me one! Beat the Owls and first place is ours.'],
];

export const STAFF_TEAM_MESSAGES: DemoMessage[] = [
  [getTimestamp(-1, '16:45'), 0, 'Lab Rats tomorrow at 6. Who can make it?'],
  [getTimestamp(-1, '16:52'), 1, "I'm in, once the fields are set up"],
  [getTimestamp(-1, '17:30'), 3, 'Me too'],
];

export const SOCCER_LEAGUE_MESSAGES: DemoMessage[] = [
  [getTimestamp(-5, '09:30'), 0, 'Reminder: shin guards are required, and no metal cleats.'],
  [getTimestamp(-3, '15:18'), 3, 'Can we still add a player before playoffs?'],
  [getTimestamp(-3, '15:41'), 0, 'Yes, up to 12 on a roster. Invite them from your team page.'],
  [getTimestamp(-1, '20:06'), 1, 'Any word on the fields after all that rain?'],
  [getPregameTimestamp(95), 0, 'Both North fields drained well. All four games are on.'],
];

export const FOOTBALL_TEAM_MESSAGES: DemoMessage[] = [
  [getTimestamp(-6, '11:02'), 0, 'Top seed means a bye. Rest those legs.'],
  [getTimestamp(-3, '16:25'), 4, 'Watched the quarterfinals. They rush two on every down.'],
  [getTimestamp(-3, '16:31'), 1, 'Quick slants all day, then'],
  [getTimestamp(-3, '16:33'), 2, "I'll draw up a few plays before the semi"],
];

export const PLAYOFF_MESSAGES: DemoMessage[] = [
  [getTimestamp(-6, '10:15'), 0, 'The bracket is up. All games are on South Turf.'],
  [getTimestamp(-4, '17:48'), 1, 'What happens if a game ends level?'],
  [getTimestamp(-4, '18:05'), 0, 'Overtime: four downs each from the 10, until someone leads.'],
];

export const FOOTBALL_LEAGUE_MESSAGES: DemoMessage[] = [
  [getTimestamp(-17, '09:40'), 0, 'Please return your flag belts to the equipment desk this week.'],
  [getTimestamp(-17, '12:22'), 1, 'Dropped ours off. Thanks for a great season!'],
];

export const BASKETBALL_TEAM_MESSAGES: DemoMessage[] = [
  [getTimestamp(-2, '21:04'), 1, 'We still need a third. My roommate is out.'],
  [getTimestamp(-2, '21:10'), 0, "I'll look at the free agents board"],
];

export const BASKETBALL_LEAGUE_MESSAGES: DemoMessage[] = [
  [getTimestamp(-2, '14:26'), 1, 'Which nights are the games?'],
  [getTimestamp(-2, '14:51'), 0, 'Mondays and Wednesdays from 7, on the Rec Center courts.'],
];

export const VOLLEYBALL_MESSAGES: DemoMessage[] = [
  [getTimestamp(-1, '10:12'), 1, 'Is it one set or best of three?'],
  [getTimestamp(-1, '10:30'), 0, 'Best of three, to 21.'],
];

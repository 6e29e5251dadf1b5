import {postAnnouncement} from '@pinnie/server/src/announcements/editAnnouncements';
import moment from 'moment-timezone';
import type {DemoCampus, DemoLeagues} from './demoCampus';
import {getDay} from './relativeDates';

interface DemoAnnouncement {
  leagueKey: keyof DemoLeagues;
  ageHours: number;
  title: string;
  body: string;
}

const formatDay = (dayOffset: number) => moment(getDay(dayOffset)).format('MMMM D');

// Oldest first.
const ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    leagueKey: 'football',
    ageHours: 220,
    title: "That's a wrap on the regular season",
    body: 'Blitz Scholars finish unbeaten and take the top seed. All six teams go on to the playoffs, and the top two get a bye.\n\nThank you to our student referees for a great season.',
  },
  {
    leagueKey: 'soccer',
    ageHours: 120,
    title: 'Shin guards are required',
    body: 'Referees will check before every kickoff, and metal cleats are not allowed on the turf.\n\nForgot yours? The equipment desk lends shin guards and pinnies in exchange for your student ID.',
  },
  {
    leagueKey: 'basketball',
    ageHours: 70,
    title: `Captains' meeting on ${formatDay(7)}`,
    body: 'Every team sends one person to Rec Center room 204 at 6:00 PM. We will go over the rules, the forfeit policy and game nights. It takes about 20 minutes, and there is pizza.',
  },
  {
    leagueKey: 'playoffs',
    ageHours: 46,
    title: 'The semifinals are set',
    body: `Both semifinals are on South Turf on ${formatDay(2)}. Check in at the tent 15 minutes early.\n\nA tied game goes to overtime: each team gets four downs from the 10-yard line.`,
  },
  {
    leagueKey: 'volleyball',
    ageHours: 8,
    title: 'Last call for Spike Night',
    body: `Registration closes at midnight on ${formatDay(0)}. Short a player? Look at the free agents board.`,
  },
  {
    leagueKey: 'soccer',
    ageHours: 3,
    title: `Keep ${formatDay(14)} free for the playoffs`,
    body: 'Six of the eight teams go through, and the first two skip the opening round.\n\nTeams that are level on points are separated by head-to-head results, then by score difference. The bracket goes up the morning after the last game.',
  },
];

export async function seedAnnouncements(
  {db, admin}: DemoCampus,
  leagues: DemoLeagues,
): Promise<void> {
  for (const {leagueKey, ageHours, ...request} of ANNOUNCEMENTS) {
    const {id} = await postAnnouncement(db, admin, leagues[leagueKey].leagueId, request);
    const createdAt = moment().subtract(ageHours, 'hours').toISOString();
    await db.updateTable('announcements').set({createdAt}).where('id', '=', id).execute();
  }
}

import type {Viewer} from '@pinnie/server/src/http/viewer';
import {registerTeam} from '@pinnie/server/src/registrations/registerTeam';
import {createJoinRequest} from '@pinnie/server/src/teams/joinRequests';
import type {DemoCampus} from './demoCampus';
import {getDay} from './relativeDates';

interface DemoUsers {
  captain: Viewer;
  player: Viewer;
}

const BASKETBALL_POSTS = [
  {position: 'Center', skill: 2, note: 'Tall, keen and still learning to box out.'},
  {position: 'Any', skill: 3, note: 'Transferred this semester. Free most evenings after 6.'},
  {position: 'Point guard', skill: 4, note: "Four years of varsity. I can't make Thursdays."},
];

const VOLLEYBALL_POSTS = [
  {position: 'Any', skill: 1, note: "I've never played, but I'll be at every game."},
  {position: 'Setter', skill: 5, note: 'Club player looking for a team that likes to run plays.'},
];

async function addPendingTeam(campus: DemoCampus, name: string, leagueId: string, size: number) {
  const team = await campus.addTeam(name, leagueId, size);
  await registerTeam(campus.db, team.captain, {leagueId, teamId: team.id});
  return team;
}

/** The first team of `names` invites `invitee`. */
async function addApprovedTeams(
  campus: DemoCampus,
  leagueId: string,
  names: string[],
  invitee: Viewer,
) {
  for (const [index, name] of names.entries()) {
    const team = await campus.approveTeam(leagueId, await campus.addTeam(name, leagueId, 4));
    if (index === 0) {
      await createJoinRequest(campus.db, team.captain, {teamId: team.id, userId: invitee.userId});
    }
  }
}

async function seedBasketball(campus: DemoCampus, {captain, player}: DemoUsers) {
  const {id} = await campus.openLeague({
    name: '3v3 Basketball',
    sport: 'Basketball',
    regCloses: getDay(6),
    rosterMin: 3,
    rosterMax: 6,
    maxTeams: 12,
  });
  const names = ['Air Ballers', 'Bank Shots', 'Full Court Press', 'Hoop Dreams', 'Rim Reapers'];
  await addApprovedTeams(campus, id, names, player);
  const pendingTeam = await addPendingTeam(campus, 'Buzzer Beaters', id, 4);
  await addPendingTeam(campus, 'Double Majors', id, 3);
  const formingTeam = await campus.addTeam('Fast Break', id, 2, [captain]);
  await campus.addTeam('Late Enrollment', id, 1);
  await campus.addFreeAgents(id, BASKETBALL_POSTS);
  return {leagueId: id, teams: [formingTeam, pendingTeam]};
}

async function seedVolleyball(campus: DemoCampus, {captain}: DemoUsers) {
  const {id} = await campus.openLeague({
    name: 'Spike Night',
    sport: 'Volleyball',
    type: 'tournament',
    rosterMin: 4,
  });
  await addApprovedTeams(
    campus,
    id,
    ['Block Party', 'Set Theory', 'Dig Deep', 'Net Gains'],
    captain,
  );
  const pendingTeam = await addPendingTeam(campus, 'Serves You Right', id, 5);
  await campus.addTeam('Ace the Final', id, 3);
  await campus.addFreeAgents(id, VOLLEYBALL_POSTS);
  return {leagueId: id, teams: [pendingTeam]};
}

/** A league and a tournament that are open for registration. */
export async function seedOpenLeagues(campus: DemoCampus, users: DemoUsers) {
  return {
    basketball: await seedBasketball(campus, users),
    volleyball: await seedVolleyball(campus, users),
  };
}

import {countBy} from 'es-toolkit';
import {afterAll, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startProductionStack} from '../support/productionStack';
import {
  addRegistration,
  answerRequest,
  FREE_AGENT_POST,
  getTeam,
  leaveTeam,
  listMemberIds,
  registerTeam,
  sendInvite,
  setRegistrationStatus,
  updateMember,
} from '../support/teamActions';

// One process queues a school's writes in memory, so only two exercise the database's locks.
const stack = await startProductionStack({serverCount: 2});
afterAll(stack.stop);

const campus = await createCampus({db: stack.db, origin: stack.origins});
const {admin} = campus;

const TEAM_NAMES = ['Ants', 'Bees', 'Cats', 'Dogs', 'Eels', 'Foxes'];

const createUsers = count => Promise.all(Array.from({length: count}, () => campus.createUser()));
const approveTeam = team => setRegistrationStatus(admin, team, 'approved');
const countStatuses = async requests => countBy(await Promise.all(requests), ({status}) => status);
const createPendingTeams = league =>
  Promise.all(TEAM_NAMES.map(async name => addRegistration(await campus.createTeam(name), league)));

test('concurrent acceptances do not exceed rosterMax', async () => {
  const {teams} = await campus.createLeague(['Ants'], {rosterMax: 3});
  const users = await createUsers(8);
  const invites = await Promise.all(users.map(user => sendInvite(teams.Ants, user)));
  const acceptances = users.map((user, index) => answerRequest(user, invites[index], 'accepted'));
  expect(await countStatuses(acceptances)).toEqual({200: 2, 409: 6});
  expect(await listMemberIds(teams.Ants)).toHaveLength(3);
});

test('concurrent acceptances by one user join one team in the league', async () => {
  const {teams} = await campus.createLeague(TEAM_NAMES);
  const user = await campus.createUser();
  const invites = await Promise.all(Object.values(teams).map(team => sendInvite(team, user)));
  await Promise.all(invites.map(invite => answerRequest(user, invite, 'accepted')));
  expect(await user.get('/me/teams')).toHaveLength(1);
});

test('concurrent retries of one acceptance all succeed and add one member', async () => {
  const team = await campus.createTeam('Ants');
  const user = await campus.createUser();
  const invite = await sendInvite(team, user);
  const acceptances = Array.from({length: 4}, () => answerRequest(user, invite, 'accepted'));
  expect(await countStatuses(acceptances)).toEqual({200: 4});
  expect(await listMemberIds(team)).toHaveLength(2);
});

test('concurrent approvals do not exceed maxTeams', async () => {
  const league = await campus.createLeague([], {maxTeams: 2});
  const teams = await createPendingTeams(league);
  expect(await countStatuses(teams.map(approveTeam))).toEqual({200: 2, 409: 4});
  expect(await league.getStandings()).toHaveLength(2);
});

test('concurrent approvals of teams that share a player approve one', async () => {
  const teams = await createPendingTeams(await campus.createLeague());
  const sharedPlayer = await campus.createUser();
  await Promise.all(teams.map(team => team.addMember(sharedPlayer)));
  expect(await countStatuses(teams.map(approveTeam))).toEqual({200: 1, 409: 5});
});

test('an approval and a concurrent acceptance do not put a user on two teams', async () => {
  const league = await campus.createLeague(['Ants']);
  const player = league.teams.Ants.captain;
  const pendingTeam = await addRegistration(await campus.createTeam('Bees'), league);
  const invite = await sendInvite(pendingTeam, player);
  const requests = [approveTeam(pendingTeam), answerRequest(player, invite, 'accepted')];
  expect(await countStatuses(requests)).toEqual({200: 1, 409: 1});
});

test('a registration and a concurrent acceptance do not exceed rosterMax', async () => {
  const league = await campus.createLeague([], {rosterMax: 2});
  const team = await campus.createTeam('Ants', {size: 2});
  const user = await campus.createUser();
  const invite = await sendInvite(team, user);
  const requests = [registerTeam(team, league), answerRequest(user, invite, 'accepted')];
  expect(await countStatuses(requests)).toEqual({200: 1, 409: 1});
});

test('concurrent registrations of one team create one', async () => {
  const league = await campus.createLeague();
  const team = await campus.createTeam('Ants');
  const requests = Array.from({length: 4}, () => registerTeam(team, league));
  expect(await countStatuses(requests)).toEqual({200: 1, 409: 3});
});

test('concurrent creations with one name create one team in the league', async () => {
  const {id: leagueId} = await campus.createLeague();
  const users = await createUsers(5);
  const requests = users.map(user => user.request('POST', '/teams', {name: 'Ants', leagueId}));
  expect(await countStatuses(requests)).toEqual({200: 1, 409: 4});
});

test('concurrent claims of one jersey assign it once', async () => {
  const team = await campus.createTeam('Ants', {size: 4});
  const requests = team.members.map(member => updateMember(member, team, member, {jersey: 7}));
  expect(await countStatuses(requests)).toEqual({200: 1, 409: 3});
});

test('concurrent departures leave the remaining member as captain', async () => {
  const team = await campus.createTeam('Ants', {size: 5});
  await Promise.all(team.members.slice(0, 4).map(member => leaveTeam(member, team)));
  expect((await getTeam(team)).members).toMatchObject([
    {userId: team.members[4].id, role: 'captain'},
  ]);
});

test('a post and a concurrent acceptance leave no active post', async () => {
  const league = await campus.createLeague(['Ants']);
  const path = `/leagues/${league.id}/free-agents`;
  const user = await campus.createUser();
  const invite = await sendInvite(league.teams.Ants, user);
  await Promise.all([
    answerRequest(user, invite, 'accepted'),
    user.request('POST', path, FREE_AGENT_POST),
  ]);
  expect(await user.get(path)).toEqual([]);
});

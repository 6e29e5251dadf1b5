import {beforeEach, describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {
  buildRefusal,
  getTeam,
  leaveTeam,
  listMemberIds,
  removeMember,
  sendInvite,
  updateMember,
} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const campus = await createCampus(await startTestServer());
const {admin} = campus;

describe('on a team of three', () => {
  let team;
  let captain;
  let firstPlayer;
  let secondPlayer;

  const listRoles = async () => (await getTeam(team)).members.map(({role}) => role);

  beforeEach(async () => {
    team = await campus.createTeam('Ants', {size: 3});
    [captain, firstPlayer, secondPlayer] = team.members;
  });

  test("removing a member invalidates the team's link", async () => {
    const {joinCode} = await getTeam(team);
    await removeMember(captain, team, firstPlayer);
    expect((await firstPlayer.request('GET', `/team-links/${joinCode}`)).status).toBe(404);
  });

  test("leaving keeps the team's link", async () => {
    const {joinCode} = await getTeam(team);
    await leaveTeam(firstPlayer, team);
    expect((await getTeam(team)).joinCode).toBe(joinCode);
  });

  test('a player sets their own jersey, and 0 is valid', async () => {
    await updateMember(firstPlayer, team, firstPlayer, {jersey: 0});
    expect((await getTeam(team)).members[1].jersey).toBe(0);
  });

  test("the captain clears a player's jersey", async () => {
    await updateMember(firstPlayer, team, firstPlayer, {jersey: 7});
    await updateMember(captain, team, firstPlayer, {jersey: null});
    expect((await getTeam(team)).members[1].jersey).toBeNull();
  });

  test('a duplicate jersey is refused', async () => {
    await updateMember(captain, team, captain, {jersey: 7});
    expect(await updateMember(captain, team, firstPlayer, {jersey: 7})).toEqual(
      buildRefusal(`${captain.displayName} already wears #7.`),
    );
  });

  test("a player cannot set a teammate's jersey", async () => {
    expect((await updateMember(firstPlayer, team, secondPlayer, {jersey: 7})).status).toBe(403);
  });

  test('a player cannot promote themselves', async () => {
    expect((await updateMember(firstPlayer, team, firstPlayer, {role: 'captain'})).status).toBe(
      403,
    );
  });

  test('a player cannot remove a teammate', async () => {
    expect((await removeMember(firstPlayer, team, secondPlayer)).status).toBe(403);
  });

  test('a promotion adds a second captain', async () => {
    await updateMember(captain, team, secondPlayer, {role: 'captain'});
    expect(await listRoles()).toEqual(['captain', 'player', 'captain']);
  });

  test('the only captain cannot be demoted', async () => {
    expect((await updateMember(captain, team, captain, {role: 'player'})).status).toBe(409);
  });

  test('the captain removes a player', async () => {
    await removeMember(captain, team, firstPlayer);
    expect(await listMemberIds(team)).toEqual([captain.id, secondPlayer.id]);
  });

  test('the longest-serving member becomes captain when the only captain leaves', async () => {
    await leaveTeam(captain, team);
    expect((await getTeam(team)).members).toMatchObject([
      {userId: firstPlayer.id, role: 'captain'},
      {userId: secondPlayer.id, role: 'player'},
    ]);
  });

  test('nobody is promoted when one of two captains leaves', async () => {
    await updateMember(captain, team, secondPlayer, {role: 'captain'});
    await leaveTeam(captain, team);
    expect(await listRoles()).toEqual(['player', 'captain']);
  });
});

describe('when the last member leaves', () => {
  let league;
  let team;

  beforeEach(async () => {
    league = await campus.createSeason(['Ants', 'Bees']);
    team = league.teams.Ants;
  });

  test('the team is deleted', async () => {
    await leaveTeam(team.captain, team);
    expect((await admin.request('GET', `/teams/${team.id}`)).status).toBe(404);
  });

  test('its pending invites are cancelled', async () => {
    const invitee = await campus.createUser();
    await sendInvite(team, invitee);
    await leaveTeam(team.captain, team);
    expect(await invitee.get('/me/join-requests')).toEqual([]);
  });

  test('a registration without games is withdrawn', async () => {
    await leaveTeam(team.captain, team);
    expect(await league.getStandings()).toMatchObject([{teamName: 'Bees'}]);
  });

  test('opponents keep their results', async () => {
    await league.playGame('Bees', 'Ants', 2, 0);
    await leaveTeam(team.captain, team);
    expect(await league.getStandings()).toMatchObject([
      {teamName: 'Bees', w: 1},
      {teamName: 'Ants', l: 1, withdrawn: false},
    ]);
  });

  test('a completed league still shows the roster at completion', async () => {
    await admin.patch(`/leagues/${league.id}`, {status: 'completed'});
    const laterMember = await team.addMember(await campus.createUser());
    await leaveTeam(team.captain, team);
    await leaveTeam(laterMember, team);
    const {entries} = await admin.get(`/teams/${team.id}?leagueId=${league.id}`);
    expect(entries).toMatchObject([{memberCount: 1, roster: [{userId: team.captain.id}]}]);
  });
});

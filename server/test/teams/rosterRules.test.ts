import {describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {
  addRegistration,
  answerRequest,
  buildRefusal,
  getTeam,
  leaveTeam,
  registerTeam,
  sendInvite,
  sendRequest,
} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const campus = await createCampus(await startTestServer());

describe('rosterMax', () => {
  test('refuses a request to a full team', async () => {
    const {teams} = await campus.createLeague(['Ants'], {rosterMax: 2, teamSize: 2});
    expect(await sendRequest(await campus.createUser(), teams.Ants)).toEqual(
      buildRefusal('Ants is full: its roster can have 2 players.'),
    );
  });

  test('reserves no capacity for a pending invite', async () => {
    const {teams} = await campus.createLeague(['Ants'], {rosterMax: 2});
    const invitee = await campus.createUser();
    const invite = await sendInvite(teams.Ants, invitee);
    await teams.Ants.addMember(await campus.createUser());
    expect((await answerRequest(invitee, invite, 'accepted')).status).toBe(409);
  });

  test.each([
    {approved: 3, pending: 4, forming: 5},
    {approved: 5, pending: 3, forming: 4},
    {approved: 4, pending: 5, forming: 3},
  ])('is the smallest of %o', async ({approved, pending, forming}) => {
    const team = (await campus.createLeague(['Ants'], {rosterMax: approved})).teams.Ants;
    await addRegistration(team, await campus.createLeague([], {rosterMax: pending}));
    const formingLeague = await campus.createLeague([], {rosterMax: forming});
    await team.captain.patch(`/teams/${team.id}`, {leagueId: formingLeague.id});
    expect((await getTeam(team)).rosterMax).toBe(3);
  });

  test('of a completed league no longer applies', async () => {
    const league = await campus.createSeason(['Ants', 'Bees'], {rosterMax: 1});
    await campus.admin.patch(`/leagues/${league.id}`, {status: 'completed'});
    expect((await sendRequest(await campus.createUser(), league.teams.Ants)).status).toBe(200);
  });
});

describe('one approved team per league', async () => {
  const {name: leagueName, teams} = await campus.createSeason(['Ants', 'Bees']);

  test('refuses a request from a member of another team', async () => {
    const {body} = await sendRequest(teams.Ants.captain, teams.Bees);
    expect(body.message).toContain(`You already play for Ants in ${leagueName}.`);
  });

  test('refuses an invite to a member of another team, by name', async () => {
    const player = await teams.Ants.addMember(await campus.createUser('Jo Park'));
    const {body} = await sendInvite(teams.Bees, player);
    expect(body.message).toContain('Jo Park already plays for Ants');
  });

  test('is checked again when an invite is accepted', async () => {
    const player = await campus.createUser();
    const invite = await sendInvite(teams.Bees, player);
    await teams.Ants.addMember(player);
    expect((await answerRequest(player, invite, 'accepted')).status).toBe(409);
  });

  test('ignores a team that the user has left', async () => {
    const player = await teams.Ants.addMember(await campus.createUser());
    await leaveTeam(player, teams.Ants);
    expect((await sendRequest(player, teams.Bees)).status).toBe(200);
  });
});

test("a league's team list gives the smaller rosterMax of a team's other league", async () => {
  const league = await campus.createLeague(['Ants'], {rosterMax: 10});
  await registerTeam(league.teams.Ants, await campus.createLeague([], {rosterMax: 2}));

  expect(await campus.admin.get(`/leagues/${league.id}/teams`)).toMatchObject([{rosterMax: 2}]);
});

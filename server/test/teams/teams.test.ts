import {describe, expect, test} from 'vitest';
import {createCampus, getDay} from '../support/campus';
import {
  addRegistration,
  buildRefusal,
  getTeam,
  registerTeam,
  sendRequest,
  setRegistrationStatus,
} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;

const listLeagueTeams = league => admin.get(`/leagues/${league.id}/teams`);
const updateTeam = (user, team, fields) => user.request('PATCH', `/teams/${team.id}`, fields);

describe('a new team', () => {
  test('has its creator as captain', async () => {
    const user = await campus.createUser();
    const team = await user.post('/teams', {name: '  Night   Owls '});
    expect(await user.get('/me/teams')).toEqual([
      {id: team.id, name: 'Night Owls', role: 'captain', memberCount: 1, entries: []},
    ]);
  });

  test.each(['', ' ab ', 'x'.repeat(31)])('cannot be named "%s"', async name => {
    expect((await admin.request('POST', '/teams', {name})).status).toBe(400);
  });

  test('shows its channelId and joinCode only to members', async () => {
    const team = await campus.createTeam('Ants');
    expect(await getTeam(team)).toMatchObject({
      channelId: expect.any(String),
      joinCode: expect.any(String),
    });
    expect(await admin.get(`/teams/${team.id}`)).toMatchObject({channelId: null, joinCode: null});
  });

  test('is not found from another school', async () => {
    const team = await campus.createTeam('Ants');
    const {joinCode} = await getTeam(team);
    const outsider = (await createCampus(server)).admin;
    const responses = [
      await outsider.request('GET', `/teams/${team.id}`),
      await outsider.request('GET', `/team-links/${joinCode}`),
      await updateTeam(outsider, team, {name: 'Renamed'}),
      await sendRequest(outsider, team, {joinCode}),
    ];
    expect(responses.map(({status}) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('forming', () => {
  test('lists a team that is below rosterMin', async () => {
    const league = await campus.createLeague([], {rosterMin: 5});
    await campus.createTeam('Ants', {size: 4, leagueId: league.id});
    expect(await listLeagueTeams(league)).toMatchObject([
      {teamName: 'Ants', isForming: true, memberCount: 4, rosterMin: 5},
    ]);
  });

  test('can start for an existing team', async () => {
    const league = await campus.createLeague();
    const team = await campus.createTeam('Ants');
    await updateTeam(team.captain, team, {leagueId: league.id});
    expect(await listLeagueTeams(league)).toMatchObject([{teamId: team.id, isForming: true}]);
  });

  test('ends when leagueId is set to null', async () => {
    const league = await campus.createLeague();
    const team = await campus.createTeam('Ants', {leagueId: league.id});
    await updateTeam(team.captain, team, {leagueId: null});
    expect(await listLeagueTeams(league)).toEqual([]);
  });

  test('ends with approval', async () => {
    const league = await campus.createLeague();
    const team = await campus.createTeam('Ants', {leagueId: league.id});
    await setRegistrationStatus(admin, await addRegistration(team, league), 'approved');
    expect(await listLeagueTeams(league)).toMatchObject([{isForming: false}]);
  });

  test('ends when registration closes', async () => {
    const league = await campus.createLeague(['Bees', 'Cats']);
    const team = await campus.createTeam('Ants', {leagueId: league.id});
    await admin.patch(`/leagues/${league.id}`, {status: 'active'});
    expect((await getTeam(team)).entries).toEqual([]);
  });

  test('is refused after regCloses, and no team is created', async () => {
    const league = await campus.createLeague([], {regCloses: getDay(-1)});
    const user = await campus.createUser();
    const response = await user.request('POST', '/teams', {name: 'Ants', leagueId: league.id});
    expect(response).toEqual(buildRefusal(`Registration for ${league.name} is closed.`));
    expect(await user.get('/me/teams')).toEqual([]);
  });

  test('is refused for a team above rosterMax', async () => {
    const league = await campus.createLeague([], {rosterMax: 1});
    const team = await campus.createTeam('Ants', {size: 2});
    expect((await updateTeam(team.captain, team, {leagueId: league.id})).status).toBe(409);
  });
});

describe('a name that differs only by case from another in the league', async () => {
  const league = await campus.createLeague(['Équipe', 'Bees']);
  const expected = buildRefusal(
    `${league.name} already has a team named Équipe. Choose another name.`,
  );

  test('is refused for a forming team', async () => {
    const response = await admin.request('POST', '/teams', {name: 'éQUIPE', leagueId: league.id});
    expect(response).toEqual(expected);
  });

  test('is refused at registration', async () => {
    expect(await registerTeam(await campus.createTeam('équipe'), league)).toEqual(expected);
  });

  test('is refused at a rename', async () => {
    expect(await updateTeam(admin, league.teams.Bees, {name: 'ÉQUIPE'})).toEqual(expected);
  });
});

describe('renaming', () => {
  test('by an admin shows in the standings', async () => {
    const league = await campus.createLeague(['Ants']);
    await updateTeam(admin, league.teams.Ants, {name: 'ANTS'});
    expect(await league.getStandings()).toMatchObject([{teamName: 'ANTS'}]);
  });

  test('by a player is forbidden', async () => {
    const team = await campus.createTeam('Ants', {size: 2});
    expect((await updateTeam(team.members[1], team, {name: 'Bees'})).status).toBe(403);
  });
});

test("a team's game list excludes the games of other teams", async () => {
  const league = await campus.createSeason(['Ants', 'Bees', 'Cats']);
  const game = await league.postGame('Bees', 'Ants');
  await league.postGame('Bees', 'Cats');
  const games = await admin.get(`/leagues/${league.id}/teams/${league.teams.Ants.id}/games`);
  expect(games.map(({id}) => id)).toEqual([game.id]);
});

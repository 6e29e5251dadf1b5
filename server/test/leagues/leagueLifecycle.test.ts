import {describe, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';
import {expectEditRefused} from './leagueRequests';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;

const SIGNED_UP_MESSAGE =
  "This league can't go back to a draft, because students have already signed up.";
const setStatus = (league, status) => admin.patch(`/leagues/${league.id}`, {status});
const requestDeletion = league => admin.request('DELETE', `/leagues/${league.id}`);
const getTasks = async league =>
  (await admin.get('/leagues/tasks')).find(tasks => tasks.leagueId === league.id);

describe('status', () => {
  test('advances from draft to completed', async () => {
    const league = await campus.createLeague([], {status: 'draft'});

    for (const status of ['registration', 'active', 'completed']) {
      expect((await setStatus(league, status)).status).toBe(status);
    }
  });

  test('returns to draft while nobody has signed up', async () => {
    expect((await setStatus(await campus.createLeague(), 'draft')).status).toBe('draft');
  });

  test('refuses to return to draft with a registration', async () => {
    const league = await campus.createLeague(['Ants']);
    await expectEditRefused(admin, league, {status: 'draft'}, SIGNED_UP_MESSAGE);
  });

  test('refuses to return to draft with a forming team', async () => {
    const league = await campus.createLeague();
    await campus.createTeam('Ants', {leagueId: league.id});
    await expectEditRefused(admin, league, {status: 'draft'}, SIGNED_UP_MESSAGE);
  });

  test('refuses to complete a draft', async () => {
    const league = await campus.createLeague([], {status: 'draft'});
    await expectEditRefused(
      admin,
      league,
      {status: 'completed'},
      "A draft can't be finished. Open registration, or delete it.",
    );
  });

  test('refuses to complete a league with a scheduled game', async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await league.postGame('Ants', 'Bees');
    await expectEditRefused(
      admin,
      league,
      {status: 'completed'},
      "The season can't finish with 1 game still to score or cancel.",
    );
  });

  test.each([
    ['completed', 'A tournament finishes when its final has a result.'],
    ['registration', "Registration can't reopen, because the bracket is already drawn."],
  ])('refuses status %s for a seeded tournament', async (status, message) => {
    await expectEditRefused(
      admin,
      await campus.createTournament(['Ants', 'Bees']),
      {status},
      message,
    );
  });

  test('refuses to reopen a tournament that has a champion', async () => {
    const tournament = await campus.createTournament(['Ants', 'Bees']);
    await campus.saveScore(await tournament.getGame('Final'), 2, 1);
    await expectEditRefused(
      admin,
      tournament,
      {status: 'active'},
      'This tournament has a champion. Reopen its final to continue it.',
    );
  });

  test('refuses a new type for a completed league', async () => {
    const league = await campus.createSeason([]);
    await setStatus(league, 'completed');
    await expectEditRefused(
      admin,
      league,
      {type: 'tournament'},
      "This league is finished, so it can't become a tournament.",
    );
  });

  test('reopens a completed league', async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await setStatus(league, 'completed');

    expect((await setStatus(league, 'active')).status).toBe('active');
  });

  test('refuses to reopen a league whose teams now share a player', async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await setStatus(league, 'completed');
    const {displayName} = await league.teams.Bees.addMember(league.teams.Ants.captain);

    await expectEditRefused(
      admin,
      league,
      {status: 'active'},
      `${league.name} can't reopen while ${displayName} plays for Ants and Bees. Keep them on one roster, then try again.`,
    );
  });
});

describe('deletion', () => {
  test('deletes a league that has no teams or games', async () => {
    const league = await campus.createLeague([], {divisions: [{name: 'East'}]});
    await admin.post(`/leagues/${league.id}/announcements`, {title: 'Hello', body: 'Welcome.'});

    expect((await requestDeletion(league)).status).toBe(204);
    expect((await admin.request('GET', `/leagues/${league.id}`)).status).toBe(404);
  });

  test('keeps a team that was forming for the deleted league', async () => {
    const league = await campus.createLeague();
    const team = await campus.createTeam('Ants', {leagueId: league.id});

    await admin.delete(`/leagues/${league.id}`);

    expect((await team.captain.get(`/teams/${team.id}`)).name).toBe('Ants');
  });

  test('refuses a league that has a team', async () => {
    const league = await campus.createLeague(['Ants']);

    expect(await requestDeletion(league)).toEqual({
      status: 409,
      body: {message: `${league.name} has 1 team to reject or withdraw before it can be deleted.`},
    });
  });

  test('refuses a league that has a game', async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await league.postGame('Ants', 'Bees');

    expect((await requestDeletion(league)).body.message).toBe(
      `${league.name} has games, so it can't be deleted.`,
    );
  });
});

describe('console', () => {
  async function createSeasonWithEmptiedTeam() {
    const league = await campus.createSeason(['Ants', 'Bees']);
    const game = await league.postGame('Bees', 'Ants');
    await server.db
      .updateTable('teams')
      .set({deletedAt: new Date()})
      .where('id', '=', league.teams.Ants.id)
      .execute();
    return {league, game};
  }

  test('counts the pending registrations of each league', async () => {
    const league = await campus.createLeague(['Ants']);
    const team = await campus.createTeam('Bees');
    await team.captain.post('/registrations', {leagueId: league.id, teamId: team.id});

    expect(await getTasks(league)).toMatchObject({pendingTeamCount: 1, emptiedTeams: []});
  });

  test('lists an emptied team that has a game left', async () => {
    const {league} = await createSeasonWithEmptiedTeam();

    expect((await getTasks(league)).emptiedTeams).toEqual([
      {id: league.teams.Ants.id, name: 'Ants'},
    ]);
  });

  test('omits an emptied team whose games all have results', async () => {
    const {league, game} = await createSeasonWithEmptiedTeam();
    await campus.saveScore(game, 1, 0);

    expect((await getTasks(league)).emptiedTeams).toEqual([]);
  });

  test("counts a league's games by state", async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await league.playGame('Ants', 'Bees', 1, 0);
    await league.postGame('Bees', 'Ants');

    expect(await admin.get(`/leagues/${league.id}/progress`)).toMatchObject({
      approvedTeamCount: 2,
      gameCount: 2,
      remainingGameCount: 1,
      cancelledGameCount: 0,
    });
  });

  test('counts the bracket games that have no start time', async () => {
    const tournament = await campus.createTournament(['Ants', 'Bees', 'Cats']);

    expect((await admin.get(`/leagues/${tournament.id}/progress`)).untimedGameCount).toBe(2);
  });

  test("lists a league's playoffs for a player", async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    const path = `/leagues/${league.id}/playoffs`;
    const {Ants, Bees} = league.teams;
    const {id} = await admin.post(path, {name: 'Cup', teamIds: [Ants.id, Bees.id]});

    expect(await Ants.captain.get(path)).toMatchObject([{id, parentLeagueId: league.id}]);
  });

  test.each([
    ['GET', '/leagues/tasks'],
    ['GET', '/leagues/:id/progress'],
    ['PATCH', '/leagues/:id'],
    ['DELETE', '/leagues/:id'],
  ])('forbids %s %s to a player', async (method, path) => {
    const league = await campus.createLeague();
    const player = await campus.createUser();

    expect((await player.request(method, path.replace(':id', league.id))).status).toBe(403);
  });
});

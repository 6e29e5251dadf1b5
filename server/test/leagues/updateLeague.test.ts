import {describe, expect, test} from 'vitest';
import {createCampus, getDay} from '../support/campus';
import {startTestServer} from '../support/testServer';
import {createSeasonWithStat, expectEditRefused} from './leagueRequests';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;

const patchLeague = (league, fields) => admin.patch(`/leagues/${league.id}`, fields);

test.each([{}, {name: 'Night League'}, {sport: 'Tennis', type: 'tournament', gameMinutes: 45}])(
  'changes only the fields of %j',
  async fields => {
    const league = await campus.createLeague();
    const stored = await admin.get(`/leagues/${league.id}`);

    const {rosterMin, rosterMax, maxTeams, name, season, status} = stored;
    expect(await patchLeague(league, fields)).toMatchObject({
      rosterMin,
      rosterMax,
      maxTeams,
      name,
      season,
      status,
      ...fields,
    });
  },
);

test('recomputes the standings with new point values', async () => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  await league.playGame('Ants', 'Bees', 1, 0);

  await patchLeague(league, {pointsWin: 3});

  expect((await league.getStandings())[0].pts).toBe(3);
});

test.each([
  [{regOpens: getDay(4)}, "Registration can't close before it opens."],
  [{rosterMin: 21}, "The roster maximum can't be below the minimum."],
  [{type: 'tournament'}, 'A tournament holds at most 128 teams.'],
  [{name: ' '}, 'Enter a name.'],
  [{maxTeams: null}, 'Enter a team limit.'],
])('validates %j together with the stored fields', async (fields, message) => {
  const league = await campus.createLeague([], {maxTeams: 200});

  expect(await admin.request('PATCH', `/leagues/${league.id}`, fields)).toEqual({
    status: 400,
    body: {message},
  });
});

test.each(['PATCH', 'DELETE'])("answers 404 to %s by another school's admin", async method => {
  const league = await campus.createLeague();
  const otherCampus = await createCampus(server);

  expect((await otherCampus.admin.request(method, `/leagues/${league.id}`, {})).status).toBe(404);
});

describe('limits', () => {
  test('refuses a team limit below the approved count', async () => {
    const league = await campus.createLeague(['Ants', 'Bees', 'Cats']);
    await expectEditRefused(
      admin,
      league,
      {maxTeams: 2},
      "3 teams are already approved, so the team limit can't be 2.",
    );
  });

  test('refuses a roster maximum below an approved roster', async () => {
    const league = await campus.createLeague(['Ants'], {teamSize: 3});
    await expectEditRefused(
      admin,
      league,
      {rosterMax: 2},
      "Ants has 3 players, so the roster maximum can't be 2.",
    );
  });

  test('refuses a roster maximum below a forming roster', async () => {
    const league = await campus.createLeague();
    await campus.createTeam('Bees', {size: 2, leagueId: league.id});
    await expectEditRefused(
      admin,
      league,
      {rosterMax: 1},
      "Bees has 2 players, so the roster maximum can't be 1.",
    );
  });

  test('refuses a roster minimum above an approved roster', async () => {
    const league = await campus.createLeague(['Ants']);
    await expectEditRefused(
      admin,
      league,
      {rosterMin: 2},
      "Ants has 1 player, so the roster minimum can't be 2.",
    );
  });

  test('accepts limits that the teams meet exactly', async () => {
    const league = await campus.createLeague(['Ants', 'Bees'], {teamSize: 2});
    const limits = {rosterMin: 2, rosterMax: 2, maxTeams: 2};

    expect(await patchLeague(league, limits)).toMatchObject(limits);
  });
});

describe('games', () => {
  test('refuses a new type once there are games', async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await league.postGame('Ants', 'Bees');
    await expectEditRefused(
      admin,
      league,
      {type: 'tournament'},
      "This league already has games, so it can't become a tournament.",
    );
  });

  test('refuses a new sport once there are stat lines', async () => {
    const {league} = await createSeasonWithStat(campus, 'Soccer', 'goals');
    await expectEditRefused(
      admin,
      league,
      {sport: 'Tennis'},
      "The sport can't change, because player stats are already recorded.",
    );
  });

  test("refuses a game length that overlaps another league's game at the venue", async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    const otherLeague = await campus.createSeason(['Cats', 'Dogs']);
    await league.postGame('Ants', 'Bees', {startsAt: `${getDay(40)}T18:00:00Z`});
    await otherLeague.postGame('Cats', 'Dogs', {startsAt: `${getDay(40)}T19:00:00Z`});

    await expectEditRefused(
      admin,
      league,
      {gameMinutes: 61},
      'Games of 61 minutes would overlap at Field 1. Move them further apart first.',
    );
  });

  test('accepts a game length that ends as the next game starts', async () => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    await league.postGame('Ants', 'Bees', {startsAt: `${getDay(41)}T18:00:00Z`});
    await league.postGame('Bees', 'Ants', {startsAt: `${getDay(41)}T19:30:00Z`});

    expect((await patchLeague(league, {gameMinutes: 90})).gameMinutes).toBe(90);
  });
});

describe('divisions', () => {
  async function createLeagueWithDivisions() {
    const league = await campus.createLeague(['Ants'], {
      divisions: [{name: 'East'}, {name: 'West'}],
    });
    const [east, west] = (await admin.get(`/leagues/${league.id}`)).divisions;
    await server.db
      .updateTable('registrations')
      .set({divisionId: east.id})
      .where('leagueId', '=', league.id)
      .execute();
    return {league, east, west};
  }

  test('renames, adds and removes divisions in one request', async () => {
    const {league, east} = await createLeagueWithDivisions();
    const divisions = [{id: east.id, name: 'North'}, {name: 'South'}];

    expect((await patchLeague(league, {divisions})).divisions).toMatchObject(divisions);
  });

  test('keeps the divisions when the request omits them', async () => {
    const {league, east, west} = await createLeagueWithDivisions();

    expect((await patchLeague(league, {name: 'Renamed'})).divisions).toEqual([east, west]);
  });

  test('refuses to remove a division that has teams', async () => {
    const {league, west} = await createLeagueWithDivisions();
    await expectEditRefused(
      admin,
      league,
      {divisions: [west]},
      "East can't be removed while it has 1 team.",
    );
  });

  test("answers 404 for another league's division", async () => {
    const {west} = await createLeagueWithDivisions();
    const league = await campus.createLeague();

    expect(
      (await admin.request('PATCH', `/leagues/${league.id}`, {divisions: [west]})).status,
    ).toBe(404);
  });
});

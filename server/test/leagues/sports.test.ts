import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';
import {createSeasonWithStat} from './leagueRequests';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;

const buildSport = fields => ({
  name: 'Cricket',
  icon: 'whistle',
  statKeys: ['goals', 'saves'],
  ...fields,
});
const createSport = name => admin.post('/sports', buildSport({name}));
const listSportNames = async user => (await user.get('/sports')).map(sport => sport.name);

test('adds a sport to its own school only', async () => {
  const otherCampus = await createCampus(server);
  await createSport('Broomball');

  expect(await listSportNames(admin)).toContain('Broomball');
  expect(await listSportNames(otherCampus.admin)).not.toContain('Broomball');
});

test.each([
  [{name: ' SÓCCER '}, 409, 'Your school already has Soccer.'],
  [{statKeys: ['runs', 'Runs ']}, 400, 'The same stat is listed twice.'],
  [{statKeys: [' ']}, 400, 'Name this stat, or remove it.'],
  [{statKeys: ['x'.repeat(31)]}, 400, 'A stat name can have at most 30 characters.'],
  [{statKeys: range(13).map(String)}, 400, 'A sport can track at most 12 stats.'],
])('refuses to add %j', async (fields, status, message) => {
  expect(await admin.request('POST', '/sports', buildSport(fields))).toEqual({
    status,
    body: {message},
  });
});

test('refuses a sport beyond the limit of 100', async () => {
  const {admin: otherAdmin, schoolId} = await createCampus(server);
  const {length: sportCount} = await otherAdmin.get('/sports');
  await server.db
    .insertInto('sports')
    .values(range(sportCount, 100).map(index => buildSport({name: `Sport ${index}`, schoolId})))
    .execute();

  expect((await otherAdmin.request('POST', '/sports', buildSport())).body.message).toBe(
    'A school can have at most 100 sports.',
  );
});

test("shows an edit in the sport's leagues", async () => {
  const sport = await createSport('Floor hockey');
  const league = await campus.createLeague([], {sport: sport.name});

  await admin.patch(`/sports/${sport.id}`, {
    name: 'Floorball',
    icon: 'hockey',
    statKeys: ['goals'],
  });

  expect(await admin.get(`/leagues/${league.id}`)).toMatchObject({
    sport: 'Floorball',
    sportIcon: 'hockey',
    statKeys: ['goals'],
  });
});

test("refuses to rename a sport to another's name", async () => {
  const sport = await createSport('Futsal');

  expect((await admin.request('PATCH', `/sports/${sport.id}`, {name: 'soccer'})).status).toBe(409);
});

test('refuses to remove a stat key that has stat lines', async () => {
  const sport = await createSport('Handball');
  await createSeasonWithStat(campus, sport.name, 'goals');

  expect(await admin.request('PATCH', `/sports/${sport.id}`, {statKeys: ['saves']})).toEqual({
    status: 409,
    body: {message: `"goals" is already recorded in games, so it can't be removed or renamed.`},
  });
});

test('removes a stat key that only another sport has recorded', async () => {
  const sport = await createSport('Lacrosse');
  await createSeasonWithStat(campus, 'Soccer', 'goals');

  expect((await admin.patch(`/sports/${sport.id}`, {statKeys: []})).statKeys).toEqual([]);
});

test('keeps the stat lines of a key whose case changes', async () => {
  const sport = await createSport('Water polo');
  const {game} = await createSeasonWithStat(campus, sport.name, 'goals');

  await admin.patch(`/sports/${sport.id}`, {statKeys: ['Goals']});

  const {players} = await admin.get(`/games/${game.id}/box-score`);
  expect(players.map(player => player.stats)).toContainEqual({Goals: 2});
});

test('deletes an unused sport', async () => {
  const sport = await createSport('Kickball');

  await admin.delete(`/sports/${sport.id}`);

  expect(await listSportNames(admin)).not.toContain('Kickball');
});

test('refuses to delete the sport of a draft league', async () => {
  const sport = await createSport('Pickleball');
  await campus.createLeague([], {sport: sport.name, status: 'draft'});

  expect(await admin.request('DELETE', `/sports/${sport.id}`)).toEqual({
    status: 409,
    body: {message: "Pickleball is played in 1 league, so it can't be deleted."},
  });
});

test.each(['PATCH', 'DELETE'])("answers 404 to %s by another school's admin", async method => {
  const [sport] = await admin.get('/sports');
  const otherCampus = await createCampus(server);

  expect((await otherCampus.admin.request(method, `/sports/${sport.id}`, {})).status).toBe(404);
});

test('forbids a player to add a sport', async () => {
  const player = await campus.createUser();

  expect((await player.request('POST', '/sports', buildSport())).status).toBe(403);
});

import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const player = await campus.createUser();

const REQUIRED_FIELDS = {
  name: 'Co-Rec Soccer',
  sport: 'Soccer',
  type: 'league',
  regOpens: '2027-08-20',
  regCloses: '2027-09-05',
  rosterMin: 5,
  rosterMax: 12,
  maxTeams: 8,
};
const requestLeague = (fields = {}, user = campus.admin) =>
  user.request('POST', '/leagues', {...REQUIRED_FIELDS, ...fields});
const listLeagueIds = async user => (await user.get('/leagues')).map(league => league.id);

test('applies defaults to the optional fields', async () => {
  expect((await requestLeague()).body).toMatchObject({
    ...REQUIRED_FIELDS,
    status: 'draft',
    season: 'Fall 2027',
    pointsWin: 2,
    pointsTie: 1,
    pointsLoss: 0,
    gameMinutes: 60,
    divisions: [],
  });
});

test('lists an open league for its own school only', async () => {
  const otherCampus = await createCampus(server);
  const {body: league} = await requestLeague({status: 'registration'});

  expect(await listLeagueIds(player)).toContain(league.id);
  expect(await listLeagueIds(otherCampus.admin)).toEqual([]);
});

test('lists a draft for admins only', async () => {
  const {body: league} = await requestLeague();

  expect(await listLeagueIds(campus.admin)).toContain(league.id);
  expect(await listLeagueIds(player)).not.toContain(league.id);
});

test('forbids a player to create a league', async () => {
  expect((await requestLeague({}, player)).status).toBe(403);
});

test('matches the sport regardless of case, accents and spacing', async () => {
  await campus.admin.post('/sports', {name: 'Épée relay', icon: 'whistle', statKeys: []});

  expect((await requestLeague({sport: ' EPÉE  relay '})).body.sport).toBe('Épée relay');
});

test('reuses the spelling of an existing season', async () => {
  await requestLeague({season: 'Winter Term'});

  expect((await requestLeague({season: 'winter  TERM'})).body.season).toBe('Winter Term');
});

test('stores the divisions', async () => {
  const {body: league} = await requestLeague({divisions: [{name: 'West'}, {name: 'East'}]});

  expect(league.divisions.map(division => division.name)).toEqual(['East', 'West']);
});

test.each([
  [{regCloses: '2027-08-19'}, 400, "Registration can't close before it opens."],
  [{rosterMax: 4}, 400, "The roster maximum can't be below the minimum."],
  [{type: 'tournament', maxTeams: 129}, 400, 'A tournament holds at most 128 teams.'],
  [{maxTeams: 257}, 400, 'Team limit must be a whole number from 2 to 256.'],
  [{pointsTie: 3}, 400, "A win can't be worth less than a tie."],
  [{pointsLoss: 2}, 400, "A tie can't be worth less than a loss."],
  [{name: '   '}, 400, 'Enter a name.'],
  [{rosterMin: 'five'}, 400, 'Roster minimum must be a whole number from 1 to 100.'],
  [{divisions: [{name: 'East'}, {name: ' east'}]}, 400, 'The same division is listed twice.'],
  [{divisions: [null]}, 400, 'Each division must have a name.'],
  [{divisions: ['East']}, 400, 'Each division must have a name.'],
  [{sport: 'Curling'}, 409, "Add Curling to your school's sports first."],
  [{status: 'completed'}, 409, "A new league can't start out as finished."],
  [
    {type: 'tournament', divisions: [{name: 'East'}]},
    409,
    "A tournament is one bracket, so it can't have divisions.",
  ],
])('refuses %j and creates nothing', async (fields, status, message) => {
  const expectedIds = await listLeagueIds(campus.admin);

  expect(await requestLeague(fields)).toEqual({status, body: {message}});
  expect(await listLeagueIds(campus.admin)).toHaveLength(expectedIds.length);
});

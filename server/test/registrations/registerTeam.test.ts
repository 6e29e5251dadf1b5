import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {createCampus, getDay} from '../support/campus';
import {buildRefusal, registerTeam} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const team = await campus.createTeam('Owls', {size: 4});

test('a registration starts as pending', async () => {
  const league = await campus.createLeague([], {rosterMin: 4, rosterMax: 4});
  const {body} = await registerTeam(team, league);
  expect(body).toMatchObject({leagueId: league.id, teamId: team.id, status: 'pending'});
});

test('a player cannot register the team', async () => {
  const body = {leagueId: (await campus.createLeague()).id, teamId: team.id};
  expect((await team.members[1].request('POST', '/registrations', body)).status).toBe(403);
});

test('a roster below rosterMin is refused with the required size', async () => {
  expect(await registerTeam(team, await campus.createLeague([], {rosterMin: 5}))).toEqual(
    buildRefusal('The roster needs 5 players and has 4. Add 1 more.'),
  );
});

test('a roster above rosterMax is refused', async () => {
  const league = await campus.createLeague([], {rosterMax: 3});
  expect(await registerTeam(team, league)).toEqual(
    buildRefusal(`${league.name} allows 3 players a team, and Owls has 4.`),
  );
});

test('a league with maxTeams approved teams is full', async () => {
  const league = await campus.createLeague(['Ants', 'Bees'], {maxTeams: 2});
  expect(await registerTeam(team, league)).toEqual(buildRefusal('League full.'));
});

test('registration before regOpens is refused with the opening day', async () => {
  const league = await campus.createLeague([], {regOpens: getDay(1)});
  expect(await registerTeam(team, league)).toEqual(
    buildRefusal(`Registration for ${league.name} opens ${moment(getDay(1)).format('MMMM D')}.`),
  );
});

test('registration after regCloses is refused', async () => {
  const league = await campus.createLeague([], {regCloses: getDay(-1)});
  expect(await registerTeam(team, league)).toEqual(
    buildRefusal(`Registration for ${league.name} is closed.`),
  );
});

test('registration in an active league is refused', async () => {
  expect((await registerTeam(team, await campus.createSeason(['Ants', 'Bees']))).status).toBe(409);
});

test('a draft league is not found', async () => {
  expect((await registerTeam(team, await campus.createLeague([], {status: 'draft'}))).status).toBe(
    404,
  );
});

// At any instant, the date in at least one of these zones differs from the UTC date.
test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a one-day window is open on that day in %s',
  async timeZone => {
    const zonedCampus = await createCampus(server, {timeZone});
    const today = moment.tz(timeZone).format('YYYY-MM-DD');
    const league = await zonedCampus.createLeague([], {regOpens: today, regCloses: today});
    expect((await registerTeam(await zonedCampus.createTeam('Ants'), league)).status).toBe(200);
  },
);

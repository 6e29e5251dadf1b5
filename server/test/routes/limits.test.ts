import {randomUUID} from 'node:crypto';
import {LIMITS} from '@pinnie/contract/limits';
import {countBy, range} from 'es-toolkit';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {createApiClient} from '../support/apiClient';
import {createCampus} from '../support/campus';
import {buildRefusal, sendRequest} from '../support/teamActions';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const {admin} = campus;

async function countStatuses(requestCount, sendOne) {
  const statuses = [];
  for (const index of range(requestCount)) {
    statuses.push((await sendOne(index)).status);
  }
  return countBy(statuses, status => status);
}

test('a request over 256 KB is refused with the limit', async () => {
  const response = await admin.request('POST', '/teams', {name: 'x'.repeat(256 * 1024)});
  expect(response).toEqual({status: 413, body: {message: 'A request can be at most 256 KB.'}});
});

test.each([
  ['plus signs', '+'.repeat(250_000)],
  ['combining marks', `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`],
])('an email that fills a request with %s is refused', async (_description, email) => {
  const {body} = await admin.request('POST', '/auth/start', {email});
  expect(body.message).toBe('Email can have at most 254 characters.');
});

test('a bracket of 129 teams is refused with the limit', async () => {
  const {id} = await campus.createLeague([], {type: 'tournament'});
  const teamIds = range(129).map(() => randomUUID());

  const response = await admin.request('POST', `/leagues/${id}/bracket`, {teamIds});

  expect(response).toEqual({status: 400, body: {message: 'A bracket holds at most 128 teams.'}});
});

test('a team in no league refuses a 101st player', async () => {
  const team = await campus.createTeam('Ants');
  await sql`
    with player as (
      insert into users (email) select serial || '@example.edu' from generate_series(1, 99) serial
      returning id
    )
    insert into team_members (team_id, user_id, role) select ${team.id}, id, 'player' from player
  `.execute(server.db);

  expect(await sendRequest(await campus.createUser(), team)).toEqual(
    buildRefusal('Ants is full: its roster can have 100 players.'),
  );
});

test('1,000 sign-ins from one IP address pass', async () => {
  const client = createApiClient(server.origin);
  const statusCounts = await countStatuses(1000, index =>
    client.request('POST', '/auth/session', {email: `s${index}@${campus.domain}`, code: 'wrong'}),
  );
  expect(statusCounts).toEqual({401: 1000});
});

test("a player's new teams are rate-limited", async () => {
  const player = await campus.createUser();
  const statusCounts = await countStatuses(LIMITS.newTeamsPerHour + 1, () =>
    player.request('POST', '/teams', {name: 'Ants'}),
  );
  expect(statusCounts).toEqual({200: LIMITS.newTeamsPerHour, 429: 1});
});

test("an admin's new teams are not rate-limited", async () => {
  const statusCounts = await countStatuses(LIMITS.newTeamsPerHour + 1, () =>
    admin.request('POST', '/teams', {name: 'Ants'}),
  );
  expect(statusCounts).toEqual({200: LIMITS.newTeamsPerHour + 1});
});

test("a captain's team edits are rate-limited", async () => {
  const {id, captain} = await campus.createTeam('Ants');
  const statusCounts = await countStatuses(LIMITS.teamWritesPerMinute + 1, index =>
    captain.request('PATCH', `/teams/${id}`, {name: `Ants ${index}`}),
  );
  expect(statusCounts).toEqual({200: LIMITS.teamWritesPerMinute, 429: 1});
});

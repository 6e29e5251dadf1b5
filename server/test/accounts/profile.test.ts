import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createSession} from '../../src/accounts/sessions';
import {addSchool} from '../../src/schools/addSchool';
import {createApiClient} from '../support/apiClient';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const otherCampus = await createCampus(server);
const sameDomainSchool = await addSchool(server.db, {
  name: 'Downtown Campus',
  domains: [campus.domain],
  timeZone: 'UTC',
  adminEmail: `downtown@${campus.domain}`,
});

async function createUserWithoutSchool() {
  const {id} = await server.db
    .insertInto('users')
    .values({email: `${randomUUID()}@${campus.domain}`})
    .returning('id')
    .executeTakeFirstOrThrow();
  return createApiClient(server.origin, await createSession(server.db, id));
}

test('a new user is offered only the schools of their domain', async () => {
  const user = await createUserWithoutSchool();

  expect(await user.get('/schools')).toMatchObject([
    {name: 'Downtown Campus'},
    {name: campus.schoolName},
  ]);
});

test('a new user reads no school data before picking a school', async () => {
  const user = await createUserWithoutSchool();

  expect((await user.request('GET', '/users?search=rec')).status).toBe(403);
});

test('a school of another domain cannot be picked', async () => {
  const user = await createUserWithoutSchool();

  expect((await user.request('PATCH', '/me', {schoolId: otherCampus.schoolId})).status).toBe(404);
});

test('a user without a school can delete their account', async () => {
  const user = await createUserWithoutSchool();

  await user.delete('/me');

  expect((await user.request('GET', '/me')).status).toBe(401);
});

test('a picked school cannot be changed', async () => {
  const user = await campus.createUser();

  expect((await user.request('PATCH', '/me', {schoolId: sameDomainSchool.schoolId})).status).toBe(
    409,
  );
});

test('PATCH /me ignores isAdmin, email and photoUrl', async () => {
  const user = await campus.createUser();

  const updated = await user.patch('/me', {isAdmin: true, email: 'a@example.org', photoUrl: '/a'});

  expect(updated).toMatchObject({isAdmin: false, email: user.email, photoUrl: null});
});

test.each(['', '   ', '\u200b', 'x'.repeat(41), null])(
  'the name %j is refused',
  async displayName => {
    const user = await campus.createUser();

    expect((await user.request('PATCH', '/me', {displayName})).status).toBe(400);
  },
);

test('concurrent preference changes are merged', async () => {
  const user = await campus.createUser();

  await Promise.all([
    user.patch('/me', {notifyPrefs: {moved: false}}),
    user.patch('/me', {notifyPrefs: {email: false}}),
  ]);

  expect((await user.get('/me')).notifyPrefs).toEqual({
    posted: true,
    moved: false,
    scored: true,
    announcements: true,
    email: false,
  });
});

test("a new name refreshes teammates' rosters", async () => {
  const {members} = await campus.createTeam('Ants', {size: 2});
  const connection = await members[0].openSocket();

  await members[1].patch('/me', {displayName: 'New Name'});

  await expect
    .poll(() => connection.listFrames({type: 'changed'}))
    .toContainEqual({type: 'changed', resources: [{type: 'Team'}]});
});

test("the current season is an active league's before one in registration", async () => {
  const {admin, createLeague, createSeason} = await createCampus(server);
  await createSeason([], {season: 'Spring 2030'});
  await createLeague([], {season: 'Summer 2030', regCloses: '2099-01-01'});

  expect((await admin.get('/me')).currentSeason).toBe('Spring 2030');
});

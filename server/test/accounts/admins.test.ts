import {expect, test} from 'vitest';
import {listAdmins} from '../../src/schools/adminRole';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

test('an appointed admin has admin access with their existing token', async () => {
  const {admin, createUser} = await createCampus(server);
  const player = await createUser('Ada Byron');

  await admin.put(`/admins/${player.id}`);

  expect(await player.get('/admins')).toMatchObject([{email: player.email}, {email: admin.email}]);
});

test('a removed admin loses admin access', async () => {
  const {admin, createUser} = await createCampus(server);
  const secondAdmin = await createUser('Ada Byron', {isAdmin: true});

  await admin.delete(`/admins/${secondAdmin.id}`);

  expect((await secondAdmin.request('GET', '/admins')).status).toBe(403);
});

test("a role change tells the user's open app to refetch", async () => {
  const {admin, createUser} = await createCampus(server);
  const player = await createUser();
  const connection = await player.openSocket();

  await admin.put(`/admins/${player.id}`);

  await expect
    .poll(() => connection.listFrames({type: 'changed'}))
    .toContainEqual({
      type: 'changed',
      resources: expect.arrayContaining([{type: 'Me'}, {type: 'LeagueList'}]),
    });
});

test('a player cannot appoint themselves', async () => {
  const player = await (await createCampus(server)).createUser();

  expect((await player.request('PUT', `/admins/${player.id}`)).status).toBe(403);
});

test('an admin cannot remove themselves', async () => {
  const {admin} = await createCampus(server);

  expect((await admin.request('DELETE', `/admins/${admin.id}`)).status).toBe(409);
});

test.each(['PUT', 'DELETE'])("%s answers 404 for another school's user", async method => {
  const {admin} = await createCampus(server);
  const otherCampus = await createCampus(server);

  expect((await admin.request(method, `/admins/${otherCampus.admin.id}`)).status).toBe(404);
});

test.each([
  ['remove each other', (admin, other) => admin.request('DELETE', `/admins/${other.id}`)],
  ['delete their accounts', admin => admin.request('DELETE', '/me')],
])(
  'one admin remains when two concurrently %s',
  {repeats: 5},
  async (_description, sendRequest) => {
    const {admin, createUser, schoolId} = await createCampus(server);
    const secondAdmin = await createUser('Ada Byron', {isAdmin: true});

    await Promise.all([sendRequest(admin, secondAdmin), sendRequest(secondAdmin, admin)]);

    expect(await listAdmins(server.db, schoolId)).toHaveLength(1);
  },
);

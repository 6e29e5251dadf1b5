import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {purgeExpiredCredentials} from '../../src/accounts/sessionCleanup';
import {createSession} from '../../src/accounts/sessions';
import {addSecondsToNow} from '../../src/db/expressions';
import {createApiClient} from '../support/apiClient';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

/** Maps a token to a callback that runs between its check and the socket's registration. */
const upgradeCallbacks = new Map();

const server = await startTestServer({
  instanceCount: 2,
  beforeListen: instance =>
    instance.addHook('preHandler', async request => {
      await upgradeCallbacks.get(request.query.token)?.();
    }),
});
const {db} = server;
const campus = await createCampus(server);

const expectClosed = ({socket}) => expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);

const deleteSessionsWithoutEvent = user =>
  db.deleteFrom('sessions').where('userId', '=', user.id).execute();

const listSessions = user =>
  db.selectFrom('sessions').selectAll().where('userId', '=', user.id).execute();

async function createIdleUser(idleDays) {
  const user = await campus.createUser();
  await db
    .updateTable('sessions')
    .set({lastUsedAt: addSecondsToNow(-idleDays * 86_400)})
    .where('userId', '=', user.id)
    .execute();
  return user;
}

test('a token is not stored in plain text', async () => {
  const user = await campus.createUser();

  expect(JSON.stringify(await listSessions(user))).not.toContain(user.token);
});

test.each([
  [89, 200],
  [91, 401],
])('a token that was unused for %i days answers %i', async (idleDays, expectedStatus) => {
  const user = await createIdleUser(idleDays);

  expect((await user.request('GET', '/me')).status).toBe(expectedStatus);
});

test('the purge deletes only expired sessions', async () => {
  const expiredUser = await createIdleUser(91);
  const activeUser = await createIdleUser(89);

  await purgeExpiredCredentials(db);

  expect(await listSessions(expiredUser)).toHaveLength(0);
  expect(await listSessions(activeUser)).toHaveLength(1);
});

test('signing out invalidates the token', async () => {
  const user = await campus.createUser();

  await user.delete('/auth/session');

  expect((await user.request('GET', '/me')).status).toBe(401);
});

test("signing out closes the session's socket on another server instance", async () => {
  const user = await campus.createUser();
  const connection = await createApiClient(server.origins[1], user.token).openSocket();

  await user.delete('/auth/session');

  await expectClosed(connection);
});

test("signing out leaves the user's other device connected", async () => {
  const user = await campus.createUser();
  const otherDevice = createApiClient(server.origin, await createSession(db, user.id));
  const otherConnection = await otherDevice.openSocket();
  const connection = await user.openSocket();

  await user.delete('/auth/session');
  await expectClosed(connection);
  otherConnection.send({type: 'ping'});

  expect(await otherConnection.waitForFrame({type: 'pong'})).toEqual({type: 'pong'});
});

test('a socket closes when its session ends between the token check and registration', async () => {
  const user = await campus.createUser();
  upgradeCallbacks.set(user.token, () => deleteSessionsWithoutEvent(user));

  await expectClosed(await user.openSocket());
});

test('a socket closes when its session ends while the event listener is reconnecting', async () => {
  const user = await campus.createUser();
  const connection = await user.openSocket();
  await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and query = 'listen pinnie_events'
  `.execute(db);

  await user.delete('/auth/session');

  await expectClosed(connection);
});

import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {acquireLock} from '../../src/db/expressions';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';

// Twice the size of the connection pool.
const WRITE_COUNT = 20;

let authorizedCount = 0;
const server = await startTestServer({
  beforeListen: instance =>
    instance.addHook('preHandler', async () => {
      authorizedCount += 1;
    }),
});
const campus = await createCampus(server);

/** Holds the school lock in `trx`, and resolves once `writeCount` writes of `user` wait for it. */
async function startBlockedWrites(user, writeCount) {
  const trx = await server.db.startTransaction().execute();
  await acquireLock(trx, `school:${campus.schoolId}`);
  authorizedCount = 0;
  const responses = Promise.all(
    range(writeCount).map(() => user.request('POST', '/teams', {name: 'Ants'})),
  );
  await waitUntil('the writes to start', () => authorizedCount === writeCount);
  return {trx, responses};
}

test("a score is saved while many writes wait for the school's lock", async () => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Ants', 'Bees');
  const {trx, responses} = await startBlockedWrites(campus.admin, WRITE_COUNT);

  const {status} = await campus.requestScore(game, 5, 3);
  await trx.commit().execute();
  await responses;

  expect(status).toBe(200);
});

test('a write whose account is deleted while it waits is refused', async () => {
  const user = await campus.createUser();
  const {trx, responses} = await startBlockedWrites(user, 1);

  await trx.deleteFrom('users').where('id', '=', user.id).execute();
  await trx.commit().execute();

  expect(await responses).toMatchObject([{status: 409}]);
});

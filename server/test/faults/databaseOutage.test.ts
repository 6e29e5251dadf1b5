import {afterAll, expect, test} from 'vitest';
import {runMaintenanceQuery} from '../../tools/localDatabase';
import {createCampus} from '../support/campus';
import {startProductionStack} from '../support/productionStack';

const stack = await startProductionStack();
afterAll(stack.stop);

const {admin, createSeason, saveScore} = await createCampus(stack);

/** Drops every connection to the database, and refuses new ones while `operation` runs. */
async function runDuringOutage(operation = async () => undefined) {
  const {databaseName} = stack;
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [databaseName],
  );
  return operation().finally(() =>
    runMaintenanceQuery(`alter database ${databaseName} allow_connections true`),
  );
}

test('requests are answered with 503 during an outage', async () => {
  const responses = await runDuringOutage(() =>
    Promise.all([admin.request('GET', '/health'), admin.request('GET', '/leagues')]),
  );
  expect(responses).toMatchObject([{status: 503}, {status: 503}]);
});

test('a socket stays open through an outage, and then receives resync', async () => {
  const socket = await admin.openSocket();
  await runDuringOutage();
  expect(await socket.waitForFrame({type: 'resync'})).toEqual({type: 'resync'});
});

test('scores are saved and pushed again after an outage', async () => {
  const league = await createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Ants', 'Bees');
  const socket = await league.teams.Ants.captain.openSocket();
  const countResyncs = async () => socket.listFrames({type: 'resync'}).length;
  const resyncCount = await runDuringOutage(countResyncs);
  await expect.poll(countResyncs).toBeGreaterThan(resyncCount);

  await saveScore(game, 5, 3);

  expect((await socket.waitForFrame({kind: 'scored'})).text).toBe('Final: Ants 5–3 Bees');
});

import {once} from 'node:events';
import {sql} from 'kysely';
import {afterAll, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startProductionStack} from '../support/productionStack';
import {waitUntil} from '../support/waitUntil';

const stack = await startProductionStack();
afterAll(stack.stop);

async function isQueryBlocked() {
  const {rows} = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'
  `.execute(stack.db);
  return rows.length > 0;
}

test('SIGTERM closes sockets, finishes the save in progress and exits with 0', async () => {
  const {admin, createSeason, saveScore} = await createCampus(stack);
  const league = await createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Ants', 'Bees');
  const {socket} = await admin.openSocket();

  // Holding the league's lock keeps the save in progress until shutdown has begun.
  const lock = await stack.db.startTransaction().execute();
  await lock.selectFrom('leagues').select('id').forNoKeyUpdate().execute();
  const save = saveScore(game, 5, 3);
  await waitUntil('the save to block', isQueryBlocked);
  const exitCode = stack.server.stop('SIGTERM');
  await once(socket, 'close');
  await lock.rollback().execute();

  expect((await save).status).toBe('final');
  expect(await exitCode).toBe(0);
});

import {expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';
import {addMinutes, createIsolatedSeason, START_TIME} from './support';

const server = await startTestServer();

const DAY = '2030-03-05';
const MOVE = {action: 'move', newDay: '2030-03-12'};

/** Games at 7:00 PM and 11:30 PM on `DAY`, and one at midnight that belongs to the next day. */
async function createGameDay() {
  const {admin, campus, league} = await createIsolatedSeason(server);
  const evening = await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  const late = await league.postGame('Ants', 'Cats', {startsAt: addMinutes(270), venue: 'Gym'});
  await league.postGame('Bees', 'Dogs', {startsAt: addMinutes(300)});
  const rainOutDay = fields =>
    admin.post('/rain-day', {day: DAY, action: 'cancel', reason: 'Lightning', ...fields});
  return {admin, campus, league, evening, late, rainOutDay};
}

test("the affected games are those of the school's day", async () => {
  const {admin, evening, late} = await createGameDay();
  expect(await admin.get(`/rain-day?day=${DAY}`)).toEqual([evening, late]);
});

test('cancelled games enter the make-up list with the reason', async () => {
  const {admin, evening, late, rainOutDay} = await createGameDay();
  await rainOutDay();
  expect(await admin.get('/games/makeups')).toMatchObject([
    {id: evening.id, changeReason: 'Lightning'},
    {id: late.id, changeReason: 'Lightning'},
  ]);
});

test('cancelling ignores a new day', async () => {
  const {rainOutDay} = await createGameDay();
  const [game] = await rainOutDay({newDay: MOVE.newDay});
  expect(game).toMatchObject({status: 'cancelled', startsAt: START_TIME});
});

test('a venue limits the change to its games', async () => {
  const {evening, rainOutDay} = await createGameDay();
  expect(await rainOutDay({venue: 'field1'})).toMatchObject([{id: evening.id}]);
});

test('moved games keep their clock times across daylight saving', async () => {
  const {rainOutDay} = await createGameDay();
  expect((await rainOutDay(MOVE)).map(game => game.startsAt)).toEqual([
    '2030-03-12T23:00:00.000Z',
    '2030-03-13T03:30:00.000Z',
  ]);
});

test('a game that has begun is left alone', async () => {
  const {campus, evening, late, rainOutDay} = await createGameDay();
  await campus.saveScore(evening, 1, 0, {final: false});
  expect(await rainOutDay()).toMatchObject([{id: late.id}]);
});

test('a clash on the new day moves nothing until it is confirmed', async () => {
  const {league, rainOutDay} = await createGameDay();
  await league.postGame('Cats', 'Dogs', {startsAt: '2030-03-12T23:00:00Z'});

  await expect(rainOutDay(MOVE)).rejects.toThrow(/409.*Cats vs Dogs/);
  expect(await rainOutDay({...MOVE, allowClash: true})).toHaveLength(2);
});

test('a player gets one batch, even after a retry', async () => {
  const {league, rainOutDay} = await createGameDay();
  await rainOutDay();
  await rainOutDay();

  const notifications = await league.teams.Ants.captain.listNotifications('moved');
  const expected = {
    batchId: notifications[0].batchId,
    batchSummary: 'Games on Tue Mar 5 are cancelled (Lightning)',
  };
  expect(notifications).toMatchObject([expected, expected]);
});

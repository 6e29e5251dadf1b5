import {expect, test} from 'vitest';
import {startTestServer} from '../support/testServer';
import {
  addMinutes,
  createIsolatedSeason,
  listNotificationTexts,
  START_TIME,
  updateRegistrations,
} from './support';

const server = await startTestServer();

async function createGame() {
  const {admin, campus, league} = await createIsolatedSeason(server);
  const game = await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  return {
    campus,
    league,
    game,
    updateGame: body => admin.patch(`/games/${game.id}`, body),
    listMovedTexts: () => listNotificationTexts(league.teams.Bees, 'moved'),
  };
}

test('a new time and venue make one notification that gives both', async () => {
  const {league, updateGame} = await createGame();
  await updateGame({startsAt: addMinutes(30), venue: 'Gym', reason: 'Wet field'});
  expect(await league.teams.Bees.captain.listNotifications('moved')).toMatchObject([
    {text: 'Moved: Ants vs Bees at Gym (Wet field)', startsAt: addMinutes(30)},
  ]);
});

test('a move records its time and reason, and keeps the version', async () => {
  const {game, updateGame} = await createGame();
  expect(await updateGame({venue: 'Gym', reason: 'Wet field'})).toMatchObject({
    movedAt: expect.any(String),
    changeReason: 'Wet field',
    version: game.version,
  });
});

test('sending what is stored changes nothing and notifies nobody', async () => {
  const {game, updateGame, listMovedTexts} = await createGame();
  const body = {startsAt: '2030-03-05T19:00:00-05:00', venue: 'field 1', status: 'scheduled'};
  expect(await updateGame(body)).toEqual(game);
  expect(await listMovedTexts()).toEqual([]);
});

test('a move into a booked slot is refused until it is confirmed', async () => {
  const {league, updateGame, listMovedTexts} = await createGame();
  const {startsAt} = await league.postGame('Cats', 'Dogs', {startsAt: addMinutes(120)});

  await expect(updateGame({startsAt})).rejects.toThrow(/409.*Cats vs Dogs/);
  expect(await listMovedTexts()).toEqual([]);
  expect(await updateGame({startsAt, allowClash: true})).toMatchObject({startsAt});
});

test('a cancellation goes out once as "moved"', async () => {
  const {updateGame, listMovedTexts} = await createGame();
  await updateGame({status: 'cancelled'});
  await updateGame({status: 'cancelled'});
  expect(await listMovedTexts()).toEqual(['Ants vs Bees is cancelled']);
});

test('each change of status increases the version', async () => {
  const {game, updateGame} = await createGame();
  expect((await updateGame({status: 'cancelled'})).version).toBe(game.version + 1);
  expect((await updateGame({status: 'scheduled'})).version).toBe(game.version + 2);
});

test.each([
  {final: true, expected: /has a result\. Reopen it/},
  {final: false, expected: /has a running score\. Reopen it/},
])('a scored game cannot be cancelled (final: $final)', async ({final, expected}) => {
  const {campus, game, updateGame} = await createGame();
  await campus.saveScore(game, 2, 1, {final});
  await expect(updateGame({status: 'cancelled'})).rejects.toThrow(expected);
});

test('moving a played game keeps its result and the time of entry', async () => {
  const {campus, game, updateGame} = await createGame();
  const {updatedAt} = await campus.saveScore(game, 2, 1);
  expect(await updateGame({venue: 'Gym'})).toMatchObject({
    status: 'final',
    homeScore: 2,
    updatedAt,
  });
});

test('a cancelled game waits in the make-up list until it gets a new time', async () => {
  const {campus, game, updateGame, listMovedTexts} = await createGame();
  await updateGame({status: 'cancelled'});
  expect(await campus.admin.get('/games/makeups')).toMatchObject([{id: game.id}]);

  await updateGame({startsAt: addMinutes(600)});
  expect(await campus.admin.get('/games/makeups')).toEqual([]);
  expect(await listMovedTexts()).toContain('Rescheduled: Ants vs Bees at Field 1');
});

test('a cancelled game cannot return to a slot that was given away', async () => {
  const {league, updateGame} = await createGame();
  await updateGame({status: 'cancelled'});
  await league.postGame('Cats', 'Dogs', {startsAt: START_TIME});
  await expect(updateGame({status: 'scheduled'})).rejects.toThrow(/409.*Cats vs Dogs/);
});

test("a withdrawn team's cancelled game gets no make-up", async () => {
  const {campus, league, updateGame} = await createGame();
  await updateGame({status: 'cancelled'});
  await updateRegistrations(server, [league.teams.Ants], {status: 'withdrawn'});

  expect(await campus.admin.get('/games/makeups')).toEqual([]);
  await expect(updateGame({status: 'scheduled'})).rejects.toThrow(/409: Ants withdrew/);
});

test.each([{status: 'final'}, {venue: '  '}, {venue: null}, {startsAt: '2030-02-30T19:00:00Z'}])(
  'rejects the malformed body %j',
  async body => {
    const {updateGame} = await createGame();
    await expect(updateGame(body)).rejects.toThrow(/returned 400/);
  },
);

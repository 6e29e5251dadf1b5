import {sql} from 'kysely';
import {afterEach, expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {expireEmailDelay} from '../support/expireEmailDelay';
import {startTestServer} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';

const server = await startTestServer();
const {db, smtp} = server;
const {createSeason, saveScore} = await createCampus(server);

afterEach(() => smtp.setReplyCode(250));

/** Runs the email job on everything that is pending, and waits for it to finish. */
async function runEmailJob() {
  await expireEmailDelay(db);
  await waitUntil('the email job', async () => {
    const {rows} = await sql`select from graphile_worker.jobs where run_at <= now()`.execute(db);
    return rows.length === 0;
  });
}

async function createGame(gameFields = {}) {
  const league = await createSeason(['Ants', 'Bees']);
  return {
    league,
    player: league.teams.Ants.captain,
    game: await league.postGame('Ants', 'Bees', gameFields),
  };
}

test('"scored" reaches the sockets of both teams', async () => {
  const {league, game} = await createGame();
  const sockets = await Promise.all(
    Object.values(league.teams).map(team => team.captain.openSocket()),
  );
  await saveScore(game, 5, 3);
  const expectedFrame = {text: 'Final: Ants 5–3 Bees', gameId: game.id, startsAt: game.startsAt};
  expect(
    await Promise.all(sockets.map(socket => socket.waitForFrame({kind: 'scored'}))),
  ).toMatchObject([expectedFrame, expectedFrame]);
});

test('a player whose preference is off gets no "scored"', async () => {
  const {player, game} = await createGame();
  await player.patch('/me', {notifyPrefs: {scored: false}});
  await saveScore(game, 5, 3);
  expect(await player.listNotifications('scored')).toEqual([]);
});

test("a game event stays within the game's school", async () => {
  const {player, game} = await createGame();
  const outsiderSocket = await (await createCampus(server)).admin.openSocket();
  const playerSocket = await player.openSocket();
  await saveScore(game, 5, 3);
  await playerSocket.waitForFrame({kind: 'scored'});
  expect(outsiderSocket.listFrames({type: 'game'})).toEqual([]);
});

test('an email job is scheduled for when the notification becomes due', async () => {
  const {player} = await createGame();
  const findJob = sql`
    select from graphile_worker.jobs, notification_recipients
    where task_identifier = 'emailNotifications' and user_id = ${player.id} and run_at >= email_due_at
  `;
  await expect.poll(async () => (await findJob.execute(db)).rows.length).toBeGreaterThan(0);
});

test('unacknowledged notifications go out in one email, once', async () => {
  const {player, game} = await createGame();
  await saveScore(game, 5, 3);
  await runEmailJob();
  await runEmailJob();
  expect(smtp.listMails(player.email)).toMatchObject([
    {
      subject: '2 updates from Pinnie',
      text: expect.stringMatching(/New game: Ants vs Bees.*Final: Ants 5–3 Bees/s),
    },
  ]);
});

test("an email gives the time in the school's zone, and names the zone", async () => {
  const {player} = await createGame({startsAt: '2030-07-02T23:30:00Z'});
  await runEmailJob();
  expect(smtp.listMails(player.email)[0].text).toContain(
    'Tuesday July 2, 7:30 PM EDT (America/New_York)',
  );
});

test('an acknowledged notification is not emailed', async () => {
  const {player} = await createGame();
  const [{id}] = await player.get('/notifications');
  const socket = await player.openSocket();
  socket.send({type: 'ack', id});
  socket.send({type: 'ping'});
  await socket.waitForFrame({type: 'pong'});
  await runEmailJob();
  expect(smtp.listMails(player.email)).toEqual([]);
});

test('a notification that was read in the inbox is not emailed', async () => {
  const {player} = await createGame();
  const [{id}] = await player.get('/notifications');
  await player.post('/notifications/read', {id});
  await runEmailJob();
  expect(smtp.listMails(player.email)).toEqual([]);
});

test('a player who turned emails off gets none', async () => {
  const {player} = await createGame();
  await player.patch('/me', {notifyPrefs: {email: false}});
  await runEmailJob();
  expect(smtp.listMails(player.email)).toEqual([]);
});

test('while the mail server fails, scores still save and the email goes later', async () => {
  const {player, game} = await createGame();
  smtp.setReplyCode(451);
  await saveScore(game, 5, 3);
  await runEmailJob();
  expect(smtp.listMails(player.email)).toEqual([]);

  smtp.setReplyCode(250);
  await runEmailJob();
  expect(smtp.listMails(player.email)[0].text).toContain('Final: Ants 5–3 Bees');
});

test('an address that the mail server rejects permanently is not retried', async () => {
  const {player} = await createGame();
  smtp.setReplyCode(550);
  await runEmailJob();
  smtp.setReplyCode(250);
  await runEmailJob();
  expect(smtp.listMails(player.email)).toEqual([]);
});

test('the inbox is read a page at a time, newest first', async () => {
  const {player, game} = await createGame();
  let current = game;
  for (let homeScore = 1; homeScore <= 50; homeScore++) {
    current = await saveScore(current, homeScore, 0);
  }
  const firstPage = await player.get('/notifications');
  expect(firstPage[0].text).toBe('Corrected: Ants 50–0 Bees');
  expect(await player.get(`/notifications?before=${firstPage.at(-1).id}`)).toMatchObject([
    {kind: 'posted'},
    {kind: 'team'},
  ]);
});

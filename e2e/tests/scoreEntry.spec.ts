import {getDay} from '../../server/test/support/campus';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {openScoreEntry, typeScore} from '../support/scoring';

async function createGame(campus, gameFields = {}) {
  const league = await campus.createSeason(['Ants', 'Bees']);
  return {league, game: await league.postGame('Bees', 'Ants', gameFields)};
}

/** An admin has typed 5–3 when a colleague saves 2–1. The admin then taps Save. */
async function provokeConflict(campus, openApp) {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);
  const colleaguePage = await openScoreEntry(
    openApp,
    await campus.createUser('Sam Lee', {isAdmin: true}),
    game,
    [2, 1],
  );
  await getButton(colleaguePage, 'Save final score').click();
  await expect(getText(colleaguePage, 'Saved the final score.')).toBeVisible();

  await getButton(page, 'Save final score').click();
  await expect(getText(page, 'Sam Lee already saved: Bees 2–1 Ants.')).toBeVisible();
  return {page, getHomeScore: async () => (await campus.admin.get(`/games/${game.id}`)).homeScore};
}

test('from To score, a final takes three taps besides the digits', async ({campus, openApp}) => {
  const {game} = await createGame(campus, {startsAt: `${getDay(-1)}T17:00:00Z`});
  const page = await openApp(campus.admin);

  await getButton(page, /Bees.*Ants/).tap();
  await expect(getInput(page, 'Bees score')).toBeFocused();
  await page.keyboard.type('5');
  await getInput(page, 'Ants score').tap();
  await page.keyboard.type('3');
  await getButton(page, 'Save final score').tap();

  await expect(getText(page, 'No game is waiting for a score.')).toBeVisible();
  expect(await campus.admin.get(`/games/${game.id}`)).toMatchObject({
    status: 'final',
    homeScore: 5,
    awayScore: 3,
  });
});

test('the admin sees what a score changes before saving it', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);

  await expect(getText(page, 'Bees move up to 1st')).toBeVisible();
  await expect(getText(page, 'Ants drop to 2nd')).toBeVisible();
  await expect(getText(page, '2 players will be notified')).toBeVisible();
});

test("in a conflict, the admin can replace the colleague's score", async ({campus, openApp}) => {
  const {page, getHomeScore} = await provokeConflict(campus, openApp);
  await getButton(page, 'Replace with mine').click();
  await expect.poll(getHomeScore).toBe(5);
});

test("in a conflict, the admin can keep the colleague's score", async ({campus, openApp}) => {
  const {page, getHomeScore} = await provokeConflict(campus, openApp);
  await getButton(page, 'Keep theirs').click();
  await expect(page.getByRole('heading', {name: 'To score'})).toBeVisible();
  expect(await getHomeScore()).toBe(2);
});

test('a retry after a lost reply counts and notifies once', async ({campus, openApp}) => {
  const {league, game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);
  await page.route('**/api/games/*/score', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await getButton(page, 'Save final score').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getInput(page, 'Bees score')).toHaveValue('5');
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Saved the final score.')).toBeVisible();
  expect(await campus.admin.get(`/games/${game.id}/history`)).toHaveLength(1);
  expect(await league.teams.Ants.captain.listNotifications('scored')).toHaveLength(1);
});

test('closing a half-entered score asks first', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, '']);

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getInput(page, 'Bees score')).toHaveValue('5');
});

test('a correction shows in the history on Game detail', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  await campus.saveScore(game, 5, 3);
  const page = await openApp(campus.admin, `/games/${game.id}`);

  await getButton(page, 'Correct result').click();
  await typeScore(page, game, 3, 5);
  await getButton(page, 'Save correction').click();

  await expect(getText(page, 'Corrected from final score 5–3 by Rec Sports')).toBeVisible();
});

test('reopening a game removes its score', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  await campus.saveScore(game, 5, 3);
  const page = await openApp(campus.admin, `/games/${game.id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Reopen game').click();
  await getButton(page.getByRole('dialog', {name: 'Reopen this game?'}), 'Reopen game').click();

  await expect(getText(page, 'Final score 5–3 removed by Rec Sports')).toBeVisible();
  await expect(getButton(page, 'Enter score')).toBeVisible();
});

test('player stats that an admin enters appear in the box score', async ({campus, openApp}) => {
  const {league, game} = await createGame(campus);
  const {captain} = league.teams.Bees;
  const playerPage = await openApp(captain, `/games/${game.id}`);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);

  await getButton(page, /^Player stats/).click();
  await getInput(page, `${captain.displayName} goals`).fill('4');
  await getButton(page, 'Save stats').click();
  await getButton(page, 'Save final score').click();

  await expect(
    getButton(playerPage, `${captain.displayName}, Goals 4, Assists 0, Saves 0`),
  ).toBeVisible();
});

test('a player who opens a score entry link is told that it is for admins', async ({
  campus,
  openApp,
}) => {
  const {league, game} = await createGame(campus);
  const page = await openApp(league.teams.Ants.captain, `/admin/games/${game.id}/score`);
  await expect(getText(page, 'This is for league admins')).toBeVisible();
});

import {getDay} from '../../server/test/support/campus';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {
  createGame,
  holdRequests,
  openScoreEntry,
  SCORE_URL_PATTERN,
  typeScore,
} from '../support/scoring';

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

test('Enter moves from the home score to the away score', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openApp(campus.admin, `/admin/games/${game.id}/score`);
  await getInput(page, 'Bees score').press('Enter');
  await expect(getInput(page, 'Ants score')).toBeFocused();
});

test('the admin sees what a score changes before saving it', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);

  await expect(getText(page, 'Bees move up to 1st')).toBeVisible();
  await expect(getText(page, 'Ants drop to 2nd')).toBeVisible();
  await expect(getText(page, '2 players will be notified')).toBeVisible();
});

test('the preview is marked as outdated while a newer one loads', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);
  const indicator = page.getByRole('progressbar', {name: 'Updating'});
  await expect(getText(page, 'Bees move up to 1st')).toBeVisible();
  const releaseRequests = await holdRequests(page, '**/score/preview');

  await typeScore(page, game, 5, 8);
  await expect(indicator).toBeVisible();

  releaseRequests();
  await expect(getText(page, 'Ants stay 1st')).toBeVisible();
  await expect(indicator).toBeHidden();
});

test('a double tap on Save sends one request', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  const releaseRequests = await holdRequests(page, SCORE_URL_PATTERN);

  await getButton(page, 'Save final score').dblclick();
  releaseRequests();

  await expect(getText(page, 'Saved the final score.')).toBeVisible();
  expect(requestUrls.filter(url => url.endsWith('/score'))).toHaveLength(1);
});

test('an unchanged result cannot be saved as a correction', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  await campus.saveScore(game, 5, 3);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);

  await expect(getText(page, 'This is the saved result.')).toBeVisible();
  await expect(getButton(page, 'Save correction')).toBeDisabled();
});

test("a forfeit's 0–1 is not offered as the final score", async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  await campus.admin.post(`/games/${game.id}/forfeit`, {teamIds: [game.homeTeamId]});
  const page = await openApp(campus.admin, `/admin/games/${game.id}/score`);

  await page.getByRole('radio', {name: 'Final'}).click();

  await expect(getInput(page, 'Ants score')).toHaveValue('');
});

test('a retry after a lost reply counts and notifies once', async ({campus, openApp}) => {
  const {league, game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);
  await page.route(SCORE_URL_PATTERN, route => route.fetch().then(() => route.abort()), {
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

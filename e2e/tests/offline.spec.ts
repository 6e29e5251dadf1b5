import {expect, test} from '../support/fixtures';
import {getButton, getInput, getTab, getText} from '../support/locators';
import {openAppWithNetwork} from '../support/network';
import {getStandingsRow, typeScore} from '../support/scoring';

const getOfflineLabel = page => getText(page, /^Offline – last updated \d\d:\d\d$/);
const getGameCard = page => getButton(page, /Ants.*Bees/);

async function openSchedule(campus, openApp) {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Ants', 'Bees');
  const {page, network} = await openAppWithNetwork(openApp, campus.admin, `/leagues/${league.id}`);
  await expect(getGameCard(page)).toBeVisible();
  return {league, game, page, network};
}

test('offline, the cached schedule is labelled and the score button is disabled', async ({
  campus,
  openApp,
}) => {
  const {page, network} = await openSchedule(campus, openApp);
  await network.disconnect();

  await page.reload();
  await expect(getOfflineLabel(page)).toBeVisible();
  await getGameCard(page).click();

  await expect(getButton(page, 'Enter score')).toBeDisabled();
});

test('a cold start with the API unreachable opens the cached standings', async ({
  campus,
  openApp,
}) => {
  const {game, page, network} = await openSchedule(campus, openApp);
  await campus.saveScore(game, 5, 3);
  await getTab(page, 'Standings').click();
  await expect(getStandingsRow(page, 'Ants')).toContainText('+2');
  await network.disconnect();

  await page.reload();

  await expect(getOfflineLabel(page)).toBeVisible();
  await expect(getStandingsRow(page, 'Ants')).toContainText('+2');
});

test('a cache from an earlier day shows its own time and date', async ({campus, openApp}) => {
  const {page, network} = await openSchedule(campus, openApp);
  await page.clock.setFixedTime('2031-03-04T14:05:00-05:00');
  await page.goto('/leagues');
  await expect(getButton(page, /In season/)).toBeVisible();
  await network.disconnect();

  await page.clock.setFixedTime('2031-03-06T09:00:00-05:00');
  await page.reload();

  await expect(getOfflineLabel(page)).toHaveText('Offline – last updated 14:05');
  await expect(getText(page, /^Tuesday March 4/)).toBeVisible();
});

test('a screen that was never viewed fails with Retry, and loads once the API is back', async ({
  campus,
  openApp,
}) => {
  const {page, network} = await openSchedule(campus, openApp);
  await network.disconnect();
  await getTab(page, 'Standings').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  network.reconnect();

  await expect(getStandingsRow(page, 'Ants')).toBeVisible();
  await expect(getOfflineLabel(page)).toBeHidden();
});

test('a score typed before an outage is kept, and is not sent without a tap', async ({
  campus,
  openApp,
}) => {
  const {game, page, network} = await openSchedule(campus, openApp);
  await getGameCard(page).click();
  await getButton(page, 'Enter score').click();
  await typeScore(page, game, 5, 3);

  await network.disconnect();
  await expect(getButton(page, 'Save final score')).toBeDisabled();
  network.reconnect();
  await expect(getButton(page, 'Save final score')).toBeEnabled();

  await expect(getInput(page, 'Ants score')).toHaveValue('5');
  expect((await campus.admin.get(`/games/${game.id}`)).status).toBe('scheduled');
});

test('a 404 does not mean offline', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/games/00000000-0000-4000-8000-000000000000');
  await expect(getText(page, "We couldn't find that game.")).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeHidden();
});

test('a screen seen before paints from the cache while its request is pending', async ({
  campus,
  openApp,
}) => {
  const {page} = await openSchedule(campus, openApp);
  await page.route('**/api/**', () => undefined);

  await page.reload();

  await expect(getGameCard(page)).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeHidden();
});

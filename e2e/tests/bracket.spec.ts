import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {openScoreEntry, saveFinalScore} from '../support/scoring';

const SEEDS = ['Ants', 'Bees', 'Cats', 'Dogs'];
const listSeeds = teamCount => Array.from({length: teamCount}, (_, index) => `Seed ${index + 1}`);

const getMatch = (page, label) => getButton(page, new RegExp(`^${label}: `));
const getWidth = async locator => (await locator.boundingBox()).width;

/** Spreads two fingers apart around the center of `locator`. */
async function pinchOut(page, locator) {
  const {x, y, width, height} = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const listTouchPoints = spread =>
    [-spread, spread].map((offset, id) => ({id, x: x + width / 2, y: y + height / 2 + offset}));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listTouchPoints(30),
  });
  for (let spread = 35; spread <= 110; spread += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listTouchPoints(spread),
    });
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}

async function openBracket(campus, openApp, teamNames) {
  const tournament = await campus.createTournament(teamNames);
  return {tournament, page: await openApp(await campus.createUser(), `/leagues/${tournament.id}`)};
}

test('a semifinal winner appears in the final, with no reload', async ({campus, openApp}) => {
  const {tournament, page} = await openBracket(campus, openApp, SEEDS);
  await expect(getMatch(page, 'Final')).toContainText('Winner of SF1');

  await saveFinalScore(openApp, campus.admin, await tournament.getGame('SF1'), [1, 2]);

  await expect(getMatch(page, 'Final')).toHaveAccessibleName(/Dogs vs Winner of SF2/);
});

test('a tie cannot be saved in a tournament', async ({campus, openApp}) => {
  const tournament = await campus.createTournament(SEEDS);
  const page = await openScoreEntry(openApp, campus.admin, await tournament.getGame('SF1'), [2, 2]);

  await expect(getText(page, "A tournament game can't end in a tie.")).toBeVisible();
  await expect(getButton(page, 'Save final score')).toBeDisabled();
});

test('a correction that changes a finalist asks, then resets the final', async ({
  campus,
  openApp,
}) => {
  const {tournament, page} = await openBracket(campus, openApp, SEEDS);
  for (const label of ['SF1', 'SF2', 'Final']) {
    await campus.saveScore(await tournament.getGame(label), 3, 0);
  }
  await expect(getButton(page, 'Champions: Ants')).toBeVisible();

  const adminPage = await openScoreEntry(
    openApp,
    campus.admin,
    await tournament.getGame('SF1'),
    [0, 3],
  );
  await expect(getText(adminPage, 'Final will be reset')).toBeVisible();
  await getButton(adminPage, 'Save correction').click();
  await getButton(adminPage, 'Reset and save').click();

  await expect(getMatch(page, 'Final')).toHaveAccessibleName(/Dogs vs Bees/);
  await expect(getButton(page, 'Champions: Ants')).toBeHidden();
});

test('a tap opens the right game after a pinch', async ({campus, openApp}) => {
  const {tournament, page} = await openBracket(campus, openApp, SEEDS);
  const match = getMatch(page, 'SF2');
  const initialWidth = await getWidth(match);

  await pinchOut(page, match);
  await expect.poll(() => getWidth(match)).toBeGreaterThan(initialWidth * 1.4);
  await match.tap();

  await expect(page).toHaveURL(`/games/${(await tournament.getGame('SF2')).id}`);
});

test('dragging a match pans the bracket without opening the game', async ({campus, openApp}) => {
  const {page} = await openBracket(campus, openApp, listSeeds(16));
  const match = getMatch(page, 'R16-4');
  const {x, y} = await match.boundingBox();

  await page.mouse.move(x + 40, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 40, y - 160, {steps: 10});
  await page.mouse.up();

  await expect.poll(async () => (await match.boundingBox()).y).toBeLessThan(y - 100);
  await expect(page).toHaveURL(/\/leagues\//);
});

test('the wheel pans the bracket', async ({campus, openApp}) => {
  const {page} = await openBracket(campus, openApp, listSeeds(16));
  await getMatch(page, 'R16-1').hover();
  await expect(getMatch(page, 'R16-8')).not.toBeInViewport();

  await page.mouse.wheel(0, 600);

  await expect(getMatch(page, 'R16-8')).toBeInViewport();
});

test('the round names stay in view while the bracket is panned down', async ({campus, openApp}) => {
  const {page} = await openBracket(campus, openApp, listSeeds(16));
  await getMatch(page, 'R16-1').hover();

  await page.mouse.wheel(0, 600);

  await expect(getMatch(page, 'R16-1')).not.toBeInViewport();
  await expect(getText(page, 'Round of 16')).toBeInViewport();
});

test('a phone opens on two whole rounds', async ({campus, openApp}) => {
  const tournament = await campus.createTournament(listSeeds(6));

  const page = await openApp(tournament.teams['Seed 1'].captain, `/leagues/${tournament.id}`);

  await expect(getMatch(page, 'QF2')).toBeInViewport({ratio: 0.99});
  await expect(getMatch(page, 'SF1')).toBeInViewport({ratio: 0.99});
});

test('Fit shows all of a 128-team bracket, and My team returns to its game', async ({
  campus,
  openApp,
}) => {
  const tournament = await campus.createTournament(listSeeds(128));
  const page = await openApp(tournament.teams['Seed 2'].captain, `/leagues/${tournament.id}`);

  await getButton(page, 'Fit the whole bracket').click();
  for (const label of ['R128-1', 'R128-64', 'Final']) {
    await expect(getMatch(page, label)).toBeInViewport();
  }

  await getButton(page, 'My team').click();
  await expect(getMatch(page, 'R128-1')).not.toBeInViewport();
  await expect(getMatch(page, 'R128-33')).toBeInViewport({ratio: 0.99});
});

test('the list view opens a game from the keyboard', async ({campus, openApp}) => {
  const {tournament, page} = await openBracket(campus, openApp, SEEDS);

  await getButton(page, 'Show as a list').press('Enter');
  await getButton(page, /Ants.*Dogs/).press('Enter');

  await expect(page).toHaveURL(`/games/${(await tournament.getGame('SF1')).id}`);
});

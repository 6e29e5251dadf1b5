import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {createGame, openScoreEntry, typeScore} from '../support/scoring';

/** An admin has typed 5–3 when a colleague saves 2–1. */
async function createConflict(campus, openApp) {
  const {game} = await createGame(campus);
  const page = await openScoreEntry(openApp, campus.admin, game, [5, 3]);
  const colleague = await campus.createUser('Sam Lee', {isAdmin: true});
  await colleague.post(`/games/${game.id}/score`, {homeScore: 2, awayScore: 1});
  return {page, getHomeScore: async () => (await campus.admin.get(`/games/${game.id}`)).homeScore};
}

/** An admin has typed a score for Ants vs Bees when a correction makes it Ants vs Cats. */
async function replaceFinalist(campus, openApp, options = {}) {
  const tournament = await campus.createTournament(['Ants', 'Bees', 'Cats']);
  const semifinal = await campus.saveScore(await tournament.getGame('SF2'), 1, 0);
  const final = await tournament.getGame('Final');
  const page = await openApp(campus.admin, `/admin/games/${final.id}/score`, options);
  await typeScore(page, final, 3, 5);
  await campus.saveScore(semifinal, 0, 1);
  return {page, tournament};
}

test("a colleague's score is shown before Save is tapped", async ({campus, openApp}) => {
  const {page} = await createConflict(campus, openApp);
  await expect(getText(page, 'Saved meanwhile: Bees 2–1 Ants.')).toBeVisible();
});

test("in a conflict, the admin can replace the colleague's score", async ({campus, openApp}) => {
  const {page, getHomeScore} = await createConflict(campus, openApp);
  await getButton(page, 'Save final score').click();
  await expect(getText(page, 'Sam Lee already saved: Bees 2–1 Ants.')).toBeVisible();
  await getButton(page, 'Replace with mine').click();
  await expect.poll(getHomeScore).toBe(5);
});

test("in a conflict, the admin can keep the colleague's score", async ({campus, openApp}) => {
  const {page, getHomeScore} = await createConflict(campus, openApp);
  await getButton(page, 'Save final score').click();
  await getButton(page, 'Keep theirs').click();
  await expect(page.getByRole('heading', {name: 'To score'})).toBeVisible();
  expect(await getHomeScore()).toBe(2);
});

test("a typed score is discarded when the game's teams change", async ({campus, openApp}) => {
  const {page} = await replaceFinalist(campus, openApp);

  await expect(getText(page, 'It is now Ants vs Cats')).toBeVisible();
  await getButton(page, 'Start again').click();

  await expect(getInput(page, 'Cats score')).toHaveValue('');
});

test('a device that missed a change of teams cannot save its score', async ({campus, openApp}) => {
  const {page, tournament} = await replaceFinalist(campus, openApp, {
    beforeLoad: newPage => newPage.routeWebSocket(/\/api\/ws/, () => undefined),
  });

  await getButton(page, 'Save final score').click();

  await expect(getText(page, 'It is now Ants vs Cats')).toBeVisible();
  await expect(getButton(page, 'Replace with mine')).toBeHidden();
  expect(await tournament.getGame('Final')).toMatchObject({status: 'scheduled'});
});

test('score entry for a game without both teams explains why', async ({campus, openApp}) => {
  const tournament = await campus.createTournament(['Ants', 'Bees', 'Cats']);
  const final = await tournament.getGame('Final');
  const page = await openApp(campus.admin, `/admin/games/${final.id}/score`);
  await expect(getText(page, "The teams aren't known yet")).toBeVisible();
});

test('score entry for a cancelled game opens once it is rescheduled', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  await campus.admin.patch(`/games/${game.id}`, {status: 'cancelled'});
  const page = await openApp(campus.admin, `/admin/games/${game.id}/score`);

  await getButton(page, 'Reschedule game').click();
  await expect(getInput(page, 'Venue')).toBeVisible();
  await getButton(page, 'Reschedule game').click();

  await expect(getInput(page, 'Bees score')).toBeVisible();
});

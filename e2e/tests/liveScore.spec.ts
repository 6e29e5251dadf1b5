import {clickDialogButton} from '../support/console';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {createGame, holdRequests, SCORE_URL_PATTERN} from '../support/scoring';

async function openLiveGame(campus, openApp) {
  const {game} = await createGame(campus);
  await campus.saveScore(game, 1, 0, {final: false});
  return openApp(campus.admin, `/games/${game.id}`);
}

test('a live score starts from 0–0', async ({campus, openApp}) => {
  const {game} = await createGame(campus);
  const page = await openApp(campus.admin, `/admin/games/${game.id}/score`);

  await page.getByRole('radio', {name: 'Live'}).click();
  await getButton(page, 'Increase Ants').click();
  await getButton(page, 'Save live score').click();

  await expect(getText(page, 'Everyone sees 0–1.')).toBeVisible();
});

test('score entry for a live game opens on Live', async ({campus, openApp}) => {
  const page = await openLiveGame(campus, openApp);
  await getButton(page, 'Update score').click();
  await expect(page.getByRole('radio', {name: 'Live'})).toBeChecked();
});

test('a point added during a save is kept for the next save', async ({campus, openApp}) => {
  const page = await openLiveGame(campus, openApp);
  await getButton(page, 'Update score').click();
  const releaseRequests = await holdRequests(page, SCORE_URL_PATTERN);

  await getButton(page, 'Increase Bees').click();
  await getButton(page, 'Save live score').click();
  await getButton(page, 'Increase Bees').click();
  releaseRequests();
  await expect(getButton(page, 'Save live score')).toHaveAttribute('aria-busy', 'false');
  await expect(getInput(page, 'Bees score')).toHaveValue('3');
  await getButton(page, 'Save live score').click();

  await expect(getText(page, 'Everyone sees 3–0.')).toBeVisible();
});

test('clearing a live score lets the game be cancelled', async ({campus, openApp}) => {
  const page = await openLiveGame(campus, openApp);

  await getButton(page, 'More actions').click();
  await clickDialogButton(page, 'Clear live score');
  await expect(getText(page, 'Clear the live score?')).toBeVisible();
  await clickDialogButton(page, 'Clear live score');
  await expect(getButton(page, 'Enter score')).toBeVisible();

  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Cancel game')).toBeVisible();
});

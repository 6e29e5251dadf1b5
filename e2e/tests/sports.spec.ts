import {clickDialogButton, createLeagueByForm} from '../support/console';
import {expect, test} from '../support/fixtures';
import {getButton, getInput} from '../support/locators';

test('a new sport can be chosen for a league, with its icon and stats', async ({
  campus,
  openApp,
}) => {
  const page = await openApp(campus.admin, '/admin');
  await getButton(page, 'Sports').click();
  await getButton(page, 'New sport').click();
  await getInput(page, 'Name').fill('Broomball');
  await page.getByRole('radio', {name: 'Hockey'}).click();
  await getButton(page, 'Add a stat').click();
  await getInput(page, 'Stat 1').fill('goals');
  await getButton(page, 'Add sport').click();
  await expect(getButton(page, /Broomball/)).toBeVisible();
  await getButton(page, 'Back').click();

  const leagueId = await createLeagueByForm(page, {name: 'Ice League', sport: 'Broomball'});

  expect(await campus.admin.get(`/leagues/${leagueId}`)).toMatchObject({
    sportIcon: 'hockey',
    statKeys: ['goals'],
  });
});

test('removing a stat updates the list of sports', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/admin/sports');
  await getButton(page, /^Soccer/).click();

  await getButton(page, 'Remove stat 2').click();
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, /^Soccer/)).toContainText('Goals, saves');
});

test('a repeated stat is reported below the list', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/admin/sports');
  await getButton(page, /^Soccer/).click();

  await getInput(page, 'Stat 2').fill(' Goals');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('alert').first()).toHaveText('The same stat is listed twice.');
});

test('an unused sport can be deleted', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/admin/sports');
  await getButton(page, /^Tennis/).click();

  await getButton(page, 'Delete sport').click();
  await clickDialogButton(page, 'Delete');

  await expect(getButton(page, /^Soccer/)).toBeVisible();
  await expect(getButton(page, /^Tennis/)).toHaveCount(0);
});

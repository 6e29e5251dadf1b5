import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {fillField, fillTuesdayPlan} from '../support/scheduling';

async function openGenerator({campus, openApp}) {
  const league = await campus.createLeague(['Ants', 'Bees', 'Cats', 'Dogs']);
  const page = await openApp(campus.admin, `/leagues/${league.id}?tab=schedule`);
  await getButton(page, 'Generate schedule').click();
  await fillTuesdayPlan(page);
  return {league, page};
}

test('a round robin is previewed by day, then published', async ({campus, openApp}) => {
  const {league, page} = await openGenerator({campus, openApp});

  await getButton(page, 'Preview schedule').click();
  await expect(getText(page, '6 games on 3 days')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Tuesday March 12'})).toBeVisible();
  expect(await league.listGames()).toEqual([]);

  await getButton(page, 'Publish 6 games').click();
  await expect(getButton(page, /6:00 PM.*Gym/).first()).toBeVisible();
  expect(await league.listGames()).toHaveLength(6);
});

test('a second tap on Preview schedule does not publish', async ({campus, openApp}) => {
  const {league, page} = await openGenerator({campus, openApp});
  await getButton(page, 'Preview schedule').click();
  await expect(getButton(page, 'Publish 6 games')).toBeVisible();

  await page.mouse.down();
  await page.mouse.up();

  await expect(getButton(page, 'Preview schedule')).toBeVisible();
  expect(await league.listGames()).toEqual([]);
});

test('a plan that does not fit says what to add, and can be changed', async ({campus, openApp}) => {
  const {page} = await openGenerator({campus, openApp});
  await fillField(page, 'Last day (optional)', '2030-03-12');

  await getButton(page, 'Preview schedule').click();
  await expect(getText(page, 'No room for 2 games. Add at least 2 more slots')).toBeVisible();
  await expect(getButton(page, /^Publish/)).toBeHidden();

  await getButton(page, 'Change the plan').click();
  await page.getByRole('checkbox', {name: 'Thu'}).click();
  await getButton(page, 'Preview schedule').click();
  await expect(getButton(page, 'Publish 6 games')).toBeVisible();
});

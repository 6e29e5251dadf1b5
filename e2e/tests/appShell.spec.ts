import {expect, test} from '../support/fixtures';
import {getButton, getInput, getTab} from '../support/locators';

const SMALL_PHONE = {viewport: {width: 320, height: 568}};
const DESKTOP = {viewport: {width: 1280, height: 800}, hasTouch: false};

test('in dark mode, the page is dark before the bundle runs', async ({openApp}) => {
  const page = await openApp(null, '/', {
    colorScheme: 'dark',
    beforeLoad: newPage => newPage.route('**/*.js', route => route.abort()),
  });

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(12, 21, 30)');
});

test('a retry toast leaves the sign-in button uncovered on a small phone', async ({openApp}) => {
  const page = await openApp(null, '/', SMALL_PHONE);
  await page.route('**/api/auth/start', route => route.abort());
  await getInput(page, 'School email').fill('maya@example.edu');
  await getButton(page, 'Continue with school account').click();
  await getButton(page, 'Retry').click({trial: true});

  const toast = await page.getByRole('alert').boundingBox();
  const input = await getInput(page, 'School email').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(input.y);
});

test('a deep link scrolls its league tab into view', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const page = await openApp(campus.admin, `/leagues/${league.id}?tab=announcements`, SMALL_PHONE);

  await expect(getTab(page, 'Announcements')).toBeInViewport({ratio: 1});
});

test('a deep link to a league selects Leagues in the side rail', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const page = await openApp(campus.admin, `/leagues/${league.id}`, DESKTOP);

  await expect(getTab(page, 'Leagues')).toHaveAttribute('aria-selected', 'true');
});

test('Space selects a tab', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/', DESKTOP);
  await getTab(page, 'Profile').press('Space');

  await expect(page).toHaveURL('/profile');
});

test('a scene whose bundle fails to load has a way back', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/schedule', {
    async beforeLoad(newPage) {
      await newPage.route('**/MyScheduleScene-*.js', route => route.abort());
      // React logs the error that the boundary catches.
      await newPage.removeAllListeners('console');
    },
  });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/');
});

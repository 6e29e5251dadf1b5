import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {chooseOption, fillField, START_TIME} from '../support/scheduling';
import {getBanner} from '../support/scoring';

test("a game that an admin moves reaches a player's device as a banner", async ({
  campus,
  openApp,
}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  const playerPage = await openApp(league.teams.Ants.captain, `/games/${game.id}`);
  const adminPage = await openApp(campus.admin, `/games/${game.id}`);

  await getButton(adminPage, 'More actions').click();
  await getText(adminPage, 'Move game').click();
  await fillField(adminPage, 'Start time', '20:30');
  await fillField(adminPage, 'Reason (optional)', 'Wet field');
  await getButton(adminPage, 'Move game').click();

  await expect(getBanner(playerPage, 'Moved: Ants vs Bees at Field 1 (Wet field)')).toContainText(
    '8:30 PM',
  );
  await expect(getText(playerPage, 'Tuesday March 5, 2030, 8:30 PM')).toBeVisible();
});

test('a clashing game is posted only after the admin confirms', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees', 'Cats', 'Dogs']);
  await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  const page = await openApp(campus.admin, `/admin/leagues/${league.id}/post-game`);

  await chooseOption(page, 'Home team', 'Cats');
  await chooseOption(page, 'Away team', 'Dogs');
  await fillField(page, 'Date', '2030-03-05');
  await fillField(page, 'Start time', '19:30');
  await page.getByRole('checkbox', {name: 'Field 1'}).click();
  await getButton(page, 'Post game').click();
  await expect(getText(page, 'Field 1 is already booked for Ants vs Bees')).toBeVisible();
  expect(await league.listGames()).toHaveLength(1);

  await getButton(page, 'Schedule anyway').click();
  await expect(getText(page, 'Posted the game.')).toBeVisible();
  expect(await league.listGames()).toHaveLength(2);
});

test('a rain day moves the games of one venue', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees', 'Cats', 'Dogs']);
  await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  await league.postGame('Cats', 'Dogs', {startsAt: START_TIME, venue: 'Gym'});
  const page = await openApp(campus.admin, '/admin/rain-day');

  await fillField(page, 'Day', '2030-03-05');
  await expect(getText(page, '2 games affected')).toBeVisible();
  await chooseOption(page, 'Venue', 'Field 1');
  await page.getByRole('radio', {name: 'Move'}).click();
  await fillField(page, 'New day', '2030-03-12');
  await fillField(page, 'Reason', 'Lightning');
  await getButton(page, 'Move 1 game').click();

  await expect(getText(page, 'Moved the games.')).toBeVisible();
  expect(await league.listGames()).toMatchObject([
    {venue: 'Gym', startsAt: START_TIME},
    {venue: 'Field 1', startsAt: '2030-03-12T23:00:00.000Z'},
  ]);
});

test('a rained-out game is rescheduled from the make-up list', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  const page = await openApp(campus.admin, '/admin/rain-day');
  await fillField(page, 'Day', '2030-03-05');
  await fillField(page, 'Reason', 'Lightning');
  await getButton(page, 'Cancel 1 game').click();
  await expect(getText(page, 'The games are in Make-ups.')).toBeVisible();

  await page.goto('/admin/make-ups');
  await getButton(page, /Lightning/).click();
  await fillField(page, 'Date', '2030-03-07');
  await getButton(page, 'Reschedule game').click();

  await expect(getText(page, 'Nothing to make up')).toBeVisible();
  expect(await league.listGames()).toMatchObject([
    {status: 'scheduled', startsAt: '2030-03-08T00:00:00.000Z'},
  ]);
});

test("a device in another time zone is shown the school's time", async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Ants', 'Bees', {startsAt: START_TIME});
  const page = await openApp(campus.admin, `/admin/games/${game.id}/move`, {
    timezoneId: 'Pacific/Auckland',
  });
  await expect(getText(page, 'On campus it is Tue Mar 5, 7:00 PM.')).toBeVisible();
});

test("a rain day starts on the school's date in any time zone", async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/admin/rain-day', {
    timezoneId: 'Pacific/Auckland',
    beforeLoad: newPage => newPage.clock.setSystemTime(START_TIME),
  });
  await expect(page.getByLabel('Day', {exact: true})).toHaveValue('2030-03-05');
});

for (const [timezoneId, expectedStart] of [
  ['America/Los_Angeles', '2030-03-08T03:30:00.000Z'],
  ['Pacific/Auckland', '2030-03-07T06:30:00.000Z'],
]) {
  test(`a 7:30 PM game shows on its own local day in ${timezoneId}`, async ({campus, openApp}) => {
    const league = await campus.createSeason(['Ants', 'Bees']);
    const game = await league.postGame('Ants', 'Bees');
    const page = await openApp(campus.admin, `/admin/games/${game.id}/move`, {timezoneId});
    await fillField(page, 'Date', '2030-03-07');
    await fillField(page, 'Start time', '19:30');
    await getButton(page, 'Move game').click();
    await expect(getText(page, 'Moved the game.')).toBeVisible();
    expect(await league.listGames()).toMatchObject([{startsAt: expectedStart}]);

    await page.goto(`/leagues/${league.id}`);
    await expect(page.getByRole('heading', {name: 'Thursday March 7'})).toBeVisible();
    await expect(getButton(page, /7:30 PM.*Ants/)).toBeVisible();
  });
}

import {createSeasonWithStats, saveStatLines} from '../../server/test/support/stats';
import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';

test('the Stats tab ranks leaders by total and per game', async ({campus, openApp}) => {
  const {league, striker, rival} = await createSeasonWithStats(campus);
  const page = await openApp(striker, `/leagues/${league.id}?tab=stats`);
  await expect(
    getButton(page, `1st, ${striker.displayName}, Ants, Games 2, Total 4`),
  ).toBeVisible();

  await page.getByRole('radio', {name: 'Per game'}).click();

  await expect(
    getButton(page, `1st, ${rival.displayName}, Bees, Games 1, Average 3.0`),
  ).toBeVisible();
  await expect(getButton(page, 'Ants, 2 games, Scored 3.0, Conceded 2.5')).toBeVisible();
});

test('an open Stats tab updates when a game and its box score are saved', async ({
  campus,
  openApp,
}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const {Ants} = league.teams;
  const page = await openApp(Ants.captain, `/leagues/${league.id}?tab=stats`);
  await expect(getText(page, 'No stats yet')).toBeVisible();

  const game = await league.playGame('Ants', 'Bees', 5, 3);
  await saveStatLines(campus.admin, game, [[Ants, Ants.captain, {goals: 5}]]);

  await expect(getButton(page, 'Ants, 1 game, Scored 5, Conceded 3')).toBeVisible();
  await expect(getButton(page, /^1st.*Total 5$/)).toBeVisible();
});

test("a leader's row opens their season line, without their email", async ({campus, openApp}) => {
  const {league, striker, rival} = await createSeasonWithStats(campus);
  const page = await openApp(rival, `/leagues/${league.id}?tab=stats`);

  await getButton(page, /^1st.*Total 4$/).click();

  await expect(page.getByRole('group', {name: 'Goals 4, 2.0 a game'})).toBeVisible();
  await expect(getText(page, striker.email)).toBeHidden();
});

test('Team detail shows the record and the scoring chart', async ({campus, openApp}) => {
  const {league, striker} = await createSeasonWithStats(campus);

  const page = await openApp(striker, `/teams/${league.teams.Ants.id}`);

  await expect(page.getByRole('img', {name: '50% of games won'})).toBeVisible();
  await expect(getText(page, '6 scored · 5 conceded')).toBeVisible();
  const chart = page.getByRole('img', {name: 'Scores by game: 5–3 against Bees, 1–2 against Bees'});
  await expect(chart.getByText(/^\d$/)).toHaveCount(4);
});

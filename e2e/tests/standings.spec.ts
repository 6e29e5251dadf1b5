import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {getBanner, getStandingsRow, saveFinalScore} from '../support/scoring';

test('a 5–3 final reaches a player as a banner and a new table, with no reload', async ({
  campus,
  openApp,
}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const game = await league.postGame('Bees', 'Ants');
  const page = await openApp(league.teams.Ants.captain, `/leagues/${league.id}?tab=standings`);
  await expect(getStandingsRow(page, 'Bees')).toHaveAccessibleName(/^2nd.*points 0$/);

  await saveFinalScore(openApp, campus.admin, game, [5, 3]);

  await expect(getBanner(page, 'Final: Bees 5–3 Ants')).toBeVisible();
  await expect(getStandingsRow(page, 'Bees')).toHaveAccessibleName(
    /^1st.*difference \+2, points 2$/,
  );
  await expect(getStandingsRow(page, 'Ants')).toHaveAccessibleName(
    /^2nd.*difference −2, points 0$/,
  );
});

test('a 20–0 final counts as +10 and −10', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  await saveFinalScore(openApp, campus.admin, await league.postGame('Ants', 'Bees'), [20, 0]);

  const page = await openApp(league.teams.Ants.captain, `/leagues/${league.id}?tab=standings`);

  await expect(getStandingsRow(page, 'Ants')).toContainText('+10');
  await expect(getStandingsRow(page, 'Bees')).toContainText('−10');
});

test('tapping a tie shows only the games among the tied teams', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees', 'Cats']);
  await league.playGame('Bees', 'Ants', 1, 0);
  await league.playGame('Ants', 'Cats', 9, 0);
  const page = await openApp(campus.admin, `/leagues/${league.id}?tab=standings`);

  await getButton(page, 'Ahead of Ants on head-to-head').click();

  await expect(getText(page, '2 teams on 2 points')).toBeVisible();
  await expect(getButton(page, /Final/)).toHaveAccessibleName(/Bees 1 Ants 0/);
});

test('the full table adds points for, points against and forfeits', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  await league.playGame('Ants', 'Bees', 20, 4);
  const page = await openApp(campus.admin, `/leagues/${league.id}?tab=standings`);

  await getButton(page, 'Full table').click();

  await expect(getStandingsRow(page, 'Ants')).toHaveAccessibleName(
    /scored 20, conceded 4, forfeits 0/,
  );
});

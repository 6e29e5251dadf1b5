import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {chooseOption, fillTuesdayPlan, START_TIME} from '../support/scheduling';

test('a bracket is seeded by hand, with its bye previewed', async ({campus, openApp}) => {
  const tournament = await campus.createLeague(['Ants', 'Bees', 'Cats'], {type: 'tournament'});
  const page = await openApp(campus.admin, `/admin/leagues/${tournament.id}/bracket`);

  await getButton(page, 'Move Bees up').click();
  await page.getByRole('radio', {name: 'Matchups'}).click();
  await expect(page.getByRole('group', {name: 'SF2'})).toHaveText(/Ants.*Cats/);
  await expect(getText(page, 'Bye to the next round')).toBeVisible();
  await getButton(page, 'Publish bracket').click();

  await expect(getButton(page, /Final.*Bees.*Winner of SF2/)).toBeVisible();
});

test('Shuffle reorders the seeds', async ({campus, openApp}) => {
  const tournament = await campus.createLeague(['Ants', 'Bees'], {type: 'tournament'});
  const page = await openApp(campus.admin, `/admin/leagues/${tournament.id}/bracket`);
  await expect(getButton(page, 'Ants, seed 1')).toBeVisible();
  await page.evaluate(() => {
    Math.random = () => 0;
  });

  await getButton(page, 'Shuffle').click();

  await expect(getButton(page, 'Bees, seed 1')).toBeVisible();
  await expect(getButton(page, 'Ants, seed 2')).toBeVisible();
});

test("a bracket's games get their times and venues in one step", async ({campus, openApp}) => {
  const tournament = await campus.createTournament(['Ants', 'Bees', 'Cats', 'Dogs']);
  const page = await openApp(campus.admin, `/admin/leagues/${tournament.id}/bracket`);

  await getButton(page, 'Set all times and venues').click();
  await fillTuesdayPlan(page);
  await getButton(page, 'Preview schedule').click();
  await getButton(page, 'Publish 3 games').click();

  await expect(page).toHaveURL(`/leagues/${tournament.id}?tab=bracket`);
  expect(await tournament.getGame('Final')).toMatchObject({
    startsAt: '2030-03-12T22:00:00.000Z',
    venue: 'Gym',
  });
});

test('seeding again warns that times are lost', async ({campus, openApp}) => {
  const tournament = await campus.createTournament(['Ants', 'Bees']);
  const final = await tournament.getGame('Final');
  await campus.admin.patch(`/games/${final.id}`, {startsAt: START_TIME});
  const page = await openApp(campus.admin, `/admin/leagues/${tournament.id}/bracket`);

  await getButton(page, 'Seed again').click();
  await getButton(page, 'Move Ants down').click();
  await getButton(page, 'Publish bracket').click();
  await expect(getText(page, '1 game will lose its time and venue')).toBeVisible();
  await getButton(page, 'Replace bracket').click();

  await expect(getButton(page, /Time to be set.*Bees.*Ants/)).toBeVisible();
});

test('playoffs take the top teams of the standings', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees', 'Cats']);
  await league.playGame('Cats', 'Ants', 5, 0);
  await league.playGame('Bees', 'Ants', 1, 0);
  await league.postGame('Bees', 'Cats');
  const page = await openApp(campus.admin, `/leagues/${league.id}`);

  await getButton(page, 'More actions').click();
  await getText(page, 'Create playoffs').click();
  await expect(getText(page, '1 game has no result yet')).toBeVisible();
  await chooseOption(page, 'Who qualifies', 'Top 2 teams');
  await getButton(page, 'Create playoffs').click();
  await expect(getButton(page, /Final.*Cats.*Bees/)).toBeVisible();

  await getButton(page, 'See the bracket').click();
  await expect(page.getByRole('heading', {name: `${league.name} Playoffs`})).toBeVisible();
});

test('seeding warns of a team that still waits for approval', async ({campus, openApp}) => {
  const tournament = await campus.createLeague(['Ants', 'Bees'], {type: 'tournament'});
  const team = await campus.createTeam('Cats');
  await team.captain.post('/registrations', {leagueId: tournament.id, teamId: team.id});
  const page = await openApp(campus.admin, `/admin/leagues/${tournament.id}/bracket`);
  await expect(getText(page, '1 team is waiting for approval')).toBeVisible();

  await getButton(page, 'Review').click();
  await getButton(page, 'Approve Cats').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Cats, seed 3')).toBeVisible();
});

test('playoffs that were created by mistake can be deleted', async ({campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const playoffs = await campus.admin.post(`/leagues/${league.id}/playoffs`, {
    name: 'Cup',
    teamIds: [league.teams.Ants.id, league.teams.Bees.id],
  });
  const page = await openApp(campus.admin, `/admin/leagues/${playoffs.id}`);

  await getButton(page, 'Delete playoffs').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Deleted Cup.')).toBeVisible();
  expect(await campus.admin.get(`/leagues/${league.id}/playoffs`)).toEqual([]);
});

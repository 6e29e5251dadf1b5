import {getDay} from '../../server/test/support/campus';
import {addRegistration, setRegistrationStatus} from '../../server/test/support/teamActions';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';

test('a team of 4 is blocked where the roster needs 5', async ({campus, openApp}) => {
  const league = await campus.createLeague([], {rosterMin: 5});
  const team = await campus.createTeam('Ants', {size: 4});
  const page = await openApp(team.captain, `/leagues/${league.id}`);

  await getButton(page, 'Register team').click();
  await getButton(page, 'Register').click();

  await expect(getText(page, 'The roster needs 5 players and has 4.')).toBeVisible();
  expect(await campus.admin.get(`/leagues/${league.id}/registrations`)).toEqual([]);
});

test('a third team reads "League full." when the league fills during registration', async ({
  campus,
  openApp,
}) => {
  const league = await campus.createLeague(['Ants'], {maxTeams: 2});
  const secondTeam = await addRegistration(await campus.createTeam('Bees'), league);
  const thirdTeam = await campus.createTeam('Cats');
  const page = await openApp(thirdTeam.captain, `/leagues/${league.id}`);
  await getButton(page, 'Register team').click();

  await setRegistrationStatus(campus.admin, secondTeam, 'approved');
  await getButton(page, 'Register').click();

  await expect(page.getByRole('alert').filter({hasText: 'League full.'})).toBeVisible();
});

for (const {fields, reason} of [
  {fields: {maxTeams: 2}, reason: 'League full.'},
  {fields: {regCloses: getDay(-1)}, reason: 'Registration is closed.'},
]) {
  test(`Register team is disabled with the reason "${reason}"`, async ({campus, openApp}) => {
    const league = await campus.createLeague(['Ants', 'Bees']);
    await campus.admin.patch(`/leagues/${league.id}`, fields);

    const page = await openApp(await campus.createUser(), `/leagues/${league.id}`);

    await expect(getText(page, reason)).toBeVisible();
    await expect(getButton(page, 'Register team')).toBeDisabled();
  });
}

test('registering returns to the league with the team pending', async ({campus, openApp}) => {
  const league = await campus.createLeague();
  const team = await campus.createTeam('Ants');
  const page = await openApp(team.captain, `/leagues/${league.id}`);

  await getButton(page, 'Register team').click();
  await getButton(page, 'Register').click();

  await expect(getText(page, 'Ants is waiting for approval.')).toBeVisible();
});

test('a new team registers from its page once it reaches the roster minimum', async ({
  campus,
  openApp,
}) => {
  const league = await campus.createLeague([], {rosterMin: 2});
  const captainPage = await openApp(await campus.createUser(), `/leagues/${league.id}/register`);
  await getInput(captainPage, 'Team name').fill('Night Owls');
  await getButton(captainPage, 'Create team').click();

  const playerPage = await openApp(await campus.createUser('Jo Park'), `/leagues/${league.id}`);
  await getButton(playerPage, /^Find a team/).click();
  await getButton(playerPage, 'Ask to join Night Owls').click();
  await getButton(captainPage, 'Accept request from Jo Park').click();
  await getButton(captainPage, 'Register team').click();

  await expect(getText(captainPage, 'A league admin will review the roster.')).toBeVisible();
});

test('a retry after a failed registration reuses the new team', async ({campus, openApp}) => {
  const league = await campus.createLeague();
  const captain = await campus.createUser();
  const page = await openApp(captain, `/leagues/${league.id}/register`);
  await page.route('**/api/registrations', route => route.abort(), {times: 1});
  await getInput(page, 'Team name').fill('Night Owls');
  await getButton(page, 'Register').click();

  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Night Owls is waiting for approval.')).toBeVisible();
  expect(await captain.get('/me/teams')).toHaveLength(1);
});

test('a captain withdraws a team without games', async ({campus, openApp}) => {
  const league = await campus.createLeague(['Ants']);
  const page = await openApp(league.teams.Ants.captain, `/teams/${league.teams.Ants.id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, `Withdraw from ${league.name}`).click();
  await getButton(page, 'Withdraw').click();

  await expect(getText(page, `${league.name} · Withdrawn`)).toBeVisible();
});

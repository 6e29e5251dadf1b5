import {leaveTeam} from '../../server/test/support/teamActions';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {openAppWithNetwork} from '../support/network';

test('a user creates a team from the Teams tab', async ({campus, openApp}) => {
  const page = await openApp(await campus.createUser(), '/teams');

  await getButton(page, 'New team').click();
  await getInput(page, 'Team name').fill('Night Owls');
  await getButton(page, 'Create team').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Night Owls 1 player · You're captain/)).toBeVisible();
});

test.describe('a captain', () => {
  let page;

  test.beforeEach(async ({campus, openApp}) => {
    const team = await campus.createTeam('Ants');
    await team.addMember(await campus.createUser('Jo Park'));
    page = await openApp(team.captain, `/teams/${team.id}`);
  });

  test('sets a jersey number', async () => {
    await getButton(page, 'Actions for Jo Park').click();
    await getButton(page, 'Set jersey number').click();
    await getInput(page, 'Jersey number').fill('0');
    await getButton(page, 'Save number').click();
    await expect(getButton(page, 'Jo Park #0')).toBeVisible();
  });

  test('promotes a member', async () => {
    await getButton(page, 'Actions for Jo Park').click();
    await getButton(page, 'Make captain').click();
    await expect(getButton(page, 'Jo Park Captain')).toBeVisible();
  });

  test('removes a member', async () => {
    await getButton(page, 'Actions for Jo Park').click();
    await getButton(page, 'Remove from team').click();
    await getButton(page, 'Remove').click();
    await expect(getText(page, '1 player')).toBeVisible();
  });

  test('leaves after reading who becomes captain', async () => {
    await getButton(page, 'More actions').click();
    await getButton(page, 'Leave team').click();
    await expect(getText(page, 'Jo Park will become captain.')).toBeVisible();
    await getButton(page, 'Leave').click();
    await expect(getText(page, "You're not on a team yet")).toBeVisible();
  });
});

test('switching to a completed league shows the roster at completion', async ({
  campus,
  openApp,
}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const team = league.teams.Ants;
  const formerMember = await team.addMember(await campus.createUser('Jo Park'));
  await campus.admin.patch(`/leagues/${league.id}`, {status: 'completed'});
  await leaveTeam(formerMember, team);
  await team.captain.patch(`/teams/${team.id}`, {leagueId: (await campus.createLeague()).id});
  const page = await openApp(campus.admin, `/teams/${team.id}`);
  await expect(getText(page, '1 of 20')).toBeVisible();

  await getButton(page, 'Switch league').click();
  await page.getByRole('radio', {name: league.name}).click();

  await expect(getButton(page, 'Jo Park')).toBeVisible();
});

test('offline, a team stays readable and Invite is disabled', async ({campus, openApp}) => {
  const team = await campus.createTeam('Ants');
  const {page, network} = await openAppWithNetwork(openApp, team.captain, `/teams/${team.id}`);
  await expect(getButton(page, 'Invite')).toBeEnabled();

  await network.disconnect();

  await expect(getButton(page, 'Invite')).toBeDisabled();
  await expect(getText(page, team.captain.displayName)).toBeVisible();
});

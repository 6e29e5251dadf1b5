import {addRegistration, leaveTeam} from '../../server/test/support/teamActions';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';

let league;
let pendingTeam;
let page;

const showApprovedTeams = () => page.getByRole('radio', {name: /^Approved/}).click();

test.beforeEach(async ({campus, openApp}) => {
  league = await campus.createLeague(['Ants', 'Bees']);
  pendingTeam = await addRegistration(await campus.createTeam('Cats'), league);
  page = await openApp(campus.admin, `/admin/leagues/${league.id}/registrations`);
  await expect(getText(page, pendingTeam.captain.displayName)).toBeVisible();
});

test('an admin approves a team', async () => {
  await getButton(page, 'Approve Cats').click();

  await expect(getText(page, 'Nothing to review')).toBeVisible();
  expect(await league.getStandings()).toHaveLength(3);
});

test('an approval with a roster conflict names the player', async ({campus}) => {
  await pendingTeam.addMember(
    await league.teams.Ants.addMember(await campus.createUser('Jo Park')),
  );

  await getButton(page, 'Approve Cats').click();

  await expect(
    getText(page, 'Registration rejected. Jo Park already plays for Ants.'),
  ).toBeVisible();
});

test('the captain reads the reason for a rejection', async ({openApp}) => {
  await getButton(page, 'Reject Cats').click();
  await getInput(page, 'Reason (optional)').fill('The fee is unpaid.');
  await getButton(page, 'Reject registration').click();

  const captainPage = await openApp(pendingTeam.captain, `/teams/${pendingTeam.id}`);

  await expect(getText(captainPage, /^The fee is unpaid\.$/)).toBeVisible();
});

test('an admin assigns a division', async ({campus}) => {
  await campus.admin.patch(`/leagues/${league.id}`, {divisions: [{name: 'East'}, {name: 'West'}]});

  await getButton(page, 'Division for Cats: None').click();
  await page.getByRole('radio', {name: 'West'}).click();

  await expect(getButton(page, 'Division for Cats: West')).toBeVisible();
});

test('an admin renames a team', async () => {
  await getButton(page, 'Actions for Cats').click();
  await getButton(page, 'Rename team').click();
  await getInput(page, 'Team name').fill('Wildcats');
  await getButton(page, 'Save team').click();

  await expect(getButton(page, 'Approve Wildcats')).toBeVisible();
});

test('an admin withdraws an emptied team and confirms its forfeits', async () => {
  await league.postGame('Ants', 'Bees');
  await leaveTeam(league.teams.Ants.captain, league.teams.Ants);

  await showApprovedTeams();
  await getButton(page, 'Withdraw Ants').click();
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw and forfeit').click();

  await expect(getText(page, 'Withdrew Ants.')).toBeVisible();
  expect(await league.listGames()).toMatchObject([{forfeitTeamId: league.teams.Ants.id}]);
});

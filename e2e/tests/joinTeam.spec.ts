import {FREE_AGENT_POST, getTeam} from '../../server/test/support/teamActions';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {completeWelcome, signInWithCode} from '../support/signIn';

test('a free agent who accepts an invite moves from the board to the roster', async ({
  campus,
  openApp,
}) => {
  const league = await campus.createLeague(['Ants']);
  const playerPage = await openApp(await campus.createUser('Jo Park'), `/leagues/${league.id}`);
  await getButton(playerPage, 'Post as free agent').click();
  await getInput(playerPage, 'Position').fill('Keeper');
  await getButton(playerPage, 'Post').click();
  const captainPage = await openApp(league.teams.Ants.captain, `/leagues/${league.id}/free-agents`);
  await getButton(captainPage, 'Invite Jo Park').click();

  await playerPage.goto('/');
  await getButton(playerPage, 'Accept invite from Ants').click();

  await expect(getText(captainPage, 'No free agents right now')).toBeVisible();
  await captainPage.goto(`/teams/${league.teams.Ants.id}`);
  await expect(getButton(captainPage, 'Jo Park')).toBeVisible();
});

test("a newcomer opens a closed team's link, signs in and joins its roster", async ({
  campus,
  openApp,
  stack,
}) => {
  const team = await campus.createTeam('Ants', {openToRequests: false});
  const captainPage = await openApp(team.captain, `/teams/${team.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(captainPage, 'Share team link').click();
  await expect(getText(captainPage, 'Copied the link.')).toBeVisible();

  const page = await openApp(
    null,
    await captainPage.evaluate(() => navigator.clipboard.readText()),
  );
  await signInWithCode(page, stack, `jo@${campus.domain}`);
  await completeWelcome(page, 'Jo Park');
  await getButton(page, 'Ask to join Ants').click();
  await getButton(captainPage, 'Accept request from Jo Park').click();
  await getButton(page, 'Open team').click();

  await expect(getButton(page, 'Jo Park')).toBeVisible();
});

test('a captain invites a schoolmate by name', async ({campus, openApp}) => {
  const team = await campus.createTeam('Ants');
  const invitee = await campus.createUser('Jo Park');
  const page = await openApp(team.captain, `/teams/${team.id}`);

  await getButton(page, 'Invite').click();
  await getInput(page, 'Search by name').fill('jo');
  await getButton(page, 'Invite Jo Park').click();

  await expect(getText(page, 'Sent the invite.')).toBeVisible();
  expect(await invitee.get('/me/join-requests')).toMatchObject([{teamName: 'Ants'}]);
});

test('a player cancels a request', async ({campus, openApp}) => {
  const team = await campus.createTeam('Ants');
  const page = await openApp(await campus.createUser(), `/join/${(await getTeam(team)).joinCode}`);
  await getButton(page, 'Ask to join Ants').click();

  await getButton(page, 'Cancel request to Ants').click();

  await expect(getButton(page, 'Ask to join Ants')).toBeVisible();
  expect(await team.captain.get('/me/join-requests')).toEqual([]);
});

test.describe('a free agent', () => {
  let page;

  test.beforeEach(async ({campus, openApp}) => {
    const path = `/leagues/${(await campus.createLeague()).id}/free-agents`;
    const author = await campus.createUser();
    await author.post(path, FREE_AGENT_POST);
    page = await openApp(author, path);
    await getButton(page, 'Actions for your post').click();
  });

  test('edits their post', async () => {
    await getButton(page, 'Edit post').click();
    await getInput(page, 'Position').fill('Striker');
    await getButton(page, 'Save post').click();
    await expect(getButton(page, /Striker/)).toBeVisible();
  });

  test('withdraws their post', async () => {
    await getButton(page, 'Withdraw post').click();
    await getButton(page, 'Withdraw').click();
    await expect(getText(page, 'No free agents right now')).toBeVisible();
  });
});

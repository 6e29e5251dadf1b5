import {clickDialogButton} from '../support/console';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';
import {openAppWithNetwork} from '../support/network';
import {getBanner} from '../support/scoring';

const TITLE = 'Fields are open';
const BODY = 'See you tonight.';

const getTabPath = league => `/leagues/${league.id}?tab=announcements`;

async function createLeagueWithAnnouncement(campus) {
  const league = await campus.createSeason(['Ants']);
  const announcement = await campus.admin.post(`/leagues/${league.id}/announcements`, {
    title: TITLE,
    body: BODY,
  });
  return {league, announcement, player: league.teams.Ants.captain};
}

test("an announcement reaches a player's Home live, with a banner that opens it", async ({
  campus,
  openApp,
}) => {
  const league = await campus.createSeason(['Ants']);
  const adminPage = await openApp(campus.admin, getTabPath(league));
  const playerPage = await openApp(league.teams.Ants.captain);

  await getButton(adminPage, 'Write an announcement').click();
  await getInput(adminPage, 'Title').fill(TITLE);
  await getInput(adminPage, 'Message').fill(BODY);
  await getButton(adminPage, 'Post announcement').click();

  await expect(getButton(playerPage, new RegExp(BODY))).toContainText(league.name);
  await getBanner(playerPage, TITLE).getByText(TITLE).click();
  await expect(playerPage.getByRole('heading', {name: TITLE})).toBeVisible();
});

test("an edit reaches a schoolmate's open league tab", async ({campus, openApp}) => {
  const {league, announcement} = await createLeagueWithAnnouncement(campus);
  const readerPage = await openApp(await campus.createUser(), getTabPath(league));
  await expect(getText(readerPage, BODY)).toBeVisible();
  const adminPage = await openApp(campus.admin, `/announcements/${announcement.id}`);

  await getButton(adminPage, 'More actions').click();
  await clickDialogButton(adminPage, 'Edit announcement');
  await getInput(adminPage, 'Message').fill('See you tomorrow.');
  await getButton(adminPage, 'Save changes').click();

  await expect(getButton(readerPage, /See you tomorrow/)).toContainText('Edited');
});

test("a deleted announcement leaves the league's tab", async ({campus, openApp}) => {
  const {league} = await createLeagueWithAnnouncement(campus);
  const page = await openApp(campus.admin, getTabPath(league));
  await getButton(page, new RegExp(TITLE)).click();
  await expect(page.getByRole('heading', {name: TITLE})).toBeVisible();

  await getButton(page, 'More actions').click();
  await clickDialogButton(page, 'Delete announcement');
  await clickDialogButton(page, 'Delete');

  await expect(getText(page, 'No announcements yet')).toBeVisible();
});

test('older announcements load a page at a time', async ({campus, openApp}) => {
  const {league, player} = await createLeagueWithAnnouncement(campus);
  for (let index = 0; index < 40; index++) {
    await campus.admin.post(`/leagues/${league.id}/announcements`, {
      title: `Update ${index}`,
      body: 'No change.',
    });
  }
  // Tall enough for the virtualized list to render every row.
  const page = await openApp(player, '/announcements', {viewport: {width: 390, height: 2000}});

  await getButton(page, 'Show older').click();
  await expect(getButton(page, /^Update 0 No change/)).toBeVisible();
  await getButton(page, 'Show older').click();

  await expect(getText(page, BODY)).toBeVisible();
  await expect(getButton(page, 'Show older')).toHaveCount(0);
});

test("Home's announcements open while offline", async ({campus, openApp}) => {
  const {player} = await createLeagueWithAnnouncement(campus);
  const {page, network} = await openAppWithNetwork(openApp, player);
  await expect(getText(page, BODY)).toBeVisible();

  await network.disconnect();
  await page.reload();
  await getButton(page, new RegExp(BODY)).click();

  await expect(page.getByRole('heading', {name: TITLE})).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Offline – last updated');
});

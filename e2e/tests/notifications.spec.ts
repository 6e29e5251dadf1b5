import {expect, test} from '../support/fixtures';
import {getButton, getText} from '../support/locators';
import {openAppWithNetwork} from '../support/network';
import {getBanner} from '../support/scoring';

const SCORED_TEXT = 'Final: Ants 5–3 Bees';

async function createGame(campus) {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const player = league.teams.Ants.captain;
  const game = await league.postGame('Ants', 'Bees');
  const [{id}] = await player.get('/notifications');
  await player.post('/notifications/read', {id});
  return {player, game};
}

test('tapping the banner opens the game', async ({campus, openApp}) => {
  const {player, game} = await createGame(campus);
  const page = await openApp(player);
  await campus.saveScore(game, 5, 3);

  await getButton(page, new RegExp(SCORED_TEXT)).click();

  await expect(page).toHaveURL(`/games/${game.id}`);
});

test('a banner in a focused app cancels the email', async ({stack, campus, openApp}) => {
  const {player, game} = await createGame(campus);
  await openApp(player);
  await campus.saveScore(game, 5, 3);

  const pendingEmails = stack.db
    .selectFrom('notificationRecipients')
    .selectAll()
    .where('userId', '=', player.id)
    .where('emailDueAt', 'is not', null);
  await expect.poll(() => pendingEmails.execute()).toEqual([]);
  expect(stack.smtp.listMails(player.email)).toEqual([]);
});

test('a device that was disconnected catches up by itself', async ({campus, openApp}) => {
  const {player, game} = await createGame(campus);
  const {page, network} = await openAppWithNetwork(openApp, player);
  await expect(getText(page, 'Upcoming games')).toBeVisible();
  await network.disconnect();

  await campus.saveScore(game, 5, 3);
  network.reconnect();

  await expect(getBanner(page, SCORED_TEXT)).toBeVisible();
  await expect(getText(page, 'Latest results')).toBeVisible();
});

test('the bell counts a notification until the inbox is opened', async ({campus, openApp}) => {
  const {player, game} = await createGame(campus);
  await campus.saveScore(game, 5, 3);
  const page = await openApp(player);
  await getButton(page, 'Dismiss').click();

  await getButton(page, 'Notifications, 1 unread').click();
  await expect(getButton(page, new RegExp(SCORED_TEXT))).toContainText('New');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

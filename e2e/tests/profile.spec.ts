import {createImage, uploadPhoto} from '../../server/test/support/photos';
import {expectAccessibleScreen} from '../support/accessibility';
import {expect, test} from '../support/fixtures';
import {getButton, getInput, getTab, getText} from '../support/locators';
import {openAppWithNetwork} from '../support/network';
import {signInWithCode} from '../support/signIn';

const getPhoto = page => page.locator('img[src*="/api/photos/"]');
const getSwitch = (page, name) => page.getByRole('switch', {name});

async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
}

async function deleteAccount(page) {
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
}

test('a new name shows on Profile', async ({campus, openApp}) => {
  const page = await openApp(await campus.createUser(), '/profile');

  await getButton(page, 'Edit name').click();
  await getInput(page, 'Your name').fill('  Zoë   Adler ');
  await getButton(page, 'Save name').click();

  await expect(page.getByRole('heading', {name: 'Zoë Adler'})).toBeVisible();
});

test('a notification switch saves its own preference', async ({campus, openApp}) => {
  const user = await campus.createUser();
  const page = await openApp(user, '/profile');

  await getSwitch(page, 'Final scores').click();

  await expect
    .poll(() => user.get('/me'))
    .toMatchObject({notifyPrefs: {scored: false, moved: true}});
  await expect(getSwitch(page, 'Final scores')).not.toBeChecked();
});

test('a switch reverts when its save fails', async ({campus, openApp}) => {
  const page = await openApp(await campus.createUser(), '/profile');
  await expect(getSwitch(page, 'Final scores')).toBeChecked();
  await page.route('**/api/me', route =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );

  await getSwitch(page, 'Final scores').click();

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getSwitch(page, 'Final scores')).toBeChecked();
});

test('a chosen photo is uploaded and shown', async ({campus, openApp}) => {
  const page = await openApp(await campus.createUser(), '/profile');

  await choosePhoto(page, await createImage().png().toBuffer());

  await expect(getPhoto(page)).toHaveJSProperty('naturalWidth', 384);
});

test('a file that is not an image gets a clear message', async ({campus, openApp}) => {
  const page = await openApp(await campus.createUser(), '/profile');

  await choosePhoto(page, Buffer.from('not an image'));

  await expect(getText(page, "We couldn't open that photo.")).toBeVisible();
});

test('a photo can be removed', async ({stack, campus, openApp}) => {
  await uploadPhoto(stack.origin, campus.admin, await createImage().jpeg().toBuffer());
  const page = await openApp(campus.admin, '/profile');

  await getButton(page, 'Change photo').click();
  await getButton(page, 'Remove photo').click();

  await expect(getButton(page, 'Add a photo')).toBeVisible();
  await expect(getPhoto(page)).toHaveCount(0);
});

test('denying the notification permission shows the settings banner', async ({campus, openApp}) => {
  const page = await openApp(await campus.createUser(), '/profile');
  await expect(getButton(page, 'Turn on')).toBeVisible();

  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await getButton(page, 'Turn on').click();

  await expect(getText(page, 'open the site settings')).toBeVisible();
});

test("signing out leaves none of the user's data in the browser", async ({campus, openApp}) => {
  const user = await campus.createUser('Ada Byron');
  const page = await openApp(user, '/profile');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Ada Byron');

  await getButton(page, 'Sign out').click();

  await expect.poll(readStorage).toBe('{}');
  expect((await user.request('GET', '/me')).status).toBe(401);
});

test('after a sign-out the next user lands on their own Home', async ({stack, campus, openApp}) => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  await league.postGame('Ants', 'Bees');
  const nextUser = await campus.createUser();
  const page = await openApp(league.teams.Ants.captain);
  await expect(getText(page, 'Upcoming games')).toBeVisible();
  await getTab(page, 'Profile').click();
  await getButton(page, 'Sign out').click();

  await signInWithCode(page, stack, nextUser.email);

  await expect(getText(page, 'Join a league to see games')).toBeVisible();
  await expect(page.getByText('Bees')).toHaveCount(0);
});

test('signing out works offline', async ({campus, openApp}) => {
  const {page, network} = await openAppWithNetwork(openApp, campus.admin, '/profile');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await network.disconnect();

  await getButton(page, 'Sign out').click();

  await expect(getInput(page, 'School email')).toBeVisible();
});

test('deleting the account returns to Sign in', async ({campus, openApp}) => {
  const user = await campus.createUser('Ada Byron');
  const page = await openApp(user, '/profile');

  await deleteAccount(page);

  await expect(getInput(page, 'School email')).toBeVisible();
  expect(await campus.admin.get('/users?search=byron')).toEqual([]);
});

test('the last admin reads why their account cannot be deleted', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/profile');

  await deleteAccount(page);

  await expect(getText(page, "You're your school's only admin.")).toBeVisible();
});

test('Profile has no accessibility violations', async ({campus, openApp}) => {
  const page = await openApp(campus.admin, '/profile');
  await expect(getButton(page, 'Sign out')).toBeVisible();

  await expectAccessibleScreen(page);
});

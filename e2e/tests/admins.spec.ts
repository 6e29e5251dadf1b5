import {expect, test} from '../support/fixtures';
import {getButton, getInput, getText} from '../support/locators';

test('an appointed admin gets the console with no reload', async ({campus, openApp}) => {
  const playerPage = await openApp(await campus.createUser('Zoë Adler'), '/profile');
  await expect(getButton(playerPage, 'My stats')).toBeVisible();
  const page = await openApp(campus.admin, '/admin/admins');

  await getButton(page, 'Appoint an admin').click();
  await getInput(page, 'Search by name').fill('zoe');
  await getButton(page, 'Appoint Zoë Adler').click();
  await getButton(page, 'Make admin').click();

  await expect(getButton(page, 'Remove Zoë Adler')).toBeVisible();
  await expect(getButton(playerPage, 'Admin console')).toBeVisible();
});

test('a removed admin loses an open admin screen with no reload', async ({campus, openApp}) => {
  const secondAdmin = await campus.createUser('Zoë Adler', {isAdmin: true});
  const secondAdminPage = await openApp(secondAdmin, '/admin/admins');
  await expect(getButton(secondAdminPage, 'Appoint an admin')).toBeVisible();
  const page = await openApp(campus.admin, '/admin/admins');

  await getButton(page, 'Remove Zoë Adler').click();
  await getButton(page, 'Remove admin').click();

  await expect(getText(secondAdminPage, 'This is for league admins')).toBeVisible();
});

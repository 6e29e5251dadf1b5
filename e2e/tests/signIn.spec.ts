import {expect, test} from '../support/fixtures';
import {getButton, getInput, getTab, getText} from '../support/locators';
import {
  completeWelcome,
  readSignInCode,
  signInWithCode,
  submitCode,
  submitEmail,
} from '../support/signIn';

test('an unlisted domain is told that its school is not set up, and gets no access', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await submitEmail(page, 'ada@unlisted.example.org');

  await expect(getText(page, "Your school isn't set up yet.")).toBeVisible();
  await expect(getTab(page, 'Home')).toBeHidden();
});

test('a code pasted with spaces leads through the first-time step to Home', async ({
  stack,
  campus,
  openApp,
}) => {
  const email = `ada@${campus.domain}`;
  const page = await openApp(null);
  await submitEmail(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(stack, email);

  await submitCode(page, ` ${code.slice(0, 4)} ${code.slice(4)} `);
  await completeWelcome(page, 'Ada Byron');

  await expect(getText(page, 'Join a league to see games')).toBeVisible();
});

test('a deep link survives an expired token and signing in again', async ({
  stack,
  campus,
  openApp,
}) => {
  const league = await campus.createLeague();
  const page = await openApp({token: 'expired'}, `/leagues/${league.id}`);

  await signInWithCode(page, stack, campus.admin.email);

  await expect(page.getByRole('heading', {name: league.name})).toBeVisible();
});

test('a resent code signs in', async ({stack, campus, openApp}) => {
  const page = await openApp(null);
  await submitEmail(page, campus.admin.email);

  await getButton(page, 'Send a new code').click();
  await expect(getText(page, 'We sent a new code')).toBeVisible();
  await submitCode(page, await readSignInCode(stack, campus.admin.email, 1));

  await expect(getTab(page, 'Home')).toBeVisible();
});

test('going back from the code step keeps the email', async ({campus, openApp}) => {
  const page = await openApp(null);
  await submitEmail(page, campus.admin.email);

  await getButton(page, 'Use another email').click();

  await expect(getInput(page, 'School email')).toHaveValue(campus.admin.email);
});

test('a request that times out shows a spinner, then a working Retry', async ({
  campus,
  openApp,
}) => {
  const page = await openApp(null);
  let isResponding = false;
  await page.route('**/api/auth/start', route => isResponding && route.continue());

  await submitEmail(page, campus.admin.email);
  await expect(page.getByRole('progressbar', {name: 'Working'})).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible({timeout: 40_000});
  isResponding = true;
  await getButton(page, 'Retry').click();

  await expect(getInput(page, 'Sign-in code')).toBeVisible();
});

test('the first-time step offers a way to sign out', async ({stack, campus, openApp}) => {
  const page = await openApp(null);
  await signInWithCode(page, stack, `ada@${campus.domain}`);

  await getButton(page, 'Sign out').click();

  await expect(getInput(page, 'School email')).toBeEmpty();
});

test('a 401 clears the token and returns to Sign in', async ({campus, openApp}) => {
  const page = await openApp(campus.admin);
  await expect(getTab(page, 'Home')).toBeVisible();

  await campus.admin.delete('/auth/session');

  await expect(getInput(page, 'School email')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('sessionToken'))).toBeNull();
});

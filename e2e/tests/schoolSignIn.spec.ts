import {expect} from '../support/fixtures';
import {test} from '../support/identityProvider';
import {getButton, getInput, getText} from '../support/locators';
import {completeWelcome, submitEmail} from '../support/signIn';

async function signInWithSchool(page, email) {
  await submitEmail(page, email);
  await getButton(page, 'Continue to Pinnie').click();
}

test.beforeEach(({enableSso}) => enableSso());

test('a deep link survives school sign-in and the first-time step', async ({campus, openApp}) => {
  const league = await campus.createLeague();
  const page = await openApp(null, `/leagues/${league.id}`);

  await signInWithSchool(page, `ada@${campus.domain}`);
  await completeWelcome(page, 'Ada Byron');

  await expect(page.getByRole('heading', {name: league.name})).toBeVisible();
});

test('cancelling at the school returns to Sign in with the email kept', async ({
  campus,
  openApp,
}) => {
  const page = await openApp(null);
  await submitEmail(page, campus.admin.email);

  await getButton(page, 'Cancel').click();

  await expect(getText(page, "Your school didn't sign you in.")).toBeVisible();
  await expect(getInput(page, 'School email')).toHaveValue(campus.admin.email);
});

test("the next user is not signed in through the last user's provider session", async ({
  campus,
  openApp,
}) => {
  const page = await openApp(null, '/profile');
  await signInWithSchool(page, campus.admin.email);
  await getButton(page, 'Sign out').click();

  await signInWithSchool(page, `ada@${campus.domain}`);

  await expect(getText(page, `Signed in as ada@${campus.domain}`)).toBeVisible();
});

test('a return link that this browser did not start signs nobody in', async ({openApp}) => {
  const page = await openApp(null, '/sign-in?code=0123456789abcdef');

  await expect(getText(page, 'That sign-in has expired. Start again.')).toBeVisible();
});

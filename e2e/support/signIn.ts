import {getButton, getInput} from './locators';

export async function submitEmail(page, email) {
  await getInput(page, 'School email').fill(email);
  await getButton(page, 'Continue with school account').click();
}

/** Returns the code in the mail at `index` among those sent to `email`. */
export async function readSignInCode(stack, email, index = 0) {
  const {subject} = await stack.smtp.waitForMail(email, index);
  return subject.match(/\d{8}/)[0];
}

export async function submitCode(page, code) {
  await getInput(page, 'Sign-in code').fill(code);
  await getButton(page, 'Sign in').click();
}

/** Signs in from the Sign in screen. A new account then needs `completeWelcome`. */
export async function signInWithCode(page, stack, email) {
  const mailCount = stack.smtp.listMails(email).length;
  await submitEmail(page, email);
  await submitCode(page, await readSignInCode(stack, email, mailCount));
}

export async function completeWelcome(page, displayName) {
  await getInput(page, 'Your name').fill(displayName);
  await getButton(page, 'Get started').click();
}

import {screen, userEvent} from '@testing-library/react-native';
import {getLinkingURL} from 'expo-linking';
import {getItemAsync} from 'expo-secure-store';
import {openAuthSessionAsync} from 'expo-web-browser';
import {renderApp} from './support/renderApp';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const EMAIL = 'maya@test.example.edu';
const PROVIDER_URL = 'https://login.test/authorize';
const RETURN_URL = 'pinnie://sign-in';
const SSO_ROUTES = {
  'POST /auth/start': () => ({method: 'sso', url: PROVIDER_URL, deviceSecret: 'device-secret'}),
};

async function submitEmail(path, routes = {}) {
  const {server} = await renderApp(path, routes, {isSignedIn: false});
  await userEvent.paste(await screen.findByLabelText('School email'), EMAIL);
  await userEvent.press(screen.getByRole('button', {name: 'Continue with school account'}));
  return server;
}

/** On Android, the return URL also becomes the app's latest deep link. */
function mockBrowserReturn(query) {
  const url = `${RETURN_URL}?${query}`;
  openAuthSessionAsync.mockImplementation(async () => {
    getLinkingURL.mockReturnValue(url);
    return {type: 'success', url};
  });
}

test('an emailed code puts the token in secure storage', async () => {
  await submitEmail('/');
  await userEvent.paste(await screen.findByLabelText('Sign-in code'), '1234 5678');
  await userEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  await screen.findByText('Hi, Maya');
  expect(await getItemAsync('sessionToken')).toBe('new-token');
});

test('school sign-in exchanges the returned code together with the device secret', async () => {
  mockBrowserReturn('code=abc123');

  const server = await submitEmail('/', SSO_ROUTES);

  await screen.findByText('Hi, Maya');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(PROVIDER_URL, RETURN_URL);
  expect(server.listBodies('POST /auth/session')).toEqual([
    {email: EMAIL, code: 'abc123', deviceSecret: 'device-secret'},
  ]);
});

test('a deep link survives school sign-in', async () => {
  mockBrowserReturn('code=abc123');

  await submitEmail('/admin/admins', SSO_ROUTES);

  expect(await screen.findByText('Riley Chen')).toBeOnTheScreen();
});

test.each([
  ['denied', /didn't sign you in/],
  ['constructor', /has expired/],
])('the returned error %s is explained', async (errorCode, expectedText) => {
  mockBrowserReturn(`error=${errorCode}`);

  await submitEmail('/', SSO_ROUTES);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('dismissing the browser leaves the form ready for another attempt', async () => {
  openAuthSessionAsync.mockResolvedValue({type: 'cancel'});

  await submitEmail('/', SSO_ROUTES);

  await screen.findByRole('button', {name: 'Continue with school account', busy: false});
  expect(openAuthSessionAsync).toHaveBeenCalled();
  expect(screen.getByLabelText('School email')).toHaveDisplayValue(EMAIL);
});

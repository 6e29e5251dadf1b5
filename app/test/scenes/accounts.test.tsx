import {screen} from '@testing-library/react-native';
import {buildUser} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

test.each([
  ['/profile', 'Final scores'],
  ['/profile/name', 'Save name'],
  ['/admin/admins', 'Riley Chen'],
  ['/admin/admins/new', /You can appoint anyone/],
])('%s shows %s', async (path, expectedText) => {
  await renderApp(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a user without a school sees the first-time step', async () => {
  await renderApp('/', {'GET /me': () => buildUser({schoolId: null, displayName: ''})});

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

import {screen, userEvent} from '@testing-library/react-native';
import {IDS} from '../support/fixtures';
import {renderApp} from '../support/renderApp';
import {ANNOUNCEMENT, SPORT} from '../support/routes/consoleRoutes';

// On Android the picker needs its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({}));

test.each([
  ['/', /3 teams to approve/],
  ['/', ANNOUNCEMENT.title],
  ['/admin', '3 registrations waiting'],
  ['/admin/new-league', 'Roster minimum'],
  [`/admin/leagues/${IDS.league}`, 'Ready for a schedule'],
  [`/admin/leagues/${IDS.league}/edit`, 'Jan 15, 2027'],
  [`/admin/leagues/${IDS.league}/announce`, /This notifies the league's/],
  ['/admin/sports', 'Goals, assists'],
  ['/admin/new-sport', 'Add a stat'],
  [`/admin/sports/${SPORT.id}`, 'Player stats'],
  [`/admin/announcements/${ANNOUNCEMENT.id}`, '15 of 80 characters'],
  ['/announcements', ANNOUNCEMENT.body],
  [`/announcements/${ANNOUNCEMENT.id}`, 'Riley Chen'],
  [`/leagues/${IDS.league}?tab=announcements`, /^Riley Chen · /],
])('%s shows %s', async (path, expectedText) => {
  await renderApp(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the league form sends only the changed fields', async () => {
  const {server} = await renderApp(`/admin/leagues/${IDS.league}/edit`);
  await userEvent.press(await screen.findByRole('button', {name: 'Add a division'}));
  await userEvent.type(screen.getByLabelText('Division 1'), 'East ');
  await userEvent.press(screen.getByRole('button', {name: 'Save changes'}));

  await screen.findByText('Saved Co-Rec Soccer.');
  expect(server.listBodies('PATCH /leagues/:id')).toEqual([{divisions: [{name: 'East'}]}]);
});

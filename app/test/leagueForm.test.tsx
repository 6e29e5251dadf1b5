import {screen, userEvent} from '@testing-library/react-native';
import {IDS} from './support/fixtures';
import {renderApp} from './support/renderApp';

test('the league form sends only the changed fields', async () => {
  const {server} = await renderApp(`/admin/leagues/${IDS.league}/edit`);
  await userEvent.press(await screen.findByRole('button', {name: 'Add a division'}));
  await userEvent.type(screen.getByLabelText('Division 1'), 'East ');
  await userEvent.press(screen.getByRole('button', {name: 'Save changes'}));

  await screen.findByText('Saved Co-Rec Soccer.');
  expect(server.listBodies('PATCH /leagues/:id')).toEqual([{divisions: [{name: 'East'}]}]);
});

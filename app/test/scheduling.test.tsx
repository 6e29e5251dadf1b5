import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {buildGame, IDS} from './support/fixtures';
import {renderApp} from './support/renderApp';

const LEAGUE_PATH = `/admin/leagues/${IDS.league}`;
const GAME_PATH = `/admin/games/${IDS.game}`;
const EMPTY_BRACKET = {roundNames: [], seededTeamIds: [], games: [], championTeamId: null};

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, {name}));

async function pickDate(buttonName, date) {
  await pressControl('button', buttonName);
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const [{onValueChange}] = picker.mock.lastCall;
  await act(async () => onValueChange({}, date));
  if (Platform.OS === 'ios') {
    await pressControl('button', 'Done');
  }
}

test('a move to an offered venue keeps the stored start time', async () => {
  const {server} = await renderApp(`${GAME_PATH}/move`);
  await pressControl('checkbox', 'Fieldhouse');
  await pressControl('button', 'Move game');

  await screen.findByText('Moved the game.');
  expect(server.listBodies('PATCH /games/:id')).toMatchObject([
    {venue: 'Fieldhouse', startsAt: buildGame().startsAt},
  ]);
});

test("a move sends the date and time from the platform's pickers", async () => {
  const {server} = await renderApp(`${GAME_PATH}/move`);
  const expected = new Date(2030, 2, 7, 19, 30);
  await pickDate(/^Date:/, expected);
  await pickDate(/^Start time:/, expected);
  await pressControl('button', 'Move game');

  await screen.findByText('Moved the game.');
  expect(server.listBodies('PATCH /games/:id')).toMatchObject([{startsAt: expected.toISOString()}]);
});

test('a complete plan leads to its preview', async () => {
  await renderApp(`${LEAGUE_PATH}/schedule`);
  await pressControl('checkbox', 'Tue');
  await pressControl('checkbox', 'Fieldhouse');
  await pressControl('button', 'Preview schedule');

  expect(await screen.findByText('1 game on 1 day')).toBeOnTheScreen();
});

test('a team can be moved to any seed', async () => {
  await renderApp(`${LEAGUE_PATH}/bracket`, {'GET /leagues/:id/bracket': () => EMPTY_BRACKET});
  await pressControl('button', 'Bees, seed 2');
  await pressControl('radio', 'Seed 1');

  expect(await screen.findByRole('button', {name: 'Ants, seed 2'})).toBeOnTheScreen();
});

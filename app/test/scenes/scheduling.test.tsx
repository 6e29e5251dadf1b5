import {screen, userEvent} from '@testing-library/react-native';
import {buildGame, IDS} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const LEAGUE_PATH = `/admin/leagues/${IDS.league}`;
const GAME_PATH = `/admin/games/${IDS.game}`;
const EMPTY_BRACKET = {roundNames: [], seededTeamIds: [], games: [], championTeamId: null};

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, {name}));

test.each([
  ['PostGame', `${LEAGUE_PATH}/post-game`, 'Fieldhouse'],
  ['MoveGame', `${GAME_PATH}/move`, 'Current time and venue'],
  ['CancelGame', `${GAME_PATH}/cancel`, /waits in Make-ups/],
  ['GenerateSchedule', `${LEAGUE_PATH}/schedule`, 'Teams meet'],
  ['SeedBracket', `${LEAGUE_PATH}/bracket`, 'Seed again'],
  ['CreatePlayoffs', `${LEAGUE_PATH}/playoffs`, /1 game has no result yet/],
  ['RainDay', '/admin/rain-day', '1 game affected'],
  ['Makeups', '/admin/make-ups', /Lightning/],
])('%s shows its loaded content', async (_sceneName, path, expected) => {
  await renderApp(path);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a move to an offered venue keeps the stored start time', async () => {
  const {server} = await renderApp(`${GAME_PATH}/move`);
  await pressControl('checkbox', 'Fieldhouse');
  await pressControl('button', 'Move game');

  await screen.findByText('Moved the game.');
  expect(server.listBodies('PATCH /games/:id')).toMatchObject([
    {venue: 'Fieldhouse', startsAt: buildGame().startsAt},
  ]);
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

import {screen, userEvent} from '@testing-library/react-native';
import {buildFinal, buildGame, IDS} from './support/fixtures';
import {dropConnection, respondWithError} from './support/inMemoryServer';
import {renderApp} from './support/renderApp';

const SCORE_ROUTE = 'POST /games/:id/score';

const openScoreEntry = routes => renderApp(`/admin/games/${IDS.game}/score`, routes);
const pressButton = async name => userEvent.press(await screen.findByRole('button', {name}));

async function typeScores(homeScore, awayScore) {
  await userEvent.type(await screen.findByLabelText('Ants score'), homeScore);
  await userEvent.type(screen.getByLabelText('Bees score'), awayScore);
}

test('saves a typed final score with the version that the form opened on', async () => {
  const {server} = await openScoreEntry();
  await typeScores('5', '3');
  await pressButton('Save final score');

  await screen.findByText('Saved the final score.');
  expect(server.listBodies(SCORE_ROUTE)).toEqual([
    {homeScore: 5, awayScore: 3, final: true, version: 1},
  ]);
});

test('steps a blank score up to 1 and down to 0', async () => {
  await openScoreEntry();
  await pressButton('Increase Ants');
  await pressButton('Decrease Bees');

  expect(screen.getByLabelText('Ants score')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Bees score')).toHaveDisplayValue('0');
});

test('does not send a blank score', async () => {
  const {server} = await openScoreEntry();
  await typeScores('5', '');
  await pressButton('Save final score');

  await screen.findByText('Enter the away score.');
  expect(server.listBodies(SCORE_ROUTE)).toEqual([]);
});

test('explains a tournament tie before Save is tapped', async () => {
  await openScoreEntry({'GET /games/:id': () => buildFinal()});
  await typeScores('2', '2');

  expect(screen.getByText(/can't end in a tie/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save final score'})).toBeDisabled();
});

test('sends each live update with the version that the previous one returned', async () => {
  const {server} = await openScoreEntry();
  await userEvent.press(await screen.findByRole('radio', {name: 'Live'}));
  await typeScores('1', '0');
  await pressButton('Save live score');
  await pressButton('Increase Ants');
  await pressButton('Save live score');

  expect(server.listBodies(SCORE_ROUTE)).toMatchObject([
    {homeScore: 1, version: 1},
    {homeScore: 2, version: 2},
  ]);
});

test('saves a forfeit by both teams', async () => {
  const {server} = await openScoreEntry();
  await userEvent.press(await screen.findByRole('radio', {name: 'Forfeit'}));
  await userEvent.press(screen.getByRole('checkbox', {name: /Ants/}));
  await userEvent.press(screen.getByRole('checkbox', {name: /Bees/}));
  await pressButton('Save forfeit');

  await screen.findByText('Saved the forfeit.');
  expect(server.listBodies('POST /games/:id/forfeit')).toEqual([
    {teamIds: [IDS.homeTeam, IDS.awayTeam], version: 1},
  ]);
});

test('sends the same score again when Retry is tapped after a failed save', async () => {
  const {server} = await openScoreEntry({[SCORE_ROUTE]: dropConnection});
  await typeScores('5', '3');
  await pressButton('Save final score');
  await screen.findByText(/Can't reach Pinnie/);

  server.routes[SCORE_ROUTE] = () => buildGame({status: 'final', homeScore: 5, awayScore: 3});
  await pressButton('Retry');

  await screen.findByText('Saved the final score.');
  expect(server.listBodies(SCORE_ROUTE)).toMatchObject([{homeScore: 5}, {homeScore: 5}]);
});

test('shows a refusal as the server worded it', async () => {
  await openScoreEntry({
    [SCORE_ROUTE]: respondWithError(409, {message: 'This game is cancelled.'}),
  });
  await typeScores('5', '3');
  await pressButton('Save final score');

  expect(await screen.findByText('This game is cancelled.')).toBeOnTheScreen();
});

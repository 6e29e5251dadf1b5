import {act, screen} from '@testing-library/react-native';
import {buildGame, IDS} from './support/fixtures';
import {respondAfter, respondWithError} from './support/inMemoryServer';
import {advanceTime, changeAppState, renderApp} from './support/renderApp';

async function openGame(routes = {}) {
  const {server, socket} = await renderApp(`/games/${IDS.game}`, routes);
  await screen.findByText('See the standings');
  await advanceTime(500);
  async function moveGame() {
    server.routes['GET /games/:id'] = () => buildGame({venue: 'Fieldhouse'});
    await act(async () =>
      socket.emitFrame({type: 'game', gameId: IDS.game, leagueId: IDS.league, teamIds: []}),
    );
  }
  return {
    server,
    socket,
    moveGame,
    countRequests: () => server.listBodies('GET /games/:id').length,
  };
}

test('a slow request does not delay the update of another resource', async () => {
  const {moveGame} = await openGame({'GET /channels': respondAfter(14_000, () => [])});
  await moveGame();

  expect(await screen.findByText(/Fieldhouse/)).toBeOnTheScreen();
});

test('a frame that arrives during a request causes another request', async () => {
  const {server, socket, moveGame} = await openGame();
  server.routes['GET /games/:id'] = respondAfter(1000, () => buildGame());
  await act(async () => socket.emitFrame({type: 'changed', resources: [{type: 'Game'}]}));
  await advanceTime(100);

  await moveGame();

  expect(await screen.findByText(/Fieldhouse/)).toBeOnTheScreen();
});

test('a frame causes no request in the background', async () => {
  const {moveGame, countRequests} = await openGame();
  const initialCount = countRequests();
  await changeAppState('background');
  await moveGame();
  await advanceTime(500);

  expect(countRequests()).toBe(initialCount);
});

test('a change made in the background is shown on return', async () => {
  const {moveGame} = await openGame();
  await changeAppState('background');
  await moveGame();
  await changeAppState('active');

  expect(await screen.findByText(/Fieldhouse/)).toBeOnTheScreen();
});

test('a burst of resync frames causes one refetch', async () => {
  const {socket, countRequests} = await openGame();
  const initialCount = countRequests();
  await act(async () => socket.emitFrame({type: 'resync'}));
  await act(async () => socket.emitFrame({type: 'resync'}));
  await advanceTime(2500);

  expect(countRequests()).toBe(initialCount + 1);
});

test('one failing route among healthy ones causes no refetch loop', async () => {
  const {server} = await renderApp('/', {
    'GET /me/games': respondAfter(50, respondWithError(500, {message: 'Something went wrong.'})),
    'GET /channels': respondAfter(100, () => []),
  });
  await advanceTime(1000);
  const initialCount = server.listBodies('GET /me/games').length;
  await advanceTime(3000);

  expect(server.listBodies('GET /me/games')).toHaveLength(initialCount);
});

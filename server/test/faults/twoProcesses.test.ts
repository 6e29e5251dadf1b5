import {once} from 'node:events';
import {afterAll, expect, test} from 'vitest';
import {createApiClient} from '../support/apiClient';
import {createCampus} from '../support/campus';
import {joinChat} from '../support/chat';
import {startProductionStack} from '../support/productionStack';
import {removeMember} from '../support/teamActions';

const stack = await startProductionStack({serverCount: 2});
afterAll(stack.stop);

// The campus and its users talk to the first process.
const campus = await createCampus(stack);
const connectToSecond = user => createApiClient(stack.origins[1], user.token);

async function createTeamChat() {
  const team = await campus.createTeam('Ants', {size: 2});
  const [captain, player] = team.members;
  return {
    team,
    player,
    captainChat: await joinChat(captain, team),
    playerChat: await joinChat(connectToSecond(player), team),
  };
}

test('processes that start together on an empty database both serve', async () => {
  const answers = await Promise.all(
    stack.origins.map(origin => createApiClient(origin, campus.admin.token).get('/me')),
  );
  expect(answers).toMatchObject([{isAdmin: true}, {isAdmin: true}]);
});

test('a score is pushed to a socket on the other process', async () => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const socket = await connectToSecond(league.teams.Ants.captain).openSocket();

  await league.playGame('Ants', 'Bees', 5, 3);

  expect((await socket.waitForFrame({kind: 'scored'})).text).toBe('Final: Ants 5–3 Bees');
});

test('a watcher on the other process reads the new standings after the game event', async () => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const watcher = connectToSecond(await campus.createUser());
  const socket = await watcher.openSocket();

  const {id: gameId} = await league.playGame('Ants', 'Bees', 3, 5);
  // Posting and scoring each send one event.
  await expect.poll(() => socket.listFrames({type: 'game', gameId})).toHaveLength(2);

  expect(await watcher.get(`/leagues/${league.id}/standings`)).toMatchObject([
    {teamName: 'Bees', pts: 2},
    {teamName: 'Ants', pts: 0},
  ]);
});

test('of two scores sent to both processes at once, one is refused', async () => {
  const league = await campus.createSeason(['Ants', 'Bees']);
  const {id, version} = await league.postGame('Ants', 'Bees');

  const responses = await Promise.all(
    [campus.admin, connectToSecond(campus.admin)].map((client, index) =>
      client.request('POST', `/games/${id}/score`, {homeScore: index, awayScore: 3, version}),
    ),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('a chat message reaches a socket on the other process', async () => {
  const {captainChat, playerChat} = await createTeamChat();
  await captainChat.sendMessage('Hello');
  await expect.poll(playerChat.listReceivedBodies).toEqual(['Hello']);
});

test('a removed member receives no more messages on the other process', async () => {
  const {team, player, captainChat, playerChat} = await createTeamChat();
  const teammateChat = await joinChat(connectToSecond(team.captain), team);

  await removeMember(team.captain, team, player);
  await captainChat.sendMessage('Members only');
  await teammateChat.waitForFrame({type: 'message'});
  playerChat.send({type: 'ping'});
  await playerChat.waitForFrame({type: 'pong'});

  expect(playerChat.listReceivedBodies()).toEqual([]);
});

test('a removed member cannot write on the other process', async () => {
  const {team, player, playerChat} = await createTeamChat();
  await removeMember(team.captain, team, player);
  expect((await playerChat.sendMessage('Hello')).type).toBe('error');
});

test("signing out closes the session's socket on the other process", async () => {
  const user = await campus.createUser();
  const {socket} = await connectToSecond(user).openSocket();

  await Promise.all([once(socket, 'close'), user.delete('/auth/session')]);

  expect(socket.readyState).toBe(socket.CLOSED);
});

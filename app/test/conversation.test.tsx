import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  buildChannel,
  buildMessage,
  buildTeammateMessage,
  CHANNEL_ID,
} from './support/communityFixtures';
import {renderApp} from './support/renderApp';

const MESSAGES_ROUTE = 'GET /channels/:id/messages';
const REPLY = buildTeammateMessage({id: '2', body: 'On my way'});

async function openConversation(routes = {}) {
  const app = await renderApp(`/messages/${CHANNEL_ID}`, routes);
  await screen.findByLabelText('Message');
  await advanceTime(1000);
  return app;
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
  await advanceTime(100);
}

async function sendUntilTimeout(text) {
  const {socket} = await openConversation();
  socket.mode = 'silent';
  await sendMessage(text);
  await advanceTime(10_000);
  socket.mode = 'echoing';
  return {socket};
}

const listSentFrames = (socket, type) => socket.sentFrames.filter(frame => frame.type === type);

test('a sent message appears and the composer clears', async () => {
  await openConversation();

  await sendMessage(' Bring a ball ');

  expect(await screen.findByText('Bring a ball')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('an unacknowledged send keeps its text', async () => {
  await sendUntilTimeout('Bring a ball');

  expect(screen.getByText("Your message wasn't sent. Check your connection.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bring a ball');
});

test('a retry reuses the requestId', async () => {
  const {socket} = await sendUntilTimeout('Bring a ball');

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  const [firstAttempt, retry] = listSentFrames(socket, 'message');
  expect(retry).toEqual(firstAttempt);
});

test('a retry sends the draft as edited since the failure', async () => {
  const {socket} = await sendUntilTimeout('Bring a bal');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Bring a ball');

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(listSentFrames(socket, 'message').at(-1).body).toBe('Bring a ball');
});

test('the same text gets a new requestId after an acknowledgement', async () => {
  const {socket} = await openConversation();

  await sendMessage('Goal!');
  await sendMessage('Goal!');

  const [first, second] = listSentFrames(socket, 'message');
  expect(second.requestId).not.toBe(first.requestId);
});

test('a message over the length limit cannot be sent', async () => {
  const {socket} = await openConversation();

  await sendMessage('x'.repeat(2003));

  expect(screen.getByText('Your message is 3 characters too long.')).toBeOnTheScreen();
  expect(listSentFrames(socket, 'message')).toEqual([]);
});

test('a reconnection rejoins the channel', async () => {
  const {socket} = await openConversation();
  socket.sentFrames.length = 0;

  act(() => socket.dropConnection());
  await advanceTime(1000);

  expect(listSentFrames(socket, 'join')).toEqual([{type: 'join', channelId: CHANNEL_ID}]);
});

test('frames that arrive during a refetch are applied over its stale response', async () => {
  const {server, socket} = await openConversation();
  server.routes[MESSAGES_ROUTE] = () =>
    new Promise(resolve => setTimeout(() => resolve([buildMessage()]), 1000));
  act(() => socket.emitFrame({type: 'resync'}));
  await advanceTime(500);

  act(() => socket.emitFrame({type: 'message', ...REPLY}));
  act(() => socket.emitFrame({type: 'messageDeleted', channelId: CHANNEL_ID, messageId: '1'}));
  await advanceTime(1000);

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.queryByText('Field 1 at seven')).not.toBeOnTheScreen();
});

test('opening a conversation marks its latest message as read', async () => {
  const {server} = await openConversation({
    'GET /channels': () => [buildChannel({lastMessage: REPLY, unreadCount: 1})],
    [MESSAGES_ROUTE]: () => [buildMessage(), REPLY],
  });

  await waitFor(() =>
    expect(server.listBodies('POST /channels/:id/read')).toEqual([{messageId: '2'}]),
  );
});

test('a message that arrives while the app is in the background stays unread', async () => {
  AppState.currentState = 'background';
  const {server, socket} = await openConversation();

  act(() => socket.emitFrame({type: 'message', ...REPLY}));
  await advanceTime(1000);

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(server.listBodies('POST /channels/:id/read')).toEqual([]);
});

test('a new message updates the tab badge without a request', async () => {
  const {server, socket} = await renderApp('/messages');
  await screen.findByText('You: Field 1 at seven');
  await advanceTime(1000);
  const expectedRequestCount = server.listBodies('GET /channels').length;

  act(() => socket.emitFrame({type: 'channelActivity', message: REPLY}));

  expect(await screen.findByRole('tab', {name: 'Messages, 1 unread'})).toBeOnTheScreen();
  expect(server.listBodies('GET /channels')).toHaveLength(expectedRequestCount);
});

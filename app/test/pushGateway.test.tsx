import {act, screen, userEvent} from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import {AppState, Platform} from 'react-native';
import {createPushGateway} from '../adapters/pushGateway';
import {createSocketClient} from '../src/networking/socketClient';
import {buildNotification, IDS} from './support/fixtures';
import {respondWithError} from './support/inMemoryServer';
import {advanceTime, changeAppState, renderApp} from './support/renderApp';

const TAP_RESPONSE = {notification: {request: {content: {data: {target: {gameId: IDS.game}}}}}};

const createGateway = () => createPushGateway(createSocketClient('https://pinnie.test'));

async function openHome(routes = {}) {
  const {server, socket} = await renderApp('/', routes);
  await screen.findByText('Upcoming games');
  return {
    server,
    socket,
    receiveNotification: overrides =>
      act(async () => socket.emitFrame({type: 'notification', ...buildNotification(overrides)})),
    listAcknowledgedIds: () =>
      socket.sentFrames.filter(frame => frame.type === 'ack').map(frame => frame.id),
  };
}

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({status: 'granted'}));

test('register returns the same installation id each time', async () => {
  const installationId = await createGateway().register();
  expect(installationId).toEqual(expect.any(String));
  expect(await createGateway().register()).toBe(installationId);
});

test('register returns null when permission is denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({granted: false});
  expect(await createGateway().register()).toBeNull();
});

test('register creates a notification channel on Android only', async () => {
  await createGateway().register();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test("Android 13's state before the first prompt is undetermined", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'denied', canAskAgain: true});
  expect(await createGateway().getPermission()).toBe('undetermined');
});

test("Android 13's state after one refusal is denied", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'denied', canAskAgain: true});
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({granted: false});
  await createGateway().register();
  expect(await createGateway().getPermission()).toBe('denied');
});

test('an alert has its channel on Android without register', async () => {
  await createGateway().showAlert({id: '1', title: 'Title', body: 'Body', target: null});
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the end of a session clears the notification tray', async () => {
  await renderApp('/', {'GET /me': respondWithError(401, {message: 'Sign in again.'})});
  await screen.findByText('School email');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a notification that was not displayed in the background is a banner on return', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'denied'});
  const {server, receiveNotification} = await openHome();
  await changeAppState('background');
  server.routes['GET /notifications'] = () => [buildNotification()];
  await receiveNotification();

  await changeAppState('active');

  expect(await screen.findByText('Final: Ants 5–3 Bees')).toBeOnTheScreen();
});

test('a banner shown while the socket is closed is acknowledged when it reconnects', async () => {
  const {server, socket, listAcknowledgedIds} = await openHome();
  socket.mode = 'refusing';
  await act(async () => socket.dropConnection());
  server.routes['GET /notifications'] = () => [buildNotification()];
  await changeAppState('active');
  await screen.findByText('Final: Ants 5–3 Bees');

  socket.mode = 'echoing';
  await advanceTime(4000);

  expect(listAcknowledgedIds()).toEqual(['1']);
});

test('permission is requested by a tap, not at launch', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'undetermined'});
  const {server} = await openHome({'PATCH /me': () => ({})});
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  const button = await screen.findByRole('button', {name: 'Turn on'});
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'granted'});
  await userEvent.press(button);

  expect(server.listBodies('PATCH /me')).toEqual([{pushToken: expect.any(String)}]);
});

test('in the foreground, a notification is a banner and is acknowledged', async () => {
  const {receiveNotification, listAcknowledgedIds} = await openHome();
  await receiveNotification();

  expect(await screen.findByText('Final: Ants 5–3 Bees')).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(listAcknowledgedIds()).toEqual(['1']);
});

test('in the background, it is a system notification and is acknowledged', async () => {
  const {receiveNotification, listAcknowledgedIds} = await openHome();
  AppState.currentState = 'background';
  await receiveNotification();

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{content: {title: 'Final: Ants 5–3 Bees', data: {target: {gameId: IDS.game}}}}],
  ]);
  expect(listAcknowledgedIds()).toEqual(['1']);
});

test('in the background without permission, it is not acknowledged', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'denied'});
  const {receiveNotification, listAcknowledgedIds} = await openHome();
  AppState.currentState = 'background';
  await receiveNotification();

  expect(listAcknowledgedIds()).toEqual([]);
});

test('the notifications of a batch are shown as one', async () => {
  const {receiveNotification} = await openHome();
  AppState.currentState = 'background';
  await receiveNotification({id: '1', batchId: 'batch', batchSummary: 'The schedule is posted'});
  await receiveNotification({id: '2', batchId: 'batch', batchSummary: 'The schedule is posted'});

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{content: {title: 'The schedule is posted'}}],
  ]);
});

test('missed notifications are merged into one banner', async () => {
  await openHome({'GET /notifications': () => ['3', '2', '1'].map(id => buildNotification({id}))});
  expect(await screen.findByText('And 2 more updates')).toBeOnTheScreen();
});

test('a notification is not shown again after a restart', async () => {
  const routes = {'GET /notifications': () => [buildNotification()]};
  await openHome(routes);
  await screen.findByText('Final: Ants 5–3 Bees');
  await screen.unmountAsync();

  const {receiveNotification} = await openHome(routes);
  await receiveNotification();

  expect(screen.queryByText('Final: Ants 5–3 Bees')).toBeNull();
});

test('a tap on a system notification opens the game', async () => {
  await openHome();
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => handleResponse(TAP_RESPONSE));

  expect(await screen.findByText('See the standings')).toBeOnTheScreen();
});

test('a tap that launches the app opens the game', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  await renderApp('/');

  expect(await screen.findByText('See the standings')).toBeOnTheScreen();
});

import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync, requestMediaLibraryPermissionsAsync} from 'expo-image-picker';
import {getPermissionsAsync} from 'expo-notifications';
import {getItemAsync} from 'expo-secure-store';
import {Linking} from 'react-native';
import {dropConnection} from './support/inMemoryServer';
import {renderApp} from './support/renderApp';
import {accountRoutes} from './support/routes/accountRoutes';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {JPEG: 'jpeg'},
  ImageManipulator: {manipulate: jest.fn()},
}));

const PHOTO_ROUTE = 'PUT /me/photo';

const saveImage = jest.fn(async () => ({uri: 'file:///resized.jpg'}));
const resizeImage = jest.fn(() => ({renderAsync: async () => ({saveAsync: saveImage})}));
const pressButton = async name => userEvent.press(await screen.findByRole('button', {name}));

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({granted: true});
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{uri: 'file:///original.heic', width: 3000, height: 4000}],
  });
  ImageManipulator.manipulate.mockReturnValue({resize: resizeImage});
});

test('opening Profile does not ask for the photo permission', async () => {
  await renderApp('/profile');
  await screen.findByRole('button', {name: 'Add a photo'});

  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a picked photo is uploaded as a resized JPEG', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  await renderApp('/profile');

  await pressButton('Add a photo');

  await screen.findByText('Saved your photo.');
  expect(resizeImage).toHaveBeenCalledWith({width: 384});
  expect(saveImage).toHaveBeenCalledWith(expect.objectContaining({format: 'jpeg'}));
  expect(appendPart).toHaveBeenCalledWith(
    'photo',
    expect.objectContaining({uri: 'file:///resized.jpg'}),
  );
});

test('Retry uploads the same photo without reopening the picker', async () => {
  const {server} = await renderApp('/profile', {[PHOTO_ROUTE]: dropConnection});
  await pressButton('Add a photo');
  await screen.findByText(/Can't reach Pinnie/);

  server.routes[PHOTO_ROUTE] = accountRoutes[PHOTO_ROUTE];
  await pressButton('Retry');

  await screen.findByText('Saved your photo.');
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('dismissing the picker uploads nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
  const {server} = await renderApp('/profile');

  await pressButton('Add a photo');

  expect(launchImageLibraryAsync).toHaveBeenCalled();
  expect(server.listBodies(PHOTO_ROUTE)).toEqual([]);
});

test('a denied photo permission offers the system settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({granted: false});
  await renderApp('/profile');

  await pressButton('Add a photo');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a denied notification permission shows a banner that opens the system settings', async () => {
  getPermissionsAsync.mockResolvedValueOnce({status: 'denied'});
  await renderApp('/profile');

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a granted notification permission saves the push token', async () => {
  const {server} = await renderApp('/profile');

  await waitFor(() =>
    expect(server.listBodies('PATCH /me')).toEqual([{pushToken: expect.any(String)}]),
  );
});

test('signing out removes the token from secure storage', async () => {
  await renderApp('/profile');

  await pressButton('Sign out');

  await screen.findByLabelText('School email');
  expect(await getItemAsync('sessionToken')).toBeNull();
});

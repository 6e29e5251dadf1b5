import AsyncStorage from '@react-native-async-storage/async-storage';
import {createOfflineCache} from '../src/managers/offlineCache';

const cache = createOfflineCache();

test('returns what was written, with the time of the write', async () => {
  await cache.write('standings', [{rank: 1}]);
  expect(await cache.read('standings')).toEqual({data: [{rank: 1}], savedAt: Date.now()});
});

test('evicts the least recently written entry when it is full', async () => {
  for (const key of ['first', 'second', 'first', 'third']) {
    await cache.write(key, 'x'.repeat(900_000));
  }
  const entries = await Promise.all(['first', 'second', 'third'].map(cache.read));
  expect(entries.map(Boolean)).toEqual([true, false, true]);
});

test('drops the stale entry when its replacement is too large', async () => {
  await cache.write('games', 'small');
  await cache.write('games', 'x'.repeat(1_100_000));
  expect(await cache.read('games')).toBeNull();
});

test('treats a failed read as a miss', async () => {
  await cache.write('games', []);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));
  expect(await cache.read('games')).toBeNull();
});

test('clear also removes a write that was still pending', async () => {
  cache.write('games', []);
  await cache.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a read that follows a pending clear is a miss', async () => {
  const cache = createOfflineCache();
  await cache.write('me', {displayName: 'Maya'});
  cache.clear();
  expect(await cache.read('me')).toBeNull();
});

import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'cache:';
// Increase the version whenever a cached model changes shape.
const VERSIONED_PREFIX = `${KEY_PREFIX}1:`;
const INDEX_KEY = `${KEY_PREFIX}index`;

// AsyncStorage on Android fails on a value over about 2 MB, and on 6 MB in total.
const MAX_ENTRY_LENGTH = 1_000_000;
const MAX_TOTAL_LENGTH = 2_400_000;

export interface CacheEntry {
  data: unknown;
  /** Epoch milliseconds. */
  savedAt: number;
}

/** The stored entries, newest first. */
type CacheIndex = {key: string; length: number}[];

export type OfflineCache = ReturnType<typeof createOfflineCache>;

/** A failed or corrupt read is a cache miss. */
async function readJson<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

async function writeEntry(key: string, value: string): Promise<void> {
  if (value.length > MAX_ENTRY_LENGTH) {
    return AsyncStorage.removeItem(key);
  }
  const storedIndex = (await readJson<CacheIndex>(INDEX_KEY)) ?? [];
  const index: CacheIndex = [{key, length: value.length}];
  let totalLength = value.length;
  for (const entry of storedIndex.filter(stored => stored.key !== key)) {
    totalLength += entry.length;
    if (totalLength > MAX_TOTAL_LENGTH) {
      await AsyncStorage.removeItem(entry.key);
    } else {
      index.push(entry);
    }
  }
  await AsyncStorage.multiSet([
    [INDEX_KEY, JSON.stringify(index)],
    [key, value],
  ]);
}

async function removeAllEntries(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove([INDEX_KEY, ...keys.filter(key => key.startsWith(KEY_PREFIX))]);
}

/** Stores one response per key, and evicts the least recently written when it is full. */
export function createOfflineCache() {
  let lastOperation = Promise.resolve();
  let lastClear = Promise.resolve();

  /** Serializes updates to the index. A failed write only causes a later miss. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(console.warn);
    return lastOperation;
  }

  return {
    /** Waits for a pending `clear`, so that it never returns the previous user's data. */
    read: (key: string) => lastClear.then(() => readJson<CacheEntry>(VERSIONED_PREFIX + key)),
    write: (key: string, data: unknown) =>
      enqueueOperation(() =>
        writeEntry(VERSIONED_PREFIX + key, JSON.stringify({data, savedAt: Date.now()})),
      ),
    remove: (key: string) =>
      enqueueOperation(() => AsyncStorage.removeItem(VERSIONED_PREFIX + key)),
    clear() {
      lastClear = enqueueOperation(removeAllEntries);
      return lastClear;
    },
  };
}

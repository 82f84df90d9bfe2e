// Each record has a key of its own, `collection/id`, so one that cannot be read costs only itself.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORAGE_FORMAT = 1;
const PREFIX = 'arrival-card/records/';

const keyOf = (collection, id) => `${PREFIX}${collection}/${id}`;
const ownKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

async function readRecord(key, isWhole) {
  const { format, value } = JSON.parse(await AsyncStorage.getItem(key));

  const [collection, id] = key.slice(PREFIX.length).split('/');
  if (format !== STORAGE_FORMAT || !isWhole(collection, value))
    throw new Error('Unreadable record');
  return { collection, id, value };
}

/** Gives `{ records, unreadable }`. Unreadable records are left where they are. */
export async function readAll(isWhole) {
  const results = await Promise.allSettled(
    (await ownKeys()).map((key) => readRecord(key, isWhole)),
  );
  const records = results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
  return { records, unreadable: results.length - records.length };
}

export const writeRecord = (collection, id, value) =>
  AsyncStorage.setItem(keyOf(collection, id), JSON.stringify({ format: STORAGE_FORMAT, value }));

export const removeRecord = (collection, id) => AsyncStorage.removeItem(keyOf(collection, id));

export const removeAll = async () => AsyncStorage.multiRemove(await ownKeys());

// Each record has a key of its own, `collection/id`, so one that cannot be read costs only itself.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const STORAGE_FORMAT = 1;
const PREFIX = 'arrival-card/records/';

const keyOf = (collection, id) => `${PREFIX}${collection}/${id}`;
const ownKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

async function readRecord(key) {
  const { format, value } = JSON.parse(await AsyncStorage.getItem(key));
  if (format !== STORAGE_FORMAT) throw new Error(`Unknown storage format ${format}`);
  const [collection, id] = key.slice(PREFIX.length).split('/');
  return { collection, id, value };
}

/** Gives `{ records, unreadable }`. Unreadable records are left where they are. */
export async function readAll() {
  const results = await Promise.allSettled((await ownKeys()).map(readRecord));
  const records = results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
  return { records, unreadable: results.length - records.length };
}

export const writeRecord = (collection, id, value) =>
  AsyncStorage.setItem(keyOf(collection, id), JSON.stringify({ format: STORAGE_FORMAT, value }));

export const removeRecord = (collection, id) => AsyncStorage.removeItem(keyOf(collection, id));

export const removeAll = async () => AsyncStorage.multiRemove(await ownKeys());

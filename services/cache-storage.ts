import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueueStorage } from './queue';

const PREFIX = 'wagtill.cache.';
// Android cannot read back an entry of more than about 2 MB.
const PIECE_LENGTH = 500_000;

const pieceKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();

/** Keeps the one long text of the cache, in pieces. */
export const cacheStorage = {
  getItem: async () => (await AsyncStorage.multiGet(await pieceKeys())).map(([, piece]) => piece).join(''),

  async setItem(_: string, text: string) {
    const pieces: [string, string][] = [];
    // Each cut falls at a quotation mark, never inside a character. Spare old pieces are emptied in the same write.
    for (let from = 0, spare = (await pieceKeys()).length; from < text.length || pieces.length < spare;) {
      const to = text.indexOf('"', from + PIECE_LENGTH) + 1 || text.length;
      pieces.push([PREFIX + String(pieces.length).padStart(2, '0'), text.slice(from, to)]);
      from = to;
    }
    await AsyncStorage.multiSet(pieces).catch(cacheStorage.removeItem);
  },

  removeItem: async () => AsyncStorage.multiRemove(await pieceKeys()),
};

/** A tap matters more than the cache, so when storage is full the cache makes room. */
export const queueStorage: QueueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  multiSet: (pairs) =>
    AsyncStorage.multiSet(pairs).catch(() =>
      cacheStorage.removeItem().then(() => AsyncStorage.multiSet(pairs)),
    ),
};

/** For what is nice to have after a restart. When storage is full it lives in memory alone. */
export const spareStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, text: string) =>
    AsyncStorage.setItem(key, text).catch(() => AsyncStorage.removeItem(key)),
};

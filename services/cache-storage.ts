import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { inGroupsOf } from '@/domain/lists';
import type { Member } from '@/domain/schemas/member';
import { disk } from './disk';
import type { QueueStorage } from './queue';

const PREFIX = 'wagtill.cache.';
const ESSENTIALS = `${PREFIX}essentials.`;
const MEMBERS = `${PREFIX}members.`;
// Android cannot read back an entry of more than about 2 MB.
const PIECE_LENGTH = 500_000;
const MEMBERS_IN_A_PIECE = 100;

/** True while some members could not be kept for lack of room. */
export const useStorageFull = create(() => false);

const keysUnder = async (prefix: string) =>
  (await disk.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
const textsUnder = async (prefix: string) =>
  (await disk.multiGet(await keysUnder(prefix))).map(([, text]) => text ?? '');

/** Spare old pieces are emptied in the same write. */
async function writePieces(prefix: string, texts: string[]) {
  const length = Math.max(texts.length, (await keysUnder(prefix)).length);
  if (length > 0)
    await disk.multiSet(
      Array.from({ length }, (_, at) => [prefix + String(at).padStart(3, '0'), texts[at] ?? '']),
    );
}

/** When storage is full, members make room, the least needed first. Nothing else ever does. */
async function makingRoom(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    const pieces = await keysUnder(MEMBERS);
    if (pieces.length === 0) throw error;
    await disk.multiRemove(pieces.slice(pieces.length >> 1));
    useStorageFull.setState(true);
    await makingRoom(write);
  }
}

async function writeCache(essentials: object, members: readonly Member[]) {
  const text = JSON.stringify(essentials);
  const pieces: string[] = [];
  // Each cut falls at a quotation mark, never inside a character.
  for (let from = 0; from < text.length; from += pieces.at(-1)?.length ?? 0)
    pieces.push(text.slice(from, text.indexOf('"', from + PIECE_LENGTH) + 1 || undefined));
  await makingRoom(() => writePieces(ESSENTIALS, pieces));

  const all = inGroupsOf(MEMBERS_IN_A_PIECE, members).map((some) => JSON.stringify(some));
  const keep = (count: number): Promise<number> =>
    writePieces(MEMBERS, all.slice(0, count)).then(
      () => count,
      (error) => (count > 0 ? keep(count >> 1) : Promise.reject(error)),
    );
  useStorageFull.setState((await keep(all.length)) < all.length);
}

let lastJob: Promise<unknown> = Promise.resolve();
/** Otherwise a save under way at sign-out could put the members back. */
const afterOthers = (job: () => Promise<void>) => (lastJob = lastJob.then(job, job));

export const cacheStorage = {
  read: async <Essentials>() => ({
    essentials: JSON.parse((await textsUnder(ESSENTIALS)).join('')) as Essentials,
    members: (await textsUnder(MEMBERS)).flatMap((text): Member[] => JSON.parse(text || '[]')),
  }),
  /** The members come most needed first. */
  write: (...contents: Parameters<typeof writeCache>) => afterOthers(() => writeCache(...contents)),
  clear: () => afterOthers(async () => disk.multiRemove(await keysUnder(PREFIX))),
};

export const queueStorage: QueueStorage = {
  ...disk,
  multiSet: (pairs) => makingRoom(() => disk.multiSet(pairs)),
};

/** For what is nice to have after a restart. When storage is full it lives in memory alone. */
export const spareStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, text: string) =>
    AsyncStorage.setItem(key, text).catch(() => AsyncStorage.removeItem(key)),
};

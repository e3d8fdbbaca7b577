import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { tellOtherWindows } from './host';
import type { QueueStorage } from './queue';

const store = createStore('wagtill', 'entries');

/** Release 1.0 kept its queue and cache in localStorage, and a tab that still runs it may yet add a tap. */
async function moveFromLocalStorage() {
  const taps = Object.entries<string>(localStorage).filter(([key]) => key.startsWith('wagtill.queue.'));
  if (taps.length > 0) await setMany(taps, store);
  for (const [key] of taps) localStorage.removeItem(key);
  for (const key of Object.keys(localStorage))
    if (key.startsWith('wagtill.cache.')) localStorage.removeItem(key);
}

export const disk: QueueStorage = {
  getAllKeys: () => moveFromLocalStorage().then(() => keys<string>(store)),
  multiGet: async (names) =>
    (await getMany<string | undefined>([...names], store)).map(
      (text, at) => [String(names[at]), text ?? null] as const,
    ),
  multiSet: (pairs) => setMany(pairs, store).then(() => tellOtherWindows(pairs[0]?.[0])),
  multiRemove: (names) => delMany([...names], store).then(() => tellOtherWindows(names[0])),
};

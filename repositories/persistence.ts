import { dehydrate, type DehydratedState, hydrate, type Query } from '@tanstack/react-query';
import { dayOf, persistedDays } from '@/domain/calendar';
import { indexById, sortBy } from '@/domain/lists';
import type { Shop } from '@/domain/schemas/shop';
import { cacheStorage } from '@/services/cache-storage';
import { now } from '@/services/connection';
import { usePreferences } from '@/services/preferences';
import { cache, isSetup, POLL_MS } from './cache';
import type { Roster } from './roster';

/** Raise this when the shape of a kept reply changes. The cache is then fetched afresh; the queue is not touched. */
const CACHE_VERSION = 2;
// Long enough that a sale and the poll which follows it share one write.
const SAVE_AFTER_MS = POLL_MS + 500;

/** Whether a day's diary or sales are kept. It goes by the last day heard from the server too, since the tablet's clock may jump. */
export function isKeptDay(name: unknown, date: unknown) {
  const shop = cache.getQueryData<Shop | null>(['shop']);
  const todays = shop
    ? [now(), new Date(usePreferences.getState().heardAt).toISOString()].map((at) => dayOf(shop, at))
    : [];
  return (name === 'diary' ? todays.flatMap(persistedDays) : todays).includes(String(date));
}

/** The allow-list. Nothing else reaches the tablet's storage, and so no clinical or custody record does. */
function isPersisted({ queryKey: [name, date], state }: Query): boolean {
  if (!cache.getQueryData(['shop']) || state.data === undefined) return false;
  return name === 'diary' || name === 'sales'
    ? isKeptDay(name, date)
    : name === 'roster' || name === 'checks' || isSetup(name);
}

const rosterIn = ({ queries }: DehydratedState) =>
  queries.find(({ queryKey }) => queryKey[0] === 'roster')?.state as { data: Roster } | undefined;

function save() {
  const state = dehydrate(cache, { shouldDehydrateQuery: isPersisted });
  const roster = rosterIn(state);
  const members = roster?.data.members ?? [];
  if (roster) roster.data = { ...roster.data, members: [] };
  return cacheStorage.write(
    { version: CACHE_VERSION, state },
    sortBy(members, ({ visits }) => Number(visits.length === 0)),
  );
}

let nextSave: Promise<boolean> | null = null;

/** Writes the cache a moment from now, once for all that changes meanwhile, and says whether that worked. */
export function saveCacheSoon() {
  nextSave ??= new Promise((resolve) => setTimeout(resolve, SAVE_AFTER_MS)).then(() => {
    nextSave = null;
    return save().then(
      () => true,
      () => false,
    );
  });
  return nextSave;
}

const lastSeen = new WeakMap<Query, unknown>();

// A poll that brings nothing new writes nothing.
cache.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'updated' || lastSeen.get(query) === query.state.data) return;
  lastSeen.set(query, query.state.data);
  if (isPersisted(query)) void saveCacheSoon();
});

/** A cache that cannot be read is ignored, since the server has it all. */
export async function restoreCache() {
  const stored = await cacheStorage
    .read<{ version: number; state: DehydratedState }>()
    .catch(() => undefined);
  if (stored?.essentials.version !== CACHE_VERSION) return;
  const { state } = stored.essentials;
  const roster = rosterIn(state);
  if (roster)
    roster.data.members = sortBy(
      [...indexById(stored.members).values()],
      ({ lastSeenAt }) => lastSeenAt,
      'desc',
    );
  hydrate(cache, state);
}

export async function clearCache() {
  cache.clear();
  await cacheStorage.clear();
}

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DataTag,
  infiniteQueryOptions,
  type Query,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { type Day, dayOf, shiftDay } from '@/domain/calendar';
import type { Shop } from '@/domain/schemas/shop';
import { cacheStorage } from '@/services/cache-storage';
import { now } from '@/services/connection';
import { isFinal } from '@/services/http';

export const POLL_MS = 2000;
// Long enough that a sale and the poll which follows it share one write.
const SAVE_AFTER_MS = POLL_MS + 500;

export const cache = new QueryClient({
  defaultOptions: {
    queries: {
      // Whether the server answers is the only test of a connection.
      networkMode: 'always',
      retry: false,
      refetchInterval: ({ state }) => (state.error && !isFinal(state.error) ? POLL_MS : false),
    },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** For what the tablet keeps. It stays fresh until the shop's revision moves. */
export const PERSISTED = { staleTime: Infinity, gcTime: Infinity };

/** Yesterday, today and the six days after. */
export const persistedDays = (today: Day) => [-1, 0, 1, 2, 3, 4, 5, 6].map((days) => shiftDay(today, days));

export const isSetup = (queryName: unknown) =>
  ['shop', 'staff', 'services', 'products', 'offers', 'blocks'].includes(String(queryName));

/** The allow-list. Nothing else reaches the tablet's storage, and so no clinical or custody record does. */
function isPersisted({ queryKey: [name, day], state }: Query): boolean {
  const shop = cache.getQueryData<Shop | null>(['shop']);
  if (!shop || state.data === undefined) return false;
  if (name === 'diary') return persistedDays(dayOf(shop, now())).includes(String(day));
  if (name === 'sales') return day === dayOf(shop, now());
  return name === 'roster' || name === 'checks' || isSetup(name);
}

const persistence = {
  queryClient: cache,
  persister: createAsyncStoragePersister({ storage: cacheStorage, throttleTime: 0 }),
  // Raise this when the shape of a kept reply changes. The cache is then fetched afresh; the queue is not touched.
  buster: '2',
};

let nextSave: Promise<void> | null = null;

/** Writes the cache a moment from now, once for all that changes meanwhile. If that fails, the server has it all. */
export function saveCacheSoon(): Promise<void> {
  nextSave ??= new Promise((resolve) => setTimeout(resolve, SAVE_AFTER_MS)).then(() => {
    nextSave = null;
    return persistQueryClientSave({
      ...persistence,
      dehydrateOptions: { shouldDehydrateQuery: isPersisted },
    }).catch(() => undefined);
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

/** A cache that cannot be read is dropped by the library, and the server has it all. */
export const restoreCache = () =>
  persistQueryClientRestore({ ...persistence, maxAge: Infinity }).catch(() => undefined);

export async function clearCache() {
  cache.clear();
  await cacheStorage.removeItem();
}

/** Puts a reply into a list that the tablet holds. */
export function editCached<Item>(
  { queryKey }: { queryKey: DataTag<QueryKey, Item[], Error> },
  change: (items: Item[]) => Item[],
) {
  // A read that set off before the write landed must not bring the old list back.
  void cache.cancelQueries({ queryKey });
  const held = cache.getQueryData(queryKey);
  if (held) cache.setQueryData<Item[]>(queryKey, change(held));
  else void cache.invalidateQueries({ queryKey });
}

export const pagedQuery = <Page extends { next?: string }>(
  queryKey: unknown[],
  readPage: (cursor?: string) => Promise<Page>,
) =>
  infiniteQueryOptions({
    queryKey,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) => readPage(pageParam),
    getNextPageParam: ({ next }) => next,
  });

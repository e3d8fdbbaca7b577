import { type DataTag, infiniteQueryOptions, QueryClient, type QueryKey } from '@tanstack/react-query';
import { isFinal } from '@/services/http';

export const POLL_MS = 2000;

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

export const isSetup = (queryName: unknown) =>
  ['shop', 'staff', 'services', 'products', 'offers', 'blocks'].includes(String(queryName));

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

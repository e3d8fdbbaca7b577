import type { Query } from '@tanstack/react-query';
import { isFinal } from '@/services/http';
import { cache, isSetup } from './cache';

let latest: { revision?: number; setupRevision?: number } = {};

const revisionFor = ({ queryKey: [name] }: Query) => (isSetup(name) ? latest.setupRevision : latest.revision);

/** The revision that was known when each query last set off. A failed read, or a reply put in by hand, counts as none. */
const readUnder = new WeakMap<Query, number | undefined>();
/** The revision up to which a query's data is known to have every change. */
const completeTo = new WeakMap<Query, number | undefined>();
let movingForward = false;

cache.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  if (action.type === 'fetch') readUnder.set(query, revisionFor(query));
  if ((action.type === 'success' && action.manual) || (action.type === 'error' && !isFinal(action.error)))
    readUnder.delete(query);
  if (action.type === 'success' && !movingForward) completeTo.set(query, readUnder.get(query));
});

/** Puts a write's reply into the cache. Unless a poll has overtaken it, the lists that it touches need not be read again. */
export function cacheReplyAt(revision: number | undefined, put: () => void) {
  movingForward = (revision ?? 0) > (latest.revision ?? Infinity);
  try {
    put();
  } finally {
    movingForward = false;
  }
}

/** Brings a list from the poll's `since` to its revision, or answers with nothing if it cannot. */
export type CatchUp = (query: Query) => unknown;

/**
 * Call it as a poll sets off, and call what it returns with the answer. Whatever is older than that and cannot catch up
 * is read again: now if it is on screen, else when next wanted.
 */
export function beforePoll(since: number | undefined) {
  const held = cache
    .getQueryCache()
    .getAll()
    .map((query) => ({ query, data: query.state.data }));
  return (heard: typeof latest, catchUp: CatchUp) => {
    for (const { query, data } of heard.setupRevision === latest.setupRevision ? held : []) {
      const untouched = query.state.data === data && query.state.fetchStatus === 'idle';
      const caughtUp = untouched && (completeTo.get(query) ?? -1) >= (since ?? Infinity) && catchUp(query);
      if (!caughtUp) continue;
      query.setData(caughtUp, { manual: true });
      for (const known of [readUnder, completeTo]) known.set(query, heard.revision);
    }
    latest = heard;
    void cache.invalidateQueries({
      predicate: (query) => query.state.fetchStatus === 'idle' && readUnder.get(query) !== revisionFor(query),
    });
  };
}

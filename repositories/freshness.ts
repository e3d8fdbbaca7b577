import type { Query } from '@tanstack/react-query';
import { isFinal } from '@/services/http';
import { cache, isSetup } from './cache';

let latest: { revision?: number; setupRevision?: number } = {};

const revisionFor = ({ queryKey: [name] }: Query) => (isSetup(name) ? latest.setupRevision : latest.revision);

/** The revision that was known when each query last set off. A failed read, or a reply put in by hand, counts as none. */
const readUnder = new WeakMap<Query, number | undefined>();

cache.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  if (action.type === 'fetch') readUnder.set(query, revisionFor(query));
  if ((action.type === 'success' && action.manual) || (action.type === 'error' && !isFinal(action.error)))
    readUnder.delete(query);
});

/** Called after every poll. Whatever was read before this revision is read again: now if it is on screen, else when next wanted. */
export function invalidateOutdated(heard: typeof latest) {
  latest = heard;
  void cache.invalidateQueries({
    predicate: (query) => query.state.fetchStatus === 'idle' && readUnder.get(query) !== revisionFor(query),
  });
}

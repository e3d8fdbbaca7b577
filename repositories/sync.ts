import { QueryObserver } from '@tanstack/react-query';
import { type Day, persistedDays } from '@/domain/calendar';
import { cache } from './cache';
import { productsQuery, servicesQuery } from './catalogue';
import { blocksQuery, diaryQuery } from './diary';
import { offersQuery } from './offers';
import { isKeptDay } from './persistence';
import { renewRosterAtNextPoll, rosterQuery } from './roster';
import { checksQuery, salesQuery } from './sales';
import { shopQuery } from './shop';
import { staffQuery } from './staff';

const OTHER_DAYS_MS = 60_000;

/** Keeps all that the counter needs offline up to date, until the function that it returns is called. */
export function keepInSync(today: Day) {
  const days = persistedDays(today);
  cache.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey: [name, date] }) =>
      (name === 'diary' || name === 'sales') && !isKeptDay(name, date),
  });
  renewRosterAtNextPoll();
  const stops = [
    new QueryObserver(cache, rosterQuery),
    new QueryObserver(cache, shopQuery),
    new QueryObserver(cache, staffQuery),
    new QueryObserver(cache, servicesQuery),
    new QueryObserver(cache, productsQuery),
    new QueryObserver(cache, offersQuery),
    new QueryObserver(cache, checksQuery),
    new QueryObserver(cache, blocksQuery),
    new QueryObserver(cache, diaryQuery(today)),
    new QueryObserver(cache, salesQuery(today)),
  ].map((observer) => observer.subscribe(() => undefined));

  const fetchStale = () => days.forEach((date) => void cache.prefetchQuery(diaryQuery(date)));
  fetchStale();
  const timer = setInterval(fetchStale, OTHER_DAYS_MS);
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}

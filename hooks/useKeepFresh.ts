import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Day } from '@/domain/calendar';
import { cache, persistedDays } from '@/repositories/cache';
import { rosterQuery } from '@/repositories/roster';
import { checksQuery, diaryQuery, offersQuery, salesQuery } from '@/repositories/shop';

const OTHER_DAYS_MS = 60_000;

/** Keeps all that the counter needs offline up to date, whichever screen is open. */
export function useKeepFresh(today: Day) {
  useQuery({ ...rosterQuery, notifyOnChangeProps: [] });
  useQuery({ ...offersQuery, notifyOnChangeProps: [] });
  useQuery({ ...checksQuery, notifyOnChangeProps: [] });
  useQuery({ ...diaryQuery(today), notifyOnChangeProps: [] });
  useQuery({ ...salesQuery(today), notifyOnChangeProps: [] });

  useEffect(() => {
    const days = persistedDays(today);
    cache.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey: [name, day] }) =>
        (name === 'diary' || name === 'sales') && !days.includes(String(day)),
    });
    const fetchStale = () => days.forEach((day) => void cache.prefetchQuery(diaryQuery(day)));
    fetchStale();
    const timer = setInterval(fetchStale, OTHER_DAYS_MS);
    return () => clearInterval(timer);
  }, [today]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

import { queryOptions } from '@tanstack/react-query';
import type { Day } from '@/domain/calendar';
import { remindersApi } from '@/domain/endpoints/reminders';
import type { TickMark } from '@/domain/schemas/reminder';
import { cache, pagedQuery } from './cache';
import { itemsOf, read, type Send } from './server';

export const dueQuery = pagedQuery(['due'], (cursor) => read(remindersApi.due, { query: { cursor } }));

export const tomorrowQuery = queryOptions({
  queryKey: ['booked tomorrow'],
  queryFn: () => read(remindersApi.tomorrow).then(itemsOf),
});

/** It has the day in its key because it also changes when nothing is written. */
export const remindCountQuery = (today: Day) =>
  queryOptions({ queryKey: ['to remind', today], queryFn: () => read(remindersApi.count) });

export const reminderWrites = (send: Send) => ({
  async tick(subject: string, state: TickMark['state'] | null) {
    await send(remindersApi.tick, { body: { subject, state } });
    await Promise.all(
      [dueQuery.queryKey, tomorrowQuery.queryKey, ['to remind']].map((queryKey) =>
        cache.invalidateQueries({ queryKey }),
      ),
    );
  },
});

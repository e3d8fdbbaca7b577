import type { DiaryQueries } from '@/api/diary/queries';
import { found } from '@/api/shop-context';
import { isLive } from '@/domain/bookings';
import { sumOf } from '@/domain/lists';
import { type Arrays, memberOf, perDay, petOf } from './arrays';

export const diaryTwins = (db: Arrays): DiaryQueries => ({
  diary: async (where, range) =>
    db.rows('bookings', where, range).map((booking) => ({
      ...booking,
      pet: petOf(db, booking),
      member: memberOf(db, booking),
      service: found(db.rows('services', { id: booking.serviceId })[0], 'Service'),
    })),

  bookedPerDay: async (shopId, bounds) =>
    perDay(bounds, (startAt) => db.rows('bookings', { shopId, startAt }).filter(isLive)).map(
      ({ day, rows }) => ({
        day,
        bookings: rows.length,
        minutes: sumOf(rows, ({ durationMin }) => durationMin),
      }),
    ),

  async saveTimes(rows) {
    for (const name of ['bookings', 'blocks', 'offers'] as const)
      for (const row of rows[name]) await db.change(name, { id: row.id }, () => row);
  },
});

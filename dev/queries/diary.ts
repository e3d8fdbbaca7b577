import type { DiaryQueries } from '@/api/diary/queries';
import { found } from '@/api/shop-context';
import { type Arrays, memberOf, petOf } from './arrays';

export const diaryTwins = (db: Arrays): DiaryQueries => ({
  diary: async (where, range) =>
    db.rows('bookings', where, range).map((booking) => ({
      ...booking,
      pet: petOf(db, booking),
      member: memberOf(db, booking),
      service: found(db.rows('services', { id: booking.serviceId })[0], 'Service'),
    })),
});

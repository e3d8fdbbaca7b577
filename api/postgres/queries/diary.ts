import { and, count, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { LIVE_STATUSES } from '@/domain/bookings';
import type { DiaryQueries } from '../../diary/queries';
import { memberships, pets } from '../schema/members';
import { services } from '../schema/shops';
import { bookings } from '../schema/trade';
import { filtered, type Run } from '../statements';
import { tables } from '../tables';
import { byDay, CONTACT, membershipOf, petOf, total, updateEach } from './helpers';

export const diaryQueries = (db: NodePgDatabase, run: Run): DiaryQueries => ({
  diary: filtered(run, 'diary', bookings, () =>
    db
      .select({
        ...getTableColumns(bookings),
        pet: {
          id: pets.id,
          name: pets.name,
          species: pets.species,
          breed: pets.breed,
          birthDate: pets.birthDate,
          warning: pets.warning,
        },
        member: CONTACT,
        service: {
          id: services.id,
          name: services.name,
          kind: services.kind,
          priceCents: services.priceCents,
          earnsStamp: services.earnsStamp,
        },
      })
      .from(bookings)
      .innerJoin(pets, petOf(bookings))
      .innerJoin(memberships, membershipOf(bookings))
      .innerJoin(services, eq(services.id, bookings.serviceId))
      .$dynamic(),
  ),

  bookedPerDay(shopId, bounds) {
    const { day, within } = byDay(bookings.startAt, bounds);
    return db
      .select({ day, bookings: count(), minutes: total(bookings.durationMin) })
      .from(bookings)
      .where(and(eq(bookings.shopId, shopId), within, inArray(bookings.status, [...LIVE_STATUSES])))
      .groupBy(sql`day`);
  },

  async saveTimes(rows) {
    for (const name of ['bookings', 'blocks', 'offers'] as const)
      await updateEach(db, tables[name], rows[name]);
  },
});

import { eq, getTableColumns } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { DiaryQueries } from '../../diary/queries';
import { memberships, pets } from '../schema/members';
import { services } from '../schema/shops';
import { bookings } from '../schema/trade';
import { filtered, type Run } from '../statements';
import { CONTACT, membershipOf, petOf } from './helpers';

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
});

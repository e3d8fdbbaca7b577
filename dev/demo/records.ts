import type { FastifyInstance } from 'fastify';
import { found } from '@/api/shop-context';
import { type Instant, plusDays, plusMinutes } from '@/domain/calendar';
import type { Welcome } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { recordsApi } from '@/domain/endpoints/records';
import { SCOPES } from '@/domain/schemas/permission';
import { type Client, clientOf } from '../client';

const NOTES = [
  { daysAgo: 110, weightKg: 10.4 },
  {
    daysAgo: 60,
    weightKg: 11.2,
    text: 'Annual check. Heart and lungs clear. Mild tartar on the upper molars.',
  },
  {
    daysAgo: 18,
    weightKg: 11.6,
    text: 'Itchy left ear, red but no discharge. Drops twice a day for a week, then review.',
  },
];

interface Stage {
  app: FastifyInstance;
  call: Client;
  clock: { now: Instant };
  now: Instant;
  members: Welcome[];
}

/** The first few owners grant both permissions, and their pets are in care. The rest stay locked. */
export async function seedRecords({ app, call, clock, now, members }: Stage) {
  for (const { token, pets, shop } of members.slice(0, 3)) {
    const params = { id: found(pets[0], 'Pet').id };
    for (const scope of SCOPES)
      await clientOf(app, { token })(meApi.setPermission, {
        body: { petId: params.id, shopId: shop.id, scope, granted: true },
      });
    for (const { daysAgo, ...body } of NOTES) {
      clock.now = plusDays(now, -daysAgo);
      await call(recordsApi.addCustody, { params, body: { kind: 'check_in' } });
      await call(recordsApi.addNote, { params, body });
      clock.now = plusMinutes(clock.now, 200);
      await call(recordsApi.addCustody, {
        params,
        body: { kind: 'check_out', note: 'Collected by the owner' },
      });
    }
    clock.now = plusMinutes(now, -100);
    await call(recordsApi.addCustody, {
      params,
      body: { kind: 'check_in', note: 'Came with a red lead and a blanket' },
    });
  }
}

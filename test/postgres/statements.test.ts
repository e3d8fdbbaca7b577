import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, vi } from 'vitest';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { test } from '../support/api-test';

async function statementsIn(work) {
  const sent = vi.spyOn(pg.Client.prototype, 'query');
  await work();
  const { length } = sent.mock.calls;
  sent.mockRestore();
  return length;
}

test('paying for a booked bath takes at most 10 round trips', async ({ shop, zoe }) => {
  const booking = await shop.book(zoe, '10:00');
  const id = randomUUID();
  const body = { id, memberId: zoe.id, serviceId: shop.bath.id, bookingId: booking.id, chargedCents: 3600 };
  expect(await statementsIn(() => shop.staff(salesApi.create, { key: id, body }))).toBeLessThanOrEqual(10);
  expect((await shop.card(zoe)).count).toBe(1);
});

test('a new bath interval takes as many statements for ten reminders as for none', async ({ shop }) => {
  const change = (bathIntervalDays) =>
    statementsIn(() => shop.owner(shopApi.update, { body: { bathIntervalDays } }));
  const withNone = await change(40);
  const home = await shop.addMember('Sam', [...'ABCDEFGHIJ']);
  for (const { id } of home.pets) await shop.sell(home, shop.bath, { petId: id });
  expect(await change(50)).toBe(withNone);
});

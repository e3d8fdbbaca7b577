import { expect } from 'vitest';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { membersApi } from '@/domain/endpoints/members';
import { freeOnes } from '@/domain/stamps';
import { refusal, test } from '../support/api-test';

test('card at 3, Done, then Charge: 4', async ({ shop, zoe }) => {
  await shop.giveStamps(zoe, 3);
  const booking = await shop.book(zoe, '10:00');
  expect((await shop.mark(booking, 'done')).stampCard.count).toBe(4);
  expect((await shop.sell(zoe, shop.bath, { bookingId: booking.id })).stampCard.count).toBe(4);
});

test('card at 3, pay at drop-off, then Done: 4', async ({ shop, zoe }) => {
  await shop.giveStamps(zoe, 3);
  const booking = await shop.book(zoe, '10:00');
  expect(await shop.sell(zoe, shop.bath)).toMatchObject({
    purchase: { bookingId: booking.id },
    stampCard: { count: 4 },
  });
  expect((await shop.mark(booking, 'done')).stampCard.count).toBe(4);
});

test('a visit keeps its stamp until it is neither done nor paid', async ({ shop, zoe }) => {
  const booking = await shop.book(zoe, '10:00');
  await shop.mark(booking, 'done');
  const { purchase } = await shop.sell(zoe, shop.bath);
  expect((await shop.mark(booking, 'booked')).stampCard.count).toBe(1);
  expect((await shop.undoSale(purchase)).stampCard.count).toBe(0);
});

test('card at 9, Done: 0 and one free, which pays for that bath', async ({ shop, zoe }) => {
  await shop.giveStamps(zoe, 9);
  expect((await shop.mark(await shop.book(zoe, '10:00'), 'done')).stampCard).toEqual({
    count: 0,
    freeEarned: 1,
    freeUsed: 0,
  });
  const sale = await shop.sell(zoe, shop.bath, { useFree: true });
  expect(sale).toMatchObject({
    purchase: { totalCents: 0, reason: 'free' },
    stampCard: { count: 0, freeEarned: 1, freeUsed: 1 },
  });
  expect((await shop.undoSale(sale.purchase)).stampCard).toEqual({ count: 0, freeEarned: 1, freeUsed: 0 });
});

test('card at 9, Done, Undo: 9, none free, and the earlier bath reminder is back', async ({
  world,
  shop,
  zoe,
}) => {
  await shop.giveStamps(zoe, 8);
  await shop.sell(zoe, shop.bath, { occurredAt: shop.at('10:00', -20) });
  const [{ dueAt }] = await shop.reminders(zoe);
  const booking = await shop.book(zoe, '10:00');
  await shop.mark(booking, 'done');
  expect(await shop.reminders(zoe)).toMatchObject([{ dueAt: shop.at('10:00', 30) }]);
  world.pass(1);
  expect((await shop.mark(booking, 'booked')).stampCard).toEqual({ count: 9, freeEarned: 0, freeUsed: 0 });
  expect(await shop.reminders(zoe)).toMatchObject([{ kind: 'bath', dueAt }]);
});

test('the next reward repays a free one that an undo took back', async ({ shop, zoe }) => {
  await shop.giveStamps(zoe, 10);
  expect((await shop.sell(zoe, shop.bath, { useFree: true })).stampCard).toEqual({
    count: 1,
    freeEarned: 1,
    freeUsed: 1,
  });
  expect(freeOnes((await shop.giveStamps(zoe, -2)).stampCard)).toBe(0);
  expect(freeOnes((await shop.sell(zoe, shop.bath)).stampCard)).toBe(0);
  expect(await refusal(shop.sell(zoe, shop.bath, { useFree: true }))).toMatchObject({
    status: 409,
    code: 'no_free_one',
  });
});

test('Undo takes back the stamp even if the service has stopped earning one', async ({ shop, zoe }) => {
  const booking = await shop.book(zoe, '10:00');
  await shop.mark(booking, 'done');
  await shop.staff(servicesApi.update, { params: { id: shop.bath.id }, body: { earnsStamp: false } });
  expect((await shop.mark(booking, 'booked')).stampCard.count).toBe(0);
});

test.for(['a walk-in', 'paid first', 'Done, then Charge'])(
  'the tenth is free when it is %s, or kept if declined',
  async (way, { shop }) => {
    for (const [name, time, useFree] of [
      ['Sam', '10:00', true],
      ['Tom', '11:00', false],
    ]) {
      const member = await shop.addMember(name);
      await shop.giveStamps(member, 9);
      const booking = way === 'a walk-in' ? null : await shop.book(member, time);
      if (way === 'Done, then Charge') await shop.mark(booking, 'done');
      expect(await shop.sell(member, shop.bath, { bookingId: booking?.id ?? null, useFree })).toMatchObject({
        purchase: { totalCents: useFree ? 0 : 3600, check: null },
        stampCard: { count: 0, freeEarned: 1, freeUsed: Number(useFree) },
      });
    }
  },
);

test('the history adds up to the card, which never goes below 0', async ({ shop, zoe }) => {
  const { purchase } = await shop.sell(zoe, shop.bath);
  expect((await refusal(shop.giveStamps(zoe, -2))).fields).toEqual({ stamps: 'Zoë Martin has only 1 stamp' });
  await shop.giveStamps(zoe, -1);
  expect((await shop.undoSale(purchase)).stampCard.count).toBe(0);
  const { stamps } = await shop.tablet(membersApi.history, { params: { id: zoe.id } });
  expect(stamps).toMatchObject([
    { stamps: -1, reason: 'Paper card', staffId: shop.ana.id },
    { stamps: 1, reason: 'Bath for Nala' },
  ]);
});

test('a sale from a tile, for a visit that another tablet has charged, is marked Check and adds no stamp', async ({
  shop,
  zoe,
}) => {
  const { id } = await shop.book(zoe, '10:00');
  await shop.sell(zoe, shop.bath, { bookingId: id });
  expect(await shop.sell(zoe, shop.bath, { shownBookingId: id, chargedCents: 3600 })).toMatchObject({
    purchase: { check: expect.stringContaining('already been paid') },
    stampCard: { count: 1 },
  });
});

test('no booking takes over an earlier sale until staff say that it is the same visit', async ({
  shop,
  zoe,
}) => {
  const late = await shop.book(zoe, '09:45');
  await shop.mark(late, 'no_show');
  const walkIn = await shop.sell(zoe, shop.bath);
  expect((await shop.mark(late, 'booked')).booking.payments).toEqual([]);
  expect((await shop.move(late, '10:15')).payments).toEqual([]);
  expect((await shop.attach(walkIn.purchase, late)).booking.payments).toMatchObject([{ cents: 3600 }]);
  expect((await shop.mark(late, 'done')).stampCard.count).toBe(1);

  const { purchase } = await shop.sell(zoe, shop.groom);
  const added = await shop.book(zoe, '10:00', { service: shop.groom });
  expect(added.payments).toEqual([]);
  expect((await refusal(shop.attach(walkIn.purchase, added))).code).toBe('no_match');
  expect((await shop.mark(added, 'done')).stampCard.count).toBe(3);
  expect((await shop.attach(purchase, added)).stampCard.count).toBe(2);
  expect(await shop.undoSale(purchase)).toMatchObject({
    booking: { payments: [{ voided: true }] },
    stampCard: { count: 2 },
  });
});

test('a tenth visit given free spends its reward, even if its Done never arrived', async ({ shop, zoe }) => {
  await shop.giveStamps(zoe, 9);
  const { id } = await shop.book(zoe, '10:00');
  expect(await shop.sell(zoe, shop.bath, { bookingId: id, useFree: true, chargedCents: 0 })).toMatchObject({
    purchase: { check: null },
    stampCard: { count: 0, freeEarned: 1, freeUsed: 1 },
  });
});

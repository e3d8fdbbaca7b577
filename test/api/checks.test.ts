import { expect } from 'vitest';
import { CHECKS } from '@/domain/checks';
import { meApi } from '@/domain/endpoints/me';
import { salesApi } from '@/domain/endpoints/sales';
import { test } from '../support/api-test';

const reasons = async (shop) => (await shop.toCheck()).map(({ check }) => check);

test.for(['paidTwice', 'freeTwice', 'offerTwice'])(
  '%s is marked Check until either sale is undone',
  async (cause, { shop, zoe }) => {
    await shop.giveStamps(zoe, 10);
    const offer = await shop.publish();
    await shop.redeem(await shop.giveCode(zoe, offer));
    const shown = {
      paidTwice: { bookingId: (await shop.book(zoe, '10:00')).id, discountPct: 10, chargedCents: 3600 },
      freeTwice: { bookingId: null, useFree: true, chargedCents: 0 },
      offerTwice: { bookingId: null, offerId: offer.id, discountPct: 20, chargedCents: 3200 },
    }[cause];
    const sell = async () => (await shop.sell(zoe, shop.bath, shown)).purchase;
    const [first, second] = [await sell(), await sell()];
    expect(await shop.toCheck()).toMatchObject([
      { id: second.id, check: CHECKS[cause], totalCents: shown.chargedCents },
    ]);
    await shop.undoSale(second);
    expect(await reasons(shop)).toEqual([]);
    await sell();
    expect(await reasons(shop)).toEqual([CHECKS[cause]]);
    expect((await shop.undoSale(first)).stampCard.freeUsed).toBe(Number(cause === 'freeTwice'));
    expect(await reasons(shop)).toEqual([]);
  },
);

test('a Check stays for as long as it takes someone to say that it is fine', async ({ world, shop, zoe }) => {
  const booking = await shop.book(zoe, '10:00');
  await shop.move(booking, '10:00', 3);
  const { purchase } = await shop.sell(zoe, shop.bath, {
    bookingId: booking.id,
    bookingStartAt: booking.startAt,
    chargedCents: 3600,
  });
  world.pass(30 * 24 * 60);
  expect(await shop.toCheck()).toMatchObject([{ bookingId: booking.id, check: CHECKS.moved }]);
  expect((await shop.staff(salesApi.accept, { params: purchase })).purchase).toMatchObject({
    checkedBy: shop.ben.id,
    voidedAt: null,
  });
  expect(await reasons(shop)).toEqual([]);
});

test.for([
  ['cancelled', CHECKS.cancelled],
  ['no_show', CHECKS.missed],
])(
  'a payment and %s that cross are marked Check, in either order',
  async ([status, check], { shop, zoe }) => {
    const charge = async ({ id }) =>
      (await shop.sell(zoe, shop.bath, { bookingId: id, chargedCents: 3600 })).purchase;
    const [markedFirst, paidFirst, kept] = [
      await shop.book(zoe, '10:00'),
      await shop.book(zoe, '11:00'),
      await shop.book(zoe, '12:00'),
    ];
    await shop.mark(markedFirst, status);
    await charge(markedFirst);
    await charge(paidFirst);
    await shop.mark(paidFirst, status);
    await shop.mark(kept, status, { keptPayments: [(await charge(kept)).id] });
    expect(await reasons(shop)).toEqual([check, check]);
    await shop.mark(paidFirst, 'booked');
    expect(await shop.toCheck()).toMatchObject([{ bookingId: markedFirst.id }]);
  },
);

test('a paid visit that its member cancels, or leaves behind, is marked Check', async ({ shop, zoe }) => {
  const visits = [await shop.book(zoe, '15:00'), await shop.book(zoe, '16:00')];
  for (const { id } of visits) await shop.sell(zoe, shop.bath, { bookingId: id });
  await zoe.me(meApi.cancel, { params: visits[0] });
  expect(await reasons(shop)).toEqual([CHECKS.cancelled]);
  await zoe.me(meApi.leave, { params: { shopId: shop.id } });
  expect(await reasons(shop)).toEqual([CHECKS.cancelled, CHECKS.cancelled]);
});

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { membersApi } from '@/domain/endpoints/members';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { takings } from '@/domain/sales';
import { refusal, test } from '../support/api-test';

test('a sale gets the member discount, and keeps its item’s name and price', async ({ shop, zoe }) => {
  await shop.sell(zoe, shop.toy, { quantity: 3 });
  await shop.staff(productsApi.update, {
    params: { id: shop.toy.id },
    body: { name: 'Ball', priceCents: 1 },
  });
  expect(await shop.sales()).toMatchObject([
    {
      itemName: 'Rope toy',
      unitPriceCents: 800,
      discountPct: 10,
      totalCents: 2160,
      chargedCents: 2160,
      check: null,
      staffId: shop.ben.id,
    },
  ]);
});

test('"Other price" replaces the unit price for one sale', async ({ shop, zoe }) => {
  expect((await shop.sell(zoe, shop.bath, { unitPriceCents: 5000 })).purchase.totalCents).toBe(4500);
  expect((await shop.sell(zoe, shop.bath)).purchase.totalCents).toBe(3600);
});

test('a service is sold one at a time', async ({ shop, zoe }) => {
  expect(await refusal(shop.sell(zoe, shop.bath, { quantity: 2 }))).toMatchObject({
    status: 400,
    fields: { quantity: expect.any(String) },
  });
});

test('a repeated key or id is one sale, and two identical sales are two', async ({ shop, zoe }) => {
  const send = (key, id) =>
    shop.staff(salesApi.create, { key, body: { id, memberId: zoe.id, serviceId: shop.bath.id } });
  expect((await send('one')).purchase).toEqual((await send('one')).purchase);
  const id = randomUUID();
  expect((await send('two', id)).purchase).toEqual((await send(undefined, id)).purchase);
  expect((await refusal(shop.sell(zoe, shop.toy, { id }))).code).toBe('id_reused');
  expect(await shop.sales()).toHaveLength(2);
  expect((await shop.card(zoe)).count).toBe(2);
});

test('a sale that happened is kept though its product, staff member and member are all gone', async ({
  shop,
  zoe,
}) => {
  expect(await shop.owner(productsApi.remove, { params: { id: shop.food.id } })).toEqual({
    outcome: 'deleted',
  });
  expect(await shop.owner(staffApi.remove, { params: { id: shop.ben.id } })).toEqual({ outcome: 'deleted' });
  await shop.owner(membersApi.remove, { params: { id: zoe.id } });
  expect((await refusal(shop.sell(zoe, shop.food))).status).toBe(409);
  expect(await shop.sell(zoe, shop.food, { chargedCents: 4500 })).toMatchObject({
    purchase: { totalCents: 4500, check: null },
    member: null,
  });
  expect(await shop.sales()).toHaveLength(1);
});

test('a sale keeps the price and discount that the tablet had, and needs no Check', async ({ shop, zoe }) => {
  await shop.owner(shopApi.update, { body: { memberDiscountPct: 25 } });
  await shop.staff(servicesApi.update, { params: shop.bath, body: { priceCents: 5000 } });
  const shown = { unitPriceCents: 4000, discountPct: 10, chargedCents: 3600 };
  expect((await shop.sell(zoe, shop.bath, shown)).purchase).toMatchObject({
    ...shown,
    reason: 'member',
    totalCents: 3600,
    check: null,
  });
  expect((await shop.sell(zoe, shop.bath, { chargedCents: 3600 })).purchase).toMatchObject({
    totalCents: 3600,
    check: null,
  });
  expect(takings(await shop.sales())).toBe(7200);
});

test('the server stores the pet and visit that it is given, and otherwise matches the same service only', async ({
  shop,
}) => {
  const home = await shop.addMember('Zoë Martin', ['Nala', 'Pip']);
  const [nala, pip] = home.pets;
  const groom = await shop.book(home, '10:00', { service: shop.groom });
  await shop.book(home, '11:00', { days: 1 });
  const sold = async (extra) => {
    const { petName, bookingId } = (await shop.sell(home, shop.bath, extra)).purchase;
    return [petName, bookingId];
  };
  expect(await sold({ petId: pip.id })).toEqual(['Pip', null]);
  expect(await sold({ petId: nala.id })).toEqual(['Nala', null]);
  expect(await sold()).toEqual([null, null]);

  const bath = await shop.book(home, '12:00');
  expect(await sold({ petId: pip.id })).toEqual(['Pip', null]);
  expect(await sold({ petId: nala.id, bookingId: null })).toEqual(['Nala', null]);
  expect(await sold()).toEqual(['Nala', bath.id]);
  expect((await refusal(sold({ petId: pip.id, bookingId: groom.id }))).status).toBe(400);
  expect(await sold({ bookingId: groom.id })).toEqual(['Nala', groom.id]);
});

test('what a member bought is remembered, and an undone sale is forgotten', async ({ world, shop, zoe }) => {
  const first = world.clock();
  await shop.sell(zoe, shop.food);
  world.pass(1);
  for (const item of [shop.food, shop.toy]) await shop.undoSale((await shop.sell(zoe, item)).purchase);
  expect((await shop.sell(zoe, shop.nails)).member.lastBought).toEqual({
    [shop.food.id]: first,
    [shop.nails.id]: world.clock(),
  });
});

test('a visit charged on two tablets has one stamp, and stays paid when one sale is undone', async ({
  shop,
  zoe,
}) => {
  const charge = { bookingId: (await shop.book(zoe, '10:00')).id, chargedCents: 3600 };
  const first = await shop.sell(zoe, shop.bath, charge);
  expect(await shop.sell(zoe, shop.bath, charge)).toMatchObject({
    purchase: { check: 'This visit had already been paid for.' },
    stampCard: { count: 1 },
  });
  expect((await shop.undoSale(first.purchase)).stampCard.count).toBe(1);
});

test('staff can undo a sale for 10 minutes and the owner after that; it stays in the list', async ({
  world,
  shop,
  zoe,
}) => {
  const { purchase } = await shop.sell(zoe, shop.bath);
  world.pass(11);
  expect((await refusal(shop.undoSale(purchase))).status).toBe(403);
  expect(
    (await refusal(shop.staff(salesApi.void, { params: purchase, body: { occurredAt: shop.at('09:00') } })))
      .status,
  ).toBe(403);
  await shop.giveStamps(zoe, 2);
  await shop.undoSale(purchase, shop.owner);
  expect((await shop.undoSale(purchase, shop.owner)).stampCard.count).toBe(2);
  expect(await shop.sales()).toMatchObject([{ voidedAt: world.clock(), voidedBy: shop.ana.id }]);
  expect(takings(await shop.sales())).toBe(0);
  expect(await shop.reminders(zoe)).toEqual([]);
});

test('a sale and its undo that arrive a month late still move the card', async ({ shop, zoe }) => {
  const { purchase, stampCard } = await shop.sell(zoe, shop.bath, {
    occurredAt: shop.at('10:00', -30),
    chargedCents: 3600,
  });
  expect(stampCard.count).toBe(1);
  const undone = await shop.staff(salesApi.void, {
    params: { id: purchase.id },
    body: { occurredAt: shop.at('10:05', -30) },
  });
  expect(undone.stampCard.count).toBe(0);
});

test('food goes to the pet that it was last bought for', async ({ world, shop }) => {
  const marta = await shop.addMember('Marta Silva', ['Luna', 'Pip']);
  const sell = async (pet, occurredAt) => {
    world.pass(1);
    return (await shop.sell(marta, shop.food, { petId: marta.pets[pet]?.id, occurredAt })).purchase;
  };
  await sell(1);
  expect((await sell()).petName).toBe('Pip');
  await shop.undoSale(await sell(0));
  await sell(0, shop.at('10:00', -3));
  expect((await sell()).petName).toBe('Pip');
});

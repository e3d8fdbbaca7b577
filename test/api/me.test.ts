import { expect } from 'vitest';
import { timeOf } from '@/domain/calendar';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { meApi } from '@/domain/endpoints/me';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';

const book = (shop, member, time, days) =>
  member.me(meApi.book, {
    params: { shopId: shop.id },
    body: { petId: member.pets[0].id, serviceId: shop.bath.id, startAt: shop.at(time, days) },
  });

test('a member sees only slots that are free, to come and clear of other bookings, with offers marked', async ({
  world,
  shop,
  zoe,
}) => {
  await shop.publish();
  await shop.book(await shop.addMember('Sam'), '16:00');
  world.setTime(shop.at('15:10'));
  const { items } = await zoe.me(meApi.slots, {
    params: { shopId: shop.id },
    query: { serviceId: shop.bath.id, date: shop.today() },
  });
  expect(items.map(({ startAt, offerPct }) => [timeOf(shop, startAt), offerPct])).toEqual([
    ['15:15', null],
    ['15:30', 20],
    ['16:30', null],
  ]);
  expect((await refusal(book(shop, zoe, '15:45'))).code).toBe('slot_taken');
});

test('a member cannot book in the past, over 90 days ahead, or more than 10 at a time', async ({
  shop,
  zoe,
}) => {
  expect((await refusal(book(shop, zoe, '09:45'))).message).toMatch(/passed/);
  expect((await refusal(book(shop, zoe, '12:00', 91))).message).toMatch(/90 days/);
  await shop.sell(zoe, shop.toy);
  for (let days = 80; days < 90; days++) await book(shop, zoe, '12:00', days);
  expect((await refusal(book(shop, zoe, '12:00'))).code).toBe('too_many_bookings');
});

test('a member can cancel until 2 hours before', async ({ world, shop, zoe }) => {
  const cancel = ({ id }) => zoe.me(meApi.cancel, { params: { id } });
  expect((await cancel(await book(shop, zoe, '12:00'))).status).toBe('cancelled');
  const booking = await book(shop, zoe, '12:00');
  world.pass(1);
  expect((await refusal(cancel(booking))).code).toBe('too_late');
});

test('the card has the member’s own stamps, bookings, reminders, offers and codes', async ({ shop, zoe }) => {
  const params = { shopId: shop.id };
  const offer = await shop.publish();
  await shop.book(await shop.addMember('Sam'), '14:00');
  await shop.giveStamps(zoe, 4);
  await shop.sell(zoe, shop.food);
  const booking = await book(shop, zoe, '12:00');
  const { code } = await zoe.me(meApi.claim, { params, body: { offerId: offer.id } });
  const card = await zoe.me(meApi.card, { params });
  expect(card).toMatchObject({
    stampCard: { count: 4 },
    bookings: [{ id: booking.id }],
    reminders: [{ kind: 'food' }],
    codes: [{ code }],
    offers: [{ slotTimes: [shop.at('15:30')], used: false }],
  });
  expect(card.shop).not.toHaveProperty('joinToken');
  await shop.redeem({ code });
  expect(await zoe.me(meApi.card, { params })).toMatchObject({ codes: [], offers: [{ used: true }] });
});

test('a member adds a pet once, and can leave', async ({ shop, zoe }) => {
  const addPip = (birthDate) => zoe.me(meApi.addPet, { body: { name: 'Pip', species: 'cat', birthDate } });
  expect((await refusal(addPip('2027-06-01'))).fields).toHaveProperty('birthDate');
  await addPip();
  expect((await refusal(addPip())).fields).toHaveProperty('name');
  expect((await zoe.me(meApi.profile)).pets.map(({ name }) => name)).toEqual(['Nala', 'Pip']);
  expect((await zoe.me(meApi.shops)).items).toMatchObject([{ shop: { name: shop.name } }]);
  await zoe.me(meApi.leave, { params: { shopId: shop.id } });
  expect((await zoe.me(meApi.shops)).items).toEqual([]);
  expect((await refusal(book(shop, zoe, '12:00'))).status).toBe(404);
});

test('a booking keeps its name, price and discount, unless today’s total is lower', async ({ shop, zoe }) => {
  const reprice = (body) => shop.staff(servicesApi.update, { params: shop.bath, body });
  const onCard = async () => (await zoe.me(meApi.card, { params: { shopId: shop.id } })).bookings;
  expect((await book(shop, zoe, '12:00')).totalCents).toBe(3600);
  await book(shop, zoe, '13:00');
  await reprice({ name: 'Spa bath', priceCents: 5000 });
  await shop.owner(shopApi.update, { body: { memberDiscountPct: 0 } });
  expect((await onCard())[0]).toMatchObject({ totalCents: 3600, service: { name: 'Bath' } });
  expect((await shop.sell(zoe, shop.bath)).purchase).toMatchObject({
    itemName: 'Bath',
    unitPriceCents: 4000,
    discountPct: 10,
    totalCents: 3600,
  });
  await reprice({ priceCents: 3000 });
  expect(await onCard()).toMatchObject([
    { totalCents: 3600, paid: true },
    { totalCents: 3000, paid: false },
  ]);
  expect((await shop.sell(zoe, shop.bath)).purchase.totalCents).toBe(3000);
});

test('a member’s booking arrives unpaid, and never costs more than the button said', async ({
  shop,
  zoe,
}) => {
  await shop.sell(zoe, shop.bath);
  expect((await book(shop, zoe, '12:00')).paid).toBe(false);
  const body = {
    petId: zoe.pets[0].id,
    serviceId: shop.bath.id,
    startAt: shop.at('14:00'),
    totalCents: 3200,
  };
  expect((await refusal(zoe.me(meApi.book, { params: { shopId: shop.id }, body }))).code).toBe(
    'price_changed',
  );
  expect(await shop.diary()).toHaveLength(1);
});

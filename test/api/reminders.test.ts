import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { sendOfferPushes } from '@/api/offers/send-pushes';
import { sendDueReminders } from '@/api/reminders/send-due';
import { plusDays, shiftDay } from '@/domain/calendar';
import { productsApi } from '@/domain/endpoints/catalogue';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { offersApi } from '@/domain/endpoints/offers';
import { remindersApi } from '@/domain/endpoints/reminders';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';
import { createWorld } from '../support/world';

const DAY = 24 * 60;
const dueDates = async (shop, member) => (await shop.reminders(member)).map(({ dueAt }) => dueAt);
const run = (world) => sendDueReminders(world.deps, world.app.log);

async function withFoodAndPhone(shop, name) {
  const member = await shop.join(name);
  await member.me(meApi.setPushToken, { body: { pushToken: `${name}-phone` } });
  await shop.sell(member, shop.food);
  return member;
}

test('30-day food sold offline on day 0 and synced on day 3 is due on day 25', async ({
  world,
  shop,
  zoe,
}) => {
  const [occurredAt, day25] = [shop.at('10:00'), shop.at('10:00', 25)];
  world.pass(3 * DAY);
  await shop.sell(zoe, shop.food, { occurredAt });
  expect(await shop.reminders(zoe)).toMatchObject([
    { kind: 'food', petId: zoe.pets[0].id, dueAt: day25, sentAt: null },
  ]);
});

test('packs sold on one day add up, "newer" goes by when it happened, and Undo brings the last one back', async ({
  shop,
  zoe,
}) => {
  const sales = [
    await shop.sell(zoe, shop.food, { quantity: 2 }),
    await shop.sell(zoe, shop.food, { packDays: 10 }),
  ];
  await shop.sell(zoe, shop.food, { occurredAt: shop.at('10:00', -2) });
  expect(await dueDates(shop, zoe)).toEqual([shop.at('10:00', 65)]);
  for (const { purchase } of sales) await shop.undoSale(purchase);
  expect(await dueDates(shop, zoe)).toEqual([shop.at('10:00', 23)]);
});

test.for([
  [0, 1],
  [1, 0],
])(
  'of two foods sold on one day, the reminder names the first to run out (order %i, %i)',
  async (order, { world, shop, zoe }) => {
    const tins = await shop.staff(productsApi.create, {
      body: { name: 'Tins', priceCents: 900, isFood: true, defaultPackDays: 12 },
    });
    const sales = [];
    for (const index of order) {
      sales[index] = (await shop.sell(zoe, [tins, shop.food][index])).purchase;
      world.pass(1);
    }
    expect(await shop.reminders(zoe)).toMatchObject([
      { itemName: 'Tins', dueAt: plusDays(sales[0].createdAt, 7) },
    ]);
    await shop.undoSale(sales[0]);
    expect(await shop.reminders(zoe)).toMatchObject([
      { itemName: 'Salmon kibble', dueAt: plusDays(sales[1].createdAt, 25) },
    ]);
  },
);

test('a small pack is not due before the day after the sale', async ({ shop, zoe }) => {
  await shop.sell(zoe, shop.food, { packDays: 3 });
  expect(await dueDates(shop, zoe)).toEqual([shop.at('10:00', 1)]);
});

test('an upcoming booking holds the bath reminder back; cancelling or missing it brings it back', async ({
  world,
  shop,
  zoe,
}) => {
  await shop.sell(zoe, shop.bath);
  const due = [shop.at('10:00', 30)];
  await shop.book(zoe, '10:00', { days: 5, service: shop.nails });
  expect(await dueDates(shop, zoe)).toEqual(due);
  for (const status of ['cancelled', 'no_show']) {
    const booking = await shop.book(zoe, '10:00', { days: 35, service: shop.groom });
    expect(await dueDates(shop, zoe)).toEqual([]);
    await shop.mark(booking, status);
    expect(await dueDates(shop, zoe)).toEqual(due);
  }
  await shop.book(zoe, '10:00', { days: 35 });
  world.pass(36 * DAY);
  expect(await dueDates(shop, zoe)).toEqual(due);
});

test('nobody is told that a bath is due while the dog is in it', async ({ world, shop, zoe }) => {
  await zoe.me(meApi.setPushToken, { body: { pushToken: 'zoe-phone' } });
  await shop.sell(zoe, shop.bath, { occurredAt: shop.at('10:00', -40) });
  const booking = await shop.book(zoe, '10:15');
  world.pass(120);
  await run(world);
  await shop.mark(booking, 'done');
  await run(world);
  expect(world.push.sent).toEqual([]);
});

test('a new bath interval moves the pending reminders', async ({ shop, zoe }) => {
  await shop.sell(zoe, shop.bath);
  await shop.owner(shopApi.update, { body: { bathIntervalDays: 42 } });
  expect(await dueDates(shop, zoe)).toEqual([shop.at('10:00', 42)]);
});

test('a pet that is no longer with its owner gets no reminders or bookings', async ({ shop, zoe }) => {
  await shop.sell(zoe, shop.food);
  await shop.book(zoe, '12:00');
  await shop.staff(membersApi.updatePet, { params: { id: zoe.pets[0].id }, body: { gone: true } });
  expect(await shop.reminders(zoe)).toEqual([]);
  expect(await shop.diary()).toMatchObject([{ status: 'cancelled' }]);
  expect((await refusal(shop.book(zoe, '13:00'))).code).toBe('pet_gone');
});

test('nobody drops off To remind until they are reminded, buy, book or are skipped', async ({
  world,
  shop,
  zoe,
}) => {
  await shop.sell(zoe, shop.food);
  await shop.sell(zoe, shop.bath);
  const due = async () => (await shop.tablet(remindersApi.due, { query: {} })).items;
  const mark = (call, { subject }, state) => call(remindersApi.tick, { body: { subject, state } });
  expect(await due()).toEqual([]);
  world.pass(80 * DAY);
  const [food, bath] = await due();
  expect([food, bath]).toMatchObject([
    { itemName: 'Salmon kibble', member: { phone: zoe.phone }, tick: null },
    { kind: 'bath' },
  ]);

  await mark(shop.staff, food, 'reminded');
  await mark(shop.owner, food, 'skipped');
  await shop.undoSale((await shop.sell(zoe, shop.food)).purchase);
  expect((await due())[0].tick).toMatchObject({ state: 'reminded', staffId: shop.ben.id });
  expect((await shop.tablet(remindersApi.count)).due).toBe(1);
  await mark(shop.owner, food, null);
  expect((await shop.tablet(remindersApi.count)).due).toBe(2);

  await mark(shop.owner, food, 'skipped');
  await shop.book(zoe, '10:00', { days: 5 });
  world.pass(DAY);
  expect(await due()).toEqual([]);
});

test('tomorrow’s bookings reach past a closed day, and a move needs a new reminder', async ({
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '10:00', { days: 2 });
  const listed = async () => (await shop.tablet(remindersApi.tomorrow)).items;
  expect(await listed()).toEqual([]);
  await shop.owner(shopApi.update, { body: { hours: { close: [shiftDay(shop.today(), 1)] } } });
  await shop.staff(remindersApi.tick, { body: { subject: (await listed())[0].subject, state: 'reminded' } });
  expect((await shop.tablet(remindersApi.count)).tomorrow).toBe(0);
  await shop.move(booking, '11:00', 2);
  expect((await shop.tablet(remindersApi.count)).tomorrow).toBe(1);
});

test('reminders and offers are turned off separately, on every route out', async ({ world, shop }) => {
  const [sam, tom] = [await withFoodAndPhone(shop, 'Sam'), await withFoodAndPhone(shop, 'Tom')];
  const params = { shopId: shop.id };
  await sam.me(meApi.choose, { params, body: { wantsReminders: false } });
  await shop.staff(membersApi.update, { params: tom, body: { wantsOffers: false } });
  world.pass(25 * DAY);
  await shop.book(sam, '10:00', { days: 1 });
  await run(world);
  await shop.publish();
  await expect
    .poll(() => world.push.sent)
    .toMatchObject([
      { pushToken: 'Tom-phone', title: shop.name },
      { pushToken: 'Sam-phone', title: `${shop.name}: 20% off` },
    ]);
  expect(await shop.tablet(remindersApi.count)).toEqual({ due: 0, tomorrow: 0 });
  expect(await shop.tablet(offersApi.reach)).toMatchObject({ cards: 1, notified: 1 });
  expect((await tom.me(meApi.card, { params })).offers).toEqual([]);
  const { body } = await world.app.inject((await sam.me(meApi.card, { params })).calendarUrl);
  expect([/Bath for Nala/.test(body), /VALARM|food/.test(body)]).toEqual([true, false]);
});

test('a push waits for the shop’s daytime, backs off, and is dropped when stale', async ({ world, shop }) => {
  await withFoodAndPhone(shop, 'Lee');
  let tries = 0;
  world.push.before = async (token) => token === 'Lee-phone' && Promise.reject(new Error(`Try ${++tries}`));
  world.setTime(shop.at('23:00', 25));
  await run(world);
  expect(tries).toBe(0);
  world.setTime(shop.at('09:00', 1));
  for (let minute = 0; minute < 60; minute++, world.pass(1)) await run(world);
  expect(tries).toBe(7);
  world.pass(8 * DAY);
  await run(world);
  expect(tries).toBe(7);
});

test('an offer’s messages stop between batches, and survive a restart', async ({ world, shop, zoe }) => {
  const card = await world.store.cards.first({ memberId: zoe.id });
  const phones = Array.from({ length: 250 }, (_, index) => `phone-${index}`);
  for (const pushToken of phones)
    await world.store.cards.insert({ ...card, id: randomUUID(), tokenHash: pushToken, pushToken });
  let closing;
  world.push.before = async () => {
    closing ??= world.app.close();
    await new Promise((resolve) => setTimeout(resolve, 20));
  };
  await shop.publish();
  await expect.poll(() => Boolean(closing)).toBe(true);
  await closing;
  expect(world.push.sent).toHaveLength(100);

  const restarted = await createWorld(world.store);
  await restarted.app.listen({ host: '127.0.0.1', port: 0 });
  await expect.poll(() => restarted.push.sent.length).toBe(150);
  await restarted.app.close();
  expect([...world.push.sent, ...restarted.push.sent].map(({ pushToken }) => pushToken).sort()).toEqual(
    phones.sort(),
  );
});

test('a failed offer message is tried again, but not once the offer has ended', async ({
  world,
  shop,
  zoe,
}) => {
  await zoe.me(meApi.setPushToken, { body: { pushToken: 'zoe-phone' } });
  const waiting = () => world.store.offerPushes.find({ shopId: shop.id });
  world.push.before = () => Promise.reject(new Error('Down'));
  const offer = await shop.publish();
  await expect.poll(waiting).toMatchObject([{ failures: 1 }]);
  await sendOfferPushes(world.deps, world.app.log);
  expect(await waiting()).toMatchObject([{ failures: 2 }]);
  await shop.staff(offersApi.update, { params: offer, body: { status: 'withdrawn' } });
  world.push.before = async () => undefined;
  world.pass(5);
  await sendOfferPushes(world.deps, world.app.log);
  expect([world.push.sent, await waiting()]).toEqual([[], []]);
});

test('two reminder runs overlap with a slow sender: one push', async ({ world, shop }) => {
  const sam = await withFoodAndPhone(shop, 'Sam');
  await run(world);
  expect(world.push.sent).toEqual([]);
  world.pass(25 * DAY);
  world.push.before = () => run(world);
  await Promise.all([run(world), run(world)]);
  expect(world.push.sent).toEqual([
    { pushToken: 'Sam-phone', title: 'Bubbles & Bark', body: 'Nala’s food is running low: Salmon kibble.' },
  ]);
  expect(await world.store.reminders.find({ memberId: sam.id })).toMatchObject([{ sentAt: world.clock() }]);

  await shop.undoSale((await shop.sell(sam, shop.food)).purchase);
  await run(world);
  expect(world.push.sent).toHaveLength(1);
});

test('a failure is left for the next run and holds up nobody; no push token is skipped silently', async ({
  world,
  shop,
  zoe,
}) => {
  await shop.sell(zoe, shop.food);
  const tom = await withFoodAndPhone(shop, 'Tom');
  await withFoodAndPhone(shop, 'Mei');
  world.pass(25 * DAY);
  world.push.before = async (token) =>
    token === 'Tom-phone' && Promise.reject(new Error(`${token} is unknown`));
  await run(world);
  expect(world.push.sent.map(({ pushToken }) => pushToken)).toEqual(['Mei-phone']);
  expect(await shop.reminders(tom)).toHaveLength(1);
  expect(world.logs).toEqual([expect.stringContaining('[push token] is unknown')]);
  world.push.before = async () => undefined;
  await run(world);
  expect(await shop.reminders(tom)).toEqual([]);
  expect(await shop.reminders(zoe)).toHaveLength(1);
});

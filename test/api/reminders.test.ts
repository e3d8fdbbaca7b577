import { expect } from 'vitest';
import { sendDueReminders } from '@/api/reminders/send-due';
import { plusDays } from '@/domain/calendar';
import { productsApi } from '@/domain/endpoints/catalogue';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { remindersApi } from '@/domain/endpoints/reminders';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';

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

test('"Due this week" gives the phone number', async ({ world, shop, zoe }) => {
  await shop.sell(zoe, shop.food);
  const due = async () => (await shop.tablet(remindersApi.due, { query: {} })).items;
  expect(await due()).toEqual([]);
  world.pass(20 * DAY);
  expect(await due()).toMatchObject([{ kind: 'food', member: { phone: zoe.phone }, pet: { name: 'Nala' } }]);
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

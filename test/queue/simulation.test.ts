import { expect, test } from 'vitest';
import { createAccounts } from '@/api/auth/accounts';
import { createMemoryStore } from '@/dev/memory-store';
import { seeded } from '@/dev/random';
import { toTime } from '@/domain/calendar';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { shopApi } from '@/domain/endpoints/shop';
import { takings } from '@/domain/sales';
import { createWorld, MORNING } from '../support/world';
import { installApp } from './device';
import { expectedBooks } from './model';
import { simulatedTablet } from './simulated-tablet';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const SEEDS = Number(process.env.SEEDS ?? 150);
const STEPS = 50;

const apps = [await installApp(), await installApp()];

async function actualBooks(store, shop, member, taps) {
  const theirs = { memberId: member.id };
  const [visits, sales] = [
    await store.bookings.find(theirs),
    await store.purchases.find({ ...theirs, voidedAt: null }),
  ];
  return {
    card: await shop.card(member),
    history: (await store.stampEntries.find(theirs)).reduce((sum, { stamps }) => sum + stamps, 0),
    statuses: Object.fromEntries(visits.map(({ id, status }) => [id, status])),
    sales: Object.fromEntries(
      sales.map((sale) => [sale.id, [sale.petId, sale.bookingId, sale.totalCents, sale.chargedCents]]),
    ),
    flaggedOnArrival: taps.filter(({ kind, flagged }) => kind === 'sale' && flagged).map(({ key }) => key),
    unflaggedDoubles: visits.filter(
      ({ id }) => sales.filter(({ bookingId, check }) => bookingId === id && !check).length > 1,
    ),
    reminders: Object.fromEntries(
      (await store.reminders.find(theirs)).map(({ petId, kind, dueAt }) => [
        `${petId} ${kind}`,
        Date.parse(dueAt),
      ]),
    ),
  };
}

/** The back office, on a good line: it changes a price or the discount, or moves a booking. */
async function meddle({ shop, random, tally, taken, newKey }, members) {
  if (random.chance(0.3)) {
    tally('price changes');
    return shop.staff(servicesApi.update, {
      params: random.pick([shop.bath, shop.groom]),
      body: { priceCents: 2000 + random.below(5000) },
    });
  }
  if (random.chance(0.3)) {
    tally('price changes');
    return shop.owner(shopApi.update, { body: { memberDiscountPct: random.below(30) } });
  }
  const member = random.pick(members);
  const moved = await shop
    .move(random.pick(member.visits), toTime(13 * 60 + random.below(12) * 15))
    .catch((error) => void expect(error.status).toBe(409));
  if (!moved?.startAt) return;
  tally('bookings moved');
  taken.set(newKey(), {
    kind: 'move',
    memberId: member.id,
    bookingId: moved.id,
    start: Date.parse(moved.startAt),
  });
}

async function simulate(world, store, seed, tally) {
  Object.assign(world.deps, { store, signIn: createAccounts(store, world.clock) });
  world.setTime(MORNING);
  const random = seeded(seed);
  const shop = await world.openShop();
  const members = [];
  for (const [name, times] of [
    ['Zoë', ['09:00', '10:30', '12:00']],
    ['Sam', ['09:30', '10:00', '11:00']],
  ]) {
    const member = {
      ...(await shop.addMember(
        name,
        [1, 2, 3].map((place) => `${name} ${place}`),
      )),
      stamps: 6 + random.below(6),
      visits: [],
    };
    await shop.giveStamps(member, member.stamps);
    // The first pet has both services, the second a bath, and the third nothing.
    for (const [index, time] of times.entries()) {
      const { id, petId, startAt } = await shop.book(member, time, {
        pet: index >> 1,
        service: index === 1 ? shop.groom : shop.bath,
      });
      member.visits.push({ id, petId, start: Date.parse(startAt) });
    }
    members.push(member);
  }

  let keys = 0;
  const stage = {
    world,
    shop,
    random,
    tally,
    taken: new Map(),
    newKey: () =>
      `${String(random.below(1e8)).padStart(8, '0')}-0000-4000-8000-${String(keys++).padStart(12, '0')}`,
  };
  const tablets = [
    await simulatedTablet(stage, apps[0], shop.ana.id),
    await simulatedTablet(stage, apps[1], shop.ben.id),
  ];
  for (let step = 0; step < STEPS; step++) {
    world.pass(random.below(4));
    if (random.chance(0.15)) await meddle(stage, members);
    await random.pick(tablets).step();
  }
  const left = [await tablets[0].heal(), await tablets[1].heal()];

  const screens = [await tablets[0].finish(), await tablets[1].finish()];
  for (const { diary, sales, memberOf, items } of screens) {
    expect(
      [diary, takings(sales), members.map(({ id }) => memberOf(id).stampCard), items.bath],
      `seed ${seed}: the screens agree with the server`,
    ).toEqual([
      await shop.diary(),
      takings(await shop.sales()),
      await Promise.all(members.map(shop.card)),
      (await shop.tablet(servicesApi.list)).items[0],
    ]);
  }
  const applied = [...stage.taken.keys()];
  for (const [index, { confirmed }] of tablets.entries()) {
    const notSaved = left[index].filter(({ refusal }) => refusal).map(({ key }) => key);
    const own = confirmed.map(({ key }) => key);
    expect(
      applied.filter((key) => own.includes(key)),
      `seed ${seed}: applied in order, or in Not saved`,
    ).toEqual(own.filter((key) => !notSaved.includes(key)));
    expect(left[index], `seed ${seed}: nothing still waits`).toHaveLength(notSaved.length);
    expect(
      confirmed.filter(({ clockError }) => clockError !== 0),
      `seed ${seed}: the clock follows the server’s`,
    ).toEqual([]);
    tally('taps confirmed', own.length);
    tally('taps in Not saved', notSaved.length);
  }

  const meant = new Map(tablets.flatMap(({ confirmed }) => confirmed).map((tap) => [tap.key, tap]));
  expect(
    applied.filter((key) => !meant.has(key) && stage.taken.get(key).kind !== 'move'),
    `seed ${seed}: nothing unconfirmed was applied`,
  ).toEqual([]);
  const taps = applied.map((key) => ({
    ...meant.get(key),
    ...stage.taken.get(key),
    at: Math.min(meant.get(key)?.at, stage.taken.get(key).takenAt),
  }));
  expect(await store.purchases.find({}), `seed ${seed}: one record for each sale`).toHaveLength(
    taps.filter(({ kind }) => kind === 'sale').length,
  );
  for (const member of members) {
    const theirs = taps.filter(({ memberId }) => memberId === member.id);
    expect(await actualBooks(store, shop, member, theirs), `seed ${seed}: the books`).toEqual(
      expectedBooks(member, theirs),
    );
    tally('sales marked Check', theirs.filter(({ kind, flagged }) => kind === 'sale' && flagged).length);
  }
}

test(`no tap is lost or doubled in ${SEEDS} bad days on two tablets`, { timeout: 0 }, async () => {
  const world = await createWorld(createMemoryStore());
  const counts = {};
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++)
    await simulate(
      world,
      createMemoryStore(),
      seed,
      (what, count = 1) => (counts[what] = (counts[what] ?? 0) + count),
    );
  console.log(counts);
  expect(counts['taps confirmed']).toBeGreaterThan(SEEDS * 10);
});

test('the simulation fails when the server’s repeat check is turned off', async () => {
  const world = await createWorld(createMemoryStore());
  async function forgetfulDays() {
    for (let seed = 0; seed < 20; seed++) {
      const store = createMemoryStore();
      const transact = (work) =>
        store.transact((db) => work({ ...db, usedKeys: { ...db.usedKeys, first: async () => undefined } }));
      await simulate(world, { ...store, transact }, seed, () => undefined);
    }
  }
  await expect(forgetfulDays()).rejects.toThrow(/applied in order, or in Not saved/);
});

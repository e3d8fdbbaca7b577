import { expect } from 'vitest';
import { createAccounts } from '@/api/auth/accounts';
import { openPostgres } from '@/api/postgres/store';
import { sendDueReminders } from '@/api/reminders/send-due';
import { buildServer } from '@/api/server';
import { clientOf } from '@/dev/client';
import { diaryApi } from '@/domain/endpoints/diary';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { codesApi } from '@/domain/endpoints/offers';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { stampsOn } from '@/domain/stamps';
import { test as base } from '../support/api-test';
import { shopFields } from '../support/world';

const test = base.extend({
  /** Twenty callers at once, over two server instances. Answers with how many got each status. */
  race: async ({ world, database, shop }, provide) => {
    const store = await openPostgres(database.url);
    const deps = { ...world.deps, store, signIn: createAccounts(store, world.clock) };
    const second = { deps, app: await buildServer(deps) };
    await provide(async (attempt) => {
      const counts = {};
      const callers = Array.from({ length: 20 }, async (_, index) => {
        const instance = index % 2 ? second : world;
        const status = await attempt(
          clientOf(instance.app, { token: shop.token, staffId: shop.ben.id }),
          index,
          instance,
        ).then(
          () => 200,
          (error) => error.status ?? error.message,
        );
        counts[status] = (counts[status] ?? 0) + 1;
      });
      await Promise.all(callers);
      return counts;
    });
    await second.app.close();
    await store.close();
  },
});

test('one slot, wanted by staff and by a member', async ({ race, shop, zoe }) => {
  const body = {
    memberId: zoe.id,
    petId: zoe.pets[0].id,
    serviceId: shop.bath.id,
    startAt: shop.at('12:00'),
  };
  expect(
    await race((call, index) =>
      index < 10
        ? call(diaryApi.create, { body })
        : call(meApi.book, { token: zoe.token, params: { shopId: shop.id }, body }),
    ),
  ).toEqual({ 200: 1, 409: 19 });
  expect(await shop.diary()).toHaveLength(1);
});

test('three tables, wanted by twenty homes at overlapping times', async ({ race, shop }) => {
  await shop.owner(shopApi.update, { body: { petsAtOnce: 3, servicesAtOnce: 2 } });
  const homes = await Promise.all(Array.from({ length: 20 }, (_, index) => shop.join(`Home ${index}`)));
  expect(
    await race((call, index) =>
      call(meApi.book, {
        token: homes[index].token,
        params: { shopId: shop.id },
        body: {
          petId: homes[index].pets[0].id,
          serviceId: (index % 4 < 2 ? shop.bath : shop.groom).id,
          startAt: shop.at(index % 3 ? '12:00' : '12:15'),
        },
      }),
    ),
  ).toEqual({ 200: 3, 409: 17 });
  expect(new Set((await shop.diary()).map(({ serviceId }) => serviceId)).size).toBe(2);
});

test('one code', async ({ race, shop, zoe }) => {
  const { code } = await shop.giveCode(zoe, await shop.publish());
  expect(await race((call) => call(codesApi.redeem, { body: { code } }))).toEqual({ 200: 1, 404: 19 });
  await race((call) => shop.sell(zoe, shop.bath, {}, call));
  expect((await shop.sales()).filter(({ reason }) => reason === 'offer')).toHaveLength(1);
});

test('one free bath', async ({ race, shop, zoe }) => {
  await shop.giveStamps(zoe, 10);
  expect(await race((call) => shop.sell(zoe, shop.bath, { useFree: true }, call))).toEqual({
    200: 1,
    409: 19,
  });
  expect(await shop.card(zoe)).toEqual({ count: 1, freeEarned: 1, freeUsed: 1 });
});

test('one idempotency key', async ({ race, shop, zoe }) => {
  expect(
    await race((call) =>
      call(salesApi.create, { key: 'same', body: { memberId: zoe.id, serviceId: shop.bath.id } }),
    ),
  ).toEqual({ 200: 20 });
  expect([(await shop.sales()).length, (await shop.card(zoe)).count]).toEqual([1, 1]);
});

test('one join', async ({ race, world, shop }) => {
  const body = { joinToken: shop.joinToken, member: { name: 'Sam', phone: '07700 900999' } };
  expect(await race((call) => call(joinApi.join, { token: null, body }))).toEqual({ 200: 1, 409: 19 });
  expect(await world.store.memberships.find({ shopId: shop.id })).toHaveLength(1);
});

test('members joining each other’s shops get one membership each, and never deadlock', async ({
  race,
  world,
  shop,
  clinic,
  zoe,
}) => {
  const [sam, hotel] = [await clinic.join('Sam'), await world.openShop()];
  const shops = [shop, clinic, hotel];
  expect(
    await race((call, index) =>
      call(joinApi.join, {
        token: (index < 10 ? zoe : sam).token,
        body: { joinToken: shops[index % 3].joinToken },
      }),
    ),
  ).toEqual({ 200: 20 });
  expect(await world.store.memberships.find({ memberId: { in: [zoe.id, sam.id] } })).toHaveLength(6);
});

test('one due reminder', async ({ race, world, shop, zoe }) => {
  await zoe.me(meApi.setPushToken, { body: { pushToken: 'zoe-phone' } });
  await shop.sell(zoe, shop.food);
  world.pass(26 * 24 * 60);
  expect(await race((_, index, { deps, app }) => sendDueReminders(deps, app.log))).toEqual({ 200: 20 });
  expect(world.push.sent).toHaveLength(1);
});

test('one shop for an account', async ({ race, world }) => {
  const [{ token }, body] = [await world.newAccount(), await shopFields()];
  expect(await race((call) => call(shopApi.create, { token, body }))).toEqual({ 200: 1, 409: 19 });
});

test('a member read during sales has a card that agrees with the sales beside it', async ({
  race,
  shop,
  zoe,
}) => {
  async function readOften(call) {
    for (let read = 0; read < 10; read++) {
      const { stampCard, sales } = await call(membersApi.get, { params: { id: zoe.id } });
      expect(stampsOn(stampCard)).toBe(sales.length);
    }
  }
  expect(
    await race((call, index) => (index < 6 ? readOften(call) : shop.sell(zoe, shop.bath, {}, call))),
  ).toEqual({ 200: 20 });
});

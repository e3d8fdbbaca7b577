import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { setOwnerPassword } from '@/api/auth/accounts';
import { isLive } from '@/domain/bookings';
import { productsApi } from '@/domain/endpoints/catalogue';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { shopApi } from '@/domain/endpoints/shop';
import { LIMITS } from '@/domain/limits';
import { idsOf } from '@/domain/lists';
import { refusal, test } from '../support/api-test';

test('each limit is refused with the limit in words', async ({ shop, zoe }) => {
  const product = (fields) =>
    shop.staff(productsApi.create, { body: { name: 'Ball', priceCents: 1, isFood: false, ...fields } });
  const logo = (kB) =>
    shop.owner(shopApi.setLogo, { body: { image: Buffer.alloc(kB * 1024).toString('base64') } });
  const fieldsOf = async (call) => (await refusal(call)).fields;
  expect(await fieldsOf(product({ name: 'x'.repeat(81) }))).toEqual({ name: 'Use at most 80 characters' });
  expect(await fieldsOf(product({ priceCents: 1e9 }))).toEqual({
    priceCents: 'Enter a whole number from 0 to 999999999',
  });
  expect(await fieldsOf(shop.sell(zoe, shop.toy, { quantity: 100 }))).toEqual({
    quantity: 'Enter a whole number from 1 to 99',
  });
  expect(await fieldsOf(shop.tablet(membersApi.search, { query: { limit: 101 } }))).toEqual({
    limit: 'Enter a whole number from 1 to 100',
  });
  expect(await fieldsOf(shop.addMember('Sam', Array(21).fill('Rex')))).toEqual({
    pets: 'A member can have at most 20 pets',
  });
  expect(await fieldsOf(logo(1025))).toEqual({ image: 'A logo can be at most 1024 kB' });
  expect((await refusal(logo(4000))).status).toBe(413);
  expect(await refusal(product({ name: 'x'.repeat(70_000) }))).toMatchObject({
    status: 413,
    message: 'That is too large. The limit is 64 kB.',
  });
});

test('the largest sale that the limits allow is exact', async ({ shop, zoe }) => {
  await shop.sell(zoe, shop.food, { quantity: 99, unitPriceCents: 999_999_999, packDays: 365 });
  expect(await shop.sales()).toMatchObject([{ totalCents: 89_099_999_911 }]);
});

test('a body that is not JSON gets our own error', async ({ world }) => {
  const response = await world.app.inject({
    method: 'POST',
    url: '/api/auth/sign-in',
    headers: { 'content-type': 'application/json' },
    payload: '{"password": "hunter',
  });
  expect([response.statusCode, response.json()]).toEqual([
    400,
    { code: 'unreadable', message: 'The request could not be read.' },
  ]);
});

// These calls never leave the process. The addresses are only labels on them.
test.for([
  ['/api/members/link', 30],
  ['/api/members/join', 30],
])('%s allows %i a minute from each caller, behind a proxy too', async ([url, limit], { world }) => {
  const from = async (remoteAddress, forwarded) =>
    (
      await world.app.inject({
        method: 'POST',
        url,
        payload: {},
        remoteAddress,
        headers: { 'x-forwarded-for': forwarded },
      })
    ).statusCode;
  for (let call = 0; call < limit; call++) {
    expect(await from('127.0.0.1', `203.0.113.${call}, 192.0.2.1`)).toBe(400);
    expect(await from('198.51.100.1', `203.0.113.${call}`)).toBe(400);
  }
  expect(await from('127.0.0.1', '192.0.2.1')).toBe(429);
  expect(await from('198.51.100.1', '203.0.113.200')).toBe(429);
  expect(await from('127.0.0.1', '192.0.2.2')).toBe(400);
});

test('wrong sign-ins lock out only that email from that address, and right ones never count', async ({
  world,
}) => {
  const owner = { email: `${randomUUID()}@example.com`, password: 'a good password' };
  await setOwnerPassword(world.store, owner.email, owner.password);
  const signIn = async (payload, remoteAddress) =>
    (await world.app.inject({ method: 'POST', url: '/api/auth/sign-in', payload, remoteAddress })).statusCode;
  const guess = { email: 'other@example.com', password: 'wrong' };
  const statuses = await Promise.all(Array.from({ length: 12 }, () => signIn(guess)));
  expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect(await signIn(guess, '127.0.0.2')).toBe(401);
  for (let times = 0; times < 11; times++) expect(await signIn(owner)).toBe(200);
});

test('guesses at many emails from one address are checked one at a time, and hold up no other address', async ({
  world,
}) => {
  const checked = [];
  let finishChecks;
  const slowCheck = new Promise((resolve) => (finishChecks = resolve));
  world.deps.signIn.signIn = async (email) =>
    checked.push(email) && (email.startsWith('owner') ? 'token' : slowCheck);
  const signIn = (name, remoteAddress) =>
    world.app
      .inject({
        method: 'POST',
        url: '/api/auth/sign-in',
        payload: { email: `${name}@example.com`, password: 'a password' },
        remoteAddress,
      })
      .then(({ statusCode }) => statusCode);
  const guesses = [...'abcdef'].map((name) => signIn(name));
  expect([await signIn('owner', '127.0.0.2'), checked]).toEqual([
    200,
    ['a@example.com', 'owner@example.com'],
  ]);
  finishChecks(null);
  expect(await Promise.all(guesses)).toEqual(Array(6).fill(401));
});

test('a member’s writes are limited, but not their reads or anyone else’s', async ({ shop, zoe }) => {
  const write = ({ me }) => me(meApi.update, { body: { email: 'a@example.com' } });
  for (let times = 0; times < LIMITS.memberWritesPerMinute; times++) await write(zoe);
  expect((await refusal(write(zoe))).status).toBe(429);
  expect([await zoe.me(meApi.profile), await write(await shop.join('Sam'))]).toMatchObject([
    { member: { name: zoe.name } },
    { member: { name: 'Sam' } },
  ]);
});

test('a stranger holds three bookings, and the owner removes and blocks them with a new QR', async ({
  world,
  shop,
  zoe,
}) => {
  const pest = await shop.join('Pest');
  const book = ({ me, pets }, time) =>
    me(meApi.book, {
      params: { shopId: shop.id },
      body: { petId: pets[0].id, serviceId: shop.bath.id, startAt: shop.at(time, 1) },
    });
  for (const time of ['09:00', '10:00', '11:00']) await book(pest, time);
  expect((await refusal(book(pest, '12:00'))).message).toContain('3 bookings before your first visit');
  await shop.sell(zoe, shop.toy);
  for (const time of ['12:00', '13:00', '14:00', '15:00']) await book(zoe, time);

  expect((await shop.tablet(shopApi.newcomers)).items).toMatchObject([{ id: pest.id, bookings: 3 }]);
  const { joinToken } = await shop.owner(shopApi.rotateJoinToken, { body: { block: [pest.id, zoe.id] } });
  expect((await shop.diary('2027-01-13')).filter(isLive).map(({ memberId }) => memberId)).toEqual(
    Array(4).fill(zoe.id),
  );
  expect((await refusal(pest.me(joinApi.join, { body: { joinToken } }))).code).toBe('blocked');
  expect(
    (
      await refusal(
        world.stranger(joinApi.join, { body: { joinToken, member: { name: 'Other', phone: pest.phone } } }),
      )
    ).code,
  ).toBe('blocked');
  expect((await shop.addMember('Pest', [], pest.phone)).id).toBe(pest.id);
});

test('a history pages past 100', async ({ shop, zoe }) => {
  for (let sales = 0; sales < 101; sales++) await shop.sell(zoe, shop.toy);
  const read = (cursor) => shop.tablet(membersApi.history, { params: zoe, query: { cursor } });
  const first = await read();
  const second = await read(first.next);
  expect([new Set(idsOf([...first.purchases, ...second.purchases])).size, second.next]).toEqual([
    101,
    undefined,
  ]);
});

test('HTTPS is not forced on the shop’s other sites', async ({ world }) =>
  expect((await world.app.inject('/api/health')).headers['strict-transport-security']).toMatch(
    /^max-age=\d+$/,
  ));

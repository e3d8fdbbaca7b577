import { expect } from 'vitest';
import { productsApi } from '@/domain/endpoints/catalogue';
import { membersApi } from '@/domain/endpoints/members';
import { shopApi } from '@/domain/endpoints/shop';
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
  ['/api/auth/sign-in', 10],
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

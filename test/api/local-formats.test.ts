import { expect } from 'vitest';
import { meApi } from '@/domain/endpoints/me';
import { shopApi } from '@/domain/endpoints/shop';
import { formatDay, formatMinutes, formatMoney, formatWeight, weekOf } from '@/domain/formats';
import { readWeight } from '@/domain/typed-number';
import { test } from '../support/api-test';

const written = (shop) =>
  [
    formatMinutes(shop, 13.5 * 60),
    weekOf(shop)[0],
    formatDay(shop, '2027-01-09', 'd MMM yyyy'),
    formatMoney(121980, shop),
    formatWeight(shop, 10),
  ].map((text) => text.replace(/\s/g, ' '));

test.for([
  ['Europe/London', 'GBP', ['13:30', 'mon', '9 Jan 2027', '£1,219.80', '10 kg']],
  ['America/New_York', 'USD', ['1:30 PM', 'sun', 'Jan 9, 2027', '$1,219.80', '22.05 lb']],
  ['Europe/Berlin', 'EUR', ['13:30', 'mon', '9 Jan 2027', '1.219,80 €', '10 kg']],
])('a shop in %s is written the local way', async ([timeZone, currency, expected], { world }) =>
  expect(written(await world.openShop({ timeZone, currency }))).toEqual(expected),
);

test('the owner’s clock and weight unit reach the card and the messages', async ({ world, shop, zoe }) => {
  await shop.owner(shopApi.update, { body: { clock: 12, weightUnit: 'lb' } });
  await zoe.me(meApi.setPushToken, { body: { pushToken: 'zoe-phone' } });
  const card = await zoe.me(meApi.card, { params: { shopId: shop.id } });
  expect(written(card.shop)).toEqual(['1:30 PM', 'mon', '9 Jan 2027', '£1,219.80', '22.05 lb']);
  expect([0, 750, 1440].map((minutes) => formatMinutes(card.shop, minutes))).toEqual([
    '12:00 AM',
    '12:30 PM',
    '12:00 AM',
  ]);
  await shop.publish();
  await expect.poll(() => world.push.sent[0]?.body).toContain('2:00 PM, 3:30 PM');
  expect(
    ['22,5', '22.5 lbs', '10 KG'].map((typed) => formatWeight(card.shop, readWeight(typed, 'lb').value)),
  ).toEqual(['22.5 lb', '22.5 lb', '22.05 lb']);
});

import ICAL from 'ical.js';
import { expect } from 'vitest';
import { plusMinutes } from '@/domain/calendar';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { test } from '../support/api-test';

const addressOf = async (member, shop) =>
  (await member.me(meApi.card, { params: { shopId: shop.id } })).calendarUrl;

async function eventsAt(world, url) {
  const { body, headers } = await world.app.inject(url);
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  return new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent').map((each) => {
    const { uid, summary, startDate, sequence, location, description } = new ICAL.Event(each);
    const start = startDate.toJSDate().toISOString();
    const alarms = each
      .getAllSubcomponents('valarm')
      .map((alarm) => plusMinutes(start, alarm.getFirstPropertyValue('trigger').toSeconds() / 60));
    return {
      uid,
      summary,
      start,
      sequence,
      location,
      description,
      alarms,
      status: each.getFirstPropertyValue('status'),
    };
  });
}

test('a move, a cancellation and a new bag update the same entries, with odd names intact', async ({
  world,
}) => {
  const shop = await world.openShop({ name: 'B&B?', address: '1, The \\Yard; Łódź 🐾' });
  const member = await shop.join('Sam', ['Salt; Pepper']);
  const url = await addressOf(member, shop);
  expect(await eventsAt(world, url)).toEqual([]);
  const booking = await shop.book(member, '09:00', { days: 2 });
  await shop.sell(member, shop.food, { occurredAt: shop.at('01:00') });

  const [visit, food] = await eventsAt(world, url);
  expect(visit).toMatchObject({
    summary: 'Bath for Salt; Pepper at B&B?',
    location: shop.address,
    start: booking.startAt,
    alarms: [shop.at('18:00', 1)],
    description: expect.stringContaining(`https://wagtill.test/card/book?shop=${shop.id}`),
  });
  expect(food).toMatchObject({
    summary: 'Salt; Pepper’s food is running low: Salmon kibble',
    alarms: [shop.at('09:55', 25)],
  });
  expect(await eventsAt(world, `${url}?only=${booking.id}`)).toEqual([visit]);

  await shop.move(booking, '14:00', 3);
  const [moved] = await eventsAt(world, url);
  expect(moved).toMatchObject({
    uid: visit.uid,
    start: shop.at('14:00', 3),
    alarms: [shop.at('18:00', 2), shop.at('13:00', 3)],
  });
  expect(moved.sequence).toBeGreaterThan(visit.sequence);

  await shop.mark(booking, 'cancelled');
  world.pass(24 * 60);
  await shop.sell(member, shop.food);
  expect(await eventsAt(world, url)).toMatchObject([
    { uid: visit.uid, status: 'CANCELLED', alarms: [] },
    { uid: food.uid, start: shop.at('10:00', 25) },
  ]);
});

test('the address opens nothing else, and ends when the card is moved or left', async ({
  world,
  shop,
  zoe,
}) => {
  const statusOf = async (url, headers) => (await world.app.inject({ url, headers })).statusCode;
  const first = await addressOf(zoe, shop);
  expect(await statusOf('/api/me', { authorization: `Bearer ${first.split('/').at(-2)}` })).toBe(401);
  const linked = await shop.link(zoe);
  const second = await addressOf(linked, shop);
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  await linked.me(meApi.leave, { params: { shopId: shop.id } });
  await linked.me(joinApi.join, { body: { joinToken: shop.joinToken } });
  expect([await statusOf(second), await statusOf(await addressOf(linked, shop))]).toEqual([404, 200]);
});

import { expect } from 'vitest';
import { timeOf } from '@/domain/calendar';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { diaryApi } from '@/domain/endpoints/diary';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { refusal, test } from '../support/api-test';

test('a Melbourne booking at 22:00Z on the 11th is at 09:00 on the 12th', async ({ world }) => {
  world.setTime('2027-01-11T00:00:00.000Z');
  const shop = await world.openShop({ timeZone: 'Australia/Melbourne' });
  const { id, pets } = await shop.addMember();
  await shop.staff(diaryApi.create, {
    body: { memberId: id, petId: pets[0].id, serviceId: shop.bath.id, startAt: '2027-01-11T22:00Z' },
  });
  expect(await shop.diary('2027-01-11')).toEqual([]);
  expect((await shop.diary('2027-01-12')).map(({ startAt }) => timeOf(shop, startAt))).toEqual(['09:00']);
});

test('closing at 17:00, a 45-minute groom fits at 16:15 but not 16:30, nor off the grid', async ({
  shop,
  zoe,
}) => {
  const groom = { service: shop.groom };
  expect(await shop.book(zoe, '16:15', groom)).toMatchObject({
    status: 'booked',
    pet: { name: 'Nala' },
    member: { name: 'Zoë Martin' },
    service: { name: 'Full groom' },
  });
  for (const time of ['16:30', '08:45', '11:10'])
    expect(await refusal(shop.book(zoe, time, groom))).toMatchObject({
      status: 400,
      fields: { startAt: expect.any(String) },
    });
});

test('one live booking for each service and start, while staff may overlap', async ({ shop, zoe }) => {
  const first = await shop.book(zoe, '11:00');
  expect((await refusal(shop.book(zoe, '11:00'))).code).toBe('slot_taken');
  await shop.book(zoe, '11:00', { service: shop.groom });
  await shop.book(zoe, '11:15');
  await shop.mark(first, 'cancelled');
  await shop.book(zoe, '11:00');
  expect((await refusal(shop.mark(first, 'booked'))).code).toBe('slot_taken');
});

test('a booking keeps its duration when it moves, and a change from before the move is refused', async ({
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '11:00');
  await shop.staff(servicesApi.update, { params: { id: shop.bath.id }, body: { durationMin: 120 } });
  const moved = await shop.staff(diaryApi.move, {
    params: { id: booking.id },
    body: { startAt: shop.at('16:30') },
  });
  expect(moved).toMatchObject({ startAt: shop.at('16:30'), durationMin: 30 });
  expect((await refusal(shop.mark(booking, 'no_show', { follows: booking.changeId }))).code).toBe(
    'booking_changed',
  );
});

test('No-show gives no stamp and can be undone for 10 minutes only', async ({ world, shop, zoe }) => {
  const booking = await shop.book(zoe, '10:00');
  expect(await shop.mark(booking, 'no_show')).toMatchObject({
    booking: { status: 'no_show', updatedBy: shop.ben.id },
    stampCard: { count: 0 },
  });
  expect((await refusal(shop.mark(booking, 'done'))).code).toBe('wrong_status');
  world.pass(10);
  await shop.mark(booking, 'booked');
  await shop.mark(booking, 'no_show');
  world.pass(10.01);
  expect((await refusal(shop.mark(booking, 'booked'))).code).toBe('undo_expired');
});

test('offline, No-show 10:00, Undo 10:04, Done 10:05, synced 11:00: done, one stamp, no Undo left', async ({
  world,
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '10:00');
  world.setTime(shop.at('11:00'));
  await shop.mark(booking, 'no_show', { occurredAt: shop.at('10:00'), follows: booking.changeId }, 'a');
  await shop.mark(booking, 'booked', { occurredAt: shop.at('10:04'), follows: 'a' }, 'b');
  expect(await shop.mark(booking, 'done', { occurredAt: shop.at('10:05'), follows: 'b' }, 'c')).toMatchObject(
    { booking: { status: 'done' }, stampCard: { count: 1 } },
  );
  expect((await refusal(shop.mark(booking, 'booked', { follows: 'c' }))).code).toBe('undo_expired');
});

test('one tablet’s queued Undo never erases another’s Done', async ({ shop, zoe }) => {
  const booking = await shop.book(zoe, '10:00');
  await shop.mark(booking, 'no_show', {}, 'first-tablet');
  await shop.mark(booking, 'booked');
  await shop.mark(booking, 'done');
  expect(await refusal(shop.mark(booking, 'booked', { follows: 'first-tablet' }))).toMatchObject({
    status: 409,
    message: expect.stringContaining('now marked Done'),
  });
  expect((await shop.card(zoe)).count).toBe(1);
});

test('the server saves Done, the reply is lost, the tablet retries: one stamp, no error', async ({
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '10:00');
  const done = () => shop.mark(booking, 'done', { follows: booking.changeId }, 'key');
  expect(await done()).toEqual(await done());
  expect((await shop.card(zoe)).count).toBe(1);
  await shop.mark(booking, 'booked');
  expect(await done()).toMatchObject({ booking: { status: 'booked' }, stampCard: { count: 0 } });
  expect(await refusal(shop.mark(booking, 'no_show', {}, 'key'))).toMatchObject({
    status: 409,
    code: 'key_reused',
  });
});

test('a tap’s time is capped at now', async ({ world, shop, zoe }) => {
  const { booking } = await shop.mark(await shop.book(zoe, '10:00'), 'done', {
    occurredAt: shop.at('16:00'),
  });
  expect(booking.changedAt).toBe(world.clock());
});

test('seeing a new booking reaches other tablets in their poll, and has none read its catalogue again', async ({
  shop,
  zoe,
}) => {
  await zoe.me(meApi.book, {
    params: { shopId: shop.id },
    body: { petId: zoe.pets[0].id, serviceId: shop.bath.id, startAt: shop.at('14:00') },
  });
  const { revision, setupRevision } = await shop.tablet(membersApi.changes, { query: {} });
  const [{ id, changeId }] = await shop.diary();
  await shop.staff(diaryApi.markSeen, { body: { changeIds: [changeId] } });
  expect(await shop.tablet(membersApi.changes, { query: { since: revision } })).toMatchObject({
    setupRevision,
    trade: { bookings: [{ id, unseen: false }] },
  });
});

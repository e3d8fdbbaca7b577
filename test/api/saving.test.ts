import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { productsApi } from '@/domain/endpoints/catalogue';
import { diaryApi } from '@/domain/endpoints/diary';
import { meApi } from '@/domain/endpoints/me';
import { recordsApi } from '@/domain/endpoints/records';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';

test('a record that is named again is corrected, and a late copy of the first try undoes nothing', async ({
  shop,
  zoe,
}) => {
  const id = randomUUID();
  const book = (time, key) =>
    shop.staff(diaryApi.create, {
      key,
      body: { id, memberId: zoe.id, petId: zoe.pets[0].id, serviceId: shop.bath.id, startAt: shop.at(time) },
    });
  await book('11:00', 'first');
  await book('12:00', 'second');
  await book('11:00', 'first');
  expect(await shop.diary()).toMatchObject([{ id, startAt: shop.at('12:00') }]);
});

test('a name cannot reach a record that another call or shop made', async ({ shop, clinic, zoe }) => {
  const body = { name: 'Mine now', priceCents: 1, isFood: false };
  for (const { id } of [shop.toy, clinic.toy])
    expect((await refusal(shop.staff(productsApi.create, { body: { ...body, id } }))).code).toBe('id_reused');
  const pet = { id: randomUUID(), name: 'Pip', species: 'dog' };
  await zoe.me(meApi.addPet, { body: pet });
  expect((await refusal((await shop.join('Sam')).me(meApi.addPet, { body: pet }))).status).toBe(409);
});

test('a note is corrected in place only by its author, at once', async ({ world, clinic }) => {
  const zoe = await clinic.join();
  await clinic.permit(zoe, 'clinical');
  const id = randomUUID();
  const write = (text) => clinic.owner(recordsApi.addNote, { params: zoe.pets[0], body: { id, text } });
  await write('5 mg');
  await write('50 mg');
  world.pass(11);
  expect((await refusal(write('500 mg'))).code).toBe('note_saved');
  expect((await clinic.owner(recordsApi.notes, { params: zoe.pets[0] })).items).toMatchObject([
    { text: '50 mg' },
  ]);
});

test('of two moves of one booking, the loser is told the new time', async ({ shop, zoe }) => {
  const booking = await shop.book(zoe, '11:00');
  const move = (time) =>
    shop.staff(diaryApi.move, {
      params: booking,
      body: { startAt: shop.at(time, 1), follows: booking.changeId },
    });
  await move('12:00');
  expect(await refusal(move('13:00'))).toMatchObject({
    status: 409,
    message: 'Someone else changed this booking first. It is now tomorrow at 12:00.',
  });
});

test('a key goes by the body as it was sent, in any order, and not by what validation makes of it', async ({
  shop,
  zoe,
}) => {
  const sell = (body) => shop.staff(salesApi.create, { key: 'one', body });
  const { purchase } = await sell({ memberId: zoe.id, productId: shop.toy.id });
  expect((await sell({ productId: shop.toy.id, memberId: zoe.id })).purchase).toEqual(purchase);
  expect((await refusal(sell({ memberId: zoe.id, productId: shop.toy.id, quantity: 1 }))).code).toBe(
    'key_reused',
  );
});

test('one weekday or closed date can be changed without the rest', async ({ shop }) => {
  const change = async (hours) => (await shop.owner(shopApi.update, { body: { hours } })).hours;
  await change({ close: ['2027-02-01', '2027-02-02'], weekly: { sun: [] } });
  expect(await change({ close: ['2027-01-20'], reopen: ['2027-02-02'], weekly: { mon: [] } })).toEqual({
    weekly: { ...shop.hours.weekly, sun: [], mon: [] },
    closedDates: ['2027-01-20', '2027-02-01'],
  });
});

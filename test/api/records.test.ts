import { expect } from 'vitest';
import { joinApi } from '@/domain/endpoints/join';
import { recordsApi } from '@/domain/endpoints/records';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';

const LOCKED = { status: 403, message: 'Permission not granted' };

async function patient(clinic, scope) {
  const zoe = await clinic.join();
  if (scope) await clinic.permit(zoe, scope);
  return { zoe, params: { id: zoe.pets[0].id } };
}

test('notes open only while their own scope is granted, and withdrawing deletes nothing', async ({
  clinic,
}) => {
  const { zoe, params } = await patient(clinic, 'custody');
  const read = () => clinic.owner(recordsApi.notes, { params });
  const write = () =>
    clinic.owner(recordsApi.addNote, { params, body: { text: 'Itchy ear', weightKg: 11.25 }, key: 'same' });
  expect([await refusal(read()), await refusal(write())]).toMatchObject([LOCKED, LOCKED]);
  await clinic.permit(zoe, 'clinical');
  expect(await write()).toEqual(await write());
  await clinic.permit(zoe, 'clinical', false);
  expect([await refusal(read()), await refusal(write())]).toMatchObject([LOCKED, LOCKED]);
  await clinic.permit(zoe, 'clinical');
  expect((await read()).items).toMatchObject([{ text: 'Itchy ear', weightKg: 11.25, staffName: 'Ana' }]);
});

test('notes are for the owner and clinicians, and a correction strikes the old one through, once', async ({
  clinic,
}) => {
  const { params } = await patient(clinic, 'clinical');
  const staffId = (await clinic.hire('Dr Osei', 'clinician')).id;
  const write = (body) => clinic.tablet(recordsApi.addNote, { params, body, staffId });
  expect((await refusal(clinic.staff(recordsApi.notes, { params }))).code).toBe('wrong_role');
  const { id } = await write({ text: 'Left ear' });
  await write({ text: 'Right ear', corrects: id });
  expect((await refusal(write({ text: 'Both', corrects: id }))).status).toBe(409);
  expect((await clinic.owner(recordsApi.notes, { params })).items).toMatchObject([
    { text: 'Right ear', struck: false },
    { text: 'Left ear', struck: true },
  ]);
});

test('each clinic sees only its own notes on a shared pet', async ({ world, clinic }) => {
  const { zoe, params } = await patient(clinic, 'clinical');
  await clinic.owner(recordsApi.addNote, { params, body: { text: 'Itchy ear' } });
  const hotel = await world.openShop({ type: 'hotel' });
  await zoe.me(joinApi.join, { body: { joinToken: hotel.joinToken } });
  expect(await refusal(hotel.owner(recordsApi.notes, { params }))).toMatchObject(LOCKED);
  await hotel.permit(zoe, 'clinical');
  expect((await hotel.owner(recordsApi.notes, { params })).items).toEqual([]);
});

test('check-in and check-out alternate, except after a fresh grant, and no list gives a locked pet away', async ({
  clinic,
}) => {
  const { zoe, params } = await patient(clinic, 'custody');
  const record = (kind) => clinic.staff(recordsApi.addCustody, { params, body: { kind, note: 'Red lead' } });
  const inCare = async () => (await clinic.staff(recordsApi.inCare)).items.map(({ pet }) => pet.name);
  await record('check_in');
  await clinic.permit(zoe, 'custody');
  expect((await refusal(record('check_in'))).code).toBe('out_of_turn');
  expect(await inCare()).toEqual(['Nala']);
  await clinic.permit(zoe, 'custody', false);
  expect(await inCare()).toEqual([]);
  expect(await refusal(record('check_out'))).toMatchObject(LOCKED);
  await clinic.permit(zoe, 'custody');
  await record('check_in');
  await record('check_out');
  expect(await inCare()).toEqual([]);
  expect(await clinic.staff(recordsApi.custody, { params })).toMatchObject({
    allowed: ['check_in'],
    items: [{ kind: 'check_out', note: 'Red lead' }, {}, {}],
  });
});

test('records close when they are turned off, and a groomer cannot turn them on', async ({
  shop,
  clinic,
}) => {
  const { params } = await patient(clinic, 'clinical');
  await clinic.owner(shopApi.update, { body: { clinicalEnabled: false } });
  expect((await refusal(clinic.owner(recordsApi.notes, { params }))).code).toBe('records_off');
  expect(
    (await refusal(shop.owner(shopApi.update, { body: { custodyEnabled: true } }))).fields,
  ).toHaveProperty('custodyEnabled');
  expect((await clinic.owner(shopApi.update, { body: { type: 'pet_shop' } })).custodyEnabled).toBe(false);
});

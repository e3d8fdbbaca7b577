import { expect } from 'vitest';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { recordsApi } from '@/domain/endpoints/records';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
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

test('check-in and check-out alternate through a withdrawal, and no list gives a locked pet away', async ({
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
  expect((await clinic.staff(recordsApi.inCare)).withdrawn).toBe(1);
  await clinic.staff(recordsApi.dismissWithdrawn);
  expect((await clinic.staff(recordsApi.inCare)).withdrawn).toBe(0);
  await clinic.permit(zoe, 'custody');
  expect(await inCare()).toEqual(['Nala']);
  await record('check_out');
  expect(await inCare()).toEqual([]);
  expect(await clinic.staff(recordsApi.custody, { params })).toMatchObject({
    allowed: ['check_in'],
    items: [{ kind: 'check_out', note: 'Red lead' }, { kind: 'check_in' }],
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

test('the counter can record an owner’s answer but not override their phone, and the member sees the log', async ({
  clinic,
}) => {
  const { zoe, params } = await patient(clinic);
  const tick = (clinical) =>
    clinic.staff(recordsApi.recordConsent, { params, body: { clinical, signedBy: 'Zoë M' } });
  for (const answer of [true, false, true]) await tick(answer);
  await clinic.permit(zoe, 'clinical', false);
  await tick(false);
  expect((await refusal(tick(true))).code).toBe('withdrawn_on_phone');
  const { permissionLog } = await zoe.me(meApi.card, { params: { shopId: clinic.id } });
  expect(permissionLog.map(({ granted, method, signedBy }) => `${granted} ${method} ${signedBy}`)).toEqual([
    'false phone null',
    'true counter Zoë M',
    'false counter Zoë M',
    'true counter Zoë M',
  ]);
});

test('notes page, keep their author’s name, and can be a weight alone, to the gram', async ({ clinic }) => {
  const { params } = await patient(clinic, 'clinical');
  expect((await refusal(clinic.owner(recordsApi.addNote, { params, body: {} }))).fields).toHaveProperty(
    'text',
  );
  for (const weightKg of [0.035, 0.036, 0.041])
    await clinic.owner(recordsApi.addNote, { params, body: { weightKg } });
  await clinic.owner(staffApi.update, { params: clinic.ana, body: { name: 'Somebody Else' } });
  const first = await clinic.owner(recordsApi.notes, { params, query: { limit: 2 } });
  expect(first.weights.map(({ kg }) => kg)).toEqual([0.035, 0.036, 0.041]);
  expect(
    (await clinic.owner(recordsApi.notes, { params, query: { limit: 2, cursor: first.next } })).items,
  ).toMatchObject([{ weightKg: 0.035, text: '', staffName: 'Ana' }]);
});

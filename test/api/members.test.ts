import { expect } from 'vitest';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';

const rejoin = (member, { joinToken }) => member.me(joinApi.join, { body: { joinToken } });
const scan = (shop, member) => shop.tablet(membersApi.byTag, { params: { code: member.pets[0].tagCode } });
const search = async (shop, q) =>
  (await shop.tablet(membersApi.search, { query: { q } })).items.map(({ name }) => name);
const offerLink = async (shop, { id }) => ({
  linkToken: (await shop.owner(joinApi.offerLink, { params: { id } })).url.split('/').pop(),
});

test('search ignores case, accents and a number’s punctuation', async ({ shop, zoe }) => {
  await shop.addMember('Bjørn O’Dahl', ['Łatek'], '06 12 34 56 78');
  for (const q of ['zoe', 'ZOË', 'Zoe\u0308', ' martin  zo ', 'nala', zoe.pets[0].tagCode.toLowerCase()])
    expect(await search(shop, q), q).toEqual(['Zoë Martin']);
  for (const q of ['bjorn', 'latek', "o'dahl", '0612345678', '06.12.34', '(06) 12-34', 'bjorn 06 12'])
    expect(await search(shop, q), q).toEqual(['Bjørn O’Dahl']);
  for (const q of ['%', '_', '\\', "'; drop table members; --"]) expect(await search(shop, q), q).toEqual([]);
});

test('members page, most recent first', async ({ world, shop }) => {
  for (const name of ['A', 'B', 'C']) await shop.addMember(name).then(() => world.pass(1));
  const first = await shop.tablet(membersApi.search, { query: { limit: 2 } });
  const second = await shop.tablet(membersApi.search, { query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['C', 'B', 'A']);
  expect(second.next).toBeUndefined();
});

test('a tablet hears only of the members that changed', async ({ shop, zoe }) => {
  const sam = await shop.addMember('Sam');
  await shop.addMember('Tom');
  const changes = (since) => shop.tablet(membersApi.changes, { query: { since } });
  const { revision, items } = await changes();
  expect(items).toHaveLength(3);
  expect(await changes(revision)).toMatchObject({
    shopId: shop.id,
    revision,
    whole: false,
    items: [],
    left: [],
  });
  await shop.sell(zoe, shop.bath);
  await shop.owner(membersApi.remove, { params: { id: sam.id } });
  expect(await changes(revision)).toMatchObject({
    whole: false,
    items: [{ id: zoe.id, stampCard: { count: 1 } }],
    left: [sam.id],
  });
  expect((await changes(revision + 1000)).whole).toBe(true);
});

test('details are tidied as people type or paste them', async ({ shop }) => {
  const body = {
    name: '  Zoe\u0308   Martin ',
    phone: '\u202a+44 7700\u00a0900\u2011123\u202c',
    email: ' Zoe@Example.COM ',
    pets: [{ name: 'Nala', species: 'dog', breed: ' ' }],
  };
  expect(await shop.staff(membersApi.create, { body })).toMatchObject({
    name: 'Zoë Martin',
    phone: '+44 7700 900-123',
    email: 'zoe@example.com',
    pets: [{ breed: null }],
  });
  const bad = {
    name: ' ',
    phone: 'none',
    email: 'zoe@',
    pets: [{ name: '', species: 'dog', birthDate: '2026-02-30' }],
  };
  expect(Object.keys((await refusal(shop.staff(membersApi.create, { body: bad }))).fields)).toEqual([
    'name',
    'phone',
    'email',
    'pets.0.name',
    'pets.0.birthDate',
  ]);
});

test('joining twice keeps one membership, and a new phone with the same name and number gets nothing', async ({
  shop,
  zoe,
}) => {
  expect((await rejoin(zoe, shop)).membership).toEqual(zoe.membership);
  expect(await refusal(shop.join('ZOE martin', ['Rex'], zoe.phone.replace(' ', '-')))).toMatchObject({
    status: 409,
    message: 'Already a member? Ask at the counter to link this phone.',
  });
  await shop.join('Luc Martin', ['Rex'], zoe.phone);
  expect((await search(shop, '')).sort()).toEqual(['Luc Martin', 'Zoë Martin']);
});

test('a new join QR ends the old one and leaves tags working, in this shop only', async ({
  shop,
  clinic,
  zoe,
}) => {
  const { joinToken, joinUrl } = await shop.owner(shopApi.rotateJoinToken);
  expect(joinUrl).toBe(`https://wagtill.test/join/${joinToken}`);
  expect((await refusal(shop.join('Sam'))).code).toBe('old_join_code');
  expect(zoe.pets[0].tagCode).toMatch(/^[^01OIL]{10}$/);
  expect(await scan(shop, zoe)).toMatchObject({ member: { id: zoe.id }, petId: zoe.pets[0].id });
  expect((await refusal(scan(clinic, zoe))).code).toBe('unknown_tag');
});

test('removal ends bookings, codes, reminders and permissions; rejoining restores the stamps alone', async ({
  clinic,
}) => {
  const zoe = await clinic.join();
  await clinic.sell(zoe, clinic.bath);
  await clinic.sell(zoe, clinic.food);
  await clinic.permit(zoe, 'clinical');
  const [booking, code] = [await clinic.book(zoe, '15:00'), await clinic.giveCode(zoe)];
  await clinic.owner(membersApi.remove, { params: { id: zoe.id } });
  expect((await refusal(scan(clinic, zoe))).code).toBe('former_member');
  expect((await refusal(clinic.mark(booking, 'booked'))).code).toBe('member_left');
  expect(await search(clinic, '')).toEqual([]);

  expect((await rejoin(zoe, clinic)).membership.id).toBe(zoe.membership.id);
  expect((await clinic.card(zoe)).count).toBe(1);
  expect(await clinic.diary()).toMatchObject([{ status: 'cancelled' }]);
  expect((await refusal(clinic.redeem(code))).status).toBe(404);
  expect(await clinic.reminders(zoe)).toEqual([]);
  expect((await zoe.me(meApi.profile)).permissions).toMatchObject([{ granted: false }]);
});

test('each shop corrects its own record of a member, and the member’s own change reaches both', async ({
  shop,
  clinic,
  zoe,
}) => {
  const params = { id: zoe.id };
  await rejoin(zoe, clinic);
  const before = await shop.tablet(membersApi.get, { params });
  await clinic.staff(membersApi.update, { params, body: { phone: '999 999' } });
  await clinic.staff(membersApi.addPet, { params, body: { name: 'Rex', species: 'dog' } });
  await clinic.staff(membersApi.updatePet, { params: zoe.pets[0], body: { gone: true } });
  expect((await scan(clinic, zoe)).member).toMatchObject({
    phone: '999 999',
    pets: [{ gone: true }, { name: 'Rex' }],
  });
  await clinic.sell(zoe, clinic.bath);
  await clinic.owner(membersApi.remove, { params });
  expect(await shop.tablet(membersApi.get, { params })).toEqual(before);

  await zoe.me(meApi.update, { body: { name: 'Zoë Quill' } });
  expect(await search(shop, 'quill')).toEqual(['Zoë Quill']);
});

test('a shop that a member has left does not learn their new details from its old diary', async ({
  shop,
  zoe,
}) => {
  await shop.book(zoe, '09:00');
  await zoe.me(meApi.leave, { params: { shopId: shop.id } });
  await zoe.me(meApi.update, { body: { name: 'Zoë Quill', phone: '0200 111 222' } });
  await zoe.me(meApi.updatePet, { params: zoe.pets[0], body: { name: 'Queenie' } });
  expect((await shop.diary())[0].pet.name).toBe('Nala');
  expect((await shop.sell(zoe, shop.food, { chargedCents: 4500 })).purchase.petName).toBe('Nala');
  expect((await shop.diary())[0].member).toEqual({ id: zoe.id, name: 'Zoë Martin', phone: zoe.phone });
  expect(await rejoin(zoe, shop)).toMatchObject({
    member: { name: 'Zoë Quill' },
    pets: [{ name: 'Queenie', tagCode: zoe.pets[0].tagCode }],
  });
});

test('Link phone works once, for 10 minutes, signs the earlier phone out and is recorded', async ({
  world,
  shop,
  zoe,
}) => {
  const claim = (body) => world.stranger(joinApi.claimLink, { body });
  const stale = await offerLink(shop, zoe);
  world.pass(10);
  expect((await refusal(claim(stale))).code).toBe('old_link');
  const link = await offerLink(shop, zoe);
  const { token } = await claim(link);
  expect((await world.stranger(meApi.profile, { token })).member.id).toBe(zoe.id);
  expect((await refusal(zoe.me(meApi.profile))).status).toBe(401);
  expect((await refusal(claim(link))).code).toBe('old_link');
  const { phoneLinks } = await shop.tablet(membersApi.history, { params: { id: zoe.id } });
  expect(phoneLinks).toMatchObject([{ staffId: shop.ana.id, usedAt: world.clock() }, { usedAt: null }]);
});

test('a first join whose reply was lost is recovered with its secret alone, for an hour', async ({
  world,
  shop,
}) => {
  const join = (digit) =>
    world.stranger(joinApi.join, {
      body: {
        joinToken: shop.joinToken,
        member: { name: 'Sam', phone: '07700 900999' },
        attempt: digit.repeat(32),
      },
    });
  const [lost, { token }] = [await join('a'), await join('a')];
  expect((await world.stranger(meApi.profile, { token })).member.id).toBe(lost.member.id);
  expect((await refusal(join('b'))).code).toBe('already_member');
  world.pass(60);
  expect((await refusal(join('a'))).code).toBe('already_member');
});

test('a member added at the counter keeps one card, through removal and a join from another shop’s card', async ({
  shop,
  clinic,
}) => {
  const sam = await shop.addMember('Sam', ['Otto'], '07700 900999');
  await shop.giveStamps(sam, 8);
  await shop.owner(membersApi.remove, { params: sam });
  expect(await shop.addMember('SAM', ['otto', 'Pip'], '07700900999')).toMatchObject({
    id: sam.id,
    stampCard: { count: 8 },
    pets: [sam.pets[0], { name: 'Pip' }],
  });
  expect((await refusal(rejoin(await clinic.join('Sam', ['Otto'], sam.phone), shop))).code).toBe(
    'already_member',
  );
});

test('a join’s secret does not get past a later Link phone', async ({ world, shop }) => {
  const body = {
    joinToken: shop.joinToken,
    member: { name: 'Sam', phone: '07700 900999' },
    attempt: 'a'.repeat(32),
  };
  const { member } = await world.stranger(joinApi.join, { body });
  await world.stranger(joinApi.claimLink, { body: await offerLink(shop, member) });
  expect((await refusal(world.stranger(joinApi.join, { body }))).code).toBe('already_member');
});

test('the limit on pets holds for a new pet and for a member added again', async ({ shop }) => {
  const sam = await shop.addMember(
    'Sam',
    Array.from({ length: 20 }, (_, index) => `Rex ${index}`),
  );
  const tooMany = { status: 400, message: 'A member can have at most 20 pets' };
  expect(
    await refusal(shop.staff(membersApi.addPet, { params: sam, body: { name: 'Pip', species: 'dog' } })),
  ).toMatchObject(tooMany);
  await shop.owner(membersApi.remove, { params: sam });
  expect(await refusal(shop.addMember('Sam', ['Pip'], sam.phone))).toMatchObject(tooMany);
});

test('every way to write a number is one number, and what was typed is what is shown', async ({ shop }) => {
  const ways = ['07700 900123', '+44 (0)7700 900123', '0044 7700 900123'];
  for (const [index, typed] of ways.entries()) {
    const name = ['Ann', 'Bo', 'Cy'][index];
    expect((await shop.addMember(name, [], typed)).phone).toBe(typed);
    for (const other of ways)
      for (const add of [shop.addMember, shop.join])
        expect((await refusal(add(name, [], other))).code).toBe('already_member');
  }
  for (const q of [...ways, '07700 9', '+44 7700'])
    expect((await search(shop, q)).sort(), q).toEqual(['Ann', 'Bo', 'Cy']);
  expect(await shop.staff(membersApi.create, { body: { name: 'No Phone' } })).toMatchObject({
    phone: '',
    pets: [],
  });
});

test('search puts the exact name first, then whole words and their starts, and takes a tag only in full', async ({
  world,
  shop,
}) => {
  const names = ['Ann Lee', 'Lee Ann Smith', 'Annie Leeson', 'Joanna Ashlee'];
  for (const name of names) await shop.addMember(name).then(() => world.pass(1));
  expect(await search(shop, 'ann lee')).toEqual(names);
  const { pets } = await shop.addMember('أَحمد', ['ポチ']);
  for (const q of ['احمد', 'ぽち', 'ﾎﾟﾁ', pets[0].tagCode])
    expect(await search(shop, q), q).toEqual(['أَحمد']);
  expect(await search(shop, pets[0].tagCode.slice(1))).toEqual([]);
});

test('only an unused pet can be deleted, and a queued sale that names it still arrives', async ({ shop }) => {
  const sam = await shop.addMember('Sam', ['Otto', 'Oto']);
  const [typo, otto] = sam.pets;
  await shop.sell(sam, shop.bath, { petId: otto.id });
  expect((await refusal(shop.staff(membersApi.removePet, { params: otto }))).code).toBe('pet_in_use');
  await shop.staff(membersApi.removePet, { params: typo });
  expect((await shop.sell(sam, shop.food, { petId: typo.id, chargedCents: 4500 })).member.pets).toEqual([
    otto,
  ]);
});

test('a birth date cannot be after today in the shop', async ({ shop, zoe }) => {
  const born = (birthDate) => shop.staff(membersApi.updatePet, { params: zoe.pets[0], body: { birthDate } });
  expect((await born('2027-01-12')).birthDate).toBe('2027-01-12');
  expect((await refusal(born('2027-01-13'))).fields).toHaveProperty('birthDate');
});

test('neither a gone pet nor leaving gets a member round the 2-hour limit', async ({ shop, zoe }) => {
  for (const time of ['11:00', '15:00']) await shop.book(zoe, time);
  await zoe.me(meApi.updatePet, { params: zoe.pets[0], body: { gone: true } });
  await zoe.me(meApi.leave, { params: { shopId: shop.id } });
  expect(await shop.diary()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
});

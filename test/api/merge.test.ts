import { expect } from 'vitest';
import { tables } from '@/api/postgres/tables';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { recordsApi } from '@/domain/endpoints/records';
import { takings } from '@/domain/sales';
import { refusal, test } from '../support/api-test';

test('a merge adds up the stamps, and history, records, tags, phones and queued sales follow', async ({
  shop,
  clinic,
}) => {
  const [kept, merged] = [
    await clinic.join('Zoë Martin', ['Nala'], '07700 900123'),
    await clinic.join('Z Martin', ['nala', 'Pip'], '+44 7700 900123'),
  ];
  await merged.me(joinApi.join, { body: { joinToken: shop.joinToken } });
  const elsewhere = await shop.tablet(membersApi.get, { params: merged });
  const offer = await clinic.publish();
  for (const member of [kept, merged]) {
    await clinic.giveStamps(member, 6);
    await clinic.giveCode(member, offer);
    await clinic.permit(member, 'clinical');
    await clinic.owner(recordsApi.addNote, { params: member.pets[0], body: { text: member.name } });
    await clinic.sell(member, clinic.food, { petId: member.pets[0].id });
  }
  await clinic.permit(merged, 'clinical', false);
  await clinic.book(merged, '15:00');
  expect((await clinic.tablet(membersApi.duplicates, { params: kept })).items).toMatchObject([
    { id: merged.id },
  ]);

  expect(await clinic.owner(membersApi.merge, { params: kept, body: { memberId: merged.id } })).toMatchObject(
    {
      stampCard: { count: 2, freeEarned: 1 },
      pets: [{ name: 'Nala' }, { name: 'Pip' }],
      visits: [{ petId: kept.pets[0].id }],
    },
  );
  for (const member of [kept, merged]) {
    expect(await clinic.tablet(membersApi.byTag, { params: { code: member.pets[0].tagCode } })).toMatchObject(
      { member: { id: kept.id }, petId: kept.pets[0].id },
    );
    expect((await member.me(meApi.card, { params: { shopId: clinic.id } })).stampCard.count).toBe(2);
  }
  expect(await clinic.reminders(kept)).toMatchObject([{ kind: 'food', dueAt: clinic.at('10:00', 55) }]);
  expect(
    await clinic.sell(merged, clinic.groom, { petId: merged.pets[0].id, chargedCents: 5400 }),
  ).toMatchObject({ purchase: { memberId: kept.id, petId: kept.pets[0].id }, stampCard: { count: 3 } });

  const notes = () => clinic.owner(recordsApi.notes, { params: kept.pets[0] });
  expect((await refusal(notes())).code).toBe('no_permission');
  await clinic.permit(kept, 'clinical');
  expect((await notes()).items).toHaveLength(2);
  expect(await shop.tablet(membersApi.get, { params: merged })).toEqual(elsewhere);
});

test('after Erase no row holds the person’s names or numbers, and the takings still add up', async ({
  world,
  clinic,
}) => {
  const [member, twin] = [
    await clinic.join('Quintessa Vane', ['Wibble'], '07700 911222'),
    await clinic.join('Quin Vane', ['Wobble'], '07700 911333'),
  ];
  await member.me(meApi.update, { body: { email: 'qvane@example.com' } });
  await member.me(meApi.setPushToken, { body: { pushToken: 'vane-phone' } });
  await clinic.staff(recordsApi.recordConsent, {
    params: member.pets[0],
    body: { clinical: true, custody: true, signedBy: 'Q Vane' },
  });
  const { id } = await clinic.owner(recordsApi.addNote, {
    params: member.pets[0],
    body: { text: 'Wibble limps' },
  });
  await clinic.owner(recordsApi.addNote, {
    params: member.pets[0],
    body: { text: 'Wibble hops', corrects: id },
  });
  await clinic.staff(recordsApi.addCustody, {
    params: member.pets[0],
    body: { kind: 'check_in', note: 'Mrs Vane collects' },
  });
  await clinic.book(member, '10:00');
  await clinic.askForCard(member, { pets: member.pets });
  for (const each of [member, twin]) await clinic.sell(each, clinic.bath);
  await clinic.owner(membersApi.merge, {
    params: member,
    body: { memberId: twin.id, pets: [{ keep: member.pets[0].id, merge: twin.pets[0].id }] },
  });

  await clinic.owner(membersApi.erase, { params: member });
  await clinic.sell(twin, clinic.food, { petId: twin.pets[0].id, chargedCents: 4500 });
  const dump = JSON.stringify(
    await Promise.all(Object.keys(tables).map((name) => world.store[name].find({}))),
  );
  expect(
    dump.match(
      new RegExp(
        `quintessa|\\bq?vane|wibble|wobble|7700 ?911|${member.pets[0].tagCode}|${twin.pets[0].tagCode}`,
        'gi',
      ),
    ),
  ).toBeNull();
  expect(takings(await clinic.sales())).toBe(11_700);
  expect((await refusal(member.me(meApi.profile))).status).toBe(401);
});

test('Erase leaves another shop’s card, from which the person can join afresh', async ({
  shop,
  clinic,
  zoe,
}) => {
  const join = () => zoe.me(joinApi.join, { body: { joinToken: clinic.joinToken } });
  await join();
  await clinic.sell(zoe, clinic.bath);
  await clinic.owner(membersApi.erase, { params: zoe });
  expect(await shop.tablet(membersApi.get, { params: zoe })).toMatchObject({
    name: zoe.name,
    pets: zoe.pets,
  });
  const { member, pets } = await join();
  expect([pets[0].name, (await clinic.tablet(membersApi.history, { params: member })).purchases]).toEqual([
    'Nala',
    [],
  ]);
});

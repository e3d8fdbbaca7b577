import * as fc from 'fast-check';
import { expect } from 'vitest';
import { sha256 } from '@/api/secrets';
import { everyDay } from '@/dev/client';
import { shiftDay, timeOf, toTime } from '@/domain/calendar';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { blocksApi, diaryApi } from '@/domain/endpoints/diary';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { shopApi } from '@/domain/endpoints/shop';
import { refusal, test } from '../support/api-test';

const ownBooking = (shop, member, time, extra) =>
  member.me(meApi.book, {
    params: { shopId: shop.id },
    body: { petId: member.pets[0].id, serviceId: shop.bath.id, startAt: shop.at(time), ...extra },
  });

test('members never pass either limit, and are offered every start that fits', async ({ world, shop }) => {
  const homes = [await shop.join('Ann', ['A', 'B']), await shop.join('Bo', ['C', 'D'])];
  const services = [shop.bath, shop.groom, shop.nails];
  const params = { shopId: shop.id };
  await shop.owner(shopApi.update, { body: { hours: everyDay('09:00', '11:00') } });
  const limits = fc.record({
    petsAtOnce: fc.option(fc.integer({ min: 1, max: 3 })),
    atOnce: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 3, maxLength: 3 }),
  });
  const tries = fc.array(fc.tuple(fc.nat(3), fc.nat(2), fc.nat(5)), { minLength: 10, maxLength: 10 });
  let days = 0;

  await fc.assert(
    fc.asyncProperty(limits, tries, async ({ petsAtOnce, atOnce }, wanted) => {
      days++;
      for (const home of homes) {
        await world.app.limits.memberWrites.forget(sha256(home.token));
        await shop.giveStamps(home, 1);
      }
      await shop.owner(shopApi.update, { body: { petsAtOnce } });
      for (const [index, service] of services.entries())
        await shop.staff(servicesApi.update, { params: service, body: { atOnce: atOnce[index] } });
      await shop.block('10:35', '10:40', days);

      // Minute by minute, in minutes after nine.
      const held = [];
      const fits = (pet, kind, start) =>
        start + services[kind].durationMin <= 120 &&
        Array.from({ length: services[kind].durationMin }, (_, minute) => start + minute).every((minute) => {
          const busy = held.filter(
            (each) => each.start <= minute && minute < each.start + services[each.kind].durationMin,
          );
          return (
            (minute < 95 || minute >= 100) &&
            busy.length < (petsAtOnce ?? 99) &&
            busy.filter((each) => each.kind === kind).length < atOnce[kind] &&
            !busy.some((each) => each.pet === pet)
          );
        });
      const at = (start) => shop.at(toTime(540 + start), days);

      for (const [pet, kind, quarter] of wanted) {
        const { me, pets } = homes[pet >> 1];
        const [which, start] = [{ petId: pets[pet % 2].id, serviceId: services[kind].id }, quarter * 15];
        const { items } = await me(meApi.slots, {
          params,
          query: { ...which, date: shiftDay(shop.today(), days) },
        });
        expect(items.map(({ startAt }) => startAt)).toEqual(
          [0, 15, 30, 45, 60, 75, 90, 105].filter((each) => fits(pet, kind, each)).map(at),
        );
        const { id, status } = await me(meApi.book, { params, body: { ...which, startAt: at(start) } }).catch(
          (error) => error,
        );
        expect(status).toBe(fits(pet, kind, start) ? 'booked' : 409);
        if (id) held.push({ id, pet, kind, start });
      }
      for (const booking of held) await shop.mark(booking, 'done');
    }),
    { seed: 12, numRuns: 25 },
  );
});

test('staff may overlap, but no more start together than the service allows', async ({ shop, zoe }) => {
  await shop.owner(shopApi.update, { body: { petsAtOnce: 1, servicesAtOnce: 2 } });
  for (const time of ['11:00', '11:00', '11:15']) await shop.book(zoe, time);
  expect((await refusal(shop.book(zoe, '11:00'))).code).toBe('slot_taken');
});

test('two pets are offered together or back to back, and booked both or neither', async ({ shop }) => {
  const home = await shop.join('Sam', ['Bo', 'Otto']);
  const second = { petId: home.pets[1].id, serviceId: shop.bath.id };
  const first = async () =>
    (
      await home.me(meApi.slots, {
        params: { shopId: shop.id },
        query: { serviceId: shop.bath.id, date: shop.today(), also: `${second.petId}:${second.serviceId}` },
      })
    ).items[0];
  expect(await first()).toMatchObject({ starts: [shop.at('10:00'), shop.at('10:30')], totalCents: 7200 });
  const both = () => ownBooking(shop, home, '10:00', { also: [{ ...second, startAt: shop.at('10:00') }] });
  expect([(await refusal(both())).status, await shop.diary()]).toEqual([409, []]);
  await shop.owner(shopApi.update, { body: { servicesAtOnce: 2 } });
  expect((await first()).starts).toEqual([shop.at('10:00'), shop.at('10:00')]);
  await both();
  expect(await shop.diary()).toHaveLength(2);
});

test('blocked time is closed to offers, and the bookings in it or in lost hours are listed first', async ({
  shop,
  zoe,
}) => {
  const [lunch, late, tomorrow] = [
    await shop.book(zoe, '12:45'),
    await shop.book(zoe, '16:00'),
    await shop.book(zoe, '10:00', { days: 1 }),
  ];
  const affected = async (body) => (await shop.staff(diaryApi.affected, { body })).items.map(({ id }) => id);
  expect(await affected({ block: await shop.block('13:00', '14:15') })).toEqual([lunch.id]);
  expect(
    await affected({
      hours: { weekly: { tue: [{ open: '09:00', close: '16:15' }] }, close: ['2027-01-13'] },
    }),
  ).toEqual([late.id, tomorrow.id]);
  expect((await refusal(shop.publish())).message).toBe('14:00 is not a free time today.');
  expect((await shop.tablet(diaryApi.month, { query: { date: '2027-01-30' } })).items.slice(10, 13)).toEqual([
    { date: '2027-01-11', bookings: 0, minutes: 0 },
    { date: '2027-01-12', bookings: 2, minutes: 60 },
    { date: '2027-01-13', bookings: 1, minutes: 30 },
  ]);
});

test('what a phone books or cancels is new until seen, and the card shows what the shop moved or cancelled', async ({
  shop,
  zoe,
}) => {
  const unseen = async () => (await shop.tablet(diaryApi.unseen)).items;
  const booking = await ownBooking(shop, zoe, '15:00');
  const [{ changeId }] = await unseen();
  await zoe.me(meApi.cancel, { params: booking });
  await shop.staff(diaryApi.markSeen, { body: { changeIds: [changeId] } });
  expect(await unseen()).toMatchObject([{ status: 'cancelled' }]);
  await shop.staff(diaryApi.markSeen, { body: { changeIds: [(await unseen())[0].changeId] } });

  await shop.move(await shop.book(zoe, '13:00'), '14:00');
  await shop.mark(await shop.book(zoe, '16:00'), 'cancelled');
  expect(await unseen()).toEqual([]);
  expect(await zoe.me(meApi.card, { params: { shopId: shop.id } })).toMatchObject({
    bookings: [{ movedFrom: shop.at('13:00') }],
    cancelledByShop: [{ startAt: shop.at('16:00') }],
  });
});

test('a new time zone keeps future bookings and blocks at their time on the wall', async ({ shop, zoe }) => {
  const past = await shop.book(zoe, '10:00', { days: -2 });
  await shop.book(zoe, '10:00', { days: 70 });
  await shop.block('13:00', '14:00', 1);
  const moved = await shop.owner(shopApi.update, { body: { timeZone: 'America/New_York' } });
  expect((await shop.diary('2027-03-23'))[0].startAt).toBe('2027-03-23T14:00:00.000Z');
  expect(timeOf(moved, (await shop.tablet(blocksApi.list)).items[0].from)).toBe('13:00');
  expect((await shop.diary('2027-01-10'))[0].startAt).toBe(past.startAt);
});

test('a pet’s warning and note stay with the shop that wrote them', async ({ shop, clinic, zoe }) => {
  await shop.staff(membersApi.updatePet, {
    params: zoe.pets[0],
    body: { warning: 'Bites', note: 'Muzzle first' },
  });
  const replies = [
    await ownBooking(shop, zoe, '15:00'),
    await zoe.me(meApi.profile),
    await zoe.me(meApi.card, { params: { shopId: shop.id } }),
    await zoe.me(meApi.updatePet, { params: zoe.pets[0], body: { breed: 'Pug', warning: '' } }),
    await zoe.me(joinApi.join, { body: { joinToken: clinic.joinToken } }),
    await clinic.tablet(membersApi.get, { params: zoe }),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/Bites|Muzzle/);
  expect((await shop.diary())[0].pet.warning).toBe('Bites');
});

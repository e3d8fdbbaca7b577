import { buildServer } from '@/api/server';
import type { ServerDeps } from '@/api/server-deps';
import { offsetsOf } from '@/api/shop/offsets';
import { found } from '@/api/shop-context';
import { dayOf, type Instant, plusDays, plusMinutes, shiftDay, timeOf, toTime } from '@/domain/calendar';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { blocksApi, diaryApi } from '@/domain/endpoints/diary';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { codesApi, offersApi } from '@/domain/endpoints/offers';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { fold } from '@/domain/search';
import { firstName } from '@/domain/wording';
import { clientOf, everyDay, hashPin } from '../client';
import { MEMBERS, PRODUCTS, SHOPS, STAFF, TODAY } from './cast';
import { seedRecords } from './records';

export const DEMO_CODE = '4821';

/** This machine's zone by day. At night, one where it is late morning, so that the diary has a past and a future. */
function daytimeZone(now: Instant, timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone) {
  const hour = parseInt(timeOf({ offsets: offsetsOf(timeZone, now) }, now), 10);
  if (hour >= 7 && hour <= 18) return { timeZone, hour };
  const behind = new Date(now).getUTCHours() - 11;
  return { timeZone: `Etc/GMT${behind < 0 ? '' : '+'}${behind}`, hour: 11 };
}

const at = <T>(list: readonly T[], index: number) => found(list[index % list.length], 'Demo entry');

/** Lives a few months in a new shop, through the real routes, on a clock of its own. */
export async function seedDemo(deps: ServerDeps, token: string, type: keyof typeof SHOPS, zone?: string) {
  const now = deps.clock();
  const clock = { now: plusDays(now, -120) };
  const app = await buildServer({
    ...deps,
    clock: () => clock.now,
    randomDigits: () => DEMO_CODE,
    push: undefined,
  });
  const { timeZone, hour } = daytimeZone(now, zone);
  const quarter = new Date(Math.floor(Date.parse(now) / 900_000) * 900_000).toISOString();
  const cast = SHOPS[type];
  const staff = STAFF.filter(({ role }) => type === 'clinic' || role !== 'clinician');

  const hours = everyDay(toTime(Math.min(9, hour - 3) * 60), toTime(Math.max(18, hour + 5) * 60));
  const owner = { name: STAFF[0].name, pinHash: await hashPin(STAFF[0].pin) };
  const account = clientOf(app, { token });
  const shop = await account(shopApi.create, {
    body: {
      name: cast.name,
      phone: '020 7946 0123',
      address: '12 Mill Lane, London',
      type,
      hours,
      slotMinutes: 15,
      petsAtOnce: 3,
      country: 'GB',
      memberDiscountPct: 10,
      timeZone,
      currency: 'GBP',
      owner,
    },
  });
  const call = clientOf(app, { token, staffId: at((await account(staffApi.list)).items, 0).id });
  for (const { pin, ...person } of staff.slice(1))
    await call(staffApi.create, { body: { ...person, pinHash: await hashPin(pin) } });
  const services = await Promise.all(cast.services.map((body) => call(servicesApi.create, { body })));
  const products = await Promise.all(PRODUCTS.map((body) => call(productsApi.create, { body })));

  const members = await Promise.all(
    MEMBERS.map(({ name, pets }, index) =>
      clientOf(app)(joinApi.join, {
        body: {
          joinToken: shop.joinToken,
          member: { name, phone: `07700 900${120 + index}`, email: `${fold(firstName(name))}@example.com` },
          pets: pets.map(({ years, ...pet }) => ({
            ...pet,
            birthDate: shiftDay(dayOf(shop, now), -years * 365 - 40),
          })),
        },
      }),
    ),
  );

  const whose = (who: number) => ({
    memberId: at(members, who).member.id,
    petId: at(at(members, who).pets, 0).id,
  });

  async function visit(startAt: Instant, who: number, what: number, outcome?: 'done' | 'paid' | 'no_show') {
    const body = { ...whose(who), serviceId: at(services, what).id };
    clock.now = outcome ? plusDays(startAt, -2) : plusMinutes(now, -20);
    const { id } = await call(diaryApi.create, { body: { ...body, startAt } });
    clock.now = plusMinutes(startAt, 45);
    if (outcome)
      await call(diaryApi.setStatus, {
        params: { id },
        body: { status: outcome === 'paid' ? 'done' : outcome },
      });
    if (outcome === 'paid') await call(salesApi.create, { body: { ...body, bookingId: id } });
  }

  function sell(when: Instant, who: number, what: number) {
    clock.now = when;
    return call(salesApi.create, { body: { ...whose(who), productId: at(products, what).id } });
  }

  for (const [who, { stamps }] of MEMBERS.entries()) {
    clock.now = plusDays(now, -119);
    if (stamps > 2)
      await call(membersApi.adjustStamps, {
        params: { id: whose(who).memberId },
        body: { stamps: stamps - 2, reason: 'Paper card carried over' },
      });
    for (const daysAgo of [55 + who, 18 + who]) await visit(plusDays(quarter, -daysAgo), who, 0, 'paid');
    await sell(plusDays(now, -10 - who), who, who % 2);
  }

  clock.now = plusMinutes(now, -30);
  const slotTimes = [15, 75, 180, 195].map((minutes) => plusMinutes(quarter, minutes));
  const offer = await call(offersApi.create, {
    body: {
      title: cast.offer,
      serviceId: at(services, 0).id,
      discountPct: 20,
      slotTimes,
      expiresAt: plusMinutes(quarter, 240),
    },
  });
  await call(codesApi.give, { body: { memberId: whose(3).memberId, offerId: offer.id } });
  for (const [minutes, who, what, outcome] of TODAY)
    await visit(plusMinutes(quarter, minutes), who, what, outcome);
  for (const who of [1, 5, 11]) await visit(plusMinutes(plusDays(quarter, 1), who * 15 - 60), who, who);
  for (const who of [8, 10, 11]) await sell(plusMinutes(now, who * 20 - 255), who, who);
  clock.now = plusMinutes(now, -15);
  await call(membersApi.updatePet, {
    params: { id: whose(3).petId },
    body: { warning: 'Nips near his paws', note: 'Oatmeal shampoo, low dryer. Leave the tail as it is.' },
  });
  await call(blocksApi.create, {
    body: { label: 'Lunch', from: plusMinutes(quarter, 240), until: plusMinutes(quarter, 270) },
  });
  const tomorrow = { serviceId: at(services, 0).id, startAt: plusMinutes(plusDays(quarter, 1), 30) };
  const marta = at(members, 0);
  await clientOf(app, marta)(meApi.book, {
    params: { shopId: shop.id },
    body: { ...tomorrow, petId: at(marta.pets, 0).id, also: [{ ...tomorrow, petId: at(marta.pets, 1).id }] },
  });
  for (let who = 6; who < 11; who++)
    for (const days of [4, who + 2, 28])
      await visit(plusMinutes(plusDays(quarter, days), (who - 6) * 30), who, days);
  if (type === 'clinic') await seedRecords({ app, call, clock, now, members });

  clock.now = now;
  const link = await call(joinApi.offerLink, { params: { id: whose(4).memberId } });
  await deps.store.phoneLinks.update({ id: link.id }, { expiresAt: plusDays(now, 7) });
  await app.close();
  return { shop, staff, members, services, products, memberLink: link.url };
}

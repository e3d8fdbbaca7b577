import { randomUUID } from 'node:crypto';
import { createAccounts } from '@/api/auth/accounts';
import { newToken, randomCode, sha256 } from '@/api/secrets';
import { buildServer } from '@/api/server';
import { clientOf, everyDay, hashPin } from '@/dev/client';
import { STAFF } from '@/dev/demo/cast';
import { LIST_READER } from '@/dev/processes';
import { dayOf, instantAt, plusMinutes, shiftDay, toMinutes } from '@/domain/calendar';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { blocksApi, diaryApi } from '@/domain/endpoints/diary';
import { joinApi } from '@/domain/endpoints/join';
import { importsApi } from '@/domain/endpoints/lists';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { codesApi, offersApi } from '@/domain/endpoints/offers';
import { remindersApi } from '@/domain/endpoints/reminders';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { byName } from '@/domain/search';
import { recordingPushSender } from './recording-push-sender';

/** A Tuesday, at ten in London. */
export const MORNING = '2027-01-12T10:00:00.000Z';

export const PINS = Object.fromEntries(STAFF.map(({ role, pin }) => [role, pin]));

/** The real server with real accounts, on a clock that the test moves. A `running` clock also ticks by itself. */
export async function createWorld(store, { running = false, ...options } = {}) {
  let origin = { at: MORNING, set: Date.now() };
  const clock = () => (running ? plusMinutes(origin.at, (Date.now() - origin.set) / 60_000) : origin.at);
  const setTime = (at) => (origin = { at, set: Date.now() });
  const nextCodes = [];
  const logs = [];
  const push = recordingPushSender();
  const deps = {
    store,
    clock,
    push,
    signIn: createAccounts(store, clock),
    randomDigits: () => nextCodes.shift() ?? randomCode(),
    publicUrl: 'https://wagtill.test',
    listReader: LIST_READER,
  };
  const app = await buildServer(deps, {
    logger: { level: 'warn', stream: { write: (line) => logs.push(line) } },
    ...options,
  });

  const world = {
    app,
    deps,
    store,
    push,
    logs,
    nextCodes,
    clock,
    setTime,
    pass: (minutes) => setTime(plusMinutes(clock(), minutes)),
    stranger: clientOf(app),
    /** Signed in without the cost of a password hash. */
    async newAccount() {
      const [accountId, token] = [randomUUID(), newToken()];
      const email = `${accountId}@example.com`;
      await deps.store.accounts.insert({ id: accountId, email, passwordHash: '' });
      await deps.store.sessions.insert({
        id: randomUUID(),
        accountId,
        tokenHash: sha256(token),
        lastUsedAt: clock(),
      });
      return { email, token };
    },
    openShop: async (fields) => openShop(world, await world.newAccount(), fields),
  };
  return world;
}

export const shopFields = async (fields) => ({
  name: 'Bubbles & Bark',
  type: 'groomer',
  phone: '020 7946 0123',
  address: '12 Mill Lane, London',
  hours: everyDay('09:00', '17:00'),
  slotMinutes: 15,
  memberDiscountPct: 10,
  timeZone: 'Europe/London',
  currency: 'GBP',
  owner: { name: 'Ana', pinHash: await hashPin(PINS.owner) },
  ...fields,
});

/** A shop with staff and a small catalogue, and short ways to do what its staff do. */
async function openShop({ app, clock, stranger }, { email, token }, fields) {
  const tablet = clientOf(app, { token });
  const shop = await tablet(shopApi.create, { body: await shopFields(fields) });
  const [ana] = (await tablet(staffApi.list)).items;
  const owner = clientOf(app, { token, staffId: ana.id });
  const hire = async (name, role) =>
    owner(staffApi.create, { body: { name, role, pinHash: await hashPin(PINS[role]) } });
  const ben = await hire('Ben', 'staff');
  const staff = clientOf(app, { token, staffId: ben.id });

  const service = (name, kind, durationMin, priceCents) =>
    staff(servicesApi.create, {
      body: { name, kind, durationMin, priceCents, earnsStamp: kind !== 'other' },
    });
  const bath = await service('Bath', 'bath', 30, 4000);
  const groom = await service('Full groom', 'grooming', 45, 6000);
  const nails = await service('Nail trim', 'other', 15, 1200);
  const food = await staff(productsApi.create, {
    body: { name: 'Salmon kibble', priceCents: 5000, isFood: true, defaultPackDays: 30 },
  });
  const toy = await staff(productsApi.create, { body: { name: 'Rope toy', priceCents: 800, isFood: false } });

  const today = () => dayOf(shop, clock());
  const at = (time, days = 0) => instantAt(shop, shiftDay(today(), days), toMinutes(time));
  const sell = (member, item, extra, call = staff) =>
    call(salesApi.create, {
      body: { memberId: member.id, ['kind' in item ? 'serviceId' : 'productId']: item.id, ...extra },
    });
  const dogs = (names) => names.map((name) => ({ name, species: 'dog' }));
  let phones = 100;

  return {
    ...shop,
    email,
    token,
    tablet,
    owner,
    staff,
    ana,
    ben,
    hire,
    bath,
    groom,
    nails,
    food,
    toy,
    today,
    at,
    sell,
    addMember: (name = 'Zoë Martin', pets = ['Nala'], phone = `07700 900${phones++}`) =>
      staff(membersApi.create, { body: { name, phone, pets: dogs(pets) } }),
    /** A member with a phone of their own, which `me` calls from. */
    async join(name = 'Zoë Martin', pets = ['Nala'], phone = `07700 900${phones++}`) {
      const welcome = await stranger(joinApi.join, {
        body: { joinToken: shop.joinToken, member: { name, phone }, pets: dogs(pets) },
      });
      return {
        ...welcome.member,
        pets: welcome.pets,
        membership: welcome.membership,
        token: welcome.token,
        me: clientOf(app, { token: welcome.token }),
      };
    },
    askForCard: ({ name, phone }, extra) =>
      stranger(joinApi.askForCard, {
        body: { joinToken: shop.joinToken, member: { name, phone }, ...extra },
      }),
    /** The member on a new phone, by Link phone. */
    async link(member, call = owner) {
      const linkToken = (await call(joinApi.offerLink, { params: member })).url.split('/').pop();
      const linked = await stranger(joinApi.claimLink, { body: { linkToken } });
      return { ...member, token: linked.token, me: clientOf(app, linked) };
    },
    permit: (member, scope, granted = true) =>
      member.me(meApi.setPermission, { body: { petId: member.pets[0].id, shopId: shop.id, scope, granted } }),
    book: (member, time, { service = bath, pet = 0, days = 0 } = {}) =>
      staff(diaryApi.create, {
        body: {
          memberId: member.id,
          petId: member.pets[pet].id,
          serviceId: service.id,
          startAt: at(time, days),
        },
      }),
    mark: (booking, status, extra, key) =>
      staff(diaryApi.setStatus, { params: { id: booking.id }, body: { status, ...extra }, key }),
    undoSale: (purchase, call = staff) => call(salesApi.void, { params: { id: purchase.id }, body: {} }),
    attach: (purchase, booking) =>
      staff(salesApi.attach, { params: purchase, body: { bookingId: booking.id } }),
    move: (booking, time, days = 0) =>
      staff(diaryApi.move, { params: booking, body: { startAt: at(time, days) } }),
    block: (from, until, days = 0) =>
      staff(blocksApi.create, { body: { label: 'Lunch', from: at(from, days), until: at(until, days) } }),
    bringIn: (kind, contents, query = {}, key = undefined) =>
      owner(importsApi[kind], { query, key, body: Buffer.from(contents) }),
    members: async () => byName((await tablet(membersApi.changes, { query: {} })).items),
    toCheck: async () => (await tablet(salesApi.toCheck)).items,
    giveStamps: (member, stamps) =>
      owner(membersApi.adjustStamps, { params: { id: member.id }, body: { stamps, reason: 'Paper card' } }),
    publish: (extra) =>
      staff(offersApi.create, {
        body: {
          title: 'Rainy day bath',
          serviceId: bath.id,
          discountPct: 20,
          slotTimes: [at('14:00'), at('15:30')],
          expiresAt: at('17:00'),
          ...extra,
        },
      }),
    giveCode: (member, offer) => staff(codesApi.give, { body: { memberId: member.id, offerId: offer?.id } }),
    redeem: ({ code }, key) => staff(codesApi.redeem, { body: { code }, key }),
    card: async (member) => (await tablet(membersApi.get, { params: { id: member.id } })).stampCard,
    reminders: async (member) =>
      (await tablet(remindersApi.pending, { query: { memberId: member.id } })).items,
    diary: async (date = today()) => (await tablet(diaryApi.day, { query: { date } })).items,
    sales: async (date = today()) => (await tablet(salesApi.day, { query: { date } })).items,
  };
}

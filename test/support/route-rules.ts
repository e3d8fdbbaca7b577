import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { hashPin } from '@/dev/client';
import { encodeBody, headersOf, toCall } from '@/domain/endpoints/endpoint';
import { joinApi } from '@/domain/endpoints/join';
import { meApi } from '@/domain/endpoints/me';
import { recordsApi } from '@/domain/endpoints/records';
import { shopApi } from '@/domain/endpoints/shop';
import { shopFields } from './world';

const image = PNG.sync.write(new PNG({ width: 1, height: 1 })).toString('base64');

/** A clinic with one of everything. */
export async function furnish(world, name) {
  const shop = await world.openShop({ type: 'clinic', name });
  const member = await shop.join(`${name} member`, ['Nala', 'Spare']);
  const twin = await shop.addMember(`${name} twin`);
  const pushToken = `${name}-push-token`;
  await member.me(meApi.setPushToken, { body: { pushToken } });
  for (const scope of ['clinical', 'custody']) await shop.permit(member, scope);
  const [pet] = member.pets;
  const offer = await shop.publish();
  const list = {
    id: randomUUID(),
    shopId: shop.id,
    kind: 'members',
    at: world.clock(),
    added: 1,
    undone: false,
  };
  await world.store.imports.insert(list);
  const records = {
    list,
    shop,
    member,
    pet,
    block: await shop.block('09:00', '09:30'),
    sparePet: member.pets[1],
    twin,
    twinPet: twin.pets[0],
    request: await shop.askForCard(twin),
    offer,
    staff: shop.ben,
    service: shop.bath,
    product: shop.food,
    booking: await shop.book(member, '16:00'),
    purchase: (await shop.sell(member, shop.food)).purchase,
    note: await shop.owner(recordsApi.addNote, { params: pet, body: { text: `${name} note` } }),
  };
  return {
    shop,
    member,
    pushToken,
    calendarToken: (await world.store.cards.first({ memberId: member.id })).calendarToken,
    id: Object.fromEntries(Object.entries(records).map(([kind, { id }]) => [kind, id])),
    code: (await shop.giveCode(member, offer)).code,
    logo: (await shop.owner(shopApi.setLogo, { body: { image } })).logoUrl.split('/').pop(),
    linkToken: (await shop.owner(joinApi.offerLink, { params: member })).url.split('/').pop(),
    pinHash: await hashPin('7777'),
    fields: await shopFields(),
  };
}

const on =
  (kind, body) =>
  ({ id }) => ({ params: { id: id[kind] }, body });
const sending = (body) => () => ({ body });
const atShop = ({ id }) => ({ params: { shopId: id.shop } });
const today = ({ shop }) => ({ query: { date: shop.today() } });
const slot = ({ id, shop }) => ({ petId: id.pet, serviceId: id.service, startAt: shop.at('12:00') });
const attempt = 'a'.repeat(32);
const rex = { name: 'Rex', species: 'dog', breed: 'Pug', birthDate: '2020-01-01' };
const sam = { name: 'Sam', phone: '07700 900999', email: 'sam@example.com' };

/**
 * Who may call each route, stated apart from the routes themselves, with a valid call and, if that isn't 200, its
 * status. A route that is missing here fails the access test.
 */
export const RULES = {
  'GET /health': ['public'],
  'GET /openapi.json': ['public'],
  'POST /auth/sign-in': ['public', sending({ email: 'nobody@example.com', password: 'wrong' }), 401],
  'POST /auth/sign-out': ['account'],
  'GET /writes/:id': ['public', on('booking')],
  'GET /shops/:id/manifest': ['public', on('shop')],
  'GET /regions': ['account'],
  'POST /shop': ['account', ({ fields }) => ({ body: fields }), 409],
  'GET /shop': ['counter'],
  'PATCH /shop': ['owner', ({ fields }) => ({ body: { ...fields, bathIntervalDays: 20 } })],
  'POST /shop/join-token': ['owner', ({ id }) => ({ body: { block: [id.twin] } })],
  'GET /shop/newcomers': ['counter'],
  'PUT /shop/logo': ['owner', sending({ image })],
  'GET /logos/:id': ['public', ({ logo }) => ({ params: { id: logo } })],
  'GET /staff': ['counter'],
  'POST /staff': ['owner', ({ pinHash }) => ({ body: { name: 'Cy', role: 'staff', pinHash } })],
  'PATCH /staff/:id': ['owner', on('staff', { name: 'Benny', role: 'clinician', active: true })],
  'DELETE /staff/:id': ['owner', on('staff')],
  'POST /staff/:id/pin': ['counter', (own) => on('staff', { password: 'right', pinHash: own.pinHash })(own)],
  'GET /services': ['counter'],
  'POST /services': [
    'staff',
    sending({ name: 'Trim', kind: 'other', durationMin: 15, priceCents: 100, earnsStamp: false }),
  ],
  'PATCH /services/:id': ['staff', on('service', { priceCents: 1, durationMin: 30 })],
  'DELETE /services/:id': ['owner', on('service')],
  'GET /products': ['counter'],
  'POST /products': ['staff', sending({ name: 'Chews', priceCents: 100, isFood: true, defaultPackDays: 5 })],
  'PATCH /products/:id': ['staff', on('product', { name: 'Chews', defaultPackDays: 5 })],
  'PUT /products/:id/barcode': ['queued', on('product', { barcode: '5012345678900' })],
  'DELETE /products/:id': ['owner', on('product')],
  'GET /members': ['counter', () => ({ query: { q: 'member', limit: 5, cursor: '0' } })],
  'GET /members/changes': ['counter', () => ({ query: { since: 0 } })],
  'GET /members/:id': ['counter', on('member')],
  'GET /members/:id/history': ['counter', on('member')],
  'GET /tags/:code': ['counter', ({ member }) => ({ params: { code: member.pets[0].tagCode } })],
  'POST /members': ['staff', sending({ ...sam, pets: [rex] })],
  'PATCH /members/:id': ['staff', on('member', sam)],
  'DELETE /members/:id': ['owner', on('member')],
  'POST /members/:id/pets': ['staff', on('member', rex)],
  'PATCH /pets/:id': ['staff', on('pet', { ...rex, gone: true })],
  'POST /members/:id/stamps': ['owner', on('member', { stamps: 1, reason: 'Goodwill' })],
  'GET /join/:joinToken': ['public', ({ shop: { joinToken } }) => ({ params: { joinToken } })],
  'POST /members/join': [
    'public',
    ({ shop: { joinToken } }) => ({ body: { joinToken, member: sam, pets: [rex], attempt } }),
  ],
  'POST /members/:id/link': ['staff', on('member')],
  'POST /card-requests': [
    'public',
    ({ shop: { joinToken }, member: { name, phone } }) => ({
      body: { joinToken, member: { name, phone }, pets: [rex], permissions: ['clinical'], attempt },
    }),
  ],
  'GET /card-requests': ['counter'],
  'GET /card-requests/:id': ['public', on('request')],
  'PATCH /card-requests/:id': ['staff', on('request', { state: 'confirmed' })],
  'POST /cards/restore': ['public', sending({})],
  'POST /cards/forget': ['public', ({ id }) => ({ body: { shopId: id.shop } })],
  'GET /members/:id/duplicates': ['counter', on('member')],
  'POST /members/:id/merge': [
    'owner',
    (own) =>
      on('member', { memberId: own.id.twin, pets: [{ keep: own.id.pet, merge: own.id.twinPet }] })(own),
  ],
  'POST /members/:id/erase': ['owner', on('member')],
  'DELETE /pets/:id': ['staff', on('sparePet')],
  'DELETE /me/pets/:id': ['member', on('sparePet')],
  'POST /pets/in-care/dismiss': ['staff'],
  'GET /pets/:id/permissions': ['counter', on('pet')],
  'PUT /pets/:id/permissions': ['staff', on('pet', { clinical: false, custody: true, signedBy: 'Sam' })],
  'POST /members/link': ['public', ({ linkToken }) => ({ body: { linkToken, attempt } })],
  'GET /bookings': ['counter', today],
  'GET /bookings/month': ['counter', today],
  'GET /bookings/new': ['counter'],
  'POST /bookings/seen': ['staff', sending({ changeIds: ['one'] })],
  'POST /bookings/affected': [
    'staff',
    ({ shop }) => ({
      body: { hours: { close: [shop.today()] }, block: { from: shop.at('13:00'), until: shop.at('14:00') } },
    }),
  ],
  'GET /offers/reach': ['counter'],
  'GET /reminders/tomorrow': ['counter'],
  'GET /reminders/count': ['counter'],
  'PUT /reminders/tick': ['staff', sending({ subject: 'one', state: 'skipped' })],
  'PATCH /me/shops/:shopId': [
    'member',
    (own) => ({ ...atShop(own), body: { wantsReminders: false, wantsOffers: false } }),
  ],
  'GET /calendar/:calendarToken/wagtill.ics': [
    'public',
    ({ calendarToken, id }) => ({ params: { calendarToken }, query: { only: id.booking } }),
  ],
  'POST /members/import': ['owner', () => ({ query: { columns: 'name' }, body: Buffer.from('Name\nSam') })],
  'POST /products/import': [
    'owner',
    () => ({ query: { preview: 'false' }, body: Buffer.from('Name,Price\nChews,1') }),
  ],
  'GET /imports': ['counter'],
  'DELETE /imports/:id': ['owner', on('list')],
  'GET /members/export': ['owner'],
  'GET /products/export': ['owner'],
  'GET /purchases/export': ['owner', ({ shop }) => ({ query: { from: shop.today(), to: shop.today() } })],
  'GET /purchases/month': ['owner', today],
  'GET /blocks': ['counter'],
  'POST /blocks': [
    'staff',
    ({ shop }) => ({ body: { label: 'Lunch', from: shop.at('13:00'), until: shop.at('14:00') } }),
  ],
  'DELETE /blocks/:id': ['staff', on('block')],
  'GET /pets/:id/last-visit': [
    'counter',
    (own) => ({ ...on('pet')(own), query: { before: own.shop.today() } }),
  ],
  'GET /bookings/:id': ['counter', on('booking')],
  'POST /bookings': ['staff', (own) => ({ body: { memberId: own.id.member, ...slot(own) } })],
  'POST /bookings/:id/move': ['staff', (own) => on('booking', { startAt: own.shop.at('12:00') })(own)],
  'PATCH /bookings/:id': [
    'queued',
    (own) => on('booking', { status: 'done', occurredAt: own.shop.at('10:00') })(own),
  ],
  'GET /purchases': ['counter', today],
  'POST /purchases': [
    'queued',
    ({ id, shop }) => ({
      body: {
        memberId: id.member,
        serviceId: id.service,
        petId: id.pet,
        bookingId: id.booking,
        quantity: 1,
        packDays: 5,
        useFree: false,
        unitPriceCents: 5,
        chargedCents: 5,
        discountPct: 0,
        bookingStartAt: shop.at('16:00'),
        occurredAt: shop.at('10:00'),
      },
    }),
  ],
  'POST /purchases/:id/void': ['queued', (own) => on('purchase', { occurredAt: own.shop.at('10:00') })(own)],
  'GET /purchases/to-check': ['counter'],
  'GET /purchases/:id': ['counter', on('purchase')],
  'POST /purchases/:id/accept': ['queued', on('purchase')],
  'POST /purchases/:id/attach': ['queued', (own) => on('purchase', { bookingId: own.id.booking })(own), 409],
  'GET /offers': ['counter'],
  'POST /offers': [
    'staff',
    ({ id, shop }) => ({
      body: {
        title: 'Muddy',
        serviceId: id.service,
        discountPct: 30,
        slotTimes: [shop.at('12:00')],
        expiresAt: shop.at('17:00'),
      },
    }),
  ],
  'PATCH /offers/:id': ['staff', on('offer', { title: 'Muddy', status: 'withdrawn' })],
  'DELETE /offers/:id': ['owner', on('offer')],
  'POST /codes': ['staff', ({ id }) => ({ body: { memberId: id.member, offerId: id.offer } })],
  'POST /codes/check': ['staff', ({ code }) => ({ body: { code } })],
  'POST /codes/redeem': ['staff', ({ code }) => ({ body: { code } })],
  'GET /reminders': ['counter', ({ id }) => ({ query: { memberId: id.member } })],
  'GET /reminders/due': ['counter', () => ({ query: { limit: 5, cursor: '0' } })],
  'GET /pets/in-care': ['staff'],
  'GET /pets/:id/notes': ['clinician', on('pet')],
  'POST /pets/:id/notes': [
    'clinician',
    (own) => on('pet', { text: 'Well', weightKg: 5, corrects: own.id.note })(own),
  ],
  'GET /pets/:id/custody': ['staff', on('pet')],
  'POST /pets/:id/custody': ['staff', on('pet', { kind: 'check_in', note: 'Lead' })],
  'GET /me': ['member'],
  'PATCH /me': ['member', sending(sam)],
  'PUT /me/push-token': ['member', ({ pushToken }) => ({ body: { pushToken } })],
  'POST /me/pets': ['member', sending(rex)],
  'PATCH /me/pets/:id': ['member', on('pet', rex)],
  'PUT /me/permissions': [
    'member',
    ({ id }) => ({ body: { petId: id.pet, shopId: id.shop, scope: 'clinical', granted: false } }),
  ],
  'GET /me/shops': ['member'],
  'GET /me/shops/:shopId': ['member', atShop],
  'DELETE /me/shops/:shopId': ['member', atShop],
  'GET /me/shops/:shopId/slots': [
    'member',
    (own) => ({ ...atShop(own), query: { serviceId: own.id.service, date: own.shop.today() } }),
  ],
  'POST /me/shops/:shopId/bookings': ['member', (own) => ({ ...atShop(own), body: slot(own) })],
  'POST /me/bookings/:id/cancel': ['member', on('booking')],
  'POST /me/shops/:shopId/codes': ['member', (own) => ({ ...atShop(own), body: { offerId: own.id.offer } })],
};

export const nameOf = ({ method, path }) => `${method} ${path}`;

export const credentialsFor = (access, { shop, member }) =>
  ({ public: {}, member: { token: member.token } })[access] ?? { token: shop.token, staffId: shop.ana.id };

export function inject(world, endpoint, input, credentials, extra) {
  const { method, url, body } = toCall(endpoint, input);
  const { headers, payload } = encodeBody(body);
  return world.app.inject({
    method,
    url: `/api${url}`,
    payload: payload && Buffer.from(payload),
    headers: { ...headers, ...headersOf(credentials) },
    ...extra,
  });
}

import { sha256 } from '@/api/secrets';
import { timeOf } from '@/domain/calendar';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { joinApi } from '@/domain/endpoints/join';
import { membersApi } from '@/domain/endpoints/members';
import { offersApi } from '@/domain/endpoints/offers';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { saltOf } from '@/domain/pin';
import { fill, openCounter, see, tap } from './fixtures';

const type = (fields) => (page) => fill(page, fields);
const pick = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]).join(' '));
const ZOE = ['Members', 'Zoë Martin'];
const PRODUCTS = ['Settings', 'Services', 'Products'];
const STAFF_LIST = ['Settings', 'Staff and PINs'];

const inShop =
  (table, where, ...fields) =>
  async ({ world, shop }) =>
    pick(await world.store[table].find({ shopId: shop.id, ...where }), ...fields);
const pets =
  (...fields) =>
  async ({ shop, zoe }) =>
    pick((await shop.tablet(membersApi.get, { params: zoe })).pets, ...fields);
const newPets = async (stage) => (await pets('name')(stage)).filter((name) => name !== 'Nala');
const times = async ({ shop }) => (await shop.diary()).map(({ startAt }) => timeOf(shop, startAt));
const typing = (label, first, second) => ({
  first: [type({ [label]: first })],
  second: [type({ [label]: second })],
  results: [first, second],
});
const choosing = (first, second, results = [first, second]) => ({
  first: [first],
  second: [second],
  results,
});

const contactForm = (label) => ({
  ...typing(label, 'Zoë Quill', 'Zoë Martin'),
  saved: inShop('memberships', {}, 'name'),
  elsewhere: [
    ({ shop, zoe }) => shop.staff(membersApi.update, { params: zoe, body: { phone: '020 7946 0000' } }),
    inShop('memberships', {}, 'phone'),
    '020 7946 0000',
  ],
});
const petForm = {
  ...typing('Pet’s name', 'Nalla', 'Nahla'),
  saved: pets('name'),
  elsewhere: [
    ({ shop, zoe }) => shop.staff(membersApi.updatePet, { params: zoe.pets[0], body: { breed: 'Pug' } }),
    pets('breed'),
    'Pug',
  ],
};

/**
 * For each form: the way to it, what is typed `first` and `second`, and the `results` that `saved` must then list, one
 * record each time. An edit form also has a change made `elsewhere`, a way to read that, and what must survive.
 */
export const FORM_CASES = {
  shopSetup: {
    start: async (page, stage) =>
      openCounter(page, (stage.account = await stage.world.newAccount()), '/', null),
    open: [
      type({ 'Shop name': 'Muddy Paws' }),
      async (page) =>
        (await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose logo')]))[0].setFiles(
          'assets/favicon.png',
        ),
      (page) => see(page, 'Remove'),
      'Next',
      'Next',
      'Next',
      'Next',
      'Next',
      ...'1234',
    ],
    ...typing('Your name', 'Ana', 'Anna'),
    button: 'Create shop',
    async saved({ world, account }) {
      const { logoUrl } = await world.stranger(shopApi.get, account).catch(() => ({}));
      return logoUrl ? pick((await world.stranger(staffApi.list, account)).items, 'name') : [];
    },
  },
  shopSettings: {
    open: ['Settings', 'Opening hours', 'Sun'],
    ...choosing('Closed', 'With a break', [0, 2]),
    saved: async ({ shop }) => [(await shop.tablet(shopApi.get)).hours.weekly.sun.length],
    elsewhere: [
      ({ shop }) => shop.owner(shopApi.update, { body: { hours: { close: ['2027-02-01'] } } }),
      async ({ shop }) => (await shop.tablet(shopApi.get)).hours.closedDates,
      '2027-02-01',
    ],
  },
  newService: {
    open: ['Settings', 'Services', 'New service', type({ Price: '7' })],
    ...typing('Name', 'Trim', 'Tidy'),
    saved: inShop('services', { priceCents: 700 }, 'name'),
  },
  service: {
    open: ['Settings', 'Services', 'Bath'],
    ...typing('Name', 'Wash', 'Bath'),
    saved: inShop('services', { kind: 'bath' }, 'name'),
    elsewhere: [
      ({ shop }) => shop.staff(servicesApi.update, { params: shop.bath, body: { priceCents: 4500 } }),
      inShop('services', { kind: 'bath' }, 'priceCents'),
      '4500',
    ],
  },
  newProduct: {
    open: [...PRODUCTS, 'New product', type({ Price: '7' })],
    ...typing('Name', 'Ball', 'Bell'),
    saved: inShop('products', { priceCents: 700 }, 'name'),
  },
  product: {
    open: [...PRODUCTS, 'Salmon'],
    ...typing('Name', 'Trout', 'Tuna'),
    saved: inShop('products', { isFood: true }, 'name'),
    elsewhere: [
      ({ shop }) =>
        shop.staff(productsApi.update, { params: shop.food, body: { priceCents: 900, defaultPackDays: 9 } }),
      inShop('products', { isFood: true }, 'priceCents', 'defaultPackDays'),
      '900 9',
    ],
  },
  newStaff: {
    open: [...STAFF_LIST, 'Add staff', 'Clinician', ...'1593'],
    ...typing('Name', 'Cy', 'Cyd'),
    saved: inShop('staff', { role: 'clinician' }, 'name'),
  },
  staff: {
    open: [...STAFF_LIST, 'Ben'],
    ...typing('Name', 'Benny', 'Benji'),
    saved: inShop('staff', { role: { in: ['staff', 'clinician'] } }, 'name'),
    elsewhere: [
      ({ shop }) =>
        shop.owner(staffApi.update, { params: shop.ben, body: { role: 'clinician', active: false } }),
      inShop('staff', { name: 'Benny' }, 'role', 'active'),
      'clinician false',
    ],
  },
  forgotPin: {
    before: ({ world }) => (world.deps.signIn.isPassword = async () => true),
    open: [/Lock/, 'Forgot PIN', 'Ben', type({ 'Owner’s password': 'right' })],
    first: [...'1593'],
    second: [...'7531'],
    results: ['1593', '7531'],
    button: 'Save new PIN',
    lost: ({ pinHash }) => pinHash,
    async saved({ world, shop }) {
      const { pinHash } = await world.store.staff.first({ id: shop.ben.id });
      return ['1593', '7531'].filter((pin) => pinHash.endsWith(sha256(saltOf(pinHash) + pin)));
    },
    elsewhere: [
      ({ shop }) => shop.owner(staffApi.update, { params: shop.ben, body: { role: 'clinician' } }),
      inShop('staff', { name: 'Ben' }, 'role'),
      'clinician',
    ],
  },
  newMember: {
    open: ['Members', 'Add a member', type({ Name: 'Sam', Phone: '07700 900999' })],
    ...typing('Pet’s name', 'Oto', 'Otto'),
    button: 'Add member',
    saved: async ({ shop }) =>
      pick(
        (await shop.tablet(membersApi.search, { query: { q: 'sam' } })).items.flatMap(
          (member) => member.pets,
        ),
        'name',
      ),
  },
  contact: { open: [...ZOE, 'Edit details'], ...contactForm('Name') },
  newPet: { open: [...ZOE, 'Add a pet'], ...typing('Pet’s name', 'Pip', 'Pippa'), saved: newPets },
  pet: { open: [...ZOE, 'Edit Nala'], ...petForm },
  stamps: {
    open: [...ZOE, 'Adjust stamps', 'Paper card'],
    ...choosing('Stamps: more', 'Stamps: more', ['1', '2']),
    saved: inShop('memberships', {}, 'stamps'),
  },
  newBooking: {
    open: [...ZOE, 'Book', 'Bath'],
    ...choosing('11:00', '12:00'),
    button: 'Book today',
    saved: times,
  },
  moveBooking: {
    before: async (stage) => (stage.booking = await stage.shop.book(stage.zoe, '15:00')),
    open: ['Today', /Nala/, 'Move'],
    ...choosing('11:00', '12:00'),
    button: 'Move to',
    saved: times,
    elsewhere: [
      ({ shop, booking }) => shop.move(booking, '16:00'),
      times,
      '16:00',
      'Someone else changed this booking first. It is now today at 16:00.',
    ],
  },
  block: {
    open: ['Today', 'Block time'],
    ...choosing('Break', 'Training'),
    button: 'Block 13:00',
    saved: inShop('blocks', {}, 'label'),
  },
  petNotes: {
    open: [...ZOE, 'Notes on Nala'],
    ...typing('Warning', 'Nips', 'Bites'),
    saved: pets('warning'),
    elsewhere: [
      ({ shop, zoe }) => shop.staff(membersApi.updatePet, { params: zoe.pets[0], body: { note: 'Short' } }),
      pets('note'),
      'Short',
    ],
  },
  newOffer: {
    open: ['Offers', 'New offer', type({ Title: 'Muddy' }), 'Choose times'],
    ...choosing('14:00', '15:00', [1, 2]),
    button: 'Publish',
    saved: async ({ shop }) =>
      (await shop.tablet(offersApi.list)).items.map(({ slotTimes }) => slotTimes.length),
  },
  note: {
    open: ['Pets', 'Nala', 'New note'],
    ...typing('Note', '5 mg', '50 mg'),
    saved: inShop('clinicalNotes', {}, 'text'),
  },
  custody: {
    open: ['Pets', 'Nala', 'Custody', 'Check in'],
    ...typing('Note', 'Lead', 'Red lead'),
    button: 'Check in',
    // Without these answers the record locks within seconds, and this form closes.
    keptUp: /\/permissions$/,
    saved: inShop('custodyEvents', {}, 'note'),
  },
  consent: {
    open: ['Pets', 'Nala', 'Permissions', type({ 'Your name': 'Zoë' })],
    ...choosing('Allow clinical', 'Allow clinical', ['false', 'true']),
    saved: inShop('permissions', { scope: 'clinical' }, 'granted'),
    elsewhere: [
      ({ shop, zoe }) => shop.permit(zoe, 'custody', false),
      inShop('permissions', { scope: 'custody' }, 'granted'),
      'false',
    ],
  },
  join: {
    onPhone: true,
    start: (page, { shop }) => page.goto(shop.joinUrl),
    open: [type({ Phone: '07700 900999', 'Pet’s name': 'Otto' })],
    ...typing('Your name', 'Sma', 'Sam'),
    button: 'Join',
    saved: inShop('memberships', { phone: '07700 900999' }, 'name'),
    after: '0 of 10',
  },
  linkPhone: {
    onPhone: true,
    start: async (page, { shop, zoe }) =>
      page.goto((await shop.owner(joinApi.offerLink, { params: zoe })).url),
    open: [],
    first: [],
    second: [],
    results: ['Zoë Martin', 'Zoë Martin'],
    button: 'Open my card',
    saved: inShop('memberships', {}, 'name'),
    after: '0 of 10',
  },
  ownContact: { onPhone: true, open: ['Pets and privacy', 'Edit your details'], ...contactForm('Your name') },
  ownNewPet: {
    onPhone: true,
    open: ['Pets and privacy', 'Add a pet'],
    ...typing('Pet’s name', 'Pip', 'Pippa'),
    saved: newPets,
  },
  ownPet: { onPhone: true, open: ['Pets and privacy', 'Edit Nala'], ...petForm },
  ownBooking: {
    onPhone: true,
    open: ['Book a visit', 'Bath'],
    ...choosing('13:00', '14:00'),
    button: /^Book 1/,
    saved: times,
  },
};

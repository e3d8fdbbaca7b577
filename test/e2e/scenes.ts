import { STAFF } from '@/dev/demo/cast';
import { DEMO_CODE, seedDemo } from '@/dev/demo/seed';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { diaryApi } from '@/domain/endpoints/diary';
import { shopApi } from '@/domain/endpoints/shop';
import { shopFields } from '../support/world';
import { enterPin, fill, longPress, openCounter, see, tap } from './fixtures';

const SIZES = [
  [1180, 820],
  [1024, 768],
  [1280, 800],
  [820, 1180],
  [390, 844],
].map(([width, height]) => ({ width, height }));

const offline = async (page) => {
  await page.waitForTimeout(500);
  await page.context().setOffline(true);
};
const type = (fields) => (page) => fill(page, fields);
const keys = (digits) => (page) => enterPin(page, digits);
const saleFails = (status, message) => (page) =>
  page.route('**/api/purchases', (route) =>
    route.fulfill({
      status,
      headers: { 'x-server-time': '2027-01-12T10:00:00.000Z' },
      json: { code: 'scene', message },
    }),
  );
const readFails = (path) => (page) =>
  page.route(`**/api/${path}*`, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'x-server-time': '2027-01-12T10:00:00.000Z' },
      json: { message: 'The server had a problem. Please try again.' },
    }),
  );

const SELL = ['Purchase', 'Zoë Martin', /Bath £/];
const MARTA = ['Members', type({ 'Name, pet': 'marta' }), 'Marta Silva'];
const SETUP = [type({ 'Shop name': 'Bubbles & Bark' }), 'Next'];

/** Every screen and state: its name, its stage, the words that show that it has opened, and the way there. */
export const SCENES = [
  ['sign-in', 'signed out', 'Sign in'],
  ['sign-in-error', 'signed out', 'Enter the password', type({ Email: 'ana@' }), 'Sign in'],
  ['setup-1-shop', 'no shop', 'Clinical records', 'Clinic'],
  ['setup-2-hours', 'no shop', 'Break from', ...SETUP, 'With a break'],
  ['setup-3-region', 'no shop', 'Slot length', ...SETUP, 'Next'],
  ['setup-3-currency', 'no shop', 'Euro (EUR)', ...SETUP, 'Next', /Currency/],
  ['setup-4-discount', 'no shop', '10% off', ...SETUP, 'Next', 'Next'],
  ['setup-5-owner', 'no shop', 'Choose your PIN', ...SETUP, 'Next', 'Next', 'Next'],
  ['pin', 'groomer', 'Enter your PIN', /Lock/, keys('12')],
  ['pin-forgot', 'groomer', 'Whose PIN?', /Lock/, 'Forgot PIN'],
  ['home', 'groomer', 'done today'],
  ['home-clinic', 'clinic', 'Notes and care'],
  ['home-offline', 'groomer', 'Pending sync · 1', offline, ...SELL, 'Finish'],
  ['today', 'groomer', 'Now', 'Today'],
  ['today-offline', 'groomer', 'Pending sync', 'Today', offline, /Milo/, 'Done'],
  ['today-empty', 'empty', 'No bookings today', 'Today'],
  ['tomorrow', 'groomer', 'Diary', 'Today', 'Day after'],
  ['booking', 'groomer', 'To pay', 'Today', /Milo/],
  ['booking-done', 'groomer', 'To pay', 'Today', /Biscuit/],
  ['booking-move', 'groomer', 'Choose a time', 'Today', /Milo/, 'Move'],
  ['booking-1-who', 'groomer', 'Who is booking?', 'Today', 'Add booking'],
  ['booking-2-what', 'groomer', 'What is Marta booking?', ...MARTA, 'Book'],
  ['booking-3-when', 'groomer', 'Overlaps', ...MARTA, 'Book', 'Bath', 'Pip', '13:00'],
  ['purchase-1-who', 'groomer', 'Priya Nair', 'Purchase'],
  ['purchase-1-empty', 'empty', 'No members yet', 'Purchase'],
  ['purchase-1-no-camera', 'groomer', /^The camera/, 'Purchase', 'Scan a pet tag'],
  ['purchase-2-what', 'groomer', 'What is Zoë buying?', 'Purchase', 'Zoë Martin'],
  ['purchase-2-visit', 'groomer', 'Full groom for Biscuit', 'Purchase', 'Priya Nair'],
  [
    'purchase-2-pet',
    'groomer',
    'Which pet?',
    'Purchase',
    type({ 'Name, pet': 'marta' }),
    'Marta Silva',
    /Bath £/,
  ],
  [
    'purchase-2-free',
    'groomer',
    'Use free one?',
    'Purchase',
    type({ 'Name, pet': 'marta' }),
    'Marta Silva',
    /Bath £/,
    'Pip',
  ],
  [
    'purchase-2-price',
    'groomer',
    /two ways/,
    'Purchase',
    'Zoë Martin',
    'Other price',
    type({ Price: '1,050' }),
    'Use this price',
  ],
  ['purchase-2-pack', 'groomer', 'Use 30 days', 'Purchase', 'Zoë Martin', 'Pack days'],
  ['purchase-3-saved', 'groomer', '7 of 10', ...SELL],
  ['purchase-3-tenth', 'groomer', '10 of 10', 'Purchase', 'Jonas Weber', /Dental/, 'More for', /Bath £/],
  ['sales', 'groomer', 'from 4 sales', /Sales today/],
  [
    'sales-offline',
    'groomer',
    'Pending sync',
    offline,
    ...SELL,
    'Undo',
    /Nail trim/,
    'Finish',
    /Sales today/,
  ],
  ['sales-empty', 'empty', 'No sales yet today', /Sales today/],
  ['sync-pending', 'groomer', 'Waiting to send', offline, ...SELL, 'Finish', 'Pending sync'],
  ['sync-not-saved', 'groomer', 'Dismiss', saleFails(404, 'Service not found'), ...SELL, 'Show'],
  ['redeem-empty', 'groomer', 'Enter the 4 digits', 'Redeem Code'],
  ['redeem', 'groomer', 'Confirm', 'Redeem Code', keys(DEMO_CODE)],
  ['redeem-not-valid', 'groomer', 'Code not valid', 'Redeem Code', keys('1111')],
  ['redeem-offline', 'groomer', 'Needs internet', offline, 'Redeem Code'],
  ['offers', 'groomer', 'Withdraw', 'Offers'],
  ['offers-empty', 'empty', 'No live offer', 'Offers'],
  ['offer-1-terms', 'groomer', 'Choose times', 'Offers', 'New offer'],
  [
    'offer-2-times',
    'groomer',
    'Which times?',
    'Offers',
    'New offer',
    type({ Title: 'Muddy paws' }),
    'Choose times',
    '14:00',
  ],
  ['discount', 'groomer', 'What members always save', 'Offers', 'Change discount'],
  ['members', 'groomer', /of 10/, 'Members'],
  ['members-due', 'groomer', /due for a bath/, 'Members', 'Due this week'],
  [
    'members-due-error',
    'groomer',
    'This didn’t load',
    readFails('reminders/due'),
    'Members',
    'Due this week',
  ],
  ['member-add', 'groomer', 'Enter a name', 'Members', 'Add a member', 'Add member'],
  ['member', 'groomer', 'Edit details', ...MARTA],
  ['member-edit', 'groomer', 'Save', ...MARTA, 'Edit details'],
  ['member-pet', 'groomer', 'Save', ...MARTA, 'Edit Luna'],
  ['member-code', 'groomer', 'Marta’s code', ...MARTA, 'Give a code', 'Rainy day'],
  ['member-history', 'groomer', 'Paper card carried over', ...MARTA, 'History'],
  ['member-bookings', 'groomer', 'Done', ...MARTA, 'History', 'Bookings'],
  ['member-purchases', 'groomer', 'Undo', ...MARTA, 'History', 'Purchases'],
  ['member-history-offline', 'groomer', 'Needs internet', offline, ...MARTA, 'History'],
  ['member-stamps', 'groomer', 'Add or remove', ...MARTA, 'Adjust stamps', 'Stamps: more'],
  ['member-link', 'groomer', 'Show the QR', ...MARTA, 'Link phone'],
  ['member-link-qr', 'groomer', 'Scan with Marta’s phone', ...MARTA, 'Link phone', 'Show the QR'],
  ['member-remove', 'groomer', 'Remove member', ...MARTA, 'Remove'],
  ['new-member', 'groomer', 'Members get', 'New Member'],
  ['tag', 'groomer', 'Prints at 30 × 45 mm', ...MARTA, 'Print tag for Luna'],
  ['tag-label', 'groomer', 'Prints at 62 × 29 mm', ...MARTA, 'Print tag for Luna', 'Label printer'],
  ['counter-mode', 'groomer', '20% off', 'Counter Mode'],
  ['counter-mode-discount', 'empty', '10% off', 'Counter Mode'],
  ['counter-mode-exit', 'groomer', 'Staff PIN', 'Counter Mode', longPress],
  ['pets', 'clinic', '3 in care now', 'Pets'],
  ['pet-clinical', 'clinic', /Itchy/, 'Pets', 'Luna'],
  ['pet-note', 'clinic', 'Save note', 'Pets', 'Luna', 'Correct'],
  ['pet-custody', 'clinic', 'Checked in', 'Pets', 'Luna', 'Custody'],
  ['pet-check-out', 'clinic', 'Check out Luna', 'Pets', 'Luna', 'Custody', 'Check out'],
  ['pet-locked', 'clinic', 'Permission not granted', 'Pets', type({ 'Pet, owner': 'nala' }), 'Nala'],
  ['services', 'groomer', 'Nail trim', 'Settings', 'Services'],
  ['services-empty', 'empty', 'No services yet', 'Settings', 'Services'],
  ['service', 'groomer', 'Earns a stamp', 'Settings', 'Services', 'Bath'],
  ['product', 'groomer', 'A pack usually lasts', 'Settings', 'Services', 'Products', 'Puppy kibble'],
  ['settings', 'groomer', 'New join QR', 'Settings'],
  ['settings-pin', 'groomer', 'Owner’s PIN', (page) => page.goto('/settings'), keys(STAFF[1].pin)],
  ['settings-shop', 'groomer', 'Type of shop', 'Settings', 'Shop details'],
  ['settings-hours', 'groomer', 'Opens', 'Settings', 'Opening hours'],
  ['settings-closed', 'groomer', 'Reopen', 'Settings', 'Closed dates', 'Monday 25'],
  ['settings-region', 'groomer', 'Slot length', 'Settings', 'Time'],
  ['settings-reminders', 'groomer', 'Bath reminder', 'Settings', 'Reminders'],
  ['settings-features', 'clinic', 'Owners decide', 'Settings', 'Features'],
  ['settings-appearance', 'groomer', 'Automatic', 'Settings', 'Appearance'],
  ['settings-staff', 'clinic', 'Dr Osei', 'Settings', 'Staff and PINs'],
  ['settings-person', 'clinic', 'New PIN (optional)', 'Settings', 'Staff and PINs', 'Ben'],
  ['long-home', 'long names', 'Sales today'],
  ['long-today', 'long names', /^Charge/, 'Today'],
  ['long-booking', 'long names', 'To pay', 'Today', /Sir Biscuit/],
  ['long-purchase', 'long names', 'Quantity', 'Purchase', /Maximiliana/],
  ['long-saved', 'long names', 'Purchase saved', 'Today', 'Charge'],
  ['long-member', 'long names', 'Edit details', 'Members', /Maximiliana/],
  ['long-new-member', 'long names', /has joined/, 'New Member'],
  ['long-tag', 'long names', 'Print Tag', 'New Member', 'Print tag for Sir'],
  ['long-counter-mode', 'long names', 'Scan to join', 'Counter Mode'],
  ['phone-join', 'stranger’s phone', 'Join for free'],
  ['phone-join-error', 'stranger’s phone', 'Enter a name', 'Join'],
  ['phone-old-code', 'stranger’s phone', 'This code is out of date', (page) => page.goto('/join/old')],
  ['phone-link', 'stranger’s phone', 'Open my card', (page) => page.goto('/link/any')],
  ['phone-card', 'member’s phone', 'My card'],
  ['phone-code', 'member’s phone', 'Show this at the till', 'Get code'],
  ['phone-book', 'member’s phone', 'What does Nala need?', 'Book a visit'],
  ['phone-time', 'member’s phone', /^Book 13:00/, 'Book a slot', '13:00'],
  ['phone-day', 'member’s phone', 'January 2027', 'Book a slot', 'Today'],
  ['phone-pets', 'member’s phone', 'Leave this shop', 'Pets and privacy', 'Allow clinical'],
  ['phone-add-pet', 'member’s phone', 'Save', 'Pets and privacy', 'Add a pet'],
].map(([name, stage, proof, ...steps]) => ({ name, stage, proof, steps, onPhone: stage.endsWith('phone') }));

const demo = async (world, { token }, type) => seedDemo(world.parts, token, type, 'Europe/London');

const STAGES = {
  'signed out': (page) => page.goto('/'),
  'no shop': (page, world, account) => openCounter(page, account, '/', null),
  groomer: (page, world, account) => demo(world, account, 'groomer').then(() => openCounter(page, account)),
  clinic: (page, world, account) => demo(world, account, 'clinic').then(() => openCounter(page, account)),
  async empty(page, world, { token }) {
    await world.stranger(shopApi.create, { token, body: await shopFields() });
    await openCounter(page, { token });
  },
  async 'long names'(page, world) {
    const shop = await world.openShop({
      name: 'The Wigglesworth & Daughters Grooming Emporium of Upper Slaughter',
    });
    const member = await shop.addMember('Maximiliana Featherstonehaugh-Cholmondeley', [
      'Sir Biscuit <III> & Co of Lower Wigglesworth',
      'Шарик',
    ]);
    await shop.staff(servicesApi.update, {
      params: { id: shop.bath.id },
      body: { name: 'Deluxe blueberry facial with de-shedding and a pawdicure', priceCents: 1234500 },
    });
    await shop.staff(diaryApi.setStatus, {
      params: await shop.book(member, '09:00'),
      body: { status: 'done' },
    });
    await shop.publish({ title: 'A rainy afternoon special for very muddy dogs and their tired owners' });
    await openCounter(page, shop);
  },
  'stranger’s phone': async (page, world, account) =>
    page.goto((await demo(world, account, 'groomer')).shop.joinUrl),
  async 'member’s phone'(page, world, account) {
    await page.goto((await demo(world, account, 'clinic')).memberLink);
    await tap(page, 'Open my card');
  },
};

/** Plays a scene, then calls `look` in light and dark at each size that the screen is for. */
export async function play({ stage, proof, steps, onPhone }, page, world, look) {
  const sizes = onPhone ? SIZES.slice(-1) : SIZES;
  await page.setViewportSize(sizes[0]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await STAGES[stage](page, world, await world.newAccount());
  for (const step of steps) await (typeof step === 'function' ? step(page) : tap(page, step));
  await see(page, proof);
  await page.mouse.move(0, 0);
  await page.locator('[data-paper-ripple]').last().waitFor({ state: 'detached' });
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(150);
      await page.evaluate(() => document.getAnimations().forEach((animation) => animation.cancel()));
      await look({ ...size, colorScheme, first: size === sizes[0] });
    }
  }
}

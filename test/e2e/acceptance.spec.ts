import { readFileSync } from 'node:fs';
import { setOwnerPassword } from '@/api/auth/accounts';
import { TEST_LOGIN } from '@/dev/fixed-owner';
import { plusDays } from '@/domain/calendar';
import { shopApi } from '@/domain/endpoints/shop';
import { tagUrl } from '@/domain/tag-code';
import {
  control,
  enterPin,
  expect,
  fill,
  joinOn,
  longPress,
  openCounter,
  see,
  stored,
  tap,
  tapOffline,
  test,
  text,
} from './fixtures';
import { qrOn } from './pictures';

test('1. Empty start: set up a shop, reach Home, and Today is empty', async ({ page, world }) => {
  const { email } = await world.newAccount();
  await setOwnerPassword(world.store, email, TEST_LOGIN.password);
  await page.goto('/');
  await fill(page, { Email: email, Password: 'wrong' });
  await tap(page, 'Sign in');
  await see(page, 'That email and password don’t match.');
  await fill(page, { Password: TEST_LOGIN.password });
  await tap(page, 'Sign in', 'Next');
  await see(page, 'Enter the shop’s name');
  await fill(page, { 'Shop name': 'Muddy Paws' });
  await tap(page, 'Next', 'Next', 'Next', 'Next', '20%', 'Next');
  await fill(page, { 'Your name': 'Ana' });
  await tap(page, '1', '2', '3', '4', 'Create shop', 'Bath, £40.00');
  await see(page, '£40.00 · 45 min · Bath');
  await tap(page, 'Open the counter');
  await see(
    page,
    'Muddy Paws',
    'Purchase',
    'Redeem Code',
    'New Member',
    'Offers',
    'Counter Mode',
    'Settings',
  );
  await expect(text(page, 'Pets')).toBeHidden();
  await tap(page, 'Today');
  await see(page, 'No bookings today');
  await tap(page, 'Create an offer');
  await see(page, 'New offer');
  expect(await world.store.shops.first({ name: 'Muddy Paws' })).toMatchObject({
    memberDiscountPct: 20,
    currency: 'GBP',
    timeZone: 'UTC',
  });
});

test('2. Joining: a phone joins by the QR, the banner appears, and the tag has the pet’s QR', async ({
  page,
  phone,
  world,
  shop,
}) => {
  await openCounter(page, shop);
  await tap(page, 'New Member');
  expect(await qrOn(page)).toBe(shop.joinUrl);
  await Promise.all([joinOn(phone, shop, 'Zoë Martin', ['Nala', 'Pip']), shop.join('Sam Okafor', ['Otto'])]);
  await see(phone, 'My card', '0 of 10', 'You always save 10%');
  await see(page, 'Zoë Martin has joined', 'Nala', 'Pip', 'Sam Okafor has joined', 'Otto');
  await tap(page, 'Print tag for Pip');
  await see(page, 'Print Tag', 'Pip', 'Bubbles & Bark');
  const pip = await world.store.pets.first({ shopId: shop.id, name: 'Pip' });
  expect(await qrOn(page)).toBe(tagUrl(shop, pip.tagCode));

  await phone.goto(shop.joinUrl);

  await see(phone, 'My card');
  expect(await world.store.memberships.find({ shopId: shop.id })).toHaveLength(2);
});

test('3. Stamp on Done, which returns to Today', async ({ page, shop, zoe }) => {
  await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/, 'Done');
  await see(page, 'Nala is done. Stamp 1 of 10.', 'Add booking', 'Done', 'Charge £36.00');
  await expect.poll(() => shop.diary()).toMatchObject([{ status: 'done', updatedBy: shop.ana.id }]);
  expect((await shop.card(zoe)).count).toBe(1);
});

test('4. Tenth stamp: the next bath asks "Use free one?" and totals 0', async ({ page, shop, zoe }) => {
  await shop.giveStamps(zoe, 9);
  await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/, 'Done');
  await expect.poll(() => shop.card(zoe)).toEqual({ count: 0, freeEarned: 1, freeUsed: 0 });
  await tap(page, 'Back', 'Purchase', 'Zoë Martin', /Bath £/);
  await see(page, 'Use free one?');
  expect(await shop.sales()).toEqual([]);
  await tap(page, 'Yes');
  await see(page, 'Purchase saved', 'Free one', '£0.00');
  await expect.poll(() => shop.sales()).toMatchObject([{ totalCents: 0 }]);
  expect((await shop.card(zoe)).freeUsed).toBe(1);
});

test('5. No-show gives no stamp, and Undo disappears after 10 minutes', async ({
  page,
  world,
  shop,
  zoe,
}) => {
  await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/, 'No-show', 'Undo');
  await expect.poll(() => shop.diary()).toMatchObject([{ status: 'booked', updatedBy: shop.ana.id }]);
  await tap(page, 'No-show');
  await expect.poll(() => shop.diary()).toMatchObject([{ status: 'no_show' }]);
  expect((await shop.card(zoe)).count).toBe(0);
  await expect(control(page, 'Undo')).toBeVisible();
  world.pass(10.1);
  await expect(control(page, 'Undo')).toBeHidden();
});

test('6. Valid code: 4821 shows its offer, redeems once, and is then not valid', async ({
  page,
  world,
  shop,
  zoe,
}) => {
  world.nextCodes.push('4821');
  const { id } = await shop.giveCode(zoe, await shop.publish());
  const redeemedAt = async () => (await world.store.codes.first({ id })).redeemedAt;
  await openCounter(page, shop);
  await tap(page, 'Redeem Code', '4', '8', '2', '1');
  await see(page, 'Rainy day bath', '20% off', 'Zoë Martin');
  expect(await redeemedAt()).toBeNull();
  await tap(page, 'Confirm');
  await see(page, 'What is Zoë buying?');
  expect(await redeemedAt()).not.toBeNull();
  await tap(page, 'Back', 'Redeem Code', '4', '8', '2', '1');
  await see(page, 'Code not valid');
});

test('7. Discounts: member 10%, offer 20%, price 40.00 totals 32.00', async ({ page, shop, zoe }) => {
  const { code } = await shop.giveCode(zoe, await shop.publish());
  await openCounter(page, shop);
  await tap(page, 'Purchase', 'Zoë Martin', 'Code');
  await enterPin(page, code);
  await tap(page, 'Confirm', /Bath £32.00/);
  await see(page, 'Purchase saved', '£40.00, offer 20% off', '£32.00');
  await expect.poll(() => shop.sales()).toMatchObject([{ discountPct: 20, totalCents: 3200, check: null }]);
  await tap(page, 'More for Zoë', /Bath £36.00/);
  await see(page, '£40.00, member 10% off', '£68.00', '2 of 10');
});

test('8. Food reminder: 30 days of food is due on day 25', async ({ page, shop, zoe }) => {
  await openCounter(page, shop);
  await tap(page, 'Purchase', 'Zoë Martin', /Salmon kibble/);
  await see(page, 'For Nala · reminder 6 Feb');
  await expect.poll(() => shop.sales()).toMatchObject([{ packDays: 30, quantity: 1 }]);
  expect(await shop.reminders(zoe)).toMatchObject([
    { kind: 'food', dueAt: plusDays((await shop.sales())[0].createdAt, 25) },
  ]);
});

test('9. Permissions: granted and withdrawn from the phone, and never stored on the tablet', async ({
  page,
  phone,
  context,
  clinic,
}) => {
  await joinOn(phone, clinic);
  await openCounter(page, clinic);
  await tap(page, 'Pets', 'Nala', 'Clinical');
  await see(page, 'Permission not granted');
  await expect(control(page, 'New note')).toBeHidden();

  await tap(phone, 'Pets and privacy', 'Allow clinical');
  await tap(page, 'New note');
  await fill(page, { Note: 'Itchy left ear', Weight: '11,25 kg' });
  await context.setOffline(true);
  await tapOffline(page, 'Save note');
  await context.setOffline(false);
  await tap(page, 'Save note');
  await see(page, 'By Ana', 'Itchy left ear', '11.25 kg');

  await tap(page, 'Custody');
  await see(page, 'Permission not granted');
  await tap(phone, 'Allow custody');
  await tap(page, 'Check in');
  await fill(page, { Note: 'Tartan blanket' });
  await tap(page, 'Check in');
  await see(page, 'Checked in', 'Tartan blanket');
  await context.setOffline(true);
  await expect(text(page, 'Tartan blanket')).toBeHidden();
  await context.setOffline(false);

  await tap(page, 'Clinical');
  await see(page, 'Itchy left ear');
  await clinic.addMember('Later Arrival');
  await expect.poll(() => stored(page)).toContain('Later Arrival');
  expect(await stored(page)).not.toMatch(/Itchy|Tartan|check_in|weightKg/);

  await tap(phone, 'Allow clinical');
  await see(page, 'Permission not granted');
  await expect(text(page, 'Itchy left ear')).toBeHidden();
});

test('10. Offline queue: "Pending sync" until the network is back', async ({ page, context, shop, zoe }) => {
  await shop.giveStamps(zoe, 6);
  await openCounter(page, shop);
  await tap(page, 'Purchase');
  await see(page, 'Zoë Martin');
  await context.setOffline(true);
  await tap(page, 'Zoë Martin', /Bath £/);
  await see(page, 'Pending sync', '7 of 10', '£36.00');
  expect(await shop.sales()).toEqual([]);
  await context.setOffline(false);
  await expect(text(page, 'Pending sync')).toBeHidden();
  await see(page, '7 of 10');
  expect(await shop.sales()).toMatchObject([{ totalCents: 3600 }]);
});

test('11. Counter Mode stays awake with the logo, QR and offer; only a long press and a PIN leave it', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.owner(shopApi.setLogo, { body: { image: readFileSync('assets/favicon.png', 'base64') } });
  await shop.publish();
  await shop.book(zoe, '14:00');
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ++window.wakeLocks && { release: () => (window.wakeLocks = 0) };
  });
  const wakeLocks = () => expect.poll(() => page.evaluate(() => window.wakeLocks));
  await openCounter(page, shop);
  await tap(page, 'Counter Mode');
  await see(page, '20% off', 'Rainy day bath', '15:30');
  await expect(page.getByRole('img', { name: 'Shop logo' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Zoë|Nala|14:00/);
  expect(await qrOn(page)).toBe(shop.joinUrl);
  await wakeLocks().toBe(1);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await wakeLocks().toBe(2);

  for (const escape of [
    () => page.reload(),
    () => page.goto('/members'),
    () => page.goto(shop.joinUrl),
    () => page.goto('/nowhere'),
    () => page.goBack(),
  ]) {
    await escape();
    await see(page, 'Rainy day bath', 'Scan to join');
  }
  await page.mouse.click(200, 300);
  await expect(text(page, 'Staff PIN')).toBeHidden();
  await longPress(page);
  await enterPin(page, '0000');
  await see(page, 'Wrong PIN. Try again.');
  await enterPin(page);
  await expect(text(page, 'Scan to join')).toBeHidden();
  await wakeLocks().toBe(0);
});

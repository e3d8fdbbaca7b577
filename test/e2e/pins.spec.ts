import { setOwnerPassword } from '@/api/auth/accounts';
import { hashPin } from '@/dev/client';
import { TEST_LOGIN } from '@/dev/fixed-owner';
import { staffApi } from '@/domain/endpoints/staff';
import { PINS } from '../support/world';
import {
  control,
  enterPin,
  expect,
  fill,
  longPress,
  openCounter,
  see,
  stored,
  tap,
  test,
  text,
} from './fixtures';

test('five wrong PINs lock the keypad for 60 s, through a restart', async ({ page, shop }) => {
  await page.clock.install();
  await openCounter(page, shop, '/', null);
  for (let tries = 1; tries <= 5; tries++) {
    await enterPin(page, '0000');
    await expect.poll(() => stored(page)).toContain(`wrongPins\\":${tries % 5}`);
    await see(page, tries < 5 ? 'Wrong PIN. Try again.' : /^Locked/);
  }
  await page.reload();
  await see(page, /^Locked. Try again in \d+ s.$/);
  await page.keyboard.type(PINS.owner);
  await expect(control(page, '1')).toBeDisabled();
  await page.waitForTimeout(500);
  await page.clock.fastForward(60_000);
  await enterPin(page);
  await see(page, 'Ana · Lock');
});

test('Settings is the owner’s, and asks again once the PIN is 5 minutes old', async ({
  page,
  world,
  shop,
}) => {
  await openCounter(page, shop, '/', PINS.staff);
  await see(page, 'Ben · Lock');
  await expect(control(page, 'Settings')).toBeHidden();
  await tap(page, /Lock/);
  await enterPin(page);
  await see(page, 'Good morning, Ana');
  world.setTime(shop.at('12:00'));
  await see(page, 'Good afternoon, Ana');
  await tap(page, 'Settings');
  await enterPin(page, PINS.staff);
  await see(page, 'That PIN can’t open this.');
  await enterPin(page);
  await see(page, 'Shop details');
});

test('a forgotten PIN is replaced with the owner’s password, and must be unique', async ({
  page,
  world,
  shop,
}) => {
  await setOwnerPassword(world.store, shop.email, TEST_LOGIN.password);
  await openCounter(
    page,
    { token: await world.deps.signIn.signIn(shop.email, TEST_LOGIN.password) },
    '/',
    null,
  );
  await tap(page, 'Forgot PIN', 'Ben', ...PINS.owner);
  await fill(page, { 'Owner’s password': 'a guess' });
  await tap(page, 'Save new PIN');
  await see(page, 'That is not the owner’s password');
  await fill(page, { 'Owner’s password': TEST_LOGIN.password });
  await tap(page, 'Save new PIN');
  await see(page, 'That PIN is taken. Choose another.');
  await tap(page, ...'9753', 'Save new PIN', 'Ben · Lock');
  await enterPin(page, '9753');
  await see(page, 'Ben · Lock');
});

test('Settings locks again after 5 idle minutes, and keeps what was typed', async ({ page, world, shop }) => {
  await openCounter(page, shop);
  await tap(page, 'Settings', 'Staff and PINs', 'Ben');
  await fill(page, { Name: 'Benny' });
  world.pass(5.1);
  await see(page, 'Owner’s PIN');
  await expect(control(page, 'Save')).toBeHidden();
  await enterPin(page);
  await tap(page, 'Save');
  await see(page, 'Benny');
});

test('a clinician opens the notes without taking the till, and they lock again when idle', async ({
  page,
  world,
  clinic,
}) => {
  await clinic.hire('Dr Osei', 'clinician');
  await clinic.permit(await clinic.join(), 'clinical');
  await openCounter(page, clinic, '/', PINS.staff);
  await tap(page, 'Pets', 'Nala', 'Clinical');
  await enterPin(page, PINS.clinician);
  await tap(page, 'New note');
  await fill(page, { Note: 'Itchy ear' });
  world.pass(5.1);
  await see(page, 'Clinician’s or owner’s PIN');
  await enterPin(page, PINS.clinician);
  await tap(page, 'Save note');
  await see(page, 'By Dr Osei', 'Itchy ear');
  await tap(page, 'Back', 'Back');
  await see(page, 'Ben · Lock');
});

test('the owner’s PIN approves one undo, and the till stays with Ben', async ({ page, shop, zoe }) => {
  for (const time of ['09:00', '09:10']) await shop.sell(zoe, shop.toy, { occurredAt: shop.at(time) });
  await openCounter(page, shop, '/', PINS.staff);
  await tap(page, /Sales today/, 'Undo', 'Undo sale');
  await enterPin(page);
  await expect.poll(() => shop.sales()).toMatchObject([{ voidedBy: shop.ana.id }, { voidedBy: null }]);
  await tap(page, 'Undo', 'Undo sale');
  await see(page, 'Owner’s PIN');
  await tap(page, 'Go back', 'Back');
  await see(page, 'Ben · Lock');
});

test('one’s own PIN forgives no guess, and counts as one where it is the wrong role', async ({
  page,
  shop,
}) => {
  await openCounter(page, shop, '/settings', null);
  for (const pin of ['0001', '0002', '0003', '0004', PINS.staff, PINS.staff]) await tap(page, ...pin);
  await see(page, 'Owner’s PIN', /^Locked/);
});

test('Forgot PIN leads out of Counter Mode, and clears the lock', async ({ page, world, shop }) => {
  world.deps.signIn.isPassword = async () => true;
  await openCounter(page, shop);
  await tap(page, 'Counter Mode');
  await longPress(page);
  for (let tries = 0; tries < 5; tries++) await tap(page, ...'1357');
  await see(page, /^Locked/);
  await tap(page, 'Forgot PIN', 'Ben', ...'9753');
  await fill(page, { 'Owner’s password': 'right' });
  await tap(page, 'Save new PIN', 'Ben · Lock');
  await enterPin(page);
  await see(page, 'Ana · Lock');
});

test('bringing someone back unlocks no tablet', async ({ page, shop, zoe }) => {
  await shop.sell(zoe, shop.toy);
  await openCounter(page, shop, '/', PINS.staff);
  await shop.owner(staffApi.remove, { params: shop.ben });
  await see(page, 'Enter your PIN');
  const pinHash = await hashPin('9753');
  await shop.owner(staffApi.update, { params: shop.ben, body: { active: true, pinHash } });
  await expect.poll(() => stored(page)).toContain(pinHash);
  await see(page, 'Enter your PIN');
});

test('Sign out locks at once while the server hangs', async ({ page, shop }) => {
  await page.route('**/api/auth/sign-out', () => undefined);
  await openCounter(page, shop);
  await tap(page, 'Settings', 'Sign out', 'Sign out');
  await expect(text(page, 'Sign in')).toBeVisible({ timeout: 10_000 });
});

import { setOwnerPassword } from '@/api/auth/accounts';
import { TEST_LOGIN } from '@/dev/fixed-owner';
import { CHECKS } from '@/domain/checks';
import { offersApi } from '@/domain/endpoints/offers';
import { PINS } from '../support/world';
import {
  cached,
  control,
  enterPin,
  expect,
  fill,
  longPress,
  openCounter,
  see,
  stored,
  tap,
  tapOffline,
  test,
  text,
} from './fixtures';

const sell = (page, item) => tap(page, 'Purchase', 'Zoë Martin', item, 'Finish');

const cutApi = (context) => context.route('**/api/**', (route) => route.abort());

test('three queued sales, a restart, a 401 and a new sign-in: all three arrive, in order', async ({
  page,
  context,
  world,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await cached(page);
  await cutApi(context);
  for (const item of [/Full groom/, /Bath £/, /Full groom/]) await sell(page, item);
  await page.reload();
  await enterPin(page);
  await see(page, 'Pending sync · 3', '£144.00');

  await setOwnerPassword(world.store, shop.email, TEST_LOGIN.password);
  await context.unrouteAll();
  await see(page, /^This tablet was signed out/);
  await expect.poll(() => stored(page)).not.toContain(zoe.phone);
  await fill(page, { Email: shop.email, Password: TEST_LOGIN.password });
  await tap(page, 'Sign in');
  const history = async () =>
    (await world.store.stampEntries.find({ memberId: zoe.id }, { orderBy: ['revision'] })).map(
      ({ reason }) => reason,
    );
  await expect.poll(history).toEqual(['Full groom for Nala', 'Bath for Nala', 'Full groom for Nala']);
});

test('a sale whose reply is lost counts once, even after a poll has brought it back', async ({
  page,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await page.route('**/api/purchases', (route) => route.fetch().then(() => route.abort()));
  await tap(page, 'Purchase', 'Zoë Martin', /Bath £/);
  await expect.poll(() => shop.sales()).toHaveLength(1);
  await shop.giveStamps(zoe, 4);
  await shop.sell(zoe, shop.toy);
  await see(page, '5 of 10', 'Pending sync');
  await tap(page, 'Finish');
  await see(page, '£43.20');
  await tap(page, 'Pending sync', 'Send now');
  await page.unrouteAll({ behavior: 'wait' });
  await see(page, 'Nothing is waiting');
  expect([(await shop.sales()).length, (await shop.card(zoe)).count]).toEqual([2, 5]);
});

test('a refused change stands in "Not saved" with its reason, and a stale sale is marked Check', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  const booking = await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await cached(page);
  await context.setOffline(true);
  await tap(page, 'Today', /Nala/, 'Done', 'Charge', 'Finish');
  await shop.mark(booking, 'cancelled');
  await shop.sell(zoe, shop.bath, { bookingId: booking.id });
  await context.setOffline(false);
  await tap(page, 'Show');
  await see(page, 'Not saved', 'Someone else changed this booking first. It is now marked Cancelled.');
  await tap(page, 'Dismiss', 'Dismiss');
  await see(page, 'Nothing is waiting');
  await tap(page, 'Back', 'Back', '2 to check');
  await see(page, `Check: ${CHECKS.paidTwice}`, `Check: ${CHECKS.cancelled}`);
});

test('a slow reply does not leave the diary behind another tablet’s change', async ({ page, shop, zoe }) => {
  const { id } = await shop.book(zoe, '10:00');
  await page.route(`**/api/bookings/${id}`, async (route) => {
    const response = await route.fetch();
    await shop.sell(zoe, shop.bath);
    await see(page, 'Paid £36.00');
    await route.fulfill({ response });
  });
  await openCounter(page, shop);
  await Promise.all([page.waitForResponse(`**/api/bookings/${id}`), tap(page, 'Today', /Nala/, 'Done')]);
  await page.waitForResponse('**/api/members/changes*');
  await see(page, 'Paid £36.00');
});

test('a sale made offline after the tablet’s clock was reset still counts today', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  await openCounter(page, shop, '/purchase');
  await see(page, zoe.name);
  await context.setOffline(true);
  await page.clock.setSystemTime('2020-01-01');
  await tap(page, zoe.name, /Bath £/);
  await context.setOffline(false);
  await expect.poll(() => shop.sales()).toHaveLength(1);
});

test('offline, codes and offers say "Needs internet" and are never queued', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await expect.poll(() => stored(page)).toContain(zoe.name);
  await context.setOffline(true);
  await tap(page, 'Redeem Code');
  await see(page, 'Needs internet');
  await tap(page, 'Back', 'Offers', 'New offer');
  await fill(page, { Title: 'Muddy Tuesday' });
  await tap(page, 'Choose times', '14:00');
  await tapOffline(page, 'Publish');
  expect(await stored(page)).not.toContain('wagtill.queue');
  await context.setOffline(false);
  await expect(text(page, 'Needs internet')).toBeHidden();
  expect((await shop.tablet(offersApi.list)).items).toEqual([]);
  await tap(page, 'Publish');
  await see(page, 'Muddy Tuesday is live.');
});

test('two tabs cannot overwrite each other’s queue', async ({ page, context, shop, zoe }) => {
  const second = await context.newPage();
  await openCounter(page, shop);
  await cached(page);
  await openCounter(second, shop, '/', PINS.staff);
  await context.setOffline(true);
  // They share one bill, so Finish in one would close it under the other.
  async function sellAndLeave(tab, item) {
    await tap(tab, 'Purchase', 'Zoë Martin', item);
    await see(tab, 'Purchase saved');
    await tap(tab, 'Back', 'Back');
  }
  await Promise.all([sellAndLeave(page, /Bath £/), sellAndLeave(second, /Full groom/)]);
  for (const tab of [page, second]) await see(tab, 'Pending sync · 2', '£90.00');
  await context.setOffline(false);
  for (const tab of [page, second]) await expect(control(tab, 'Pending sync')).toBeHidden();
  expect([(await shop.sales()).length, (await shop.card(zoe)).count]).toEqual([2, 2]);
});

test('when storage is full the cache makes room for a sale, and if nothing can be stored the screen says so', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await cached(page);
  await context.setOffline(true);
  const refuseWrites = (times) =>
    page.evaluate((left) => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (...entry) {
        if (left-- > 0) throw new DOMException('Full', 'QuotaExceededError');
        return put.apply(this, entry);
      };
    }, times);
  await refuseWrites(1);
  await sell(page, /Bath £/);
  await refuseWrites(1000);
  await tap(page, 'Purchase', zoe.name, /Rope toy/);
  await see(page, /^Not saved: the tablet could not store it/, 'What is Zoë buying?');
  await context.setOffline(false);
  await expect.poll(() => shop.sales()).toMatchObject([{ itemName: 'Bath' }]);
});

test('a tablet left on overnight moves to the new day, offline too', async ({ page, context, shop, zoe }) => {
  await shop.book(zoe, '11:00', { days: 1 });
  await page.clock.install();
  await openCounter(page, shop, '/today');
  await see(page, 'Tue 12 Jan', 'No bookings today');
  await expect.poll(() => stored(page)).toContain('\\"diary\\",\\"2027-01-13');
  await context.setOffline(true);
  await see(page, /^Offline/);
  await page.clock.fastForward(22 * 3_600_000);
  await see(page, 'Today', 'Wed 13 Jan', 'Nala');
});

test('Counter Mode follows offers by itself, offline too, and an abandoned keypad closes', async ({
  page,
  context,
  world,
}) => {
  const shop = await world.openShop({ memberDiscountPct: 0 });
  await page.clock.install();
  await openCounter(page, shop);
  await tap(page, 'Counter Mode');
  await see(page, 'Bubbles & Bark', '10th free');
  await shop.publish();
  await see(page, '20% off', '14:00');
  await context.setOffline(true);
  await longPress(page);
  await page.clock.fastForward(8 * 3_600_000);
  await see(page, '10th free');
  await expect(text(page, 'Staff PIN')).toBeHidden();
});

test('a render error shows the recovery screen and keeps the queue', async ({ page, shop, zoe, faults }) => {
  await page.route('**/api/purchases', (route) => route.abort());
  await openCounter(page, shop);
  await sell(page, /Bath £/);
  await page.route('**/api/offers', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
  await shop.publish();
  await see(page, 'Something went wrong');
  await page.unrouteAll({ behavior: 'wait' });
  await tap(page, 'Open again');
  await see(page, '1 live now');
  await expect.poll(() => shop.card(zoe)).toMatchObject({ count: 1 });
  expect(faults.splice(0).join()).toContain('null');
});

test('when the same token leads to another shop, or to none, nothing of the old shop shows', async ({
  page,
  world,
  shop,
  zoe,
  clinic,
}) => {
  await openCounter(page, shop, '/members');
  await see(page, zoe.name);
  const { accountOf } = world.deps.signIn;
  world.deps.signIn.accountOf = () => accountOf(clinic.token);
  await see(page, 'Willow Lane Vets');
  await page.goto('/members');
  await enterPin(page);
  await see(page, 'No members yet');
  const { token } = await world.newAccount();
  world.deps.signIn.accountOf = () => accountOf(token);
  await see(page, 'Set up your shop');
});

test('signing out warns of unsent items, revokes the token and clears the members and diary', async ({
  page,
  world,
  shop,
  zoe,
}) => {
  await page.route('**/api/purchases', (route) => route.abort());
  await openCounter(page, shop);
  await cached(page);
  await sell(page, /Bath £/);
  await tap(page, 'Settings', 'Sign out');
  await see(page, /^1 item has not reached the server/);
  await tap(page, 'Sign out');
  await see(page, 'Sign in');
  await expect.poll(() => world.deps.signIn.accountOf(shop.token)).toBeNull();
  await expect.poll(() => stored(page)).not.toContain(zoe.phone);
  expect(await stored(page)).toContain('wagtill.queue.');
});

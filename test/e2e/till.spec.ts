import { toTime } from '@/domain/calendar';
import { servicesApi } from '@/domain/endpoints/catalogue';
import { membersApi } from '@/domain/endpoints/members';
import { standing } from '@/domain/sales';
import { saleTitle } from '@/domain/wording';
import { PINS } from '../support/world';
import { cached, control, enterPin, expect, openCounter, scan, see, tap, test, text } from './fixtures';

const twoPets = (shop) => shop.addMember('Zoë Martin', ['Nala', 'Pip']);
const sold = (shop) =>
  expect.poll(async () =>
    standing(await shop.sales())
      .map((sale) => `${saleTitle(sale)} ${sale.totalCents} ${sale.bookingId ? 'visit' : 'walk-in'}`)
      .sort(),
  );

async function scanAtTill(page, pet) {
  await tap(page, 'Purchase');
  await see(page, 'Zoë Martin');
  await scan(page, pet.tagCode);
  await see(page, 'What is Zoë buying?');
}

test('a scanned pet gets the bath and the food, and its housemate’s groom is still asked for', async ({
  page,
  shop,
}) => {
  const home = await twoPets(shop);
  await shop.sell(home, shop.food, { petId: home.pets[0].id, occurredAt: shop.at('10:00', -3) });
  await shop.book(home, '11:00', { service: shop.groom });
  await openCounter(page, shop);
  await scanAtTill(page, home.pets[1]);
  await expect(control(page, 'Pip')).toBeChecked();
  await tap(page, /Bath £36/, 'More for Zoë', /Salmon kibble/, 'More for Zoë', /Nail trim/, 'More for Zoë');
  await see(page, 'Nala’s Full groom', 'Booked today at 11:00, not paid yet');
  await tap(page, 'Charge £54.00');
  await see(page, '£145.80');
  await sold(shop).toEqual([
    'Bath for Pip 3600 walk-in',
    'Full groom for Nala 5400 visit',
    'Nail trim for Pip 1080 walk-in',
    'Salmon kibble for Pip 4500 walk-in',
  ]);
});

test('a gone pet’s tag picks the member and says so', async ({ page, shop }) => {
  const home = await twoPets(shop);
  await shop.staff(membersApi.updatePet, { params: home.pets[1], body: { gone: true } });
  await openCounter(page, shop);
  await scanAtTill(page, home.pets[1]);
  await see(page, 'Pip is no longer with Zoë.');
  await tap(page, /Bath £/);
  await sold(shop).toEqual(['Bath for Nala 3600 walk-in']);
});

test('a tile says which visit it pays for, and asks about any other', async ({ page, shop }) => {
  const home = await twoPets(shop);
  await shop.book(home, '11:00');
  await shop.book(home, '12:00', { service: shop.groom });
  await openCounter(page, shop);
  await scanAtTill(page, home.pets[0]);
  await tap(page, /Pays for the 11:00 visit Bath/);
  await see(page, 'Pays for the 11:00 visit');
  await tap(page, 'More for Zoë', /Bath £/);
  await see(page, 'Nala has Full groom today at 12:00, not paid yet.');
  await tap(page, 'As well', 'More for Zoë', /Bath £/, 'Instead of that visit');
  await see(page, 'Pays for the 12:00 visit', '3 of 10');
  await sold(shop).toEqual([
    'Bath for Nala 3600 visit',
    'Bath for Nala 3600 visit',
    'Bath for Nala 3600 walk-in',
  ]);
});

test('at nine stamps a walk-in asks "Use free one?": declined it is kept, accepted it is free', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.giveStamps(zoe, 9);
  await openCounter(page, shop);
  await tap(page, 'Purchase', zoe.name, /Bath £/, 'No, charge £36.00');
  await see(page, '10 of 10', 'The free one is kept for next time');
  await tap(page, 'Undo Bath', /Bath £/, 'Yes');
  await see(page, '£0.00', 'The tenth is free!');
  await expect.poll(() => shop.card(zoe)).toEqual({ count: 0, freeEarned: 1, freeUsed: 1 });
});

test('after undoing a bill’s only sale offline, Back leads out, and the screens underneath have caught up', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await cached(page);
  await context.setOffline(true);
  await tap(
    page,
    'Purchase',
    zoe.name,
    /Bath £/,
    'Finish',
    'Purchase',
    zoe.name,
    /Full groom/,
    'Undo Full groom',
  );
  await see(page, 'What is Zoë buying?');
  await tap(page, 'Back');
  await see(page, 'Who is buying?', '1 of 10');
  await tap(page, 'Back');
  await see(page, '£36.00', 'Pending sync · 3');
  await expect(control(page, 'Open bill')).toBeHidden();
});

test('the usual food comes first with its pet, offline too, and tiles keep their places', async ({
  page,
  context,
  shop,
}) => {
  const home = await twoPets(shop);
  await shop.sell(home, shop.food, { petId: home.pets[1].id });
  const visit = await shop.book(home, '11:00');
  await openCounter(page, shop);
  await cached(page);
  await context.setOffline(true);
  await tap(page, 'Purchase', home.name);
  const places = () =>
    Promise.all(
      [/Usual For Pip Salmon kibble/, /Bath £/, /Rope toy/].map((name) => control(page, name).boundingBox()),
    );
  const before = await places();
  expect([before[0].x < before[1].x, before[0].y]).toEqual([true, before[1].y]);

  await shop.sell(home, shop.toy);
  await shop.sell(home, shop.bath, { bookingId: visit.id });
  await shop.staff(servicesApi.update, { params: shop.groom, body: { archived: true } });
  await shop.book(home, '12:00');
  await context.setOffline(false);
  await see(page, 'Paid £36.00', 'Show new visit');
  await expect(control(page, /Full groom/)).toBeDisabled();
  expect(await places()).toEqual(before);
});

test('the bill lasts through Back, a reload and midnight, until another member', async ({
  page,
  context,
  world,
  shop,
  zoe,
}) => {
  await shop.addMember('Sam');
  await openCounter(page, shop);
  await tap(
    page,
    'Purchase',
    zoe.name,
    /Bath £/,
    'Back',
    zoe.name,
    /Rope toy/,
    'More for Zoë',
    /Nail trim/,
    'Undo Rope toy',
  );
  await sold(shop).toEqual(['Bath for Nala 3600 walk-in', 'Nail trim for Nala 1080 walk-in']);
  await expect(page).toHaveURL(/\/purchase\/saved$/);
  world.pass(15 * 60);
  await see(page, /^Yesterday · £40.00/);
  await cached(page);
  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await enterPin(page);
  await see(page, 'Bath for Nala', 'Undone', '£46.80');
  await tap(page, 'Back', 'Purchase', 'Sam', /Rope toy/);
  await see(page, 'Sam', '£7.20');
  await expect(text(page, 'Bath for Nala')).toBeHidden();
});

test('adding, moving or bringing back a booking asks about that day’s walk-in sale', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.mark(await shop.book(zoe, '09:45', { service: shop.nails }), 'no_show');
  await shop.book(zoe, '12:00', { service: shop.groom, days: 1 });
  for (const item of [shop.bath, shop.groom, shop.nails]) await shop.sell(zoe, item);
  await openCounter(page, shop);
  await tap(page, 'Today', /Nail trim/, 'Undo', 'Yes, that sale', 'Back');
  await tap(page, 'Add booking', zoe.name, 'Bath', '11:00', 'Book today', 'No, it is another');
  await tap(page, 'Day after', /Full groom/, 'Move', 'Tuesday 12', '13:00', 'Move to', 'Yes, that sale');
  await see(page, 'Paid £10.80', 'Paid £54.00');
  await sold(shop).toEqual([
    'Bath for Nala 3600 walk-in',
    'Full groom for Nala 5400 visit',
    'Nail trim for Nala 1080 visit',
  ]);
  expect((await shop.card(zoe)).count).toBe(2);
});

test('Cancel and No-show on a paid visit ask what becomes of the payment', async ({ page, shop, zoe }) => {
  for (const [time, service] of [
    ['11:00', shop.bath],
    ['12:00', shop.groom],
  ])
    await shop.sell(zoe, service, { bookingId: (await shop.book(zoe, time, { service })).id });
  await openCounter(page, shop);
  await tap(
    page,
    'Today',
    /Bath/,
    'Cancel',
    'Undo the sale and give £36.00 back',
    'Back',
    /Full groom/,
    'No-show',
    'Keep the payment',
  );
  await expect.poll(() => shop.diary()).toMatchObject([{ status: 'cancelled' }, { status: 'no_show' }]);
  await sold(shop).toEqual(['Full groom for Nala 5400 visit']);
  expect(await shop.toCheck()).toEqual([]);
});

test('only the owner dismisses a refused sale', async ({ page, world, shop, zoe }) => {
  await page.route('**/api/purchases', (route) =>
    route.fulfill({
      status: 404,
      headers: { 'x-server-time': world.clock() },
      json: { code: 'not_found', message: 'Service not found' },
    }),
  );
  await openCounter(page, shop, '/', PINS.staff);
  await tap(page, 'Purchase', zoe.name, /Bath £/, 'Show', 'Dismiss');
  await see(page, 'Owner’s PIN');
  await enterPin(page);
  await see(page, 'Dismiss this?');
  await tap(page, 'Dismiss');
  await see(page, 'Nothing is waiting');
});

test('Done on a booking over a week old counts its one stamp, offline too', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  await shop.book(zoe, '10:00', { days: -9 });
  await openCounter(page, shop, '/today?day=2027-01-03');
  await cached(page);
  await context.setOffline(true);
  await tap(page, /Nala/, 'Done');
  await see(page, 'Nala is done. Stamp 1 of 10.');
  await tap(page, 'Charge');
  await see(page, '1 of 10');
});

test('a day that has not loaded is not shown as empty', async ({ page, shop }) => {
  await page.route(/\/api\/(purchases|bookings)\?/, (route) => route.abort());
  await openCounter(page, shop);
  await see(page, 'Today’s diary has not loaded');
  await tap(page, /Sales today/);
  await see(page, 'Needs internet');
  await expect(page.locator('body')).not.toContainText(/£0.00|No sales|No bookings/);
});

test('the toast covers no row of the diary', async ({ page, shop, zoe }) => {
  for (let hour = 9; hour < 17; hour++) await shop.book(zoe, toTime(hour * 60));
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/, 'Done');
  const toast = await page.getByRole('status').filter({ hasText: 'is done' }).boundingBox();
  const diary = await page
    .locator('[tabindex="0"]', { has: page.getByText('Now', { exact: true }) })
    .boundingBox();
  expect(diary.y + diary.height).toBeLessThanOrEqual(toast.y);
});

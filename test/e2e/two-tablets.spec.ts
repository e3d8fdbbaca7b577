import { PINS } from '../support/world';
import { control, expect, openCounter, see, tap, test, text } from './fixtures';

test('a visit paid on two tablets is flagged on the confirmation, Home and the booking until it is settled', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  const visit = await shop.book(zoe, '10:00');
  await shop.mark(visit, 'done');
  await openCounter(page, shop, '/', PINS.staff);
  await tap(page, '1 done, not charged');
  await see(page, 'Charge £36.00');
  await context.setOffline(true);
  await shop.sell(zoe, shop.bath);
  await tap(page, 'Charge');
  await context.setOffline(false);
  await see(page, 'Already paid on another tablet');
  await tap(page, 'Finish', 'Back');
  await see(page, '1 to check');
  await tap(page, 'Today', /Nala.*Check/, 'It’s fine', 'Back', 'Back');
  await expect(text(page, '1 to check')).toBeHidden();
  await expect.poll(() => shop.toCheck()).toEqual([]);
});

test('undoing a doubled sale does not celebrate the other tablet’s stamp', async ({ page, shop, zoe }) => {
  await shop.giveStamps(zoe, 8);
  await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await page.route('**/api/purchases', async (route) => {
    for (const item of [shop.bath, shop.groom]) await shop.sell(zoe, item);
    await route.continue();
  });
  await tap(page, 'Purchase', zoe.name, 'Charge', 'Undo £36.00');
  await see(page, 'Purchase undone', '0 of 10', '1 free one to use');
});

test('a visit that another tablet charges during a question is not charged again', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.giveStamps(zoe, 10);
  await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await tap(page, 'Purchase', zoe.name, 'Charge');
  await shop.sell(zoe, shop.bath);
  await see(page, 'Paid £36.00');
  await tap(page, 'No, charge');
  await see(page, 'Already paid on another tablet');
  expect(await shop.sales()).toMatchObject([{ totalCents: 3600, bookingId: expect.any(String) }]);
});

test('another tablet’s Done leaves nothing to press where Done was', async ({ page, shop, zoe }) => {
  const visit = await shop.book(zoe, '10:00');
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/);
  const { x, y, width, height } = await control(page, 'Done').boundingBox();
  await shop.mark(visit, 'done');
  await see(page, 'Marked Done');
  await expect(control(page, 'Undo')).toBeEnabled();
  expect(
    await page.evaluate(
      (spot) => document.elementFromPoint(...spot).closest('[role=button]'),
      [x + width / 2, y + height / 2],
    ),
  ).toBeNull();
});

import { productsApi } from '@/domain/endpoints/catalogue';
import { shopApi } from '@/domain/endpoints/shop';
import { cached, enterPin, expect, fill, openCounter, scan, see, tap, test } from './fixtures';

const EAN = '5012345678900';

test('an unknown barcode asks once, offline too, and then each scan is one sale that presses nothing', async ({
  page,
  context,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await cached(page);
  await context.setOffline(true);
  await tap(page, 'Purchase', zoe.name, 'Quantity: more');
  await scan(page, EAN);
  await see(page, 'Which product?');
  await tap(page, 'Rope toy');
  await see(page, '2 × Rope toy');
  await scan(page, EAN);
  await scan(page, EAN);
  await see(page, '£28.80');
  await context.setOffline(false);
  await expect
    .poll(async () => (await shop.sales()).map(({ quantity }) => quantity).sort())
    .toEqual([1, 1, 2]);
  expect((await shop.tablet(productsApi.list)).items[0]).toMatchObject({ name: 'Rope toy', barcode: EAN });
});

test('a scan works with text left in a search box', async ({ page, shop, zoe }) => {
  await shop.staff(productsApi.update, { params: shop.toy, body: { barcode: EAN } });
  await openCounter(page, shop, '/purchase');
  await see(page, zoe.name);
  await fill(page, { 'Name, pet': 'sam' });
  await scan(page, zoe.pets[0].tagCode);
  await see(page, 'What is Zoë buying?');
  await tap(page, 'Other price');
  await fill(page, { Price: '12' });
  await scan(page, EAN);
  await see(page, 'Finish this first, then scan again.');
  await expect(page.getByLabel(/^Price/)).toHaveValue('12');
});

test('a scan presses no button and no keypad', async ({ page, shop }) => {
  await page.clock.install();
  await openCounter(page, shop, '/offers/discount', null);
  await see(page, 'Four digits');
  // A timer tells a scanner from a person, so it must not run out while a busy machine is passing the keys on.
  await page.clock.pauseAt(Date.now() + 5000);
  for (const code of [EAN, EAN]) await scan(page, code);
  await page.clock.runFor(1000);
  await page.clock.resume();
  await see(page, 'Four digits');
  await enterPin(page);
  await tap(page, 'Member discount: more');
  await scan(page, 'Best before 2028');
  await tap(page, 'Save');
  await expect.poll(async () => (await shop.tablet(shopApi.get)).memberDiscountPct).toBe(11);
});

import { offersApi } from '@/domain/endpoints/offers';
import { control, enterPin, expect, fill, openCounter, see, tap, test, text } from './fixtures';

test('Counter Mode stops advertising an offer once its slots are taken', async ({ page, shop, zoe }) => {
  await shop.publish({ slotTimes: [shop.at('14:00')] });
  await openCounter(page, shop);
  await tap(page, 'Counter Mode');
  await see(page, 'Rainy day bath');
  await shop.book(zoe, '14:00');
  await see(page, '10% off', 'for members, every time');
});

test('a new offer ends no sooner than its slots, and too many times can be put right', async ({
  page,
  world,
}) => {
  const shop = await world.openShop({ slotMinutes: 5 });
  await openCounter(page, shop, '/offers/new');
  await fill(page, { Title: 'Muddy' });
  await tap(page, 'Choose times', ...Array(4).fill('End time: less'), '16:30');
  await expect(control(page, 'End time: less')).toBeDisabled();
  for (let slot = 2; slot < 50; slot++) await page.getByRole('checkbox').nth(slot).dispatchEvent('click');
  await tap(page, 'Publish');
  await see(page, 'Choose at most 48 times');
  await tap(page, 'Back', 'Choose times', '12:00', 'Publish');
  await expect
    .poll(async () => (await shop.tablet(offersApi.list)).items)
    .toMatchObject([{ expiresAt: shop.at('16:30') }]);
});

test('a code that another tablet redeems first is no longer called valid', async ({ page, shop, zoe }) => {
  const code = await shop.giveCode(zoe, await shop.publish());
  await openCounter(page, shop);
  await tap(page, 'Redeem Code');
  await enterPin(page, code.code);
  await see(page, 'Valid until 17:00');
  await page.route('**/api/codes/redeem', (route) => shop.redeem(code).then(() => route.continue()));
  await tap(page, 'Confirm');
  await see(page, 'Code not valid');
  await expect(text(page, /^Valid until/)).toBeHidden();
});

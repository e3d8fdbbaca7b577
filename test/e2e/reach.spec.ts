import { meApi } from '@/domain/endpoints/me';
import { PINS } from '../support/world';
import { control, expect, openCard, openCounter, see, tap, test } from './fixtures';
import { qrOn } from './pictures';

test('staff message someone from the shop’s phone, tick it, and the other tablet sees who did', async ({
  page,
  browser,
  world,
}) => {
  const shop = await world.openShop({ name: 'B&B?' });
  await shop.sell(await shop.addMember('Sam Okafor', ['Salt; Pepper']), shop.food, {
    occurredAt: shop.at('10:00', -34),
  });
  const other = await browser.newPage();
  await openCounter(other, shop, '/remind', PINS.staff);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCounter(page, shop);
  await see(page, '1 waiting');
  await tap(page, 'To remind');
  await see(page, '9 days ago');
  await tap(page, 'Message', 'Copy');
  const words =
    'Hi Sam, it’s B&B?. Salt; Pepper’s food is running low: Salmon kibble. Shall we put some aside?';
  await see(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(words);
  const link = new URL(await qrOn(page));
  expect([link.protocol, link.pathname, link.searchParams.get('body')]).toEqual([
    'sms:',
    '+447700900100',
    words,
  ]);
  await tap(page, 'Reminded');
  await see(other, 'Reminded by Ana', 'Due · 0');
  await tap(other, 'Undo');
  await see(page, 'Due · 1');
  await other.close();
});

test('a booking’s message is a reminder, and after Done says that the pet is ready', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.book(zoe, '14:00');
  await openCounter(page, shop, '/today');
  await tap(page, /Nala/, 'Message');
  await see(page, /Nala is booked for Bath today at 14:00/);
  await tap(page, 'Not yet');
  await zoe.me(meApi.choose, { params: { shopId: shop.id }, body: { wantsReminders: false } });
  await expect(control(page, 'Message')).toBeHidden();
  await tap(page, 'Done', /Nala/, 'Message');
  await see(page, /Nala is ready to collect/);
});

test('a shared offer leads a member to the services that fit, and anyone else to join', async ({
  page,
  phone,
  shop,
  zoe,
}) => {
  await shop.publish({ serviceId: null, slotTimes: [shop.at('16:30')] });
  await openCounter(page, shop, '/offers');
  await tap(page, 'Share');
  await see(page, 'Copy');
  const link = await qrOn(page);
  await tap(page, 'Done');
  await phone.goto(link);
  await phone.getByRole('link', { name: 'Book a slot' }).click();
  await see(phone, 'Join for free');

  await openCard(phone, shop, zoe);
  await see(phone, 'Call 020 7946 0123', '12 Mill Lane, London');
  const [file] = await Promise.all([
    phone.waitForEvent('download'),
    shop.sell(zoe, shop.food).then(() => tap(phone, 'Add to calendar')),
  ]);
  expect(file.suggestedFilename()).toBe('wagtill.ics');
  await phone.goto(link);
  await phone.getByRole('link', { name: 'Book a slot' }).click();
  await see(phone, '£32.00 · 30 min', '£9.60 · 15 min');
  await expect(control(phone, 'Full groom')).toBeHidden();
  await tap(phone, 'Bath', '16:30', 'Book 16:30 for £32.00');
  await see(page, /1 slot filled/);
});

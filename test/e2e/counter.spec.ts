import { productsApi } from '@/domain/endpoints/catalogue';
import { shopApi } from '@/domain/endpoints/shop';
import { PINS } from '../support/world';
import {
  control,
  doubleTap,
  enterPin,
  expect,
  fill,
  joinOn,
  openCounter,
  redrawn,
  see,
  stored,
  tap,
  test,
  text,
} from './fixtures';
import { bigPhoto, qrOn } from './pictures';

test('an offer crosses both devices, from publishing to the stamp on the phone', async ({
  page,
  phone,
  shop,
}) => {
  await joinOn(phone, shop);
  await openCounter(page, shop, '/', PINS.staff);
  await tap(page, 'Offers', 'New offer');
  await fill(page, { Title: 'Muddy Tuesday' });
  await tap(page, 'Choose times', '14:00', 'Publish');
  await see(page, 'Muddy Tuesday is live.', 'Withdraw');
  await tap(page, 'Back', 'Today');

  await tap(phone, 'Book a slot', '14:00 20% off', 'Book 14:00 for £32.00', 'Get code');
  const code = await text(phone, /^\d{4}$/).textContent();
  await see(page, '20% offer');
  await tap(page, /Nala/, 'Done');
  await see(page, 'Charge £32.00');
  await tap(page, 'Back', 'Redeem Code');
  await enterPin(page, code);
  await tap(page, 'Confirm', 'Charge £32.00');
  await see(page, 'Purchase saved', '£32.00', '1 of 10');
  await see(phone, '1 of 10', 'Nala’s next bath');
  await tap(page, 'More for Zoë');
  await expect(control(page, /Bath £36.00/)).toBeVisible();
  await expect
    .poll(() => shop.sales())
    .toMatchObject([{ totalCents: 3200, check: null, staffId: shop.ben.id }]);
});

test('a new customer is added, booked, moved, done and charged', async ({ page, shop }) => {
  await openCounter(page, shop, '/', PINS.staff);
  await tap(page, 'Today', 'Add booking', 'Add a member');
  await fill(page, {
    Name: 'Bjørn Dahl',
    Phone: '06 12 34 56 78',
    'Pet’s name': 'Freya',
    Day: '31',
    Month: '2',
    Year: '2024',
  });
  await tap(page, 'Add member');
  await see(page, 'Enter a real day and month');
  await tap(page, 'Back', 'Keep editing');
  await fill(page, { Day: '3' });
  await tap(page, 'Add member', 'Full groom', 'Wednesday 13', '11:00', 'Book tomorrow');
  await see(page, 'Wed 13 Jan');
  await tap(page, /Freya/, 'Move', 'Tuesday 12', '10:30', 'Move to today');
  await see(page, 'Tue 12 Jan', '10:30');
  await tap(page, /Freya/);
  await see(page, 'Dog · 2 years', 'Today, 10:30 to 11:15');
  await tap(page, 'Done', 'Undo');
  await see(page, 'Booked');
  await tap(page, /Freya/, 'Done', 'Charge £54.00', 'Finish');
  await see(page, 'Paid £54.00');
  await tap(page, 'Back', /Sales today/, 'Undo', 'Undo sale');
  await see(page, 'Undone', '£0.00');
  await expect.poll(() => shop.sales()).toMatchObject([{ chargedCents: 5400, voidedBy: shop.ben.id }]);
});

test('a double tap on a tile is one sale, and two deliberate sales are two', async ({ page, shop, zoe }) => {
  await openCounter(page, shop);
  await tap(page, 'Purchase', zoe.name);
  await see(page, 'Rope toy');
  // Low on the screen, where the second tap lands on the confirmation's buttons.
  await page.setViewportSize({ width: 1180, height: 700 });
  await redrawn(page);
  await doubleTap(page, 100, 620);
  await see(page, 'Purchase saved');
  await expect.poll(() => shop.sales()).toMatchObject([{ voidedAt: null }]);
  await tap(page, 'More for Zoë', /Rope toy/);
  await tap(page, 'More for Zoë', 'Back');
  await see(page, '£14.40');
  await expect.poll(() => shop.sales()).toMatchObject([{ voidedAt: null }, { voidedAt: null }]);
});

test('a double tap on a diary row does not mark it Done', async ({ page, shop, zoe }) => {
  for (const time of ['11:00', '12:00', '13:00', '14:00', '15:00']) await shop.book(zoe, time);
  await openCounter(page, shop, '/today');
  await see(page, '15:00');
  await doubleTap(page, 400, 690);
  await see(page, 'Today, 15:00 to 15:30', 'No-show');
  expect((await shop.diary()).at(-1).status).toBe('booked');
});

test('a slow save does not pull staff off the screen that they have moved on to', async ({
  page,
  shop,
  zoe,
}) => {
  await openCounter(page, shop);
  await page.route(`**/api/members/${zoe.id}`, (route) =>
    see(page, 'Purchase saved').then(() => route.continue()),
  );
  await tap(page, 'Members', zoe.name, 'Edit details');
  await fill(page, { Name: 'Zoë Quill' });
  await tap(page, 'Save', 'Back', 'Leave', 'Purchase', /Rope toy/);
  await expect.poll(() => stored(page)).toContain('Zoë Quill');
  await see(page, 'Purchase saved');
});

test('quantity, pet, pack days and another price are there when wanted', async ({ page, shop }) => {
  await shop.addMember('Marta Silva', ['Luna', 'Pip']);
  await openCounter(page, shop);
  await tap(page, 'Purchase', 'Marta Silva', 'Quantity: more', /Bath £72.00/, 'Luna', 'Pip');
  await see(page, 'Bath for Luna', 'Bath for Pip', '2 of 10');
  await tap(page, 'More for Marta', 'Pip', 'Pack days', '14', 'Use 14 days', 'Other price');
  await fill(page, { Price: ' £58,99 ' });
  await tap(page, 'Use this price', /Salmon kibble £53.09/);
  await see(page, '£125.09');
  const summary = async () =>
    (await shop.sales())
      .map((sale) => [sale.itemName, sale.petName, sale.totalCents, sale.packDays].join())
      .sort();
  await expect.poll(summary).toEqual(['Bath,Luna,3600,', 'Bath,Pip,3600,', 'Salmon kibble,Pip,5309,14']);
});

test('a Melbourne shop’s diary is in its own time on a tablet set to UTC', async ({ page, world }) => {
  world.setTime('2027-01-11T21:30:00.000Z');
  const shop = await world.openShop({ timeZone: 'Australia/Melbourne' });
  expect((await shop.book(await shop.addMember(), '09:00')).startAt).toBe('2027-01-11T22:00:00.000Z');
  await openCounter(page, shop, '/today');
  await see(page, 'Tue 12 Jan', '9:00 AM', 'Nala');
});

test('the owner changes the discount, hours, catalogue, staff and join QR', async ({
  page,
  phone,
  shop,
  zoe,
}) => {
  await shop.sell(zoe, shop.bath);
  await openCounter(page, shop);
  await tap(page, 'Offers', 'Change discount', '20%');
  await see(page, '£32.00');
  await tap(page, 'Save');
  await see(page, 'New offer');
  await tap(
    page,
    'Back',
    'Settings',
    'Opening hours',
    'Sun',
    'Closed',
    'Mon',
    'With a break',
    'Save',
    'Closed dates',
    'Monday 25',
    'Save',
  );
  await tap(page, 'Services', 'Bath', 'Delete', 'Delete');
  await see(page, 'Bath was archived, to keep the history.');
  await tap(page, 'Full groom', 'Delete', 'Delete');
  await see(page, 'Full groom was deleted.');
  await tap(page, 'Products', 'New product');
  await fill(page, { Name: 'Chews', Price: '1,2,3' });
  await tap(page, 'Save');
  await see(page, 'Use only one decimal point or comma');
  await fill(page, { Price: '8,5' });
  await tap(page, 'Save');
  await see(page, 'Chews', '£8.50');
  await tap(page, 'Back', 'Staff and PINs', 'Add staff');
  await fill(page, { Name: 'Cy' });
  await tap(page, ...'1593', 'Save');
  await see(page, 'Cy', 'Ben');
  await tap(page, 'Back', 'New join QR', 'Make a new QR');
  await see(page, /^The new join QR is ready/);
  await phone.goto(shop.joinUrl);
  await see(phone, 'This code is out of date');

  const weekly = {
    sun: [],
    mon: [
      { open: '09:00', close: '13:00' },
      { open: '14:00', close: '17:00' },
    ],
  };
  expect(await shop.tablet(shopApi.get)).toMatchObject({
    memberDiscountPct: 20,
    hours: { weekly, closedDates: ['2027-01-25'] },
  });
  expect((await shop.tablet(productsApi.list)).items[0]).toMatchObject({ name: 'Chews', priceCents: 850 });
});

test('a 12-megapixel logo is shrunk on the tablet, and a file that is no picture is refused', async ({
  page,
  shop,
}) => {
  async function choose(file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose logo')]);
    await chooser.setFiles(file);
  }
  // Older Safari refuses a canvas as large as a photograph.
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (...wanted) {
      return this.width * this.height > 4e6 ? null : getContext.apply(this, wanted);
    };
  });
  await openCounter(page, shop);
  await tap(page, 'Settings', 'Shop details');
  await choose({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
  await see(page, 'That file is not a picture. Choose a PNG or JPEG.');
  await choose(bigPhoto());
  await see(page, 'Remove');
  await tap(page, 'Save');
  await see(page, 'Shop details saved.', 'Holidays');
  await tap(page, 'Back');
  await expect
    .poll(() =>
      page
        .getByRole('img', { name: 'Shop logo' })
        .evaluate((image) => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual([480, 360]);
});

test('a member added at the counter gets stamps, a pet, a code and a linked phone, and is then removed', async ({
  page,
  phone,
  shop,
}) => {
  const zoe = await shop.addMember('Zoë Martin', ['Nala'], '07700 900123');
  await shop.book(zoe, '15:00');

  await openCounter(page, shop);
  await tap(
    page,
    'Members',
    'Zoë Martin',
    'Adjust stamps',
    'Stamps: more',
    'Stamps: more',
    'Paper card',
    'Save',
    'Add a pet',
  );
  await fill(page, { 'Pet’s name': 'Pip' });
  await tap(page, 'Cat', 'Save', 'Give a code');
  const code = await text(page, /^\d{4}$/).textContent();
  await tap(page, 'Done', 'Link phone', 'Show the QR');
  await phone.goto(await qrOn(page, '/link/'));
  await tap(phone, 'Open my card');
  await see(phone, '2 of 10', code, 'Today, 15:00');
  await see(page, 'Phone linked');
  await tap(phone, 'Cancel', 'Cancel booking');
  await expect.poll(() => shop.diary()).toMatchObject([{ status: 'cancelled' }]);

  await tap(page, 'Back');
  await see(page, 'Pip', 'Cat');
  await tap(page, 'Remove', 'Remove member');
  await see(page, 'No members yet');
  await see(phone, 'You have left Bubbles & Bark');
});

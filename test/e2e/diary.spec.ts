import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { meApi } from '@/domain/endpoints/me';
import { membersApi } from '@/domain/endpoints/members';
import { cached, control, expect, fill, joinOn, openCounter, see, tap, test, text } from './fixtures';

test('a three-table Saturday, with phone bookings, a lunch block and a rebooking', async ({
  page,
  phone,
  world,
  shop,
}) => {
  world.setTime('2027-01-16T08:00:00.000Z');
  const [sam, tom] = [await shop.addMember('Sam', ['Otto']), await shop.addMember('Tom', ['Juno'])];
  await shop.book(tom, '13:00', { service: shop.nails });
  await openCounter(page, shop);
  await tap(page, 'Settings', 'The diary', '3', 'Save', 'Yes, for every service');
  await see(page, 'Staff and PINs');
  await tap(page, 'Back');
  await shop.book(sam, '09:00', { service: shop.groom });
  await tap(page, 'Today', 'Block time', 'Block 13:00 to 14:00', 'Move');
  await see(page, 'Now today at 13:00', 'Saturday 16 January');
  await tap(page, '14:00', 'Move to');
  await see(page, 'All moved');
  await tap(page, 'Save');
  await see(page, 'Lunch', 'Blocked until 14:00');

  await joinOn(phone, shop, 'Zoë Martin', ['Nala', 'Pip']);
  await tap(phone, 'Book a visit', 'Nala', 'Bath', 'Pip too', 'Bath', '09:00');
  await expect(control(phone, '13:00')).toBeHidden();
  await tap(phone, 'Book 09:00 for £72.00');
  await see(phone, 'This is too soon to cancel');
  await tap(phone, 'Book it');
  await see(page, 'New', '2 new from members’ phones');

  await tap(page, 'Add booking', 'Tom', 'Full groom');
  await expect(control(page, '09:30 1 of 3')).toBeVisible();
  await tap(page, '09:15 Full', 'Book today', 'Yes, fit it in', '2 new', 'Seen them all');
  await see(page, 'Add booking');
  await expect(text(page, 'New')).toBeHidden();
  await tap(page, /Pip/, 'Cancel booking', 'Back', /Nala/, 'Notes');
  await fill(page, { Warning: 'Bites', Handling: 'Low dryer' });
  await tap(page, 'Save');
  await see(page, 'Bites', 'Low dryer');
  await tap(page, 'Done', 'Charge', 'Book Nala again', 'In 6 weeks', 'Book Sat 27 Feb, 09:00');
  await see(page, 'Purchase saved');
  await see(phone, 'Sat 27 Feb, 09:00', 'The shop cancelled Pip’s Bath today at 09:00.');
  await tap(page, 'Finish', 'Sat 16 Jan', 'Later month', '27 1 booked');
  await see(page, 'Nala', 'Bites');
  await tap(page, /Nala/);
  await see(page, 'Last in on 16 Jan: Bath');
});

test('closing a date lists its bookings first, and the diary marks those that are left', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.book(zoe, '11:00', { days: 1 });
  await openCounter(page, shop);
  await tap(page, 'Settings', 'Closed dates', 'Wednesday 13', 'Save');
  await see(page, 'Bath for Nala');
  await tap(page, 'Save, and leave');
  await see(page, 'Holidays');
  await tap(page, 'Back', 'Today', 'Day after');
  await see(page, 'Outside hours');
});

test('offline, an empty day says when it was last updated and not that it is free', async ({
  page,
  context,
  shop,
}) => {
  await openCounter(page, shop, '/today?day=2027-01-13');
  await see(page, 'The whole day is free.');
  await context.setOffline(true);
  await see(page, 'Offline. Last updated today at 10:00.', 'There were none at the last update.');
});

test('a removed member’s booking offers only what works', async ({ page, shop, zoe }) => {
  await shop.book(zoe, '09:00');
  await shop.owner(membersApi.remove, { params: zoe });
  await openCounter(page, shop);
  await tap(page, 'Today', /Nala/);
  await see(page, 'Zoë Martin is no longer a member.');
  await expect(control(page, 'Move')).toBeHidden();
  await tap(page, 'No-show');
  await see(page, 'Marked No-show');
  await expect(control(page, /Undo|Book again/)).toBeHidden();
});

test('a service’s form steps evenly, keeps its stamp choice, archives with its edits, and asks about a second name', async ({
  page,
  shop,
}) => {
  await openCounter(page, shop, '/catalogue');
  await tap(
    page,
    'Full groom',
    ...Array(3).fill('Duration: more'),
    'Duration: less',
    'Earns a stamp',
    'Grooming',
  );
  await fill(page, { Price: '65' });
  await tap(page, 'Archive', 'New service');
  expect((await shop.tablet(servicesApi.list)).items[1]).toMatchObject({
    durationMin: 55,
    earnsStamp: false,
    priceCents: 6500,
    archived: true,
  });
  await fill(page, { Name: ' bath', Price: '30' });
  await tap(page, 'Save');
  await see(page, 'A second Bath?');
});

test('a new currency previews what it would round, and is not offered after a sale', async ({
  page,
  shop,
  zoe,
}) => {
  await shop.staff(productsApi.update, { params: shop.toy, body: { priceCents: 850 } });
  await openCounter(page, shop, '/settings');
  await tap(page, 'Time', /Currency/);
  await fill(page, { Find: 'yen' });
  await tap(page, 'Japanese', 'Save');
  await see(page, 'Rope toy: £8.50 becomes ¥9');
  await tap(page, 'Change to JPY');
  await see(page, 'Holidays');
  await shop.sell(zoe, shop.toy);
  await tap(page, 'Time');
  await see(page, 'Currency, fixed since the first sale');
  await expect(control(page, /Currency/)).toBeHidden();
});

test('a new booking that is marked Done offline is no longer New', async ({ page, context, shop, zoe }) => {
  await zoe.me(meApi.book, {
    params: { shopId: shop.id },
    body: { petId: zoe.pets[0].id, serviceId: shop.bath.id, startAt: shop.at('10:15') },
  });
  await openCounter(page, shop, '/today');
  await see(page, 'New', '1 new from members’ phones');
  await cached(page);
  await context.setOffline(true);
  await tap(page, /Nala/, 'Done');
  await see(page, 'Charge £36.00', 'Add booking');
  await expect(text(page, 'New')).toBeHidden();
});

import { joinApi } from '@/domain/endpoints/join';
import { recordsApi } from '@/domain/endpoints/records';
import { PINS } from '../support/world';
import {
  control,
  enterPin,
  expect,
  fill,
  joinOn,
  openCard,
  openCounter,
  scan,
  see,
  stored,
  tap,
  test,
  text,
} from './fixtures';
import { qrOn } from './pictures';

const manifestOf = (page) =>
  page.evaluate(() => fetch(document.querySelector('link[rel=manifest]').href).then((reply) => reply.json()));

test('a card survives cleared script storage, and the root and the join QR lead to it', async ({
  phone,
  world,
  shop,
}) => {
  await joinOn(phone, shop);
  await see(phone, 'My card');
  for (const address of [world.url, shop.joinUrl]) {
    await phone.goto('/api/health');
    await phone.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
    await phone.goto(address);
    await see(phone, 'My card', '0 of 10');
  }
  const { name, icons } = await manifestOf(phone);
  expect([name, (await phone.request.get(icons[1].src)).headers()['content-type']]).toEqual([
    'Bubbles & Bark',
    'image/png',
  ]);

  await tap(phone, 'I’m not Zoë');
  await fill(phone, { 'Your name': 'Luc Martin', Phone: '07700 900124', 'Pet’s name': 'Rex' });
  await tap(phone, 'Join');
  await see(phone, 'Luc Martin’s card');
  await tap(phone, 'Pets and privacy', 'Leave this shop', 'Leave the shop', 'Remove this card');
  await see(phone, 'Zoë Martin');
  await phone.goto('/');
  await see(phone, 'My card');
  await phone.goto('/counter');
  await see(phone, 'Sign in');
  expect((await manifestOf(phone)).name).toBe('Wagtill');
});

test('a two-shop member on a new phone keeps notes and tag, and the other shop stays closed to it', async ({
  page,
  phone,
  shop,
  clinic,
  zoe,
}) => {
  const { membership } = await zoe.me(joinApi.join, {
    body: { joinToken: clinic.joinToken, permissions: ['clinical'] },
  });
  await clinic.owner(recordsApi.addNote, { params: zoe.pets[0], body: { text: 'Itchy ear' } });
  await clinic.giveStamps(zoe, 3);
  await openCounter(page, clinic);
  await tap(page, 'Members', zoe.name, 'Link phone', 'Show the QR');
  await phone.goto(await qrOn(page, '/link/'));
  await tap(phone, 'Open my card');
  await see(phone, 'Willow Lane Vets', '3 of 10');
  await phone.goto(shop.joinUrl);
  await tap(phone, 'Continue as Zoë');
  await see(phone, 'Show this at the counter');

  await tap(page, 'Back', 'Back');
  await scan(page, zoe.pets[0].tagCode);
  await tap(page, 'Record for Nala');
  await see(page, 'Itchy ear');
  await openCard(page, clinic, { ...zoe, membership });
  await see(page, 'Your Willow Lane Vets card has moved to another phone');
  await openCard(page, shop, zoe);
  await see(page, 'My card');
});

test('an existing client joins by QR with only a staff PIN at the till', async ({ page, phone, shop }) => {
  await shop.giveStamps(await shop.addMember('Zoë Martin', ['Nala'], '+44 7700 900123'), 6);
  await joinOn(phone, shop, 'zoe martin');
  const digits = await text(phone, /^\d\d$/).textContent();
  await expect(phone.locator('body')).not.toContainText(/Zoë|Nala|of 10/);
  await openCounter(page, shop, '/', PINS.staff);
  await tap(page, '1 phone waiting');
  await see(page, 'Is this Zoë Martin?');
  await tap(page, `Yes, it shows ${digits}`);
  await see(page, 'Zoë Martin has their card');
  await see(phone, 'My card', '6 of 10');
});

test('a first clinic visit needs no phone', async ({ page, world, clinic }) => {
  await openCounter(page, clinic);
  await tap(page, 'Members', 'Add a member');
  await fill(page, { Name: 'Edna Platt', 'Pet’s name': 'Joey' });
  await tap(page, 'Bird', 'Add member', 'Record for Joey', 'Hand the tablet', 'Allow clinical');
  await fill(page, { 'Your name': 'E Platt' });
  await tap(page, 'Save my answer');
  await see(page, 'Please hand the tablet back.');
  await enterPin(page);
  await tap(page, 'New note');
  await fill(page, { Weight: '0,035' });
  await tap(page, 'Save note');
  await see(page, '0.035 kg');
  expect(await world.store.permissionLog.find({ shopId: clinic.id })).toMatchObject([
    { scope: 'clinical', granted: true, method: 'counter', signedBy: 'E Platt' },
  ]);
});

test('the join form asks for each permission, and withdrawing mid-stay warns both sides', async ({
  page,
  phone,
  world,
  clinic,
}) => {
  await phone.goto(clinic.joinUrl);
  await fill(phone, { 'Your name': 'Sam', Phone: '07700 900999', 'Pet’s name': 'Otto' });
  await see(phone, /^Willow Lane Vets can .* It does not delete them.$/);
  await tap(phone, 'Allow custody', 'Join', 'Pets and privacy');
  await expect(control(phone, 'Allow clinical')).not.toBeChecked();
  await clinic.staff(recordsApi.addCustody, {
    params: await world.store.pets.first({ shopId: clinic.id }),
    body: { kind: 'check_in' },
  });
  await phone.reload();
  await tap(phone, 'Allow custody');
  await see(phone, /^Otto is checked in at Willow Lane Vets now/);
  await tap(phone, 'Withdraw');
  await see(phone, 'Otto’s custody records withdrawn', 'Otto’s custody records allowed');
  await openCounter(page, clinic, '/pets');
  await see(page, '0 in care now', '1 more, record withdrawn');
  await tap(page, 'Dismiss');
  await expect(text(page, '1 more, record withdrawn')).toBeHidden();
});

test('notes don’t blink on a slow line', async ({ page, clinic }) => {
  const zoe = await clinic.join();
  await clinic.permit(zoe, 'clinical');
  await clinic.owner(recordsApi.addNote, { params: zoe.pets[0], body: { text: 'Itchy ear' } });
  await page.route('**/api/pets/*/*', (route) =>
    setTimeout(() => route.continue().catch(() => undefined), 3000),
  );
  await openCounter(page, clinic, `/pets/${zoe.pets[0].id}?memberId=${zoe.id}`);
  const note = await text(page, 'Itchy ear').elementHandle();
  await page.waitForTimeout(8000);
  expect(await note.isVisible()).toBe(true);
});

test('the owner merges two cards with one number, then erases the person from the tablet too', async ({
  page,
  shop,
}) => {
  const cards = [
    await shop.addMember('Quin Vane', ['Wibble'], '07700 911222'),
    await shop.addMember('Q Vane', ['Wibbel'], '+447700911222'),
  ];
  for (const each of cards) await shop.giveStamps(each, 3);
  await shop.book(cards[0], '11:00', { days: 1 });
  await openCounter(page, shop);
  await tap(
    page,
    'Members',
    /Quin Vane/,
    'Compare',
    'The same as Wibble',
    'Merge into',
    'Merge for good',
    'Purchase',
    /Rope toy/,
  );
  await see(page, '6 of 10');
  await expect.poll(() => shop.sales()).toHaveLength(1);
  await tap(page, 'Back', 'Remove', 'Erase them');
  await see(page, /all clinical and custody records go/);
  await tap(page, 'Erase for good');
  await see(page, 'No members yet');
  await expect.poll(() => stored(page)).not.toMatch(/Vane|Wibb|911222/);
});

test('Merge lists each other card once, and not the member’s own', async ({ page, shop }) => {
  for (const name of ['Quin Vane', 'Q Vane']) await shop.addMember(name, ['Wibble'], '07700 911222');
  await shop.addMember('Sam Vane');
  await openCounter(page, shop);
  await tap(page, 'Members', /Quin Vane/, 'Merge');
  await see(page, 'Same number');
  await expect(page.getByRole('button', { name: /Vane/ })).toHaveText([/Q Vane/, /Sam Vane/]);
});

test('namesakes show their numbers’ ends, and a second pet of one name asks first', async ({
  page,
  shop,
}) => {
  for (const ending of ['111', '222']) await shop.addMember('Sam Lee', ['Otto'], `07700 900${ending}`);
  await openCounter(page, shop);
  await tap(page, 'Members', /…0222/, 'Add a pet');
  await fill(page, { 'Pet’s name': 'otto' });
  await tap(page, 'Save', 'Yes, it is another pet', 'Edit otto', 'Delete', 'Delete');
  await see(page, 'Edit details', 'Otto');
  await expect(text(page, 'otto')).toBeHidden();
});

import { readFileSync } from 'node:fs';
import { OWN_SHEET } from '../support/lists';
import { chooseFile, expect, openCounter, see, tap, test, text } from './fixtures';

async function downloaded(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFileSync(await file.path(), 'utf8');
}

test('an owner brings in a sheet through a lost reply, exports it and undoes it', async ({ page, shop }) => {
  await openCounter(page, shop, '/members');
  await tap(page, 'Bring in a list');
  await chooseFile(page, Buffer.from('Name\nZoë', 'latin1'));
  await see(page, /save it as “CSV UTF-8”/);
  await chooseFile(page, OWN_SHEET.replace('CLIENT', 'Who'));
  await tap(page, 'These are right');
  await see(page, 'No column is marked as the name.');
  await tap(page, 'Who', 'Name', 'These are right');
  await see(page, 'new members, with 5 pets', /2 May 2020/, 'Row 7');
  expect(await downloaded(page, 'Save these 3 rows')).toMatch(/^\ufeffLeft out because,Who[^]*Ida Berg/);
  await page.route('**/members/import*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Add 3 members');
  await see(page, 'Added 3 members.', 'Add a member');
  expect(await text(page, 'Omar Haddad').isVisible()).toBe(true);

  await tap(page, 'Back', 'Settings', 'Import, export');
  expect(await downloaded(page, 'Export members')).toMatch(/^\ufeffName,Phone[^]*Inês Rocha/);
  await tap(page, 'Undo', 'Undo import');
  await see(page, 'Removed 3 members.');
});

test('a month’s bar opens its day, whose rows name who sold', async ({ page, shop, zoe }) => {
  await shop.sell(zoe, shop.bath, { occurredAt: shop.at('10:00', -3) });
  await openCounter(page, shop, '/sales');
  await tap(page, 'Month');
  await see(page, 'Best day: Sat 9, £36.00');
  expect(await downloaded(page, 'Export for a spreadsheet')).toContain('2027-01-09,10:00,Zoë Martin');
  await tap(page, 'Sat 9 Jan');
  await see(page, 'Bath for Nala', /by Ben$/);
});

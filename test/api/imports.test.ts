import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { productsApi } from '@/domain/endpoints/catalogue';
import { importsApi } from '@/domain/endpoints/lists';
import { membersApi } from '@/domain/endpoints/members';
import { LIMITS } from '@/domain/limits';
import { idsOf } from '@/domain/lists';
import { refusal, test } from '../support/api-test';
import { OWN_SHEET, TILL_ITEMS } from '../support/lists';

const manyClients = (count) =>
  [
    'Name,Phone,Pet,Stamps',
    ...Array.from({ length: count }, (_, at) => `Client ${at},0770090${String(at).padStart(4, '0')},Rex,3`),
  ].join('\n');
const workbook = (rows) => writeWorkbook(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer();

test('a shop’s own sheet comes in whole, once, with each faulty row named', async ({ shop }) => {
  const preview = await shop.bringIn('members', OWN_SHEET, { preview: 'true' });
  expect(preview).toMatchObject({
    added: 3,
    pets: 5,
    notes: ['Pet’s birthday: 02/05/2020 is read as 2 May 2020.'],
    leftOut: [
      { row: 7, reason: 'The spreadsheet shortened this phone number to 4,47701E+11.' },
      { row: 8, reason: 'This row has a phone number but nobody’s name.' },
      { row: 9, reason: 'Stamps is “lots”. Use a whole number.' },
    ],
  });
  expect(await shop.members()).toEqual([]);

  const reports = await Promise.all([1, 2].map(() => shop.bringIn('members', OWN_SHEET)));
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 3]);
  const [formula, ines, omar] = await shop.members();
  expect([formula, ines, omar]).toMatchObject([
    { name: '=2+2', pets: [{ name: '"Wee" Jock' }, { name: 'Tam' }] },
    { pets: [{ birthDate: '2020-05-02', note: 'Nervous; go slowly' }], stampCard: { count: 4 } },
    {
      phone: '07700 900302',
      pets: [{ breed: 'Saluki' }, { name: 'Ziggy' }],
      stampCard: { count: 1, freeEarned: 1 },
    },
  ]);
  await shop.mark(await shop.book(ines, '12:00'), 'cancelled');
  expect(await shop.reminders(ines)).toMatchObject([{ kind: 'bath', dueAt: '2027-01-19T12:00:00.000Z' }]);

  await shop.staff(membersApi.update, { params: omar, body: { phone: '07700 900999' } });
  expect(await shop.bringIn('members', OWN_SHEET)).toMatchObject({ added: 0, existing: 3 });
  expect(await shop.bringIn('members', preview.leftOutCsv.replace(',lots', ',2'))).toMatchObject({
    added: 1,
    leftOut: [{}, {}],
  });
});

test('a till’s items come in with their variations, and a lost barcode is explained', async ({ shop }) => {
  expect(await shop.bringIn('products', TILL_ITEMS)).toMatchObject({
    added: 3,
    remarks: [{ row: 3, reason: expect.stringContaining('shortened') }],
    leftOut: [{ row: 5, reason: 'This product has no fixed price.' }],
  });
  expect((await shop.tablet(productsApi.list)).items.slice(0, 3)).toMatchObject([
    { name: 'Ball', priceCents: 200, barcode: '036000291452' },
    { name: 'Lead Long', priceCents: 950, barcode: null },
    { name: 'Lead Short', priceCents: 750, barcode: '0012345678905' },
  ]);
  expect(await shop.bringIn('products', TILL_ITEMS)).toMatchObject({ added: 0, existing: 3 });
});

test('an import that was cut short goes on, and leaves recent members in the offline list', async ({
  world,
  shop,
  zoe,
}) => {
  const { transact } = world.store;
  let batches = 0;
  world.store.transact = (work) =>
    ++batches === 3 ? Promise.reject(new Error('Cut short')) : transact(work);
  const send = () => shop.bringIn('members', manyClients(2100), {}, 'one-key');
  expect((await refusal(send())).status).toBe(500);
  expect(await send()).toMatchObject({ added: 2100, pets: 2100, existing: 0 });
  expect(await world.store.stampEntries.find({ shopId: shop.id })).toHaveLength(2100);
  expect(idsOf(await shop.members())).toContain(zoe.id);
});

test('undo keeps those who have been in since, and a sale still on a tablet is not lost', async ({
  shop,
}) => {
  const { id } = await shop.bringIn('members', OWN_SHEET);
  const [, ines, omar] = await shop.members();
  await shop.sell(ines, shop.toy);
  expect(await shop.owner(importsApi.undo, { params: { id } })).toEqual({ removed: 2, kept: 1 });
  await shop.sell(omar, shop.toy, { chargedCents: 720 });
  expect(await shop.sales()).toHaveLength(2);
  expect((await shop.tablet(membersApi.search, { query: { status: 'left' } })).items).toEqual([]);
  expect(await shop.bringIn('members', OWN_SHEET)).toMatchObject({ added: 2, existing: 1 });
});

test('a workbook’s numbers and dates are read as they were typed', async ({ shop }) => {
  await shop.bringIn(
    'members',
    await workbook([
      ['Clients'],
      [],
      ['Owner', 'Phone', 'Name', 'DOB'],
      ['Ida Berg', 7700900305, 'Loke', new Date('2021-04-03')],
    ]),
  );
  expect(await shop.members()).toMatchObject([
    { name: 'Ida Berg', phone: '07700 900305', pets: [{ name: 'Loke', birthDate: '2021-04-03' }] },
  ]);
});

test('a workbook’s error cell leaves its row out, and is not taken for an empty one', async ({ shop }) => {
  const parts = unzipSync(
    await workbook([
      ['Name', 'Stamps'],
      ['Sam', 7],
    ]),
  );
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']).replace(
    /<c r="B2".*?<\/c>/,
    '<c r="B2" t="e"><v>#REF!</v></c>',
  );
  expect(
    await shop.bringIn('members', zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) })),
  ).toMatchObject({
    added: 0,
    leftOut: [{ row: 2, reason: 'Stamps is “#REF!”. Use a whole number.' }],
  });
});

test('a file that cannot be read, or is too large, is refused with what to do', async ({ shop }) => {
  const parts = unzipSync(await workbook([['Name']]));
  const withSheet = (bytes) => zipSync({ ...parts, 'xl/worksheets/sheet1.xml': bytes }, { level: 1 });
  const farCell =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  for (const [contents, status, advice] of [
    [Buffer.from('Name\nZoë', 'latin1'), 400, 'CSV UTF-8'],
    [Buffer.from('Name\nSam', 'utf16le'), 400, 'CSV UTF-8'],
    [Buffer.from('d0cf11e0a1b1', 'hex'), 400, 'old .xls'],
    ['Name\nSam\n"Lee\nMo', 400, 'Row 3 opens a quotation mark'],
    ['', 400, 'empty'],
    ['Colour,Shape\nred,round', 400, 'No column is marked as the name'],
    [Buffer.alloc(LIMITS.listBytes + 1), 413, 'over 10 MB'],
    [`Name${'\nSam'.repeat(LIMITS.listRows + 1)}`, 413, 'over 50,000 rows'],
    [withSheet(new Uint8Array(110 * 1024 ** 2)), 413, 'too large to open'],
    [withSheet(strToU8(farCell)), 413, 'too large to open'],
  ])
    expect(await refusal(shop.bringIn('members', contents))).toMatchObject({
      status,
      message: expect.stringContaining(advice),
    });
  expect(await shop.members()).toEqual([]);
});

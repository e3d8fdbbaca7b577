import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { exportsApi } from '@/domain/endpoints/lists';
import { membersApi } from '@/domain/endpoints/members';
import { salesApi } from '@/domain/endpoints/sales';
import { sumOf } from '@/domain/lists';
import { takings } from '@/domain/sales';
import { LIST_KINDS } from '@/domain/schemas/list';
import { test } from '../support/api-test';
import { OWN_SHEET, TILL_ITEMS } from '../support/lists';

const withoutIds = (csv) =>
  csv
    .replace(/[\da-f-]{36}/g, '')
    .split('\r\n')
    .sort();

test('a month’s total equals its days’ and its export’s, across a clock change', async ({ world }) => {
  const shop = await world.openShop({ timeZone: 'America/New_York', currency: 'USD' });
  world.setTime('2027-03-20T15:00:00.000Z');
  const member = await shop.addMember('=1+1');
  await shop.mark(await shop.book(member, '09:00'), 'no_show');
  await shop.publish();
  await shop.book(member, '14:00');
  world.setTime('2027-04-02T15:00:00.000Z');
  const sell = (item, occurredAt) => shop.sell(member, item, { occurredAt: `2027-${occurredAt}` });
  for (const at of [
    '02-28T23:59-05:00',
    '03-01T00:00-05:00',
    '03-14T23:30-04:00',
    '03-15T00:30-04:00',
    '04-01T00:00-04:00',
  ])
    await sell(shop.toy, at);
  await sell(shop.bath, '03-31T23:59-04:00');
  await shop.undoSale((await sell(shop.groom, '03-10T12:00-05:00')).purchase, shop.owner);

  const month = await shop.owner(salesApi.month, { query: { date: '2027-03-09' } });
  expect(month).toMatchObject({
    totalCents: 5760,
    lastMonthCents: 720,
    joined: 1,
    offerSlots: 1,
    noShows: 1,
    bestSellers: [
      { name: 'Bath', quantity: 1, cents: 3600 },
      { name: 'Rope toy', quantity: 3, cents: 2160 },
    ],
  });
  for (const { date, cents } of month.days) expect(takings(await shop.sales(date))).toBe(cents);
  const rows = parse(
    await shop.owner(exportsApi.sales, { query: { from: '2027-03-01', to: '2027-03-31' } }),
    { bom: true, columns: true },
  );
  expect(sumOf(rows, ({ Total }) => Math.round(Total * 100))).toBe(5760);
  expect(rows[1]).toMatchObject({ Member: "'=1+1", Status: 'Undone', Reversed: '54.00', 'Sold by': 'Ben' });
  expect(rows.at(-1)).toMatchObject({ Date: '2027-03-31', Time: '23:59' });
});

test.for([{}, { timeZone: 'Europe/Berlin', currency: 'EUR' }])(
  'exports import into an empty shop unchanged (%j)',
  async (where, { world }) => {
    const [shop, empty] = [await world.openShop(where), await world.openShop(where)];
    await shop.bringIn('members', OWN_SHEET);
    await shop.bringIn('products', TILL_ITEMS);
    const odd = await shop.addMember('@Sam, Jr', ['Salt & Pepper (old)', '-Bo'], '+447700900400');
    await shop.staff(membersApi.updatePet, {
      params: odd.pets[0],
      body: { species: 'other', gone: true, warning: '=Bites', note: 'Two\nlines' },
    });
    await shop.staff(membersApi.update, { params: odd, body: { wantsOffers: false } });
    for (const pet of ['Otto', 'Rex']) await shop.addMember('Na', [pet], '');
    await shop.addMember('Total', [], '7700900401');
    for (const kind of LIST_KINDS) {
      const csv = await shop.owner(exportsApi[kind]);
      expect(csv).not.toMatch(/(^|[,;])"?[=+@-]/m);
      expect((await empty.bringIn(kind, csv)).leftOut).toEqual([]);
      expect(withoutIds(await empty.owner(exportsApi[kind]))).toEqual(withoutIds(csv));
    }
  },
);

import { expect, test } from 'vitest';
import { readList } from '@/api/lists/read-list';
import { formatsOf } from '@/api/shop/country-formats';

const read = (text, country = 'GB') =>
  readList({
    kind: 'members',
    bytes: Buffer.from(text),
    settings: { country, currency: 'GBP', formats: formatsOf({ country }), today: '2027-01-12' },
  });
const birthdays = async (dates, country) =>
  (
    await read(`Name;Pet;Born\n${dates.map((date, at) => `P${at};Rex;${date}`).join('\n')}`, country)
  ).entries.map(({ pets }) => pets[0].birthDate);

test.for([
  '2021-04-03',
  '2021/4/3',
  '20210403',
  '3.4.21',
  '03-Apr-21',
  'Saturday, 3rd of April 2021',
  'April 3, 2021',
  '2021-04-03T00:00:00Z',
  '44289',
])('%s is 3 April', async (text) => expect(await birthdays([text])).toEqual(['2021-04-03']));

test('an ambiguous date follows its column, else the country, and is left out if the column has both', async () => {
  expect(await birthdays(['03/04/2021'], 'US')).toEqual(['2021-03-04']);
  expect(await birthdays(['03/04/2021', '25/12/2020'], 'US')).toEqual(['2021-04-03', '2020-12-25']);
  expect(await birthdays(['03/04/2021', '12/25/2020'])).toEqual(['2021-03-04', '2020-12-25']);
  expect(await birthdays(['03/04/2021', '12/25/2020', '25/12/2020'])).toEqual(['2020-12-25', '2020-12-25']);
});

test('other programs’ exports: name parts, the best phone, several pets in a cell', async () => {
  const { entries } = await read(
    [
      '"First name\t","Last name\t",E-mail 1 - Value,Primary contact,Additional contact,pet(Breed)',
      'Ada,?,a@example.com ::: b@example.com,00000,(212) 555-0111 ::: 2125550112,"Kit(Spitz (mini)),Bea(Pug)"',
    ].join('\n'),
    'US',
  );
  expect(entries).toMatchObject([
    {
      name: 'Ada',
      email: 'a@example.com',
      phone: '(212) 555-0111',
      pets: [
        { name: 'Kit', breed: 'Spitz (mini)' },
        { name: 'Bea', breed: 'Pug' },
      ],
    },
  ]);
});

test('with no pets, a birthday is the person’s and is not used', async () =>
  expect((await read('Name,Birthday\nAda,1980-01-01')).columns.map(({ field }) => field)).toEqual([
    'name',
    '',
  ]));

test('one person’s rows are left out together, and so is a row whose cells have slipped', async () => {
  const { entries, leftOut } = await read(
    'Name,Pet,Born\nAda,Kit,\nAda,Bea,soon\nBerg, Ida,Loke,1 May 2020\nMo,Rex,',
  );
  expect([entries.map(({ name }) => name), leftOut.map(({ row }) => row)]).toEqual([['Mo'], [2, 3, 4]]);
});

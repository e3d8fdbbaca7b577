import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from '@/domain/formats';
import { LIMITS } from '@/domain/limits';
import { lineTotal, moneyText } from '@/domain/money';
import { readMoney, readNumber } from '@/domain/typed-number';

test('12.85 at 30% off is 9.00, and 1,050 yen at 15% off is ¥893', () => {
  expect(formatMoney(lineTotal(1285, 1, 30), { currency: 'GBP' })).toBe('£9.00');
  expect(formatMoney(lineTotal(readMoney('1,050', 'JPY').value, 1, 15), { currency: 'JPY' })).toBe('¥893');
});

test('a total is the exact amount rounded half up, once, up to the limits', () => {
  const sale = [fc.nat(LIMITS.priceCents), fc.integer({ min: 1, max: LIMITS.quantity }), fc.nat(100)];
  fc.assert(
    fc.property(...sale, (price, quantity, pct) => {
      const hundredths = BigInt(price) * BigInt(quantity) * BigInt(100 - pct);
      const error = BigInt(lineTotal(price, quantity, pct)) * 100n - hundredths;
      expect(error > -50n && error <= 50n).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([
  ['58,99', 'GBP', 5899],
  ['58.99', 'GBP', 5899],
  [' £58.99 ', 'GBP', 5899],
  ['58,99 €', 'EUR', 5899],
  ['gbp 58.99', 'GBP', 5899],
  ['58', 'GBP', 5800],
  ['58.', 'GBP', 5800],
  [',5', 'EUR', 50],
  ['0', 'GBP', 0],
  ['５８．９９', 'GBP', 5899],
  ['120 kr', 'SEK', 12000],
  ['1,234.56', 'USD', 123456],
  ['1.234,56', 'EUR', 123456],
  ['1\u202f234,56', 'EUR', 123456],
  ['1’234.50', 'CHF', 123450],
  ['1 050', 'EUR', 105000],
  ['1,00,000', 'INR', 10000000],
  ['1.050', 'JPY', 1050],
  ['¥1050', 'JPY', 1050],
  ['1.050', 'KWD', 1050],
  ['0,500', 'EUR', 50],
])('"%s" in %s is %i', (typed, currency, value) => expect(readMoney(typed, currency)).toEqual({ value }));

test.each([
  ['1,2,3', /only one/],
  ['-5', /less than zero/],
  ['£-5', /less than zero/],
  ['', /Enter a number/],
  ['ten', /Enter a number/],
  ['1e3', /Enter a number/],
  ['4£50', /Enter a number/],
  ['12²', /Enter a number/],
  ['12 50', /Enter a number/],
  ['1,050', /two ways. Type 1050 or 1.05/],
  ['1.2345', /at most 2 decimals/],
  ['$5', /in GBP/],
  ['99999999999', /highest price/],
])('"%s" is refused with its reason', (typed, reason) =>
  expect(readMoney(typed, 'GBP').problem).toMatch(reason),
);

test('a price that is shown can be typed back', () => {
  fc.assert(
    fc.property(
      fc.nat(LIMITS.priceCents),
      fc.constantFrom('GBP', 'EUR', 'JPY', 'KWD', 'PLN', 'HUF', 'BRL'),
      (cents, currency) => {
        expect(readMoney(moneyText(cents, currency), currency)).toEqual({ value: cents });
        expect(readMoney(formatMoney(cents, { currency }), currency)).toEqual({ value: cents });
      },
    ),
    { seed: 2, numRuns: 2000 },
  );
});

test('a whole number takes no decimals', () => {
  expect(readNumber('30,0', 0)).toEqual({ value: 30 });
  expect(readNumber('30,5', 0)).toEqual({ problem: 'Use a whole number' });
});

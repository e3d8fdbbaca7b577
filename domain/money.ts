import { LIMITS } from './limits';
import { type Reading, readNumber } from './typed-number';

// ISO 4217's minor units. Intl's differ between devices, which would move the point in a stored price.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const decimalsOf = (currency: string) =>
  NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

/** A line's total, rounded half up once. The limits keep every step a safe integer. */
export const lineTotal = (unitPriceCents: number, quantity: number, discountPct: number) =>
  Math.floor((unitPriceCents * quantity * (100 - discountPct) + 50) / 100);

/** A made-up price, for a suggestion or an example: 40 is £40.00, but ¥4,000. */
export const samplePrice = (amount: number, currency: string) =>
  amount * 10 ** Math.max(2, decimalsOf(currency));

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(currency, format);
  return format.format(cents / 10 ** decimals);
}

export const currencySign = (currency: string) =>
  formatMoney(0, currency)
    .replace(/0[.0]*/, '')
    .trim();

/** A price as it stands in a text field: "58.99". */
export const moneyText = (cents: number, currency: string) =>
  (cents / 10 ** decimalsOf(currency)).toFixed(decimalsOf(currency));

/** Reads a typed price, with or without the shop's own currency sign or code. */
export function readMoney(typed: string, currency: string): Reading {
  const text = typed.trim().toUpperCase();
  // Only at either end: without its sign, 12€50 would be 1250.
  // Some devices write A$ where people type $.
  const own = currencySign(currency).toUpperCase();
  const signs = [currency, own, own.replace(/^[A-Z]+(?=[$¥])/, '')];
  const [before = '', after = ''] = [
    signs.find((sign) => text.startsWith(sign)),
    signs.find((sign) => text.endsWith(sign)),
  ];
  const bare = text.slice(before.length, text.length - after.length);
  if (/^[$£€¥₹₩]|[$£€¥₹₩]$/.test(bare)) return { problem: `Prices in this shop are in ${currency}` };
  const reading = readNumber(bare, decimalsOf(currency));
  if ('value' in reading && reading.value > LIMITS.priceCents)
    return { problem: `The highest price is ${formatMoney(LIMITS.priceCents, currency)}` };
  return reading;
}

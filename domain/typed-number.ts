import { currencySign, formatMoney, KG_IN_LB } from './formats';
import { LIMITS } from './limits';
import { decimalsOf } from './money';
import type { Formats } from './schemas/shop';

export type Reading = { value: number } | { problem: string };

const THOUSANDS = /^[1-9]\d{0,2}([ .,'])(?:\d{2,3}\1)*\d{3}$/;

/** Reads a number typed with a point or a comma, as a whole count of its smallest unit: "4,5" with 2 decimals is 450. */
export function readNumber(typed: string, decimals: number): Reading {
  const text = typed.normalize('NFKC').replace(/’/g, "'").trim();
  const unclear = { problem: `Enter a number such as ${(12.5 - (decimals ? 0 : 0.5)).toFixed(decimals)}` };
  if (/^[-−–]/.test(text)) return { problem: 'It cannot be less than zero' };
  // Normalising turns a raised or circled digit into a plain one, and 12² is not 122.
  if (!/\d/.test(text) || /[²³¹\u2070-\u24ff]/.test(typed)) return unclear;

  const scaled = (whole: string, fraction = '') => ({
    value: Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0')),
  });

  if (THOUSANDS.test(text)) {
    const couldBeDecimal = decimals > 0 && /^\d+[.,]\d+$/.test(text);
    if (!couldBeDecimal) return scaled(text);
    if (decimals < 3 || text.includes(',')) {
      const small = Number(text.replace(',', '.')).toFixed(decimals);
      return { problem: `${text} can be read two ways. Type ${text.replace(/\D/, '')} or ${small}` };
    }
  }

  const [, whole = '', mark = '', fraction = ''] = /^(.*?)(?:([.,])(\d*))?$/s.exec(text) ?? [];
  const grouped = THOUSANDS.test(whole) && !whole.includes(mark);
  if (!grouped && !/^\d*$/.test(whole))
    return /^[\d.,]+$/.test(text) ? { problem: 'Use only one decimal point or comma' } : unclear;
  const significant = fraction.replace(/0+$/, '');
  if (significant.length > decimals)
    return { problem: decimals ? `Use at most ${decimals} decimals` : 'Use a whole number' };
  return scaled(whole, significant);
}

/** Reads a typed price, with or without the shop's own currency sign or code. */
export function readMoney(typed: string, currency: string): Reading {
  const text = typed.trim().toUpperCase().replace('￥', '¥');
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
    return { problem: `The highest price is ${formatMoney(LIMITS.priceCents, { currency })}` };
  return reading;
}

/** Reads a typed weight as kilograms. It is in the shop's unit unless it names the other. */
export function readWeight(typed: string, usual: Formats['weightUnit']): Reading {
  const [suffix = '', unit = usual] = /(kg|lb)s?\.?\s*$/i.exec(typed) ?? [];
  const reading = readNumber(typed.slice(0, typed.length - suffix.length), 3);
  return 'value' in reading
    ? { value: Number(((reading.value / 1000) * (unit.toLowerCase() === 'lb' ? KG_IN_LB : 1)).toFixed(4)) }
    : reading;
}

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  type Day,
  type Instant,
  timeOf,
  toMinutes,
  toTime,
  type Weekday,
  WEEKDAYS,
  type Zoned,
} from './calendar';
import { decimalsOf } from './money';
import type { Formats, Hours } from './schemas/shop';

// How a shop's times, dates, money and weights are written, on every screen and in every message.

type Styled = { formats: Formats };
export type Local = Styled & Zoned;

/** Minutes past midnight, as "13:30" or "1:30 PM". */
export function formatMinutes({ formats }: Styled, minutes: number) {
  if (formats.clock === 24) return toTime(minutes);
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}${toTime(minutes).slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatTime = (shop: Local, at: Instant) => formatMinutes(shop, toMinutes(timeOf(shop, at)));

/** A day's opening times, a line for each. */
export const formatOpening = (shop: Styled, ranges: Hours['weekly'][Weekday]) =>
  ranges
    .map(({ open, close }) => [open, close].map((time) => formatMinutes(shop, toMinutes(time))).join('–'))
    .join('\n') || 'Closed';

/** "Sat 9 Jan" or "Sat Jan 9". It takes any date-fns pattern that has the day before the month. */
export const formatDay = ({ formats }: Styled, day: Day, pattern = 'EEE d MMM') =>
  format(
    parseISO(day),
    formats.dateOrder === 'dmy' ? pattern : pattern.replace(/d (M+)/, '$1 d').replace('d y', 'd, y'),
  );

export function weekOf({ formats }: Styled) {
  const first = WEEKDAYS.indexOf(formats.weekStart);
  return [...WEEKDAYS.slice(first), ...WEEKDAYS.slice(0, first)];
}

const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatMoney(
  cents: number,
  { currency, formats }: Partial<Styled> & { currency: string },
): string {
  const decimals = decimalsOf(currency);
  const locale = formats?.numberLocale ?? 'en';
  const known =
    moneyFormats.get(locale + currency) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(locale + currency, known);
  return known.format(cents / 10 ** decimals);
}

export const currencySign = (currency: string) =>
  formatMoney(0, { currency })
    .replace(/0[.0]*/, '')
    .trim();

export const KG_IN_LB = 0.45359237;

export const formatWeight = ({ formats }: Styled, kg: number) =>
  formats.weightUnit === 'kg' ? `${Number(kg.toFixed(3))} kg` : `${Number((kg / KG_IN_LB).toFixed(2))} lb`;

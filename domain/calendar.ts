import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

/** UTC in the form of `toISOString`, so that comparing two strings compares the times. */
export type Instant = string;
/** A date on the shop's calendar, as 2027-01-09. */
export type Day = string;

/**
 * A shop's UTC offsets, oldest first. Named zones are unreliable on Hermes, so the server turns the name into
 * this table and both sides do their sums on it.
 */
export interface Zoned {
  offsets: { from: Instant; minutes: number }[];
}

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const plusMinutes = (at: Instant, minutes: number): Instant => addMinutes(at, minutes).toISOString();

export const plusDays = (at: Instant, days: number): Instant => plusMinutes(at, days * minutesInDay);

export const minutesBetween = (from: Instant, to: Instant) =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInMinute;

export const earlier = (a: Instant, b: Instant) => (a < b ? a : b);

export const later = (a: Instant, b: Instant) => (a > b ? a : b);

const utcMidnight = (day: Day): Instant => `${day}T00:00:00.000Z`;

export const shiftDay = (day: Day, days: number): Day => plusDays(utcMidnight(day), days).slice(0, 10);

export const weekdayOf = (day: Day) => WEEKDAYS[(new Date(utcMidnight(day)).getUTCDay() + 6) % 7] as Weekday;

function offsetAt({ offsets }: Zoned, at: Instant): number {
  let minutes = offsets[0]?.minutes ?? 0;
  for (const change of offsets) if (change.from <= at) minutes = change.minutes;
  return minutes;
}

const wallClock = (shop: Zoned, at: Instant) => plusMinutes(at, offsetAt(shop, at));

export const dayOf = (shop: Zoned, at: Instant): Day => wallClock(shop, at).slice(0, 10);

/** The time on the shop's wall, as 09:30. */
export const timeOf = (shop: Zoned, at: Instant) => wallClock(shop, at).slice(11, 16);

export const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const toTime = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** When the shop's clock shows `minutes` past midnight. A repeated time is the first; a skipped one moves forward. */
export function instantAt(shop: Zoned, day: Day, minutes: number): Instant {
  const wall = plusMinutes(utcMidnight(day), minutes);
  const before = offsetAt(shop, plusDays(wall, -1));
  const after = offsetAt(shop, plusDays(wall, 1));
  const fits = (offset: number) => offsetAt(shop, plusMinutes(wall, -offset)) === offset;
  return plusMinutes(wall, before === after || fits(before) || !fits(after) ? -before : -after);
}

export const dayRange = (shop: Zoned, day: Day) => ({
  gte: instantAt(shop, day, 0),
  lt: instantAt(shop, day, minutesInDay),
});

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;
export const daysOfMonth = (day: Day): Day[] =>
  Array.from({ length: 31 }, (_, index) => shiftDay(firstOfMonth(day), index)).filter(
    (each) => firstOfMonth(each) === firstOfMonth(day),
  );
export const shiftMonth = (day: Day, months: -1 | 1) =>
  firstOfMonth(shiftDay(firstOfMonth(day), months > 0 ? 31 : -1));

/** When each day of a month starts, and then when the last one ends. */
export const dayBounds = (shop: Zoned, day: Day): Instant[] =>
  [...daysOfMonth(day), shiftMonth(day, 1)].map((each) => instantAt(shop, each, 0));

/** The days whose diary a tablet keeps: yesterday, today and the six after. */
export const persistedDays = (today: Day) => [-1, 0, 1, 2, 3, 4, 5, 6].map((days) => shiftDay(today, days));

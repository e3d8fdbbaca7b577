import { type Day, toMinutes, toTime, type Weekday } from './calendar';
import { changesSince } from './changes';
import { LIMITS } from './limits';
import type { Hours, ShopChanges } from './schemas/shop';

type HoursChanges = NonNullable<ShopChanges['hours']>;

const without = (days: readonly Day[], others: readonly Day[]) => days.filter((day) => !others.includes(day));

/** Only the weekdays and dates that differ, so that saving them undoes nobody else's. */
export const hoursChanges = (earlier: readonly Hours[], { weekly, closedDates }: Hours): HoursChanges => ({
  weekly: changesSince(
    earlier.map((hours) => hours.weekly),
    weekly,
  ),
  close: [...new Set(earlier.flatMap((hours) => without(closedDates, hours.closedDates)))],
  reopen: [...new Set(earlier.flatMap((hours) => without(hours.closedDates, closedDates)))],
});

export const changeHours = (
  hours: Hours,
  { weekly, closedDates = hours.closedDates, close = [], reopen = [] }: HoursChanges,
): Hours => ({
  weekly: { ...hours.weekly, ...weekly },
  closedDates: [...new Set([...without(closedDates, reopen), ...close])].sort().slice(-LIMITS.closedDates),
});

export type Ranges = Hours['weekly'][Weekday];
export const USUAL_HOURS = [{ open: '09:00', close: '18:00' }];

/** A day closed, open right through, or with a break in the middle. It opens and closes when it did. */
export function reshaped(ranges: Ranges, count: number): Ranges {
  if (count === 0) return [];
  const [open, close] = [ranges[0]?.open, ranges.at(-1)?.close];
  if (!open || !close) return reshaped(USUAL_HOURS, count);
  const length = toMinutes(close) - toMinutes(open);
  if (count === 1 || length < 60) return [{ open, close }];
  const pause = length < 240 ? 15 : 60;
  const start = Math.floor((toMinutes(open) + length / 2) / pause) * pause;
  return [
    { open, close: toTime(start) },
    { open: toTime(start + pause), close },
  ];
}

import type { Day } from './calendar';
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

import { endOf } from './bookings';
import { type Day, dayOf, type Instant, instantAt, shiftDay, timeOf, toMinutes, weekdayOf } from './calendar';
import type { Booking, TimeSpan } from './schemas/booking';
import type { Hours, Shop } from './schemas/shop';

export type Timetable = Pick<Shop, 'hours' | 'slotMinutes' | 'offsets' | 'petsAtOnce'>;

export const openingOn = (hours: Hours, day: Day) =>
  hours.closedDates.includes(day) ? [] : hours.weekly[weekdayOf(day)];

/** Every start on the day's grid at which something this long ends by closing time. */
export function startsOn(shop: Timetable, day: Day, durationMin: number): Instant[] {
  const starts = new Set<Instant>();
  for (const { open, close } of openingOn(shop.hours, day)) {
    for (let minute = toMinutes(open); minute + durationMin <= toMinutes(close); minute += shop.slotMinutes) {
      starts.add(instantAt(shop, day, minute));
    }
  }
  return [...starts].sort();
}

/** The first day from this one on which the shop still has a start to come, looking a month ahead. */
export function nextOpenDay(shop: Timetable, from: Day, durationMin: number, earliest: Instant): Day {
  const days = Array.from({ length: 31 }, (_, ahead) => shiftDay(from, ahead));
  return days.find((day) => startsOn(shop, day, durationMin).some((start) => start >= earliest)) ?? from;
}

type Visit = Pick<Booking, 'startAt' | 'durationMin'>;

export const spanOf = (visit: Visit): TimeSpan => ({ from: visit.startAt, until: endOf(visit) });
export const overlap = (a: TimeSpan, b: TimeSpan) => a.from < b.until && b.from < a.until;

export function isWithinHours(shop: Pick<Shop, 'hours' | 'offsets'>, { startAt, durationMin }: Visit) {
  const start = toMinutes(timeOf(shop, startAt));
  return openingOn(shop.hours, dayOf(shop, startAt)).some(
    ({ open, close }) => toMinutes(open) <= start && start + durationMin <= toMinutes(close),
  );
}

import { endOf, isLive } from './bookings';
import { type Day, dayOf, type Instant, instantAt, shiftDay, toMinutes, weekdayOf } from './calendar';
import { conflict, invalid } from './refusal';
import type { Booking } from './schemas/booking';
import type { Hours, Shop } from './schemas/shop';

export type Timetable = Pick<Shop, 'hours' | 'slotMinutes' | 'offsets'>;

/** The service to fit in. A booking being moved brings the duration that it was made with. */
type Fitting = { id: string; durationMin: number };

export type Held = Pick<Booking, 'serviceId' | 'startAt' | 'durationMin' | 'status'>;

export interface Slot {
  startAt: Instant;
  /** Staff may take a slot that overlaps, since a salon can have two tables. Members may not. */
  state: 'free' | 'overlaps' | 'taken';
}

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

export function slotsOn(shop: Timetable, day: Day, service: Fitting, bookings: readonly Held[]): Slot[] {
  const held = bookings
    .filter((booking) => booking.serviceId === service.id && isLive(booking))
    .map((booking) => ({ from: booking.startAt, to: endOf(booking) }));
  return startsOn(shop, day, service.durationMin).map((startAt) => {
    if (held.some(({ from }) => from === startAt)) return { startAt, state: 'taken' };
    const end = endOf({ startAt, durationMin: service.durationMin });
    return { startAt, state: held.some(({ from, to }) => from < end && startAt < to) ? 'overlaps' : 'free' };
  });
}

/** The slot that starts at this time. Refuses a time off the grid or already taken. */
export function openSlot(
  shop: Timetable,
  startAt: Instant,
  service: Fitting,
  bookings: readonly Held[],
): Slot {
  const day = dayOf(shop, startAt);
  if (openingOn(shop.hours, day).length === 0) throw invalid('startAt', 'The shop is closed that day.');
  const slot = slotsOn(shop, day, service, bookings).find((each) => each.startAt === startAt);
  if (!slot)
    throw invalid(
      'startAt',
      `Choose a ${shop.slotMinutes}-minute slot in opening hours that ends by closing time.`,
    );
  if (slot.state === 'taken')
    throw conflict('slot_taken', 'That time has just been taken. Choose another.', 'startAt');
  return slot;
}

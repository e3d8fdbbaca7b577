import { endOf, isLive } from './bookings';
import { type Day, dayOf, type Instant, later, plusMinutes, toMinutes } from './calendar';
import { conflict, invalid } from './refusal';
import type { Block, Booking, TimeSpan } from './schemas/booking';
import type { Service } from './schemas/catalogue';
import { openingOn, overlap, spanOf, startsOn, type Timetable } from './slots';

// What fits in the diary, for the counter, members' phones, offers and Counter Mode alike.

/** A pet's service to fit in. A booking being moved brings the duration that it was made with. */
export interface Wish {
  service: Pick<Service, 'id' | 'durationMin' | 'atOnce'>;
  petId?: string;
}

export interface DayPlan {
  bookings: readonly (Pick<Booking, 'serviceId' | 'startAt' | 'durationMin' | 'status'> & {
    petId?: string;
  })[];
  blocks: readonly Block[];
}

export interface Slot {
  startAt: Instant;
  /**
   * Members may book only a `free` one. Staff may take any other after a question, except `taken`: as many as the
   * service allows already start then.
   */
  state: 'free' | 'full' | 'blocked' | 'pet busy' | 'taken';
  /** The busiest moment of the visit, against whichever limit has least room. */
  used: number;
  limit: number;
}

/** The count can rise only where something starts. */
const peak = (spans: readonly TimeSpan[], from: Instant) =>
  Math.max(
    0,
    ...spans
      .map((span) => later(span.from, from))
      .map((at) => spans.filter((span) => span.from <= at && at < span.until).length),
  );

export function slotFinder(
  { petsAtOnce }: Timetable,
  { service, petId }: Wish,
  { bookings, blocks }: DayPlan,
) {
  const held = bookings
    .filter(isLive)
    .map((booking) => ({ ...spanOf(booking), serviceId: booking.serviceId, petId: booking.petId }));
  return (startAt: Instant): Slot => {
    const visit = spanOf({ startAt, durationMin: service.durationMin });
    const during = held.filter((span) => overlap(span, visit));
    const same = during.filter(({ serviceId }) => serviceId === service.id);
    const ofService = { used: peak(same, startAt), limit: service.atOnce };
    const ofShop = { used: peak(during, startAt), limit: petsAtOnce ?? Infinity };
    const load = ofShop.limit - ofShop.used <= ofService.limit - ofService.used ? ofShop : ofService;

    function state() {
      if (same.filter(({ from }) => from === startAt).length >= service.atOnce) return 'taken';
      if (petId && during.some((other) => other.petId === petId)) return 'pet busy';
      if (blocks.some((blocked) => overlap(blocked, visit))) return 'blocked';
      return load.used < load.limit ? 'free' : 'full';
    }
    return { startAt, state: state(), ...load };
  };
}

export const slotsOn = (shop: Timetable, day: Day, wish: Wish, plan: DayPlan) =>
  startsOn(shop, day, wish.service.durationMin).map(slotFinder(shop, wish, plan));

/**
 * For each start of a home's first pet, a slot for every pet: at the same time where there is room, and otherwise as
 * soon after as there is, up to the end of those before it. A start where some pet has no slot at all is left out.
 */
export function partySlotsOn(shop: Timetable, day: Day, [first, ...others]: readonly Wish[], plan: DayPlan) {
  if (!first) return [];
  const grids = others.map(({ service }) => startsOn(shop, day, service.durationMin));
  const holding = ({ service, petId }: Wish, { startAt }: Slot) => ({
    serviceId: service.id,
    durationMin: service.durationMin,
    petId,
    startAt,
    status: 'booked' as const,
  });

  return slotsOn(shop, day, first, plan).flatMap((lead) => {
    const slots: [Slot, ...Slot[]] = [lead];
    const placed = [holding(first, lead)];
    for (const [index, wish] of others.entries()) {
      const latest = plusMinutes(placed.map(endOf).reduce(later), shop.slotMinutes);
      const near = (grids[index] ?? [])
        .filter((start) => start >= lead.startAt && start < latest)
        .map(slotFinder(shop, wish, { ...plan, bookings: [...plan.bookings, ...placed] }));
      const slot =
        near.find(({ state }) => state === 'free') ?? near.find(({ state }) => state !== 'taken') ?? near[0];
      if (!slot) return [];
      slots.push(slot);
      placed.push(holding(wish, slot));
    }
    return [slots];
  });
}

/** The slot that starts at this time. Refuses a time off the grid or already taken. */
export function openSlot(shop: Timetable, startAt: Instant, wish: Wish, plan: DayPlan): Slot {
  const day = dayOf(shop, startAt);
  if (openingOn(shop.hours, day).length === 0) throw invalid('startAt', 'The shop is closed that day.');
  if (!startsOn(shop, day, wish.service.durationMin).includes(startAt))
    throw invalid(
      'startAt',
      `Choose a ${shop.slotMinutes}-minute slot in opening hours that ends by closing time.`,
    );
  const slot = slotFinder(shop, wish, plan)(startAt);
  if (slot.state === 'taken')
    throw conflict('slot_taken', 'That time has just been taken. Choose another.', 'startAt');
  return slot;
}

/** The share of a day's working time that is booked, from 0 to 1. */
export function fullness(shop: Timetable, services: readonly Service[], day: Day, bookedMinutes: number) {
  const openMinutes = openingOn(shop.hours, day).reduce(
    (sum, { open, close }) => sum + toMinutes(close) - toMinutes(open),
    0,
  );
  const places = services.reduce((sum, { archived, atOnce }) => sum + (archived ? 0 : atOnce), 0);
  return (
    bookedMinutes && Math.min(1, bookedMinutes / (openMinutes * Math.min(places, shop.petsAtOnce ?? places)))
  );
}

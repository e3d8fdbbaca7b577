import { isPaid } from './bookings';
import { dayOf, earlier, type Instant, plusDays, type Zoned } from './calendar';
import { sortBy } from './lists';
import type { Booking } from './schemas/booking';
import type { Purchase } from './schemas/purchase';

const FOOD_WARNING_DAYS = 5;

/** The reminder that a pet's history calls for. Working from history is what lets an undo bring the last one back. */
export interface Due {
  /** The sale or booking that it counts from. */
  sourceId: string;
  dueAt: Instant;
  /** An upcoming booking holds it back until it starts. */
  heldUntil: Instant | null;
}

export type FoodSale = Pick<Purchase, 'id' | 'productId' | 'packDays' | 'quantity' | 'createdAt'>;

/** From one pet's standing food sales. Packs of the newest food that were sold on the same day add up. */
export function foodDue(shop: Zoned, sales: readonly FoodSale[]): Due | null {
  const newest = sortBy(
    sales.filter((sale) => sale.packDays),
    (sale) => sale.createdAt + sale.id,
  ).at(-1);
  if (!newest) return null;
  const day = dayOf(shop, newest.createdAt);
  const days = sales
    .filter((sale) => sale.productId === newest.productId && dayOf(shop, sale.createdAt) === day)
    .reduce((sum, sale) => sum + (sale.packDays ?? 0) * sale.quantity, 0);
  return {
    sourceId: newest.id,
    dueAt: plusDays(newest.createdAt, Math.max(1, days - FOOD_WARNING_DAYS)),
    heldUntil: null,
  };
}

export type BathBooking = Pick<Booking, 'id' | 'status' | 'startAt' | 'changedAt' | 'payments'>;

/** From one pet's bath and grooming bookings, and its standing walk-in baths. */
export function bathDue(
  shop: { bathIntervalDays: number },
  bookings: readonly BathBooking[],
  walkIns: readonly Pick<Purchase, 'id' | 'createdAt'>[],
): Due | null {
  const booked = bookings.filter(({ status }) => status === 'booked');
  const baths = [
    ...bookings
      .filter(({ status }) => status === 'done')
      .map(({ id, startAt, changedAt }) => ({ id, at: earlier(startAt, changedAt) })),
    // Paid at drop-off and never marked: the bath still happened.
    ...booked.filter(isPaid).map(({ id, startAt }) => ({ id, at: startAt })),
    ...walkIns.map(({ id, createdAt }) => ({ id, at: createdAt })),
  ];
  const last = sortBy(baths, ({ at, id }) => at + id).at(-1);
  if (!last) return null;
  const upcoming = booked
    .map(({ startAt }) => startAt)
    .filter((startAt) => startAt >= last.at)
    .sort()
    .at(-1);
  return { sourceId: last.id, dueAt: plusDays(last.at, shop.bathIntervalDays), heldUntil: upcoming ?? null };
}

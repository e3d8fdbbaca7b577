import { isPaid } from './bookings';
import { dayOf, earlier, type Instant, plusDays, timeOf, type Zoned } from './calendar';
import { groupBy, sortBy } from './lists';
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
  /** The food that will run out. */
  itemName: string | null;
}

export type FoodSale = Pick<
  Purchase,
  'id' | 'productId' | 'itemName' | 'packDays' | 'quantity' | 'createdAt'
>;

/** From one pet's standing food sales. Of the foods sold on the latest day, it is for the first to run out. */
export function foodDue(shop: Zoned, sales: readonly FoodSale[]): Due | null {
  const newestFirst = sortBy(
    sales.filter((sale) => sale.packDays),
    (sale) => sale.createdAt + sale.id,
    'desc',
  );
  const [latestDay = []] = groupBy(newestFirst, (sale) => dayOf(shop, sale.createdAt)).values();
  const foods = [...groupBy(latestDay, (sale) => String(sale.productId)).values()].map((packs) => ({
    ...packs[0],
    days: packs.reduce((sum, sale) => sum + (sale.packDays ?? 0) * sale.quantity, 0),
  }));
  const [first] = sortBy(foods, ({ createdAt, days }) => Date.parse(plusDays(createdAt, days)));
  if (!first) return null;
  return {
    sourceId: first.id,
    dueAt: plusDays(first.createdAt, Math.max(1, first.days - FOOD_WARNING_DAYS)),
    heldUntil: null,
    itemName: first.itemName,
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
  return {
    sourceId: last.id,
    dueAt: plusDays(last.at, shop.bathIntervalDays),
    heldUntil: upcoming ?? null,
    itemName: null,
  };
}

/** Nobody's phone is made to ring outside these hours, on the shop's clock. */
export const isDaytime = (shop: Zoned, at: Instant) =>
  timeOf(shop, at) >= '09:00' && timeOf(shop, at) < '19:00';

/** A booking that moves needs reminding of again. */
export const subjectOfVisit = ({ id, startAt }: Pick<Booking, 'id' | 'startAt'>) => `${id}@${startAt}`;

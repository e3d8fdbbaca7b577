import { endOf } from '@/domain/bookings';
import {
  type Day,
  dayBounds,
  dayOf,
  dayRange,
  daysOfMonth,
  earlier,
  type Instant,
  instantAt,
  plusDays,
  timeOf,
  toMinutes,
} from '@/domain/calendar';
import { changeHours } from '@/domain/hours';
import { LIMITS } from '@/domain/limits';
import { invalid } from '@/domain/refusal';
import type { Block, TimeSpan } from '@/domain/schemas/booking';
import type { ShopChanges } from '@/domain/schemas/shop';
import { isWithinHours, overlap, spanOf } from '@/domain/slots';
import type { WriteContext } from '../http/idempotency';
import { liveOffers } from '../offers/offers';
import { offsetsOf } from '../shop/offsets';
import { found, type ShopContext } from '../shop-context';
import { readDiary } from './read';

export async function monthLoad({ db, shop }: ShopContext, date: Day) {
  const booked = await db.bookedPerDay(shop.id, dayBounds(shop, date));
  return daysOfMonth(date).map((each, index) => ({
    bookings: 0,
    minutes: 0,
    ...booked.find(({ day }) => day === index),
    date: each,
  }));
}

/** The bookings to come that fit now, and would not with these hours or this block. */
export async function affectedBookings(
  context: ShopContext,
  { hours, block: blocked }: { hours?: ShopChanges['hours']; block?: TimeSpan },
) {
  const { shop, now } = context;
  const after = { ...shop, hours: changeHours(shop.hours, hours ?? {}) };
  const upcoming = await readDiary(
    context,
    { status: 'booked', startAt: { gte: dayRange(shop, dayOf(shop, now)).gte } },
    { orderBy: ['startAt', 'id'] },
  );
  return upcoming.filter(
    (entry) =>
      endOf(entry) > now &&
      ((blocked && overlap(blocked, spanOf(entry))) ||
        (hours && isWithinHours(shop, entry) && !isWithinHours(after, entry))),
  );
}

export async function blockTime(
  { db, shop, create }: WriteContext,
  { id: name, ...fields }: Omit<Block, 'id' | 'shopId'> & { id?: string },
) {
  if (fields.until <= fields.from) throw invalid('until', 'The end must come after the start.');
  if (fields.until > plusDays(fields.from, LIMITS.blockDays))
    throw invalid('until', `Block at most ${LIMITS.blockDays} days at a time.`);
  const id = await create(db.blocks, name, {
    insert: (blockId) => db.blocks.insert({ ...fields, id: blockId, shopId: shop.id }),
    correct: (blockId) => db.blocks.update({ id: blockId }, fields),
  });
  return found(await db.blocks.first({ id }), 'Blocked time');
}

/** For a new time zone: everything still to come keeps its time on the shop's wall. */
export async function keepWallTimes(context: ShopContext, timeZone: string) {
  const { db, shop, now } = context;
  const shopId = shop.id;
  const zoned = { offsets: offsetsOf(timeZone, now) };
  const kept = (at: Instant) => instantAt(zoned, dayOf(shop, at), toMinutes(timeOf(shop, at)));
  // A shop that had the wrong zone has bookings that look past by it, and are still to come by the right one.
  const from = earlier(now, instantAt(shop, dayOf(zoned, now), toMinutes(timeOf(zoned, now))));

  const visits = await db.bookings.find(
    { shopId, startAt: { gte: from } },
    { only: ['id', 'startAt', 'memberId'] },
  );
  await db.saveTimes({
    bookings: visits.map(({ id, startAt }) => ({ id, startAt: kept(startAt) })),
    blocks: (await db.blocks.find({ shopId, until: { gt: from } })).map((row) => ({
      id: row.id,
      from: kept(row.from),
      until: kept(row.until),
    })),
    offers: (await liveOffers(context)).map(({ id, slotTimes, expiresAt }) => ({
      id,
      slotTimes: slotTimes.map(kept),
      expiresAt: kept(expiresAt),
    })),
  });
  await db.memberships.update(
    { shopId, memberId: { in: visits.map(({ memberId }) => memberId) } },
    { revision: shop.revision },
  );
}

import { randomUUID } from 'node:crypto';
import { BOOK_AHEAD_DAYS, CANCEL_HOURS, cancelUntil, MOST_FUTURE_BOOKINGS } from '@/domain/bookings';
import { plusDays } from '@/domain/calendar';
import { formatMoney } from '@/domain/money';
import { conflict, invalid } from '@/domain/refusal';
import type { BookingInput } from '@/domain/schemas/booking';
import { addBooking } from '../diary/booking';
import { setStatus } from '../diary/outcomes';
import { diaryEntryOf } from '../diary/read';
import type { ShopContext } from '../shop-context';
import { ownBooking } from './shop-view';

export async function bookOwn(
  context: ShopContext,
  id: string,
  { totalCents = Infinity, ...input }: BookingInput & { totalCents?: number },
) {
  const { db, shop, now } = context;
  if (input.startAt < now) throw invalid('startAt', 'That time has passed. Choose a later one.');
  if (input.startAt > plusDays(now, BOOK_AHEAD_DAYS))
    throw invalid('startAt', `You can book up to ${BOOK_AHEAD_DAYS} days ahead.`);
  // After a lost reply, "that time is taken" would invite a second booking.
  if (await db.bookings.first({ ...input, status: 'booked' }))
    throw conflict('already_booked', 'You already have this booking.');
  const held = await db.bookings.find(
    { memberId: input.memberId, shopId: shop.id, status: 'booked', startAt: { gte: now } },
    { only: ['id'] },
  );
  if (held.length >= MOST_FUTURE_BOOKINGS)
    throw conflict(
      'too_many_bookings',
      `You can hold ${MOST_FUTURE_BOOKINGS} bookings at a time. Ask the shop for more.`,
    );
  await addBooking(context, null, id, input);
  const booking = await ownBooking(context, id);
  if (booking.totalCents > totalCents)
    throw conflict(
      'price_changed',
      `The price is now ${formatMoney(booking.totalCents, shop.currency)}, so nothing was booked.`,
    );
}

export async function cancelOwn(context: ShopContext, id: string) {
  if (context.now > cancelUntil(await diaryEntryOf(context, id))) {
    throw conflict('too_late', `You can cancel until ${CANCEL_HOURS} hours before. Please call the shop.`);
  }
  await setStatus(context, { id, staffId: null, changeId: randomUUID() }, { status: 'cancelled' });
}

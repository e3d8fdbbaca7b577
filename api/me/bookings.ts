import { randomUUID } from 'node:crypto';
import {
  BOOK_AHEAD_DAYS,
  CANCEL_HOURS,
  cancelUntil,
  MOST_BEFORE_FIRST_VISIT,
  MOST_FUTURE_BOOKINGS,
} from '@/domain/bookings';
import { plusDays } from '@/domain/calendar';
import { formatMoney } from '@/domain/formats';
import { sumOf } from '@/domain/lists';
import { conflict, invalid } from '@/domain/refusal';
import type { PartyInput } from '@/domain/schemas/booking';
import { addBooking, type NewBooking } from '../diary/booking';
import { setStatus } from '../diary/outcomes';
import { bookParty } from '../diary/party';
import { readVisit } from '../diary/read';
import type { WriteContext } from '../http/idempotency';
import { hasBeenIn } from '../join/newcomers';
import { found, type ShopContext } from '../shop-context';
import { ownBookings } from './shop-view';

async function addOwnBooking(context: ShopContext, input: NewBooking) {
  const { db, shop, now } = context;
  if (input.startAt < now) throw invalid('startAt', 'That time has passed. Choose a later one.');
  if (input.startAt > plusDays(now, BOOK_AHEAD_DAYS))
    throw invalid('startAt', `You can book up to ${BOOK_AHEAD_DAYS} days ahead.`);
  // After a lost reply, "that time is taken" would invite a second booking.
  if (
    await db.bookings.first({
      petId: input.petId,
      memberId: input.memberId,
      serviceId: input.serviceId,
      startAt: input.startAt,
      status: 'booked',
    })
  )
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
  if (held.length >= MOST_BEFORE_FIRST_VISIT && !(await hasBeenIn(context, input.memberId)))
    throw conflict(
      'too_many_bookings',
      `You can hold ${MOST_BEFORE_FIRST_VISIT} bookings before your first visit. Ask the shop for more.`,
    );
  await addBooking(context, null, input);
}

export async function bookOwn(
  context: WriteContext,
  { totalCents: shown = Infinity, ...input }: PartyInput & { totalCents?: number },
) {
  const party = await bookParty(context, input, (booking) => addOwnBooking(context, booking));
  const booked = await ownBookings(context, [party, ...party.also]);
  const totalCents = sumOf(booked, (booking) => booking.totalCents);
  if (totalCents > shown)
    throw conflict(
      'price_changed',
      `The price is now ${formatMoney(totalCents, context.shop)}, so nothing was booked.`,
    );
  return found(booked[0], 'Booking');
}

export async function cancelOwn(context: ShopContext, id: string) {
  const visit = await readVisit(context, id);
  if (context.now > cancelUntil(visit.booking)) {
    throw conflict('too_late', `You can cancel until ${CANCEL_HOURS} hours before. Please call the shop.`);
  }
  await setStatus(context, visit, { staffId: null, changeId: randomUUID() }, { status: 'cancelled' });
}

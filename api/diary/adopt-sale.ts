import { isPaid } from '@/domain/bookings';
import { dayOf, dayRange } from '@/domain/calendar';
import { applyToBooking } from '@/domain/ledger';
import type { Booking } from '@/domain/schemas/booking';
import type { Desk } from '../desk';

/**
 * A booking and its sale are one visit in either order. So a booking that is added, moved or brought back takes over
 * that day's walk-in sale of the same service for the same pet. The stamp goes with it, and the card does not move.
 */
export async function adoptSale<Visit extends Booking>({ db, shop }: Desk, booking: Visit): Promise<Visit> {
  const { id, memberId, shopId, petId, serviceId, startAt } = booking;
  const walkIn = {
    memberId,
    shopId,
    petId,
    serviceId,
    bookingId: null,
    voidedAt: null,
    createdAt: dayRange(shop, dayOf(shop, startAt)),
  };
  const sale = !isPaid(booking) && (await db.purchases.first(walkIn, { orderBy: ['createdAt', 'id'] }));
  if (!sale) return booking;
  const paid = applyToBooking(booking, { kind: 'sale', purchase: { ...sale, bookingId: id }, booking });
  await db.purchases.update({ id: sale.id }, { bookingId: id });
  await db.bookings.update({ id }, { payments: paid.payments });
  return paid;
}

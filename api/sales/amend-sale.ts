import { isLive, isPaid, UNDO_MINUTES } from '@/domain/bookings';
import { earlier, type Instant } from '@/domain/calendar';
import { CHECKS } from '@/domain/checks';
import { habitsAfter } from '@/domain/habits';
import { applyToLedger, type SaleChange } from '@/domain/ledger';
import { conflict, forbidden } from '@/domain/refusal';
import { couldPayFor, roleToVoid } from '@/domain/sales';
import { mayActAs, type Staff } from '@/domain/schemas/staff';
import { diaryEntryOf } from '../diary/read';
import { viewAnyMember } from '../members/view';
import { found, type ShopContext } from '../shop-context';
import { reviewChecks } from './checks';
import { changeSales, storeSaleChange } from './store-change';

export async function readSale(context: ShopContext, id: string) {
  const { db, shop } = context;
  const purchase = found(await db.purchases.first({ id, shopId: shop.id }), 'Sale');
  const booking = purchase.bookingId
    ? found(await db.bookings.first({ id: purchase.bookingId }), 'Booking')
    : null;
  return { purchase, booking, member: await viewAnyMember(context, purchase.memberId, purchase.createdAt) };
}

export async function voidSale(
  context: ShopContext,
  staff: Staff,
  id: string,
  occurredAt: Instant = context.now,
) {
  const { db } = context;
  const sale = await readSale(context, id);
  if (sale.purchase.voidedAt) return sale;
  const voided = { voidedAt: earlier(occurredAt, context.now), voidedBy: staff.id, needsCheck: false };
  if (!mayActAs(staff.role, roleToVoid(sale.purchase, voided.voidedAt)))
    throw forbidden('undo_expired', `After ${UNDO_MINUTES} minutes only the owner can undo a sale.`);
  await changeSales(context, { id }, voided);

  const change: SaleChange = {
    kind: 'void',
    purchase: { ...sale.purchase, ...voided },
    booking: sale.booking,
  };
  const after = applyToLedger(sale.member, change);
  await reviewChecks(context, sale.member, after);
  const { memberId, shopId, serviceId, productId } = sale.purchase;
  const previous = await db.purchases.first(
    { memberId, shopId, serviceId, productId, voidedAt: null },
    { orderBy: ['createdAt'], descending: true },
  );
  return storeSaleChange(context, change, sale.member, {
    ...after,
    ...(previous && habitsAfter(after, previous)),
  });
}

export async function acceptSale(context: ShopContext, staffId: string, id: string) {
  await changeSales(
    context,
    { id, shopId: context.shop.id, needsCheck: true },
    { needsCheck: false, checkedBy: staffId },
  );
  return readSale(context, id);
}

/** The walk-in's stamp goes with it to the visit, so the two make one stamp. */
export async function attachSale(context: ShopContext, id: string, bookingId: string) {
  const sale = await readSale(context, id);
  const booking = await diaryEntryOf(context, bookingId);
  if (sale.purchase.bookingId === bookingId) return sale;
  if (isPaid(booking)) throw conflict('already_paid', CHECKS.paidTwice);
  if (!isLive(booking) || !couldPayFor(context.shop, sale.purchase, booking))
    throw conflict('no_match', 'The sale and the booking no longer match, so the booking is still unpaid.');
  await changeSales(context, { id }, { bookingId });
  const change: SaleChange = { kind: 'attach', purchase: { ...sale.purchase, bookingId }, booking };
  return storeSaleChange(context, change, sale.member, applyToLedger(sale.member, change));
}

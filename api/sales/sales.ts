import { isPaid, UNDO_MINUTES } from '@/domain/bookings';
import { earlier, type Instant } from '@/domain/calendar';
import { applyToBooking, applyToLedger, type SaleChange } from '@/domain/ledger';
import { conflict, forbidden } from '@/domain/refusal';
import { ALREADY_PAID, NO_FREE_ONE, ringUp, roleToVoid } from '@/domain/sales';
import type { Purchase, PurchaseInput } from '@/domain/schemas/purchase';
import { mayActAs, type Staff } from '@/domain/schemas/staff';
import { saleTitle } from '@/domain/wording';
import { type Desk, found } from '../desk';
import { saveCard } from '../members/stamps';
import { type MemberView, viewAnyMember } from '../members/view';
import { refreshReminder } from '../reminders/refresh';

/** Goes by the standing sale that happened last, so neither a void nor a late arrival misleads it. */
async function foodPetsAfter(
  { db }: Desk,
  { foodPets }: MemberView,
  { memberId, shopId, productId, reminds }: Purchase,
) {
  if (reminds !== 'food' || !productId) return foodPets;
  const { [productId]: voided, ...others } = foodPets;
  const last = await db.purchases.first(
    { memberId, shopId, productId, voidedAt: null },
    { orderBy: ['createdAt'], descending: true },
  );
  return last?.petId ? { ...others, [productId]: last.petId } : others;
}

/** Stores all that follows from a sale or its void: the visit's payment, the code, the card and the reminder. */
async function settle(desk: Desk, before: MemberView, change: SaleChange) {
  const { db } = desk;
  const { purchase } = change;
  const sold = change.kind === 'sale';
  const booking = change.booking && applyToBooking(change.booking, change);
  if (booking) await db.bookings.update({ id: booking.id }, { payments: booking.payments });
  if (purchase.codeId) await db.codes.update({ id: purchase.codeId }, { spentOn: sold ? purchase.id : null });

  const after = { ...applyToLedger(before, change), foodPets: await foodPetsAfter(desk, before, purchase) };
  const member = await saveCard(desk, before, after, {
    reason: sold ? saleTitle(purchase) : `${saleTitle(purchase)}, undone`,
    staffId: purchase.voidedBy ?? purchase.staffId,
    at: purchase.voidedAt ?? purchase.createdAt,
  });
  if (purchase.reminds && purchase.petId)
    await refreshReminder(desk, member, purchase.petId, purchase.reminds);
  return { purchase, booking, member };
}

export async function readSale(desk: Desk, id: string) {
  const { db, shop } = desk;
  const purchase = found(await db.purchases.first({ id, shopId: shop.id }), 'Sale');
  const booking = purchase.bookingId
    ? found(await db.bookings.first({ id: purchase.bookingId }), 'Booking')
    : null;
  return { purchase, booking, member: await viewAnyMember(desk, purchase.memberId, purchase.createdAt) };
}

const isSameSale = (sale: Purchase, input: PurchaseInput) =>
  sale.memberId === input.memberId &&
  (sale.serviceId ?? sale.productId) === (input.serviceId ?? input.productId) &&
  sale.quantity === input.quantity;

export async function logSale(desk: Desk, staffId: string, id: string, input: PurchaseInput) {
  const { db, shop, now } = desk;
  const { memberId, serviceId, productId, bookingId, chargedCents } = input;
  const known = input.id && (await db.purchases.first({ id }));
  if (known && !isSameSale(known, input))
    throw conflict('id_reused', 'Another sale already has this id.', 'id');
  if (known) return readSale(desk, id);

  const at = earlier(input.occurredAt ?? now, now);
  const member = await viewAnyMember(desk, memberId, at);
  const services = serviceId ? await db.services.find({ shopId: shop.id }) : [];
  const item = productId
    ? found(await db.products.first({ id: productId, shopId: shop.id }), 'Product')
    : found(
        services.find((each) => each.id === serviceId),
        'Service',
      );
  const named = bookingId
    ? found(await db.bookings.first({ id: bookingId, shopId: shop.id, memberId }), 'Booking')
    : undefined;
  if (input.petId)
    found(
      member.pets.find((pet) => pet.id === input.petId),
      'Pet',
    );

  const choice = { ...input, item, booking: named, petId: named?.petId ?? input.petId };
  const { purchase, booking } = ringUp({ shop, services, member, at }, choice, { id, staffId, chargedCents });
  // With chargedCents the money has changed hands, so the sale is kept however stale it is.
  if (chargedCents === undefined) {
    if (!member.active) throw conflict('member_left', `${member.name} is no longer a member.`, 'memberId');
    if (item.archived)
      throw conflict('archived', `${item.name} is no longer sold.`, productId ? 'productId' : 'serviceId');
    if (booking && isPaid(booking)) throw conflict('already_paid', ALREADY_PAID, 'bookingId');
    if (input.useFree && purchase.reason !== 'free') throw conflict('no_free_one', NO_FREE_ONE, 'useFree');
  }
  await db.purchases.insert(purchase);
  return settle(desk, member, { kind: 'sale', purchase, booking });
}

export async function voidSale(desk: Desk, staff: Staff, id: string, occurredAt: Instant = desk.now) {
  const sale = await readSale(desk, id);
  if (sale.purchase.voidedAt) return sale;
  const voided = { voidedAt: earlier(occurredAt, desk.now), voidedBy: staff.id };
  if (!mayActAs(staff.role, roleToVoid(sale.purchase, voided.voidedAt))) {
    throw forbidden('undo_expired', `After ${UNDO_MINUTES} minutes only the owner can undo a sale.`);
  }
  await desk.db.purchases.update({ id }, voided);
  return settle(desk, sale.member, {
    kind: 'void',
    purchase: { ...sale.purchase, ...voided },
    booking: sale.booking,
  });
}

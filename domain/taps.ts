import { checkMove } from './bookings';
import type { Instant } from './calendar';
import { diaryApi } from './endpoints/diary';
import { type Call, toCall } from './endpoints/endpoint';
import { salesApi } from './endpoints/sales';
import { applyToLedger, type Change, type OutcomeChange, type SaleChange } from './ledger';
import { formatMoney } from './money';
import type { SaleChoice, Till } from './pricing';
import { ringUp } from './sales';
import type { BookingStatus, DiaryEntry } from './schemas/booking';
import { isService } from './schemas/catalogue';
import type { Purchase } from './schemas/purchase';
import { STATUS_WORDS } from './wording';

/** Who tapped and when. The key is a new UUID, sent as the Idempotency-Key. */
export interface Tapper {
  key: string;
  staffId: string;
  at: Instant;
}

/** A sale, a void or a status change, ready for the queue. This is a stored format: see docs/architecture.md. */
export interface Tap<Kind extends Change = Change> extends Tapper {
  /** What it was, in the shop's words, for the lists of what is pending or not saved. */
  label: string;
  call: Call;
  change: Kind;
}

export function saleTap(tapper: Tapper, till: Omit<Till, 'at'>, choice: SaleChoice): Tap<SaleChange> {
  const { purchase, booking } = ringUp({ ...till, at: tapper.at }, choice, {
    id: tapper.key,
    staffId: tapper.staffId,
  });
  const { id, memberId, quantity, chargedCents } = purchase;
  const body = {
    id,
    memberId,
    quantity,
    chargedCents,
    serviceId: purchase.serviceId ?? undefined,
    productId: purchase.productId ?? undefined,
    // The server may know of a booking that this tablet doesn't, so a service names only what staff chose.
    petId: (purchase.productId && purchase.petId) ?? choice.petId,
    bookingId: choice.booking?.id,
    shownBookingId: booking?.id,
    packDays: purchase.packDays ?? undefined,
    useFree: purchase.reason === 'free',
    unitPriceCents: choice.unitPriceCents,
    occurredAt: tapper.at,
  };
  return {
    ...tapper,
    label: `${quantity} × ${purchase.itemName} for ${purchase.memberName}, ${formatMoney(chargedCents, till.shop.currency)}`,
    call: toCall(salesApi.create, { body }),
    change: { kind: 'sale', purchase, booking },
  };
}

/** What selling this would record, before any question is asked. Each service is priced after the one before. */
export function previewSales(till: Till, { quantity = 1, ...choice }: SaleChoice): SaleChange[] {
  const times = isService(choice.item) ? quantity : 1;
  let { member } = till;
  return Array.from({ length: times }, (_, index) => {
    const change = {
      kind: 'sale',
      ...ringUp(
        { ...till, member },
        { ...choice, quantity: quantity / times },
        { id: `preview ${index}`, staffId: '' },
      ),
    } as const;
    member = applyToLedger(member, change);
    return change;
  });
}

export const voidTap = (tapper: Tapper, purchase: Purchase): Tap<SaleChange> => ({
  ...tapper,
  label: `Undo the sale of ${purchase.itemName} to ${purchase.memberName}`,
  call: toCall(salesApi.void, { params: { id: purchase.id }, body: { occurredAt: tapper.at } }),
  change: {
    kind: 'void',
    purchase: { ...purchase, voidedAt: tapper.at, voidedBy: tapper.staffId },
    booking: null,
  },
});

export function outcomeTap(tapper: Tapper, entry: DiaryEntry, status: BookingStatus): Tap<OutcomeChange> {
  const { pet, member, service, ...booking } = entry;
  const { key, staffId, at } = tapper;
  checkMove(booking, { status }, at);
  return {
    ...tapper,
    label: `${status === 'booked' ? 'Undo' : STATUS_WORDS[status]}: ${service.name} for ${pet.name} (${member.name})`,
    call: toCall(diaryApi.setStatus, {
      params: { id: booking.id },
      body: { status, occurredAt: at, follows: booking.changeId },
    }),
    change: { kind: 'outcome', booking, status, earnsStamp: service.earnsStamp, changeId: key, staffId, at },
  };
}

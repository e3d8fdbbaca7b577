import { checkMove, standingPayments } from './bookings';
import type { Instant } from './calendar';
import { productsApi } from './endpoints/catalogue';
import { diaryApi } from './endpoints/diary';
import { type Call, toCall } from './endpoints/endpoint';
import { salesApi } from './endpoints/sales';
import type { Change, OutcomeChange, SaleChange } from './ledger';
import { formatMoney } from './money';
import type { Booking, BookingStatus, DiaryEntry } from './schemas/booking';
import type { Product } from './schemas/catalogue';
import type { Purchase } from './schemas/purchase';
import { saleTitle, STATUS_WORDS } from './wording';

/** Who tapped and when. The key is a new UUID, sent as the Idempotency-Key. */
export interface Tapper {
  key: string;
  staffId: string;
  at: Instant;
}

export interface BarcodeChange {
  kind: 'barcode';
  productId: string;
  barcode: string;
}

/** Something done at the counter, ready for the queue. This is a stored format: see docs/architecture.md. */
export interface Tap<Kind = Change | BarcodeChange> extends Tapper {
  /** What it was, in the shop's words, for the lists of what is pending or not saved. */
  label: string;
  call: Call;
  change: Kind;
}

/** Names everything that the tablet showed, so that the server has nothing to choose. */
export const saleCall = ({ purchase, booking }: SaleChange) =>
  toCall(salesApi.create, {
    body: {
      id: purchase.id,
      memberId: purchase.memberId,
      serviceId: purchase.serviceId ?? undefined,
      productId: purchase.productId ?? undefined,
      quantity: purchase.quantity,
      petId: purchase.petId,
      bookingId: purchase.bookingId,
      bookingStartAt: booking?.startAt,
      packDays: purchase.packDays ?? undefined,
      useFree: purchase.reason === 'free',
      unitPriceCents: purchase.unitPriceCents,
      discountPct: purchase.discountPct,
      offerId: purchase.reason === 'offer' ? purchase.offerId : null,
      chargedCents: purchase.chargedCents,
      occurredAt: purchase.createdAt,
    },
  });

export function saleTap(tapper: Tapper, planned: SaleChange, currency: string): Tap<SaleChange> {
  const purchase = { ...planned.purchase, id: tapper.key, staffId: tapper.staffId, createdAt: tapper.at };
  const change = { ...planned, purchase };
  return {
    ...tapper,
    label: `${saleTitle(purchase)} (${purchase.memberName}), ${formatMoney(purchase.chargedCents, currency)}`,
    call: saleCall(change),
    change,
  };
}

export const acceptTap = (tapper: Tapper, purchase: Purchase): Tap<SaleChange> => ({
  ...tapper,
  label: `It’s fine: ${saleTitle(purchase)} (${purchase.memberName})`,
  call: toCall(salesApi.accept, { params: { id: purchase.id } }),
  change: {
    kind: 'accept',
    purchase: { ...purchase, needsCheck: false, checkedBy: tapper.staffId },
    booking: null,
  },
});

export const attachTap = (tapper: Tapper, purchase: Purchase, booking: Booking): Tap<SaleChange> => ({
  ...tapper,
  label: `Already paid: ${saleTitle(purchase)} (${purchase.memberName})`,
  call: toCall(salesApi.attach, { params: { id: purchase.id }, body: { bookingId: booking.id } }),
  change: { kind: 'attach', purchase: { ...purchase, bookingId: booking.id }, booking },
});

export const voidTap = (tapper: Tapper, purchase: Purchase): Tap<SaleChange> => ({
  ...tapper,
  label: `Undo the sale of ${purchase.itemName} to ${purchase.memberName}`,
  call: toCall(salesApi.void, { params: { id: purchase.id }, body: { occurredAt: tapper.at } }),
  change: {
    kind: 'void',
    purchase: { ...purchase, voidedAt: tapper.at, voidedBy: tapper.staffId, needsCheck: false },
    booking: null,
  },
});

/** Whatever payments the entry still has are ones that staff have seen and kept. */
export function outcomeTap(tapper: Tapper, entry: DiaryEntry, status: BookingStatus): Tap<OutcomeChange> {
  const { pet, member, service, ...booking } = entry;
  const { key, staffId, at } = tapper;
  checkMove(booking, { status }, at);
  return {
    ...tapper,
    label: `${status === 'booked' ? 'Undo' : STATUS_WORDS[status]}: ${service.name} for ${pet.name} (${member.name})`,
    call: toCall(diaryApi.setStatus, {
      params: { id: booking.id },
      body: {
        status,
        occurredAt: at,
        follows: booking.changeId,
        keptPayments: standingPayments(booking).map(({ id }) => id),
      },
    }),
    change: { kind: 'outcome', booking, status, earnsStamp: service.earnsStamp, changeId: key, staffId, at },
  };
}

export const barcodeTap = (tapper: Tapper, { id, name }: Product, scanned: string): Tap<BarcodeChange> => ({
  ...tapper,
  label: `Barcode ${scanned} for ${name}`,
  call: toCall(productsApi.setBarcode, { params: { id }, body: { barcode: scanned } }),
  change: { kind: 'barcode', productId: id, barcode: scanned },
});

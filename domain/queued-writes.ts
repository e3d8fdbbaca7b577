import { checkMove, standingPayments } from './bookings';
import type { Instant } from './calendar';
import { productsApi } from './endpoints/catalogue';
import { diaryApi } from './endpoints/diary';
import { type Call, toCall } from './endpoints/endpoint';
import { salesApi } from './endpoints/sales';
import { formatMoney } from './formats';
import type { Change, OutcomeChange, SaleChange } from './ledger';
import type { Booking, BookingStatus, DiaryEntry } from './schemas/booking';
import type { Product } from './schemas/catalogue';
import type { Purchase } from './schemas/purchase';
import type { Shop } from './schemas/shop';
import { saleTitle, STATUS_WORDS } from './wording';

/** Who tapped and when. The key is a new UUID, sent as the Idempotency-Key. */
export interface WriteMeta {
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
export interface QueuedWrite<Kind = Change | BarcodeChange> extends WriteMeta {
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

export function saleWrite(
  meta: WriteMeta,
  planned: SaleChange,
  shop: Pick<Shop, 'currency' | 'formats'>,
): QueuedWrite<SaleChange> {
  const purchase = { ...planned.purchase, id: meta.key, staffId: meta.staffId, createdAt: meta.at };
  const change = { ...planned, purchase };
  return {
    ...meta,
    label: `${saleTitle(purchase)} (${purchase.memberName}), ${formatMoney(purchase.chargedCents, shop)}`,
    call: saleCall(change),
    change,
  };
}

export const acceptWrite = (meta: WriteMeta, purchase: Purchase): QueuedWrite<SaleChange> => ({
  ...meta,
  label: `It’s fine: ${saleTitle(purchase)} (${purchase.memberName})`,
  call: toCall(salesApi.accept, { params: { id: purchase.id } }),
  change: {
    kind: 'accept',
    purchase: { ...purchase, needsCheck: false, checkedBy: meta.staffId },
    booking: null,
  },
});

export const attachWrite = (
  meta: WriteMeta,
  purchase: Purchase,
  booking: Booking,
): QueuedWrite<SaleChange> => ({
  ...meta,
  label: `Already paid: ${saleTitle(purchase)} (${purchase.memberName})`,
  call: toCall(salesApi.attach, { params: { id: purchase.id }, body: { bookingId: booking.id } }),
  change: { kind: 'attach', purchase: { ...purchase, bookingId: booking.id }, booking },
});

export const voidWrite = (meta: WriteMeta, purchase: Purchase): QueuedWrite<SaleChange> => ({
  ...meta,
  label: `Undo the sale of ${purchase.itemName} to ${purchase.memberName}`,
  call: toCall(salesApi.void, { params: { id: purchase.id }, body: { occurredAt: meta.at } }),
  change: {
    kind: 'void',
    purchase: { ...purchase, voidedAt: meta.at, voidedBy: meta.staffId, needsCheck: false },
    booking: null,
  },
});

/** Whatever payments the entry still has are ones that staff have seen and kept. */
export function outcomeWrite(
  meta: WriteMeta,
  entry: DiaryEntry,
  status: BookingStatus,
): QueuedWrite<OutcomeChange> {
  const { pet, member, service, ...booking } = entry;
  const { key, staffId, at } = meta;
  checkMove(booking, { status }, at);
  return {
    ...meta,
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

export const barcodeWrite = (
  meta: WriteMeta,
  { id, name }: Product,
  scanned: string,
): QueuedWrite<BarcodeChange> => ({
  ...meta,
  label: `Barcode ${scanned} for ${name}`,
  call: toCall(productsApi.setBarcode, { params: { id }, body: { barcode: scanned } }),
  change: { kind: 'barcode', productId: id, barcode: scanned },
});

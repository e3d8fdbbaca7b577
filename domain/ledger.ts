import { holdsStamp } from './bookings';
import { type Instant, later } from './calendar';
import { habitsAfter } from './habits';
import { indexById, upsert } from './lists';
import { salesWithOffer } from './offers';
import type { Booking, BookingStatus } from './schemas/booking';
import type { Ledger } from './schemas/member';
import type { Purchase } from './schemas/purchase';
import { addStamps } from './stamps';

/**
 * Something that happened at the counter. The server applies it to what it stores, and the tablet lays it over
 * what it last heard. Applying it to data that already has it changes nothing, which is what keeps a tap whose
 * reply was lost from counting twice.
 */
export type Change = SaleChange | OutcomeChange;

export interface SaleChange {
  /** A sale is made, undone, accepted after a Check, or attached to the visit that it turns out to pay for. */
  kind: 'sale' | 'void' | 'accept' | 'attach';
  /** As it stands after. */
  purchase: Purchase;
  /** Its visit, as it stood before. */
  booking: Booking | null;
}

export interface OutcomeChange {
  kind: 'outcome';
  /** As it stood before. */
  booking: Booking;
  status: BookingStatus;
  earnsStamp: boolean;
  changeId: string;
  staffId: string | null;
  at: Instant;
}

/** How far back a ledger reaches, and so how long a done visit is offered for payment. */
export const LEDGER_DAYS = 7;

const recordOf = (change: Change) => (change.kind === 'outcome' ? change.booking : change.purchase);
export const subjectOf = (change: Change) => recordOf(change).id;
export const memberIdOf = (change: Change) => recordOf(change).memberId;
export const bookingIdOf = (change: Change) =>
  change.kind === 'outcome' ? change.booking.id : change.purchase.bookingId;

export function applyToBooking<Visit extends Booking>(booking: Visit, change: Change): Visit {
  if (booking.id !== bookingIdOf(change)) return booking;
  if (change.kind === 'outcome') {
    if (booking.changeId !== change.booking.changeId) return booking;
    const { status, changeId, at, staffId, earnsStamp } = change;
    return {
      ...booking,
      status,
      changeId,
      changedAt: at,
      updatedBy: staffId,
      unseen: staffId === null,
      cancelledByShop: status === 'cancelled' && staffId !== null,
      doneStamp: status === 'done' && earnsStamp,
    };
  }
  const { id, chargedCents: cents, earnsStamp } = change.purchase;
  const voided = change.kind === 'void';
  if (!voided && booking.payments.some((payment) => payment.id === id)) return booking;
  return { ...booking, payments: upsert(booking.payments, { id, cents, earnsStamp, voided }) };
}

function applyToSale(sale: Purchase | undefined, { kind, purchase }: SaleChange): Purchase {
  if (!sale) return purchase;
  if (sale.voidedAt) return sale;
  const { voidedAt, voidedBy, checkedBy, bookingId } = purchase;
  if (kind === 'void') return { ...sale, voidedAt, voidedBy, needsCheck: false };
  if (kind === 'accept' && sale.needsCheck) return { ...sale, checkedBy, needsCheck: false };
  if (kind === 'attach' && !sale.bookingId) return { ...sale, bookingId };
  return sale;
}

export function applyToSales(sales: readonly Purchase[], changes: readonly Change[]): Purchase[] {
  const byId = indexById(sales);
  for (const change of changes)
    if (change.kind !== 'outcome')
      byId.set(change.purchase.id, applyToSale(byId.get(change.purchase.id), change));
  return [...byId.values()];
}

/** The stamps that a change adds to a visit, or takes from it. */
export const stampsMoved = (visit: Booking, change: Change) =>
  Number(holdsStamp(applyToBooking(visit, change))) - Number(holdsStamp(visit));

function applyToVisits<Holder extends Ledger>(ledger: Holder, change: Change): Holder {
  const visit = ledger.visits.find(({ id }) => id === bookingIdOf(change)) ?? change.booking;
  if (!visit) return ledger;
  return {
    ...ledger,
    visits: upsert(ledger.visits, applyToBooking(visit, change)),
    stampCard: addStamps(ledger.stampCard, stampsMoved(visit, change)),
  };
}

const walkInStamps = (sale?: Purchase) => (sale?.earnsStamp && !sale.bookingId && !sale.voidedAt ? 1 : 0);
const freeOnesUsed = (sale?: Purchase) => (sale?.reason === 'free' && !sale.voidedAt ? 1 : 0);

/** A ledger cannot say whether it has a change from before its own start, so that is left to the server. */
export function applyToLedger<Holder extends Ledger>(ledger: Holder, change: Change): Holder {
  if (change.kind === 'outcome')
    return later(change.at, change.booking.startAt) < ledger.since ? ledger : applyToVisits(ledger, change);

  const known = ledger.sales.find(({ id }) => id === change.purchase.id);
  if (!known && (change.kind !== 'sale' || change.purchase.createdAt < ledger.since)) return ledger;
  const before = known && { ...change.purchase, ...known };
  const after = applyToSale(before, change);
  if (after === before) return ledger;

  const { id, voidedAt, bookingId, offerId } = after;
  const sales = upsert(ledger.sales, { id, voidedAt, bookingId, offerId });
  const { visits, stampCard } = applyToVisits(ledger, { ...change, purchase: after });
  return {
    ...ledger,
    ...habitsAfter(ledger, after),
    visits,
    sales,
    stampCard: addStamps(
      stampCard,
      walkInStamps(after) - walkInStamps(before),
      freeOnesUsed(after) - freeOnesUsed(before),
    ),
    codes: ledger.codes.map((code) =>
      offerId && code.offerId === offerId
        ? { ...code, spentOn: salesWithOffer({ sales }, offerId)[0]?.id ?? null }
        : code,
    ),
  };
}

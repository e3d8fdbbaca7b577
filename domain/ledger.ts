import { holdsStamp } from './bookings';
import type { Instant } from './calendar';
import { upsert } from './lists';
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

/** A sale or, when the purchase is voided, its undoing. `booking` is its visit as it stood before. */
export interface SaleChange {
  kind: 'sale' | 'void';
  purchase: Purchase;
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
      doneStamp: status === 'done' && earnsStamp,
    };
  }
  const { id, chargedCents, earnsStamp } = change.purchase;
  if (change.kind === 'sale' && booking.payments.some((payment) => payment.id === id)) return booking;
  return {
    ...booking,
    payments: upsert(booking.payments, {
      id,
      cents: chargedCents,
      earnsStamp,
      voided: change.kind === 'void',
    }),
  };
}

export function applyToSales(sales: readonly Purchase[], changes: readonly Change[]): Purchase[] {
  const byId = new Map(sales.map((sale) => [sale.id, sale]));
  for (const change of changes) {
    if (change.kind === 'outcome') continue;
    const { id, voidedAt, voidedBy } = change.purchase;
    const known = byId.get(id);
    if (!known) byId.set(id, change.purchase);
    else if (voidedAt && !known.voidedAt) byId.set(id, { ...known, voidedAt, voidedBy });
  }
  return [...byId.values()];
}

function isNews(ledger: Ledger, change: Change): boolean {
  // A ledger cannot say whether it has something from before its own start, so that is left to the server.
  if (change.kind === 'outcome') return change.booking.startAt >= ledger.since;
  const known = ledger.sales.find(({ id }) => id === change.purchase.id);
  return change.kind === 'sale'
    ? !known && change.purchase.createdAt >= ledger.since
    : known?.voidedAt === null;
}

export function applyToLedger<Holder extends Ledger>(ledger: Holder, change: Change): Holder {
  if (!isNews(ledger, change)) return ledger;

  const before = ledger.visits.find(({ id }) => id === bookingIdOf(change)) ?? change.booking;
  const after = before && applyToBooking(before, change);
  const visits = after ? upsert(ledger.visits, after) : ledger.visits;
  const visitStamps = before && after ? Number(holdsStamp(after)) - Number(holdsStamp(before)) : 0;
  if (change.kind === 'outcome')
    return { ...ledger, visits, stampCard: addStamps(ledger.stampCard, visitStamps) };

  const { id, voidedAt, bookingId, codeId, productId, petId, earnsStamp, reason, reminds } = change.purchase;
  const sold = change.kind === 'sale';
  const step = sold ? 1 : -1;
  const walkInStamps = !bookingId && earnsStamp ? step : 0;
  return {
    ...ledger,
    visits,
    stampCard: addStamps(ledger.stampCard, visitStamps + walkInStamps, reason === 'free' ? step : 0),
    sales: upsert(ledger.sales, { id, voidedAt }),
    codes: ledger.codes.map((code) => (code.id === codeId ? { ...code, spentOn: sold ? id : null } : code)),
    foodPets:
      sold && reminds === 'food' && productId && petId
        ? { ...ledger.foodPets, [productId]: petId }
        : ledger.foodPets,
  };
}

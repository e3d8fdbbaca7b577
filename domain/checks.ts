import { standingPayments } from './bookings';
import { salesWithOffer } from './offers';
import type { Ledger } from './schemas/member';
import type { Purchase } from './schemas/purchase';
import { freeOnesOwed } from './stamps';

/** Every reason for which a person must look at a sale. */
export const CHECKS = {
  paidTwice: 'This visit had already been paid for.',
  freeTwice: 'There was no free one left to use.',
  offerTwice: 'This offer had already been used.',
  cancelled: 'This visit was paid for, but it is cancelled.',
  missed: 'This visit was paid for, but it is marked No-show.',
  moved: 'This visit had been moved to another time when it was charged.',
};

/** What is wrong with a sale, going by a ledger that has it. Only the sale's own call can tell that its visit moved. */
export function whyCheck(
  ledger: Ledger,
  sale: Pick<Purchase, 'bookingId' | 'reason' | 'offerId'>,
): string | null {
  const visit = ledger.visits.find(({ id }) => id === sale.bookingId);
  if (visit && standingPayments(visit).length > 1) return CHECKS.paidTwice;
  if (sale.reason === 'free' && freeOnesOwed(ledger.stampCard) > 0) return CHECKS.freeTwice;
  if (sale.offerId && salesWithOffer(ledger, sale.offerId).length > 1) return CHECKS.offerTwice;
  if (visit?.status === 'cancelled') return CHECKS.cancelled;
  return visit?.status === 'no_show' ? CHECKS.missed : null;
}

export const checkFields = (check: string | null) => ({ check, needsCheck: check !== null, checkedBy: null });

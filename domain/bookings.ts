import { type Instant, minutesBetween, plusMinutes } from './calendar';
import { sortBy } from './lists';
import { conflict } from './refusal';
import type { Booking, BookingStatus, OutcomeInput } from './schemas/booking';
import { STATUS_WORDS } from './wording';

export const UNDO_MINUTES = 10;

// What members may do from their own phones.
export const CANCEL_HOURS = 2;
export const BOOK_AHEAD_DAYS = 90;
export const MOST_FUTURE_BOOKINGS = 10;
export const MOST_BEFORE_FIRST_VISIT = 3;

export const cancelUntil = ({ startAt }: Pick<Booking, 'startAt'>) =>
  plusMinutes(startAt, -CANCEL_HOURS * 60);

export const withinUndo = (tappedAt: Instant, now: Instant) =>
  Math.abs(minutesBetween(tappedAt, now)) <= UNDO_MINUTES;

/** The statuses that hold a slot. */
export const LIVE_STATUSES: readonly BookingStatus[] = ['booked', 'done'];

export const isLive = ({ status }: Pick<Booking, 'status'>) => LIVE_STATUSES.includes(status);

export const endOf = (booking: Pick<Booking, 'startAt' | 'durationMin'>) =>
  plusMinutes(booking.startAt, booking.durationMin);

export const standingPayments = ({ payments }: Pick<Booking, 'payments'>) =>
  payments.filter(({ voided }) => !voided);

export const isPaid = (booking: Pick<Booking, 'payments'>) => standingPayments(booking).length > 0;

export const paidCents = (booking: Booking) =>
  standingPayments(booking).reduce((sum, { cents }) => sum + cents, 0);

/** One visit, one stamp: it is held while the visit is done or paid. */
export const holdsStamp = (booking: Booking) =>
  booking.doneStamp || standingPayments(booking).some(({ earnsStamp }) => earnsStamp);

/** The members in a day's diary, those most likely to be at the till first: done and unpaid, then expected, then paid. */
export const likelyBuyers = (bookings: readonly Booking[]) =>
  sortBy(bookings.filter(isLive), (booking) => (isPaid(booking) ? 2 : booking.status === 'done' ? 0 : 1)).map(
    ({ memberId }) => memberId,
  );

const MOVES: Record<BookingStatus, readonly BookingStatus[]> = {
  booked: ['done', 'no_show', 'cancelled'],
  done: ['booked'],
  no_show: ['booked'],
  cancelled: ['booked'],
};

/** Where a booking can go at this time; going back to booked is Undo. Drives both the buttons and the server. */
export const movesOf = (booking: Pick<Booking, 'status' | 'changedAt'>, at: Instant) =>
  booking.status === 'booked' || withinUndo(booking.changedAt, at) ? MOVES[booking.status] : [];

export function checkMove(booking: Booking, { status, follows }: OutcomeInput, at: Instant): void {
  const current = STATUS_WORDS[booking.status];
  if (follows !== undefined && follows !== booking.changeId) {
    throw conflict(
      'booking_changed',
      `Someone else changed this booking first. It is now marked ${current}.`,
    );
  }
  if (!MOVES[booking.status].includes(status))
    throw conflict('wrong_status', `This booking is already marked ${current}.`);
  if (!movesOf(booking, at).includes(status))
    throw conflict('undo_expired', `Undo is only possible for ${UNDO_MINUTES} minutes.`);
}

import * as z from 'zod';
import { LIMITS } from '../limits';
import { service } from './catalogue';
import { id, instant, line, named } from './fields';
import { offerTerms } from './offer';
import { shopPet } from './pet';

export const BOOKING_STATUSES = ['booked', 'done', 'no_show', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

const status = z.enum(BOOKING_STATUSES, 'Choose booked, done, no_show or cancelled');

/** An idempotency key, which also names the status change that it was sent with. */
export const changeKey = z.string().regex(/^[!-~]{1,100}$/, 'Use 1 to 100 plain characters');

export const bookingInput = z.object({ memberId: id, petId: id, serviceId: id, startAt: instant });
export type BookingInput = z.infer<typeof bookingInput>;

export const partyInput = bookingInput.extend({
  ...named,
  also: z
    .array(bookingInput.omit({ memberId: true }))
    .max(LIMITS.petsBookedTogether - 1, `Book at most ${LIMITS.petsBookedTogether} pets together`)
    .optional()
    .describe('More of the member’s pets. All are booked, or none'),
});
export type PartyInput = z.infer<typeof partyInput>;

export const timeSpan = z.object({ from: instant, until: instant });
export type TimeSpan = z.infer<typeof timeSpan>;

export const blockInput = timeSpan.extend({ label: line('Say what the time is for') });
export const block = blockInput.extend({ id, shopId: id });
export type Block = z.infer<typeof block>;

export const moveInput = z.object({
  startAt: instant,
  follows: changeKey
    .optional()
    .describe('The changeId that the caller saw. If there has been another, the answer is 409'),
  changeId: id.optional().describe('Names this move, so that a correction of it may follow it'),
});
export type MoveInput = z.infer<typeof moveInput>;

export const outcomeInput = z.object({
  status,
  occurredAt: instant.optional(),
  follows: changeKey.optional(),
  keptPayments: z
    .array(id)
    .max(LIMITS.pageSize)
    .optional()
    .describe(
      'The payments that staff chose to keep. Any other on a cancelled or missed visit is marked Check',
    ),
});
export type OutcomeInput = z.infer<typeof outcomeInput>;

export const booking = bookingInput.extend({
  id,
  shopId: id,
  durationMin: z.int(),
  serviceName: z.string().describe('As it was when booked, like the price and the member discount'),
  priceCents: z.int(),
  memberDiscountPct: z.int(),
  status,
  ...offerTerms.shape,
  updatedBy: id.nullable(),
  changeId: changeKey.describe('The latest change, which the next one names in "follows"'),
  changedAt: instant,
  unseen: z.boolean().describe('Made or cancelled on the member’s phone, and not yet seen by staff'),
  cancelledByShop: z.boolean(),
  movedFrom: instant.nullable().describe('Its time before the shop last moved it'),
  bookedWith: id.nullable().describe('The first of the bookings that were made together with it'),
  doneStamp: z.boolean().describe('Done, on a service that earned a stamp at the time'),
  payments: z
    .array(z.object({ id, cents: z.int(), earnsStamp: z.boolean(), voided: z.boolean() }))
    .describe('The purchases made for this visit'),
});
export type Booking = z.infer<typeof booking>;

export const diaryEntry = booking.extend({
  pet: shopPet.pick({ id: true, name: true, species: true, breed: true, birthDate: true, warning: true }),
  member: z.object({ id, name: z.string(), phone: z.string() }),
  service: service.pick({ id: true, name: true, kind: true, priceCents: true, earnsStamp: true }),
});
export type DiaryEntry = z.infer<typeof diaryEntry>;

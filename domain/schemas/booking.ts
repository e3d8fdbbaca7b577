import * as z from 'zod';
import { LIMITS } from '../limits';
import { service } from './catalogue';
import { id, instant } from './fields';
import { offerTerms } from './offer';
import { pet } from './pet';

export const BOOKING_STATUSES = ['booked', 'done', 'no_show', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

const status = z.enum(BOOKING_STATUSES, 'Choose booked, done, no_show or cancelled');

/** An idempotency key, which also names the status change that it was sent with. */
export const changeKey = z.string().regex(/^[!-~]{1,100}$/, 'Use 1 to 100 plain characters');

export const bookingInput = z.object({ memberId: id, petId: id, serviceId: id, startAt: instant });
export type BookingInput = z.infer<typeof bookingInput>;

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
  doneStamp: z.boolean().describe('Done, on a service that earned a stamp at the time'),
  payments: z
    .array(z.object({ id, cents: z.int(), earnsStamp: z.boolean(), voided: z.boolean() }))
    .describe('The purchases made for this visit'),
});
export type Booking = z.infer<typeof booking>;

export const diaryEntry = booking.extend({
  pet: pet.pick({ id: true, name: true, species: true, breed: true, birthDate: true }),
  member: z.object({ id, name: z.string(), phone: z.string() }),
  service: service.pick({ id: true, name: true, kind: true, priceCents: true, earnsStamp: true }),
});
export type DiaryEntry = z.infer<typeof diaryEntry>;

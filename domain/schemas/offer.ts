import * as z from 'zod';
import { LIMITS } from '../limits';
import { id, instant, line, wholeNumber } from './fields';

export const offerInput = z.object({
  title: line('Enter a title'),
  serviceId: id.nullish(),
  discountPct: wholeNumber(1, 90),
  slotTimes: z.array(instant).max(LIMITS.offerSlots, `Choose at most ${LIMITS.offerSlots} times`),
  expiresAt: instant,
});
export type OfferInput = z.infer<typeof offerInput>;

export const offer = offerInput.extend({
  id,
  shopId: id,
  kind: z.enum(['last_minute']),
  serviceId: id.nullable(),
  status: z.enum(['active', 'expired', 'withdrawn']),
  createdAt: instant,
});
export type Offer = z.infer<typeof offer>;

/** An offer as a booking or a code was given it. They keep these terms whatever becomes of the offer. */
export const offerTerms = z.object({
  offerId: id.nullable(),
  offerPct: z.int().nullable(),
  offerServiceId: id.nullable(),
});
export type OfferTerms = z.infer<typeof offerTerms>;

export const codeDigits = z
  .string('Enter the 4 digits')
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{4}$/, 'Enter the 4 digits');

export const code = z.object({
  id,
  shopId: id,
  memberId: id,
  code: z.string(),
  ...offerTerms.shape,
  issuedAt: instant,
  expiresAt: instant,
  redeemedAt: instant.nullable(),
  spentOn: id.nullable().describe('The purchase that used it'),
});
export type Code = z.infer<typeof code>;

import * as z from 'zod';
import { LIMITS } from '../limits';
import { booking } from './booking';
import { id, instant, line, optionalEmail, optionalPhone, phone, wholeNumber } from './fields';
import { code } from './offer';
import { shopPet } from './pet';
import { purchase } from './purchase';

export const contact = z.object({ name: line('Enter a name'), phone, email: optionalEmail });

export const contactInput = contact.partial({ email: true });
export type ContactInput = z.infer<typeof contactInput>;

/** As a shop keeps it. Only the name is needed. */
export const shopContact = contact.extend({ phone: optionalPhone });

/** What a member is happy to hear of from one shop. */
export const choices = z.object({ wantsReminders: z.boolean(), wantsOffers: z.boolean() });
export type Choices = z.infer<typeof choices>;

export const stampCard = z.object({ count: z.int(), freeEarned: z.int(), freeUsed: z.int() });
export type StampCard = z.infer<typeof stampCard>;

export const stampAdjustment = z.object({
  stamps: wholeNumber(-100, 100).refine((stamps) => stamps !== 0, 'Choose how many stamps to add or remove'),
  reason: line('Say why', LIMITS.reasonLength),
});

export const stampEntry = z.object({
  id,
  stamps: z.int(),
  freeUsed: z.int(),
  reason: z.string(),
  staffId: id.nullable(),
  at: instant,
});

/** A member as they see themselves. */
export const person = shopContact.extend({ id, userId: z.string(), createdAt: instant });

export const membership = z.object({
  id,
  shopId: id,
  memberId: id,
  joinedAt: instant,
  status: z.enum(['active', 'left']),
});

/** All that a member's prices and stamps in one shop depend on, as it stood at one moment. */
const ledger = z.object({
  stampCard,
  since: instant.describe('Visits, sales and codes are complete from this time on'),
  visits: z.array(booking),
  sales: z.array(purchase.pick({ id: true, voidedAt: true, bookingId: true, offerId: true })),
  codes: z.array(code),
  foodPets: z.record(z.string(), id).describe('The pet that each food was last bought for, by product'),
  lastBought: z
    .record(z.string(), instant)
    .describe('When each of their latest services and products was bought'),
});
export type Ledger = z.infer<typeof ledger>;

export const member = shopContact.extend({
  id,
  joinedAt: instant,
  lastSeenAt: instant,
  revision: z.int().describe('The shop’s revision when this member last changed'),
  editable: z.boolean().describe('Always true: each shop edits its own record of a member'),
  pets: z.array(shopPet),
  ...choices.shape,
  ...ledger.shape,
});
export type Member = z.infer<typeof member>;

/** An imported member's `lastSeenAt`, so that they never push those who were really in out of a tablet's offline list. */
export const NEVER_SEEN = '2000-01-01T00:00:00.000Z';

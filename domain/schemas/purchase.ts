import * as z from 'zod';
import { LIMITS } from '../limits';
import { packDays } from './catalogue';
import { id, instant, priceCents, wholeNumber } from './fields';
import { REMINDER_KINDS } from './reminder';

export const PRICE_REASONS = ['list', 'member', 'offer', 'free'] as const;
export type PriceReason = (typeof PRICE_REASONS)[number];

export const purchaseInput = z
  .object({
    id: id.optional(),
    memberId: id,
    serviceId: id.optional(),
    productId: id.optional(),
    quantity: wholeNumber(1, LIMITS.quantity).default(1),
    petId: id
      .nullish()
      .describe('Left out: the visit’s pet, the only pet, or the one that this food was last for'),
    bookingId: id
      .nullish()
      .describe('Null is a walk-in. Left out: that day’s unpaid visit for the same service'),
    shownBookingId: id.optional().describe('What a queue of format 1 calls bookingId'),
    bookingStartAt: instant
      .optional()
      .describe('The visit’s time as shown. If it has moved, the sale is marked Check'),
    packDays: packDays.optional(),
    useFree: z.boolean().optional(),
    unitPriceCents: priceCents.optional(),
    discountPct: wholeNumber(0, 100).optional().describe('The discount that was given, with chargedCents'),
    offerId: id.nullish().describe('The offer that gave that discount'),
    chargedCents: wholeNumber(0, LIMITS.priceCents * LIMITS.quantity).optional(),
    occurredAt: instant.optional(),
  })
  .refine((sale) => !sale.serviceId !== !sale.productId, {
    path: ['serviceId'],
    error: 'Name either a service or a product',
  })
  .refine((sale) => !sale.serviceId || sale.quantity === 1, {
    path: ['quantity'],
    error: 'Save each service as a purchase of its own',
  })
  .refine((sale) => !sale.bookingId || !sale.productId, {
    path: ['bookingId'],
    error: 'Only a service can pay for a booking',
  })
  .refine((sale) => sale.discountPct === undefined || sale.chargedCents !== undefined, {
    path: ['discountPct'],
    error: 'Give a discount only with what was charged',
  });
export type PurchaseInput = z.infer<typeof purchaseInput>;

export const purchase = z.object({
  id,
  shopId: id,
  memberId: id,
  memberName: z.string(),
  petId: id.nullable(),
  petName: z.string().nullable(),
  serviceId: id.nullable(),
  productId: id.nullable(),
  itemName: z.string(),
  bookingId: id.nullable(),
  quantity: z.int(),
  packDays: z.int().nullable(),
  unitPriceCents: z.int(),
  discountPct: z.int(),
  reason: z.enum(PRICE_REASONS).describe('Why the total is what it is'),
  offerId: id.nullable(),
  codeId: id.nullable(),
  totalCents: z.int(),
  chargedCents: z.int().describe('What the customer was asked for'),
  check: z.string().nullable().describe('Why someone should look at this sale'),
  needsCheck: z.boolean().describe('True until the sale is undone or someone says that it is fine'),
  checkedBy: id.nullable(),
  earnsStamp: z.boolean(),
  reminds: z.enum(REMINDER_KINDS).nullable(),
  staffId: id,
  createdAt: instant,
  voidedAt: instant.nullable(),
  voidedBy: id.nullable(),
});
export type Purchase = z.infer<typeof purchase>;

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
    petId: id.optional(),
    bookingId: id.optional(),
    shownBookingId: id
      .optional()
      .describe('The visit that the tablet showed as paid, for when the server finds no unpaid one'),
    packDays: packDays.optional(),
    useFree: z.boolean().optional(),
    unitPriceCents: priceCents.optional(),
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
  totalCents: z.int().describe('What the rules give'),
  chargedCents: z.int().describe('What the customer was asked for'),
  check: z.string().nullable().describe('Why someone should look at this sale'),
  earnsStamp: z.boolean(),
  reminds: z.enum(REMINDER_KINDS).nullable(),
  staffId: id,
  createdAt: instant,
  voidedAt: instant.nullable(),
  voidedBy: id.nullable(),
});
export type Purchase = z.infer<typeof purchase>;

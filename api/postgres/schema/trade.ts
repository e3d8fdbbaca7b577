import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Instant } from '@/domain/calendar';
import { type Booking, BOOKING_STATUSES } from '@/domain/schemas/booking';
import { PRICE_REASONS } from '@/domain/schemas/purchase';
import { REMINDER_KINDS } from '@/domain/schemas/reminder';
import { instant, primaryId, within } from '../columns';
import { memberId, petKey } from './members';
import { products, services, shopId, staffId } from './shops';

export const offerStatus = pgEnum('offer_status', ['active', 'withdrawn']);
export const bookingStatus = pgEnum('booking_status', BOOKING_STATUSES);
export const priceReason = pgEnum('price_reason', PRICE_REASONS);
export const reminderKind = pgEnum('reminder_kind', REMINDER_KINDS);

const serviceId = () => uuid().references(() => services.id);

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    shopId: shopId(),
    title: text().notNull(),
    serviceId: serviceId(),
    discountPct: integer().notNull(),
    slotTimes: jsonb().$type<Instant[]>().notNull(),
    expiresAt: instant().notNull(),
    status: offerStatus().notNull(),
    archived: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.shopId, t.expiresAt), check('offers_discount', within(t.discountPct, 1, 90))],
);

const offerId = () => uuid().references(() => offers.id);

const offerTerms = () => ({ offerId: offerId(), offerPct: integer(), offerServiceId: serviceId() });

export const codes = pgTable(
  'codes',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    code: text().notNull(),
    ...offerTerms(),
    issuedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    redeemedAt: instant(),
    spentOn: uuid(),
  },
  (t) => [
    unique('codes_one_per_offer').on(t.offerId, t.memberId),
    index().on(t.shopId, t.code, t.expiresAt),
    index().on(t.memberId, t.shopId, t.expiresAt),
    check('codes_digits', sql`${t.code} ~ '^[0-9]{4}$'`),
  ],
);

/** A visit is recent if it starts lately, or was marked lately. */
export const lastActivity = (booking: Record<'startAt' | 'changedAt', AnyPgColumn>) =>
  sql`greatest(${booking.startAt}, ${booking.changedAt})`;

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    petId: uuid().notNull(),
    serviceId: serviceId().notNull(),
    startAt: instant().notNull(),
    durationMin: integer().notNull(),
    serviceName: text().notNull(),
    priceCents: integer().notNull(),
    memberDiscountPct: integer().notNull(),
    status: bookingStatus().notNull(),
    ...offerTerms(),
    updatedBy: staffId(),
    changeId: text().notNull(),
    changedAt: instant().notNull(),
    unseen: boolean().notNull(),
    cancelledByShop: boolean().notNull(),
    movedFrom: instant(),
    bookedWith: uuid(),
    doneStamp: boolean().notNull(),
    payments: jsonb().$type<Booking['payments']>().notNull(),
  },
  (t) => [
    petKey('bookings', t),
    index().on(t.shopId, t.unseen),
    index().on(t.shopId, t.startAt),
    index().on(t.memberId, t.shopId, t.startAt),
    index('bookings_last_activity').on(t.memberId, t.shopId, lastActivity(t)),
    index('bookings_of_pet').on(t.petId, t.shopId, t.status, sql`least(${t.startAt}, ${t.changedAt})`),
    index().on(t.serviceId),
    index().on(t.updatedBy),
    index()
      .on(t.offerId)
      .where(sql`${t.offerId} is not null`),
    check('bookings_stamp', sql`${t.status} = 'done' or not ${t.doneStamp}`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    id: primaryId(),
    shopId: shopId(),
    label: text().notNull(),
    from: instant().notNull(),
    until: instant().notNull(),
  },
  (t) => [index().on(t.shopId, t.until)],
);

export const purchases = pgTable(
  'purchases',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    memberName: text().notNull(),
    petId: uuid(),
    petName: text(),
    serviceId: serviceId(),
    productId: uuid().references(() => products.id),
    itemName: text().notNull(),
    bookingId: uuid().references(() => bookings.id),
    quantity: integer().notNull(),
    packDays: integer(),
    unitPriceCents: integer().notNull(),
    discountPct: integer().notNull(),
    reason: priceReason().notNull(),
    offerId: offerId(),
    codeId: uuid().references(() => codes.id),
    totalCents: bigint({ mode: 'number' }).notNull(),
    chargedCents: bigint({ mode: 'number' }).notNull(),
    check: text(),
    needsCheck: boolean().notNull(),
    checkedBy: staffId(),
    earnsStamp: boolean().notNull(),
    reminds: reminderKind(),
    staffId: staffId().notNull(),
    createdAt: instant().notNull(),
    voidedAt: instant(),
    voidedBy: staffId(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [
    petKey('purchases', t),
    index().on(t.shopId, t.createdAt),
    index().on(t.shopId, t.needsCheck),
    index().on(t.shopId, t.revision),
    index().on(t.petId, t.shopId, t.reminds, t.createdAt),
    index().on(t.memberId, t.shopId, t.createdAt),
    index()
      .on(t.productId)
      .where(sql`${t.productId} is not null`),
    index()
      .on(t.serviceId)
      .where(sql`${t.serviceId} is not null`),
    index()
      .on(t.offerId)
      .where(sql`${t.offerId} is not null`),
    index().on(t.staffId),
    index()
      .on(t.voidedBy)
      .where(sql`${t.voidedBy} is not null`),
    check('purchases_one_item', sql`(${t.serviceId} is null) <> (${t.productId} is null)`),
    check('purchases_quantity', sql`${t.quantity} = 1 or (${t.quantity} > 1 and ${t.serviceId} is null)`),
    check('purchases_money', sql`least(${t.unitPriceCents}, ${t.totalCents}, ${t.chargedCents}) >= 0`),
    check('purchases_discount', within(t.discountPct, 0, 100)),
  ],
);

import { sql } from 'drizzle-orm';
import {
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
import { SERVICE_KINDS } from '@/domain/schemas/catalogue';
import type { ListKind } from '@/domain/schemas/list';
import { type Formats, type Hours, SHOP_TYPES } from '@/domain/schemas/shop';
import { ROLES } from '@/domain/schemas/staff';
import { instant, primaryId, within } from '../columns';

export const shopType = pgEnum('shop_type', SHOP_TYPES);
export const staffRole = pgEnum('staff_role', ROLES);
export const serviceKind = pgEnum('service_kind', SERVICE_KINDS);

export const accounts = pgTable('accounts', {
  id: primaryId(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    tokenHash: text().notNull().unique('sessions_token'),
    lastUsedAt: instant().notNull(),
  },
  (t) => [index().on(t.accountId)],
);

export const shops = pgTable(
  'shops',
  {
    id: primaryId(),
    accountId: uuid()
      .notNull()
      .unique('shops_account')
      .references(() => accounts.id),
    name: text().notNull(),
    type: shopType().notNull(),
    phone: text().notNull(),
    address: text().notNull(),
    logoId: uuid(),
    /** Whether the logo is pale on a clear background. Null until it has been looked at. */
    logoIsPale: boolean(),
    hours: jsonb().$type<Hours>().notNull(),
    slotMinutes: integer().notNull(),
    petsAtOnce: integer(),
    memberDiscountPct: integer().notNull(),
    joinToken: text().notNull().unique('shops_join_token'),
    clinicalEnabled: boolean().notNull(),
    custodyEnabled: boolean().notNull(),
    bathIntervalDays: integer().notNull(),
    /** Null only for a shop whose time zone belongs to no country, and which has not chosen one. */
    country: text(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    clock: integer().$type<Formats['clock']>(),
    weightUnit: text().$type<Formats['weightUnit']>(),
    revision: bigint({ mode: 'number' }).notNull(),
    /** The revision at which the shop itself, its staff, its catalogue or its offers last changed. */
    setupRevision: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [
    check('shops_discount', within(t.memberDiscountPct, 0, 50)),
    check('shops_slot', sql`${t.slotMinutes} > 0`),
  ],
);

export const shopId = () =>
  uuid()
    .notNull()
    .references(() => shops.id);

export const logos = pgTable('logos', {
  id: primaryId(),
  shopId: shopId().unique('logos_shop'),
  mediaType: text().notNull(),
  base64: text().notNull(),
});

/** A deleted row is hidden everywhere but stays, because a tablet may still hold an unsent sale that names it. */
const deleted = () => boolean().notNull();

export const staff = pgTable(
  'staff',
  {
    id: primaryId(),
    shopId: shopId(),
    name: text().notNull(),
    pinHash: text().notNull(),
    role: staffRole().notNull(),
    active: boolean().notNull(),
    deleted: deleted(),
  },
  (t) => [index().on(t.shopId)],
);

export const staffId = () => uuid().references(() => staff.id);

const listed = () => ({
  id: primaryId(),
  shopId: shopId(),
  name: text().notNull(),
  priceCents: integer().notNull(),
  archived: boolean().notNull(),
  deleted: deleted(),
});

export const services = pgTable(
  'services',
  {
    ...listed(),
    kind: serviceKind().notNull(),
    durationMin: integer().notNull(),
    earnsStamp: boolean().notNull(),
    atOnce: integer().notNull(),
  },
  (t) => [
    index().on(t.shopId),
    check('services_figures', sql`${t.priceCents} >= 0 and ${t.durationMin} > 0`),
  ],
);

export const products = pgTable(
  'products',
  { ...listed(), isFood: boolean().notNull(), defaultPackDays: integer(), barcode: text(), importId: uuid() },
  (t) => [index().on(t.shopId), check('products_price', sql`${t.priceCents} >= 0`)],
);

export const usedKeys = pgTable(
  'used_keys',
  { shopId: shopId(), key: text().notNull(), requestHash: text().notNull(), recordId: uuid().notNull() },
  (t) => [unique('used_keys_once').on(t.key, t.shopId)],
);

export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    shopId: shopId(),
    kind: text().$type<ListKind>().notNull(),
    at: instant().notNull(),
    /** Back to 0 once an undo has finished. */
    added: integer().notNull(),
    undone: boolean().notNull(),
  },
  (t) => [index().on(t.shopId, t.at)],
);

/** One row, which tells a restored database from the one that was backed up. See restore.ts. */
export const restoreMark = pgTable('restore_mark', { writtenBy: text().notNull() });

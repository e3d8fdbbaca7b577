import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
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
import { type Pet, SPECIES } from '@/domain/schemas/pet';
import { instant, primaryId } from '../columns';
import { shopId, staffId } from './shops';

export const species = pgEnum('species', SPECIES);
export const membershipStatus = pgEnum('membership_status', ['active', 'left']);

export const members = pgTable('members', {
  id: primaryId(),
  userId: text().notNull().unique('members_user'),
  name: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  pushToken: text(),
  tokenHash: text().unique('members_token'),
  createdAt: instant().notNull(),
});

export const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id);

export const pets = pgTable(
  'pets',
  {
    id: primaryId(),
    memberId: memberId(),
    name: text().notNull(),
    species: species().notNull(),
    breed: text(),
    birthDate: date(),
    tagCode: text().notNull().unique('pets_tag_code'),
    gone: boolean().notNull(),
  },
  (t) => [index().on(t.memberId)],
);

export const petId = () => uuid().references(() => pets.id);

export const memberships = pgTable(
  'memberships',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    joinedAt: instant().notNull(),
    status: membershipStatus().notNull(),
    lastSeenAt: instant().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    /** Whether the member has ever joined another shop. */
    shared: boolean().notNull(),
    /** The member as this shop last knew them. These three stop following the member when the membership ends. */
    name: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    /** Likewise their pets. Empty while the membership is active. */
    petsOnLeaving: jsonb().$type<Pet[]>().notNull(),
    searchText: text().notNull(),
    /** These two are the sums of the member's stamp entries. */
    stamps: integer().notNull(),
    freeUsed: integer().notNull(),
    foodPets: jsonb().$type<Record<string, string>>().notNull(),
    lastBought: jsonb().$type<Record<string, Instant>>().notNull(),
  },
  (t) => [
    unique('memberships_once').on(t.memberId, t.shopId),
    index().on(t.shopId, t.lastSeenAt, t.id),
    index().on(t.shopId, t.revision),
    index('memberships_search')
      .using('gin', t.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 64 }),
    check('memberships_card', sql`${t.stamps} >= 0 and ${t.freeUsed} >= 0`),
  ],
);

export const stampEntries = pgTable(
  'stamp_entries',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    stamps: integer().notNull(),
    freeUsed: integer().notNull(),
    reason: text().notNull(),
    staffId: staffId(),
    at: instant().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [index().on(t.memberId, t.shopId, t.revision), index().on(t.staffId)],
);

export const phoneLinks = pgTable(
  'phone_links',
  {
    id: primaryId(),
    shopId: shopId(),
    memberId: memberId(),
    staffId: staffId().notNull(),
    tokenHash: text().notNull().unique('phone_links_token'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (t) => [index().on(t.memberId)],
);

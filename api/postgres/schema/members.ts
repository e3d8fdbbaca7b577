import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Instant } from '@/domain/calendar';
import { SPECIES } from '@/domain/schemas/pet';
import { CUSTODY_KINDS } from '@/domain/schemas/record';
import { instant, primaryId } from '../columns';
import { shopId, staffId } from './shops';

export const species = pgEnum('species', SPECIES);
export const custodyKind = pgEnum('custody_kind', CUSTODY_KINDS);
export const membershipStatus = pgEnum('membership_status', ['active', 'left']);

/** A member's id, which is the same in every shop. All that is known about them is each shop's own. */
export const members = pgTable('members', {
  id: primaryId(),
  userId: text().notNull().unique('members_user'),
  createdAt: instant().notNull(),
});

export const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id);

/** Each shop has its own copy of a pet, under the same id and tag. */
export const pets = pgTable(
  'pets',
  {
    id: uuid().notNull(),
    shopId: shopId(),
    memberId: memberId(),
    name: text().notNull(),
    species: species().notNull(),
    breed: text(),
    birthDate: date(),
    tagCode: text().notNull(),
    otherTagCodes: jsonb().$type<string[]>().notNull(),
    gone: boolean().notNull(),
    warning: text().notNull(),
    note: text().notNull(),
    /** A merged pet stays hidden, for its tag and for a tablet's unsent sale. So does a deleted one, which names itself. */
    mergedInto: uuid(),
    importedBathAt: instant(),
    lastCustody: custodyKind(),
    /** Whether staff have dismissed the notice that its record was withdrawn mid-stay. */
    stayDismissed: boolean().notNull(),
  },
  (t) => [
    primaryKey({ name: 'pets_key', columns: [t.id, t.shopId] }),
    unique('pets_tag_code').on(t.tagCode, t.shopId),
    index().on(t.memberId),
    // Partial, or PostgreSQL checks a new shop's foreign keys through it, pet by pet.
    index()
      .on(t.shopId, t.lastCustody)
      .where(sql`${t.lastCustody} is not null`),
  ],
);
export const petKey = (name: string, t: Record<'petId' | 'shopId', AnyPgColumn>) =>
  foreignKey({ name: `${name}_pet`, columns: [t.petId, t.shopId], foreignColumns: [pets.id, pets.shopId] });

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
    name: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    mergedInto: uuid(),
    erased: boolean().notNull(),
    wantsReminders: boolean().notNull(),
    wantsOffers: boolean().notNull(),
    /** A former member whose card and number cannot join again until staff add them. */
    blocked: boolean().notNull(),
    importId: uuid(),
    /** A hash of who they were in the imported file. */
    importKey: text(),
    /** These two are `searchColumns`. A migration empties the text to have both worked out again. */
    searchText: text().notNull(),
    phoneKey: text().notNull(),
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
    index().on(t.shopId, t.phoneKey),
    index().on(t.shopId, t.erased),
    index().on(t.shopId, t.joinedAt),
    index()
      .on(t.shopId, t.mergedInto)
      .where(sql`${t.mergedInto} is not null`),
    index('memberships_without_reminders')
      .on(t.shopId, t.memberId)
      .where(sql`not ${t.wantsReminders}`),
    index('memberships_unindexed')
      .on(t.id)
      .where(sql`${t.searchText} = ''`),
    index('memberships_search')
      .using('gin', t.searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: 512 }),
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

import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { SCOPES } from '@/domain/schemas/permission';
import { CUSTODY_KINDS } from '@/domain/schemas/record';
import { decimal, instant, primaryId } from '../columns';
import { petId } from './members';
import { shopId, staffId } from './shops';

export const permissionScope = pgEnum('permission_scope', SCOPES);
export const custodyKind = pgEnum('custody_kind', CUSTODY_KINDS);

export const permissions = pgTable(
  'permissions',
  {
    id: primaryId(),
    petId: petId().notNull(),
    shopId: shopId(),
    scope: permissionScope().notNull(),
    granted: boolean().notNull(),
    changedAt: instant().notNull(),
    /** The latest custody event under this grant. It is cleared whenever the permission changes. */
    lastCustody: custodyKind(),
  },
  (t) => [
    unique('permissions_once').on(t.petId, t.shopId, t.scope),
    index().on(t.shopId, t.lastCustody),
    check('permissions_custody', sql`${t.granted} or ${t.lastCustody} is null`),
  ],
);

const entry = () => ({
  id: primaryId(),
  petId: petId().notNull(),
  shopId: shopId(),
  staffId: staffId().notNull(),
  /** As it was at the time. */
  staffName: text().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
});

export const clinicalNotes = pgTable(
  'clinical_notes',
  {
    ...entry(),
    createdAt: instant().notNull(),
    weightKg: decimal(),
    text: text().notNull(),
    corrects: uuid()
      .unique('clinical_notes_corrected_once')
      .references((): AnyPgColumn => clinicalNotes.id),
  },
  (t) => [index().on(t.petId, t.shopId, t.revision)],
);

export const custodyEvents = pgTable(
  'custody_events',
  { ...entry(), kind: custodyKind().notNull(), at: instant().notNull(), note: text() },
  (t) => [index().on(t.petId, t.shopId, t.revision)],
);

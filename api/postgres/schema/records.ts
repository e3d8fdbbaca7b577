import {
  type AnyPgColumn,
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { CONSENT_METHODS, SCOPES } from '@/domain/schemas/permission';
import { decimal, instant, primaryId } from '../columns';
import { custodyKind, petKey } from './members';
import { shopId, staffId } from './shops';

export const permissionScope = pgEnum('permission_scope', SCOPES);
export const consentMethod = pgEnum('consent_method', CONSENT_METHODS);

const answer = () => ({
  id: primaryId(),
  petId: uuid().notNull(),
  shopId: shopId(),
  scope: permissionScope().notNull(),
  granted: boolean().notNull(),
  changedAt: instant().notNull(),
  method: consentMethod().notNull(),
  signedBy: text(),
});

export const permissions = pgTable('permissions', answer(), (t) => [
  petKey('permissions', t),
  unique('permissions_once').on(t.petId, t.shopId, t.scope),
]);

/** Every answer that a permission has had. */
export const permissionLog = pgTable(
  'permission_log',
  { ...answer(), revision: bigint({ mode: 'number' }).notNull() },
  (t) => [petKey('permission_log', t), index().on(t.petId, t.shopId)],
);

const entry = () => ({
  id: primaryId(),
  petId: uuid().notNull(),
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
  (t) => [petKey('clinical_notes', t), index().on(t.petId, t.shopId, t.revision)],
);

export const custodyEvents = pgTable(
  'custody_events',
  { ...entry(), kind: custodyKind().notNull(), at: instant().notNull(), note: text() },
  (t) => [petKey('custody_events', t), index().on(t.petId, t.shopId, t.revision)],
);

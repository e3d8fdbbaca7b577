import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { alias } from 'drizzle-orm/pg-core';
import type { RecordQueries } from '../../records/queries';
import { memberships, pets } from '../schema/members';
import { clinicalNotes, permissions } from '../schema/records';
import { CONTACT, membershipOf, petOf } from './helpers';

const corrections = alias(clinicalNotes, 'corrections');

export const recordQueries = (db: NodePgDatabase): RecordQueries => ({
  petsInCare: (shopId) =>
    db
      .select({ pet: pets, member: CONTACT })
      .from(permissions)
      .innerJoin(pets, petOf(permissions))
      .innerJoin(memberships, membershipOf({ memberId: pets.memberId, shopId: permissions.shopId }))
      .where(and(eq(permissions.shopId, shopId), eq(permissions.lastCustody, 'check_in'))),

  notesOf: (shopId, petId) =>
    db
      .select({ ...getTableColumns(clinicalNotes), struck: sql<boolean>`${corrections.id} is not null` })
      .from(clinicalNotes)
      .leftJoin(corrections, eq(corrections.corrects, clinicalNotes.id))
      .where(and(eq(clinicalNotes.shopId, shopId), eq(clinicalNotes.petId, petId)))
      .orderBy(desc(clinicalNotes.revision)),
});

import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { alias } from 'drizzle-orm/pg-core';
import type { RecordQueries } from '../../records/queries';
import { memberships, pets } from '../schema/members';
import { clinicalNotes, permissions } from '../schema/records';
import { filtered, type Run } from '../statements';
import { CONTACT, membershipOf, petOf } from './helpers';

const corrections = alias(clinicalNotes, 'corrections');

export const recordQueries = (db: NodePgDatabase, run: Run): RecordQueries => ({
  petsInCare: (shopId) =>
    db
      .select({ pet: pets, member: CONTACT, granted: permissions.granted })
      .from(pets)
      .innerJoin(permissions, and(petOf(permissions), eq(permissions.scope, 'custody')))
      .innerJoin(memberships, membershipOf(pets))
      .where(and(eq(pets.shopId, shopId), eq(pets.lastCustody, 'check_in'))),

  notesWithCorrections: filtered(run, 'corrected', clinicalNotes, () =>
    db
      .select({ ...getTableColumns(clinicalNotes), struck: sql<boolean>`${corrections.id} is not null` })
      .from(clinicalNotes)
      .leftJoin(corrections, eq(corrections.corrects, clinicalNotes.id))
      .$dynamic(),
  ),
});

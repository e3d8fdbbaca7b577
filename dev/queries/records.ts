import type { RecordQueries } from '@/api/records/queries';
import { type Arrays, memberOf, petOf } from './arrays';

export const recordTwins = (db: Arrays): RecordQueries => ({
  petsInCare: async (shopId) =>
    db
      .rows('permissions', { shopId, lastCustody: 'check_in' })
      .map((grant) => petOf(db, grant))
      .map((pet) => ({ pet, member: memberOf(db, { ...pet, shopId }) })),

  notesOf: async (shopId, petId) =>
    db
      .rows('clinicalNotes', { shopId, petId }, { orderBy: ['revision'], descending: true })
      .map((note, _, notes) => ({ ...note, struck: notes.some(({ corrects }) => corrects === note.id) })),
});

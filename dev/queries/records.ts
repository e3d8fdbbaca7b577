import type { RecordQueries } from '@/api/records/queries';
import { type Arrays, memberOf } from './arrays';

export const recordTwins = (db: Arrays): RecordQueries => ({
  petsInCare: async (shopId) =>
    db
      .rows('pets', { shopId, lastCustody: 'check_in' })
      .flatMap((pet) =>
        db
          .rows('permissions', { shopId, petId: pet.id, scope: 'custody' })
          .map(({ granted }) => ({ pet, member: memberOf(db, pet), granted })),
      ),

  notesWithCorrections: async (where, range) =>
    db
      .rows('clinicalNotes', where, range)
      .map((note) => ({ ...note, struck: db.rows('clinicalNotes', { corrects: note.id }).length > 0 })),
});

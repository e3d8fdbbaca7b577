import type { DiaryEntry } from '@/domain/schemas/booking';
import type { ClinicalNote } from '@/domain/schemas/record';
import type { Range, Rows, Where } from '../store';

export interface RecordQueries {
  /** Pets whose last event is a check-in, each with its custody permission. */
  petsInCare(
    shopId: string,
  ): Promise<{ pet: Rows['pets']; member: DiaryEntry['member']; granted: boolean }[]>;
  /** Notes, each with whether another corrects it. */
  notesWithCorrections(
    where: Where<Rows['clinicalNotes']>,
    range?: Range<Rows['clinicalNotes']>,
  ): Promise<ClinicalNote[]>;
}

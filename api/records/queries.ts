import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Pet } from '@/domain/schemas/pet';
import type { ClinicalNote } from '@/domain/schemas/record';

export interface RecordQueries {
  /** Pets that are checked in under a standing grant. */
  petsInCare(shopId: string): Promise<{ pet: Pet; member: DiaryEntry['member'] }[]>;
  /** Newest first. */
  notesOf(shopId: string, petId: string): Promise<ClinicalNote[]>;
}

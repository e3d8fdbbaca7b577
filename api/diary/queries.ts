import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Range, Rows, Where } from '../store';

export interface DiaryQueries {
  /** Bookings, each with its pet, member and service. */
  diary(where: Where<Rows['bookings']>, range?: Range<Rows['bookings']>): Promise<DiaryEntry[]>;
}

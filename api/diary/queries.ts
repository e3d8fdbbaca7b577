import type { Instant } from '@/domain/calendar';
import type { Block, Booking, DiaryEntry } from '@/domain/schemas/booking';
import type { Offer } from '@/domain/schemas/offer';
import type { Range, Rows, Where } from '../store';

export interface DiaryQueries {
  /** Bookings, each with its pet, member and service. */
  diary(where: Where<Rows['bookings']>, range?: Range<Rows['bookings']>): Promise<DiaryEntry[]>;
  /** The booked and done visits between each pair of bounds. `day` counts from 0, and a day with none is left out. */
  bookedPerDay(
    shopId: string,
    bounds: readonly Instant[],
  ): Promise<{ day: number; bookings: number; minutes: number }[]>;
  saveTimes(rows: {
    bookings: Pick<Booking, 'id' | 'startAt'>[];
    blocks: Pick<Block, 'id' | 'from' | 'until'>[];
    offers: Pick<Offer, 'id' | 'slotTimes' | 'expiresAt'>[];
  }): Promise<void>;
}

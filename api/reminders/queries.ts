import type { Instant } from '@/domain/calendar';
import type { BathBooking, FoodSale } from '@/domain/reminders';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Pet } from '@/domain/schemas/pet';
import type { Purchase } from '@/domain/schemas/purchase';
import type { TickMark } from '@/domain/schemas/reminder';
import type { Range, Rows, Where } from '../store';

export type PetAtShop = Pick<Rows['reminders'], 'shopId' | 'memberId' | 'petId'>;
type Stored = { reminders: Pick<Rows['reminders'], 'id' | 'sourceId' | 'sentAt'>[] };
export type NamedReminder = Rows['reminders'] & {
  member: DiaryEntry['member'];
  pet: Pick<Pet, 'id' | 'name'>;
};

/** Unsent reminders due before a time, that no booking holds back past another. */
export type DueFilter = { shopId: string; dueBefore: Instant; heldUntil: Instant };

export interface ReminderQueries {
  /** A pet's food reminders, and at least its latest day of standing food sales. */
  foodHistory(pet: PetAtShop): Promise<Stored & { sales: FoodSale[] }>;
  /** A pet's bath reminders, its unmarked bath bookings, and at least its latest bath, whether booked or a walk-in. */
  bathHistory(
    pet: PetAtShop,
  ): Promise<Stored & { bookings: BathBooking[]; walkIns: Pick<Purchase, 'id' | 'createdAt'>[] }>;
  /** Adds a reminder or, if the pet has an unsent one of that kind, gives that one its source and times. */
  savePendingReminder(reminder: Rows['reminders']): Promise<void>;
  /** Soonest first, for members who want them, without those that were ticked before `tickedSince`. */
  remindersToSend(
    due: DueFilter,
    tickedSince: Instant,
    page: { limit: number; offset: number },
  ): Promise<(NamedReminder & { tick: TickMark | null })[]>;
  countUnticked(due: DueFilter): Promise<number>;
  /** Moves every pending bath reminder by this many days. */
  shiftBathReminders(shopId: string, days: number): Promise<void>;
  /** Reminders whose member wants them and has a push token, with what the message needs. */
  remindersToPush(
    where: Where<Rows['reminders']>,
    range: Range<Rows['reminders']>,
  ): Promise<
    (Rows['reminders'] & {
      pushTokens: string[];
      shop: Pick<Rows['shops'], 'name' | 'timeZone'>;
      petName: string;
    })[]
  >;
}

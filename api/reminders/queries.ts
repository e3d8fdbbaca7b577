import type { BathBooking, FoodSale } from '@/domain/reminders';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Pet } from '@/domain/schemas/pet';
import type { Purchase } from '@/domain/schemas/purchase';
import type { Range, Rows, Where } from '../store';

export type PetAtShop = Pick<Rows['reminders'], 'shopId' | 'memberId' | 'petId'>;
type Stored = { reminders: Pick<Rows['reminders'], 'id' | 'sourceId' | 'sentAt'>[] };
export type NamedReminder = Rows['reminders'] & {
  member: DiaryEntry['member'];
  pet: Pick<Pet, 'id' | 'name'>;
};

export interface ReminderQueries {
  /** A pet's food reminders, and at least its latest day of standing food sales. */
  foodHistory(pet: PetAtShop): Promise<Stored & { sales: FoodSale[] }>;
  /** A pet's bath reminders, its unmarked bath bookings, and at least its latest bath, whether booked or a walk-in. */
  bathHistory(
    pet: PetAtShop,
  ): Promise<Stored & { bookings: BathBooking[]; walkIns: Pick<Purchase, 'id' | 'createdAt'>[] }>;
  remindersWithNames(
    where: Where<Rows['reminders']>,
    range: Range<Rows['reminders']>,
  ): Promise<NamedReminder[]>;
  /** Moves every pending bath reminder by this many days. */
  shiftBathReminders(shopId: string, days: number): Promise<void>;
  /** Reminders whose member has a push token, with what the message needs. */
  remindersToPush(
    where: Where<Rows['reminders']>,
    range: Range<Rows['reminders']>,
  ): Promise<(Rows['reminders'] & { pushToken: string | null; shopName: string; petName: string })[]>;
}

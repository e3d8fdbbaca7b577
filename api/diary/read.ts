import type { Instant } from '@/domain/calendar';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { viewMemberByBooking } from '../members/view';
import { found, type ShopContext } from '../shop-context';
import { type Range, type Rows, together, type Where } from '../store';

/** The shop's bookings, each with its service as it was booked.  */
export async function readDiary(
  { db, shop }: ShopContext,
  where: Where<Rows['bookings']>,
  range?: Range<Rows['bookings']>,
): Promise<DiaryEntry[]> {
  const entries = await db.diary({ ...where, shopId: shop.id }, range);
  for (const entry of entries) {
    entry.service = { ...entry.service, name: entry.serviceName, priceCents: entry.priceCents };
  }
  return entries;
}

export const diaryEntryOf = async (context: ShopContext, id: string) =>
  found((await readDiary(context, { id }))[0], 'Booking');

/** A booking and its member, whose ledger reaches a week back from `from`, or from now. */
export async function readVisit(context: ShopContext, id: string, from?: Instant) {
  const [booking, member] = await together([
    diaryEntryOf(context, id),
    viewMemberByBooking(context, id, from),
  ]);
  return { booking, member };
}

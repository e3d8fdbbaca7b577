import { randomUUID } from 'node:crypto';
import { isSame } from '@/domain/changes';
import { conflict } from '@/domain/refusal';
import type { BookingInput, PartyInput } from '@/domain/schemas/booking';
import { STATUS_WORDS } from '@/domain/wording';
import type { WriteContext } from '../http/idempotency';
import { viewAnyMember } from '../members/view';
import type { ShopContext } from '../shop-context';
import { afterBookingChange, type NewBooking } from './booking';
import { diaryEntryOf, readDiary } from './read';

const partyOf = async (context: ShopContext, id: string) => {
  const first = await diaryEntryOf(context, id);
  return {
    ...first,
    also: await readDiary(
      context,
      { memberId: first.memberId, bookedWith: id },
      { orderBy: ['startAt', 'id'] },
    ),
  };
};

const summary = (visits: readonly Omit<BookingInput, 'memberId'>[]) =>
  visits.map(({ petId, serviceId, startAt }) => petId + serviceId + startAt).sort();

/** Books one or more of a home's pets, once. A correction takes their place, as long as nothing has happened to them. */
export async function bookParty(
  context: WriteContext,
  { id: name, memberId, also = [], petId, serviceId, startAt }: PartyInput,
  book: (booking: NewBooking) => Promise<void>,
) {
  const first = { petId, serviceId, startAt };
  async function insert(id: string) {
    await book({ ...first, memberId, id, bookedWith: null });
    for (const other of also) await book({ ...other, memberId, id: randomUUID(), bookedWith: id });
  }

  async function correct(id: string) {
    const party = await partyOf(context, id);
    const saved = [party, ...party.also];
    const marked = saved.find(({ status }) => status !== 'booked');
    if (marked)
      throw conflict(
        'booking_changed',
        `This booking was already saved, and is now marked ${STATUS_WORDS[marked.status]}.`,
      );
    if (isSame(summary(saved), summary([first, ...also]))) return;
    if (saved.some(({ payments }) => payments.length > 0))
      throw conflict('booking_changed', 'This booking was already saved and paid for. Move it instead.');
    await context.db.bookings.remove({ id: { in: saved.map((entry) => entry.id) } });
    const member = await viewAnyMember(context, party.memberId);
    for (const entry of saved) await afterBookingChange(context, member, entry, entry.service.kind);
    await insert(id);
  }

  return partyOf(context, await context.create(context.db.bookings, name, { insert, correct }));
}

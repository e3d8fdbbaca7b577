import { randomUUID } from 'node:crypto';
import { checkMove, isLive, LIVE_STATUSES } from '@/domain/bookings';
import { earlier } from '@/domain/calendar';
import { applyToBooking, applyToLedger, type OutcomeChange } from '@/domain/ledger';
import { conflict } from '@/domain/refusal';
import type { Booking, OutcomeInput } from '@/domain/schemas/booking';
import { BATH_KINDS } from '@/domain/schemas/catalogue';
import type { Desk } from '../desk';
import { saveCard } from '../members/stamps';
import { type MemberView, viewAnyMember } from '../members/view';
import { refreshReminder } from '../reminders/refresh';
import { adoptSale } from './adopt-sale';
import { checkPet } from './booking';
import { diaryEntryOf } from './read';

async function checkRevival({ db }: Desk, { serviceId, startAt, petId }: Booking, member: MemberView) {
  if (!member.active) throw conflict('member_left', `${member.name} is no longer a member.`);
  checkPet(member, petId);
  if (await db.bookings.first({ serviceId, startAt, status: { in: LIVE_STATUSES } })) {
    throw conflict('slot_taken', 'That time has gone to another booking, so this cannot be undone.');
  }
}

export async function setStatus(
  desk: Desk,
  tap: { id: string; staffId: string | null; changeId: string },
  input: OutcomeInput,
) {
  const { id, staffId, changeId } = tap;
  const at = earlier(input.occurredAt ?? desk.now, desk.now);
  const stored = await diaryEntryOf(desk, id);
  checkMove(stored, input, at);
  const entry = isLive(stored) ? stored : await adoptSale(desk, stored);
  const { service, pet } = entry;
  const before = await viewAnyMember(desk, entry.memberId, entry.startAt);
  if (!isLive(entry)) await checkRevival(desk, entry, before);

  const change: OutcomeChange = {
    kind: 'outcome',
    booking: entry,
    status: input.status,
    earnsStamp: service.earnsStamp,
    changeId,
    staffId,
    at,
  };
  const booking = applyToBooking(entry, change);
  await desk.db.bookings.update(
    { id },
    { status: booking.status, doneStamp: booking.doneStamp, changeId, changedAt: at, updatedBy: staffId },
  );
  const reason = `${service.name} for ${pet.name}${input.status === 'booked' ? ', undone' : ''}`;
  const member = await saveCard(desk, before, applyToLedger(before, change), { reason, staffId, at });
  if (BATH_KINDS.includes(service.kind)) await refreshReminder(desk, member, pet.id, 'bath');
  return { booking, member };
}

/** For a member who leaves or a pet that is gone. Cancelling moves no stamp; the caller sees to the reminders. */
export async function cancelUpcoming({ db, shop, now }: Desk, whose: { memberId: string; petId?: string }) {
  await db.bookings.update(
    { ...whose, shopId: shop.id, status: 'booked', startAt: { gte: now } },
    { status: 'cancelled', changeId: randomUUID(), changedAt: now, updatedBy: null },
  );
}

import { randomUUID } from 'node:crypto';
import { CANCEL_HOURS, checkMove, isLive, isPaid } from '@/domain/bookings';
import { dayOf, earlier, plusMinutes } from '@/domain/calendar';
import { slotFinder } from '@/domain/capacity';
import { applyToBooking, applyToLedger, type OutcomeChange } from '@/domain/ledger';
import { upsert } from '@/domain/lists';
import { mayTakeOffer, termsOf } from '@/domain/offers';
import { conflict } from '@/domain/refusal';
import type { Booking, DiaryEntry, OutcomeInput } from '@/domain/schemas/booking';
import { BATH_KINDS } from '@/domain/schemas/catalogue';
import { saveCard } from '../members/stamps';
import { type MemberView, viewAnyMember } from '../members/view';
import { refreshReminder } from '../reminders/refresh';
import { flagPayments, reviewChecks } from '../sales/checks';
import { found, type ShopContext } from '../shop-context';
import { checkPet, dayPlan } from './booking';

async function checkRevival(
  context: ShopContext,
  { serviceId, startAt, petId }: Booking,
  member: MemberView,
) {
  if (!member.active) throw conflict('member_left', `${member.name} is no longer a member.`);
  checkPet(member, petId);
  const service = found(await context.db.services.first({ id: serviceId }), 'Service');
  if (
    slotFinder(context.shop, { service }, await dayPlan(context, dayOf(context.shop, startAt)))(startAt)
      .state === 'taken'
  ) {
    throw conflict('slot_taken', 'That time has gone to another booking, so this cannot be undone.');
  }
}

export async function setStatus(
  context: ShopContext,
  visit: { booking: DiaryEntry; member: MemberView },
  { staffId, changeId }: { staffId: string | null; changeId: string },
  input: OutcomeInput,
) {
  const entry = visit.booking;
  const at = earlier(input.occurredAt ?? context.now, context.now);
  checkMove(entry, input, at);
  const { service, pet } = entry;
  // Bringing a visit back must see what became of its offer, however long ago it was.
  const before = isLive(entry) ? visit.member : await viewAnyMember(context, entry.memberId, entry.startAt);
  if (!isLive(entry)) await checkRevival(context, entry, before);

  const change: OutcomeChange = {
    kind: 'outcome',
    booking: entry,
    status: input.status,
    earnsStamp: service.earnsStamp,
    changeId,
    staffId,
    at,
  };
  // While it was cancelled, its offer may have gone to another of the member's visits or sales.
  const terms = !isLive(entry) && entry.offerId && !mayTakeOffer(before, entry.offerId) ? termsOf() : {};
  const booking = { ...applyToBooking(entry, change), ...terms };

  const after = { ...applyToLedger(before, change), visits: upsert(before.visits, booking) };
  if (!isLive(booking)) await flagPayments(context, [booking], input.keptPayments);
  if (!isLive(entry) && isPaid(entry)) await reviewChecks(context, before, after);
  const reason = `${service.name} for ${pet.name}${input.status === 'booked' ? ', undone' : ''}`;
  const member = await saveCard(context, before, after, { reason, staffId, at }, { booking });
  if (BATH_KINDS.includes(service.kind)) await refreshReminder(context, member, pet.id, 'bath');
  return { booking, member };
}

/** For a member who leaves or a pet that is gone. Cancelling moves no stamp; the caller sees to the reminders. */
export async function cancelUpcoming(
  context: ShopContext,
  whose: { memberId: string; petId?: string },
  by: 'member' | 'staff',
) {
  const { db, shop, now } = context;
  // Neither is a way round the limit on a member's cancelling.
  const from = by === 'member' ? plusMinutes(now, CANCEL_HOURS * 60) : now;
  const upcoming = { ...whose, shopId: shop.id, status: 'booked', startAt: { gte: from } } as const;
  const cancelled = {
    status: 'cancelled',
    changeId: randomUUID(),
    changedAt: now,
    updatedBy: null,
    unseen: by === 'member',
    cancelledByShop: by === 'staff',
  } as const;
  await flagPayments(
    context,
    (await db.bookings.find(upcoming)).map((booking) => ({ ...booking, ...cancelled })),
  );
  await db.bookings.update(upcoming, cancelled);
}

import { randomUUID } from 'node:crypto';
import { type Day, dayOf, dayRange, type Instant } from '@/domain/calendar';
import { type DayPlan, openSlot } from '@/domain/capacity';
import { withoutId } from '@/domain/lists';
import { offerAt, termsOf } from '@/domain/offers';
import { conflict } from '@/domain/refusal';
import type { Booking, BookingInput, MoveInput } from '@/domain/schemas/booking';
import { BATH_KINDS, type ServiceKind } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import { nameWhen, STATUS_WORDS } from '@/domain/wording';
import { markSeen } from '../members/seen';
import { type MemberView, viewMember } from '../members/view';
import { refreshReminder } from '../reminders/refresh';
import { found, type ShopContext } from '../shop-context';
import { diaryEntryOf } from './read';

export async function dayPlan({ db, shop }: ShopContext, day: Day, leavingOut?: string): Promise<DayPlan> {
  const { gte, lt } = dayRange(shop, day);
  return {
    bookings: withoutId(
      await db.bookings.find(
        { shopId: shop.id, startAt: { gte, lt } },
        { only: ['id', 'serviceId', 'petId', 'startAt', 'durationMin', 'status'] },
      ),
      leavingOut,
    ),
    blocks: await db.blocks.find({ shopId: shop.id, until: { gt: gte }, from: { lt } }),
  };
}

export const bookableService = async ({ db, shop }: ShopContext, id: string) =>
  found(await db.services.first({ id, shopId: shop.id, archived: false }), 'Service');

/** The offer that a booking made now for this time gets. */
async function termsAt({ db, shop, now }: ShopContext, member: Member, serviceId: string, startAt: Instant) {
  const offers = await db.offers.find({ shopId: shop.id, expiresAt: { gt: now } });
  return termsOf(offerAt({ shop, member, at: now }, offers, serviceId, startAt));
}

export function checkPet({ pets }: MemberView, petId: string) {
  const pet = found(
    pets.find(({ id }) => id === petId),
    'Pet',
  );
  if (pet.gone) throw conflict('pet_gone', `${pet.name} is no longer with this member.`, 'petId');
}

export async function afterBookingChange(
  context: ShopContext,
  member: MemberView,
  { petId }: Pick<Booking, 'petId'>,
  kind: ServiceKind,
) {
  await markSeen(context, member.id);
  if (BATH_KINDS.includes(kind)) await refreshReminder(context, member, petId, 'bath');
}

export type NewBooking = BookingInput & Pick<Booking, 'id' | 'bookedWith'>;

/** Books a slot. With no staff member it is the member's own booking, which must fit every limit. */
export async function addBooking(context: ShopContext, staffId: string | null, { id, ...input }: NewBooking) {
  const { db, shop, now } = context;
  const member = await viewMember(context, input.memberId);
  checkPet(member, input.petId);
  const service = await bookableService(context, input.serviceId);
  const slot = openSlot(
    shop,
    input.startAt,
    { service, petId: input.petId },
    await dayPlan(context, dayOf(shop, input.startAt)),
  );
  if (slot.state !== 'free' && !staffId)
    throw conflict('slot_taken', 'That time is no longer free. Choose another.', 'startAt');

  const booking: Booking = {
    ...input,
    ...(await termsAt(context, member, service.id, input.startAt)),
    id,
    shopId: shop.id,
    durationMin: service.durationMin,
    serviceName: service.name,
    priceCents: service.priceCents,
    memberDiscountPct: shop.memberDiscountPct,
    status: 'booked',
    updatedBy: staffId,
    changeId: id,
    changedAt: now,
    unseen: !staffId,
    cancelledByShop: false,
    movedFrom: null,
    doneStamp: false,
    payments: [],
  };
  await db.bookings.insert(booking);
  await afterBookingChange(context, member, booking, service.kind);
}

export async function moveBooking(
  context: ShopContext,
  staffId: string,
  id: string,
  { startAt, follows, changeId = randomUUID() }: MoveInput,
) {
  const { db, shop, now } = context;
  const entry = await diaryEntryOf(context, id);
  const { status, memberId, petId, service, durationMin, offerId } = entry;
  const member = await viewMember(context, memberId);
  checkPet(member, petId);
  if (status !== 'booked')
    throw conflict('wrong_status', `This booking is marked ${STATUS_WORDS[status]}, so it cannot be moved.`);
  if (follows && entry.changeId !== follows && entry.changeId !== changeId)
    throw conflict(
      'booking_changed',
      `Someone else changed this booking first. It is now ${nameWhen(shop, entry.startAt, dayOf(shop, now))}.`,
    );
  const { atOnce } = found(await db.services.first({ id: service.id }), 'Service');
  openSlot(
    shop,
    startAt,
    { service: { id: service.id, durationMin, atOnce }, petId },
    await dayPlan(context, dayOf(shop, startAt), id),
  );

  const keepsOffer = offerId && (await db.offers.first({ id: offerId }))?.slotTimes.includes(startAt);
  const terms = keepsOffer ? {} : await termsAt(context, member, service.id, startAt);
  await db.bookings.update(
    { id },
    {
      ...terms,
      startAt,
      movedFrom: startAt === entry.startAt ? entry.movedFrom : entry.startAt,
      unseen: false,
      updatedBy: staffId,
      changeId,
      changedAt: now,
    },
  );
  await afterBookingChange(context, member, entry, service.kind);
}

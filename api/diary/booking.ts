import { randomUUID } from 'node:crypto';
import { type Day, dayOf, dayRange, type Instant } from '@/domain/calendar';
import { isSame } from '@/domain/changes';
import { offerAt, termsOf } from '@/domain/offers';
import { conflict } from '@/domain/refusal';
import type { Booking, BookingInput, MoveInput } from '@/domain/schemas/booking';
import { BATH_KINDS, type ServiceKind } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import { openSlot } from '@/domain/slots';
import { nameWhen, STATUS_WORDS } from '@/domain/wording';
import type { WriteContext } from '../http/idempotency';
import { markSeen } from '../members/seen';
import { type MemberView, viewAnyMember, viewMember } from '../members/view';
import { refreshReminder } from '../reminders/refresh';
import { found, type ShopContext } from '../shop-context';
import { diaryEntryOf } from './read';

export const bookingsOn = ({ db, shop }: ShopContext, day: Day) =>
  db.bookings.find(
    { shopId: shop.id, startAt: dayRange(shop, day) },
    { only: ['id', 'serviceId', 'startAt', 'durationMin', 'status'] },
  );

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

async function afterBookingChange(
  context: ShopContext,
  member: MemberView,
  { petId }: Pick<Booking, 'petId'>,
  kind: ServiceKind,
) {
  await markSeen(context, member.id);
  if (BATH_KINDS.includes(kind)) await refreshReminder(context, member, petId, 'bath');
}

/** Books a slot. With no staff member it is the member's own booking, which may not overlap another. */
export async function addBooking(
  context: ShopContext,
  staffId: string | null,
  id: string,
  input: BookingInput,
) {
  const { db, shop, now } = context;
  const member = await viewMember(context, input.memberId);
  checkPet(member, input.petId);
  const service = await bookableService(context, input.serviceId);
  const slot = openSlot(shop, input.startAt, service, await bookingsOn(context, dayOf(shop, input.startAt)));
  if (slot.state === 'overlaps' && !staffId)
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
    doneStamp: false,
    payments: [],
  };
  await db.bookings.insert(booking);
  await afterBookingChange(context, member, booking, service.kind);
}

/** Books once for a name. A correction takes the booking's place, as long as nothing has happened to it. */
export const bookOnce = (
  context: WriteContext,
  { id: name, ...input }: BookingInput & { id?: string },
  book: (id: string) => Promise<void>,
) =>
  context.create(context.db.bookings, name, {
    insert: book,
    async correct(id) {
      const { memberId, petId, serviceId, startAt, status, payments, service } = await diaryEntryOf(
        context,
        id,
      );
      if (status !== 'booked')
        throw conflict(
          'booking_changed',
          `This booking was already saved, and is now marked ${STATUS_WORDS[status]}.`,
        );
      if (isSame([petId, serviceId, startAt], [input.petId, input.serviceId, input.startAt])) return;
      if (payments.length > 0)
        throw conflict('booking_changed', 'This booking was already saved and paid for. Move it instead.');
      await context.db.bookings.remove({ id });
      await afterBookingChange(context, await viewAnyMember(context, memberId), { petId }, service.kind);
      await book(id);
    },
  });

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
  const others = (await bookingsOn(context, dayOf(shop, startAt))).filter((other) => other.id !== id);
  openSlot(shop, startAt, { id: service.id, durationMin }, others);

  const keepsOffer = offerId && (await db.offers.first({ id: offerId }))?.slotTimes.includes(startAt);
  const terms = keepsOffer ? {} : await termsAt(context, member, service.id, startAt);
  await db.bookings.update({ id }, { ...terms, startAt, updatedBy: staffId, changeId, changedAt: now });
  await afterBookingChange(context, member, entry, service.kind);
}

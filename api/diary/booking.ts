import { randomUUID } from 'node:crypto';
import { type Day, dayOf, dayRange, type Instant } from '@/domain/calendar';
import { offerAt, termsOf } from '@/domain/offers';
import { conflict } from '@/domain/refusal';
import type { Booking, BookingInput } from '@/domain/schemas/booking';
import { BATH_KINDS, type ServiceKind } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import { openSlot } from '@/domain/slots';
import { STATUS_WORDS } from '@/domain/wording';
import { markSeen } from '../members/seen';
import { type MemberView, viewMember } from '../members/view';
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
  { petId }: Booking,
  kind: ServiceKind,
) {
  await markSeen(context, member.id);
  if (BATH_KINDS.includes(kind)) await refreshReminder(context, member, petId, 'bath');
}

/** Books a slot. With no staff member it is the member's own booking, which may not overlap another. */
export async function addBooking(
  context: ShopContext,
  staffId: string | null,
  input: BookingInput,
): Promise<string> {
  const { db, shop, now } = context;
  const member = await viewMember(context, input.memberId);
  checkPet(member, input.petId);
  const service = await bookableService(context, input.serviceId);
  const slot = openSlot(shop, input.startAt, service, await bookingsOn(context, dayOf(shop, input.startAt)));
  if (slot.state === 'overlaps' && !staffId)
    throw conflict('slot_taken', 'That time is no longer free. Choose another.', 'startAt');

  const id = randomUUID();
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
  return id;
}

export async function moveBooking(context: ShopContext, staffId: string, id: string, startAt: Instant) {
  const { db, shop, now } = context;
  const entry = await diaryEntryOf(context, id);
  const { status, memberId, petId, service, durationMin, offerId } = entry;
  const member = await viewMember(context, memberId);
  checkPet(member, petId);
  if (status !== 'booked')
    throw conflict('wrong_status', `This booking is marked ${STATUS_WORDS[status]}, so it cannot be moved.`);
  const others = (await bookingsOn(context, dayOf(shop, startAt))).filter((other) => other.id !== id);
  openSlot(shop, startAt, { id: service.id, durationMin }, others);

  const keepsOffer = offerId && (await db.offers.first({ id: offerId }))?.slotTimes.includes(startAt);
  const terms = keepsOffer ? {} : await termsAt(context, member, service.id, startAt);
  await db.bookings.update(
    { id },
    { ...terms, startAt, updatedBy: staffId, changeId: randomUUID(), changedAt: now },
  );
  await afterBookingChange(context, member, entry, service.kind);
}

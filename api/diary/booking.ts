import { randomUUID } from 'node:crypto';
import { type Day, dayOf, dayRange, type Instant } from '@/domain/calendar';
import { offerAt, termsOf } from '@/domain/offers';
import { conflict } from '@/domain/refusal';
import type { Booking, BookingInput } from '@/domain/schemas/booking';
import { BATH_KINDS, type ServiceKind } from '@/domain/schemas/catalogue';
import type { Member } from '@/domain/schemas/member';
import { openSlot } from '@/domain/slots';
import { STATUS_WORDS } from '@/domain/wording';
import { type Desk, found } from '../desk';
import { markSeen } from '../members/seen';
import { type MemberView, viewMember } from '../members/view';
import { refreshReminder } from '../reminders/refresh';
import { diaryEntryOf } from './read';

export const bookingsOn = ({ db, shop }: Desk, day: Day) =>
  db.bookings.find(
    { shopId: shop.id, startAt: dayRange(shop, day) },
    { only: ['id', 'serviceId', 'startAt', 'durationMin', 'status'] },
  );

export const bookableService = async ({ db, shop }: Desk, id: string) =>
  found(await db.services.first({ id, shopId: shop.id, archived: false }), 'Service');

/** The offer that a booking made now for this time gets. */
async function termsAt({ db, shop, now }: Desk, member: Member, serviceId: string, startAt: Instant) {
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

async function announceBooking(desk: Desk, member: MemberView, { petId }: Booking, kind: ServiceKind) {
  await markSeen(desk, member.id);
  if (BATH_KINDS.includes(kind)) await refreshReminder(desk, member, petId, 'bath');
}

/** Books a slot. With no staff member it is the member's own booking, which may not overlap another. */
export async function addBooking(desk: Desk, staffId: string | null, input: BookingInput): Promise<string> {
  const { db, shop, now } = desk;
  const member = await viewMember(desk, input.memberId);
  checkPet(member, input.petId);
  const service = await bookableService(desk, input.serviceId);
  const slot = openSlot(shop, input.startAt, service, await bookingsOn(desk, dayOf(shop, input.startAt)));
  if (slot.state === 'overlaps' && !staffId)
    throw conflict('slot_taken', 'That time is no longer free. Choose another.', 'startAt');

  const id = randomUUID();
  const booking: Booking = {
    ...input,
    ...(await termsAt(desk, member, service.id, input.startAt)),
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
  await announceBooking(desk, member, booking, service.kind);
  return id;
}

export async function moveBooking(desk: Desk, staffId: string, id: string, startAt: Instant) {
  const { db, shop, now } = desk;
  const entry = await diaryEntryOf(desk, id);
  const { status, memberId, petId, service, durationMin, offerId } = entry;
  const member = await viewMember(desk, memberId);
  checkPet(member, petId);
  if (status !== 'booked')
    throw conflict('wrong_status', `This booking is marked ${STATUS_WORDS[status]}, so it cannot be moved.`);
  const others = (await bookingsOn(desk, dayOf(shop, startAt))).filter((other) => other.id !== id);
  openSlot(shop, startAt, { id: service.id, durationMin }, others);

  const keepsOffer = offerId && (await db.offers.first({ id: offerId }))?.slotTimes.includes(startAt);
  const terms = keepsOffer ? {} : await termsAt(desk, member, service.id, startAt);
  await db.bookings.update(
    { id },
    { ...terms, startAt, updatedBy: staffId, changeId: randomUUID(), changedAt: now },
  );
  await announceBooking(desk, member, entry, service.kind);
}

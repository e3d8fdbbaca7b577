import { BOOK_AHEAD_DAYS, cancelUntil } from '@/domain/bookings';
import { type Day, dayOf, plusDays } from '@/domain/calendar';
import { isCodeValid, offerAt, remainingSlots } from '@/domain/offers';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { byName } from '@/domain/search';
import { slotsOn } from '@/domain/slots';
import { cardOf } from '@/domain/stamps';
import { type Desk, deskAt, found } from '../desk';
import { bookableService, bookingsOn } from '../diary/booking';
import { readDiary } from '../diary/read';
import type { MemberCaller } from '../http/route';
import { activeMembership } from '../members/view';
import { liveOffers, offerView, shopToday } from '../offers/offers';
import { pendingReminders } from '../reminders/refresh';
import { shopFront } from '../shop/shop';
import type { Rows } from '../store';

/** A desk for reading, at a shop where the caller is an active member. */
export async function visit({ parts: { store }, member, now }: MemberCaller, shopId: string) {
  const desk = deskAt(store, found(await store.shops.first({ id: shopId }), 'Member'), now);
  return { desk, membership: await activeMembership(desk, member.id) };
}

export const cardSummary = (desk: Desk, { stamps, freeUsed }: Rows['memberships']) => ({
  shop: shopFront(desk.shop),
  stampCard: cardOf(stamps, freeUsed),
});

export const ownBooking = (entry: DiaryEntry) => ({ ...entry, cancelUntil: cancelUntil(entry) });

export async function wholeCard(desk: Desk, membership: Rows['memberships']) {
  const { db, now } = desk;
  const { memberId, shopId } = membership;
  const today = await shopToday(desk);
  const codes = await db.codes.find({ memberId, shopId, expiresAt: { gt: now } });
  const bookings = await readDiary(
    desk,
    { memberId, status: 'booked', startAt: { gte: now } },
    { orderBy: ['startAt'] },
  );
  const offers = await liveOffers(desk);
  const sales = await db.purchases.find(
    { memberId, offerId: { in: offers.map(({ id }) => id) }, voidedAt: null },
    { only: ['offerId'] },
  );
  const used = [...sales, ...codes.filter((code) => !isCodeValid(code, now))].map(({ offerId }) => offerId);
  return {
    ...cardSummary(desk, membership),
    services: byName(today.services),
    bookings: bookings.map(ownBooking),
    reminders: await pendingReminders(desk, { memberId }),
    codes: codes.filter((code) => isCodeValid(code, now)),
    offers: offers.map((offer) => ({
      ...offerView(offer, now),
      slotTimes: remainingSlots(today, offer),
      used: used.includes(offer.id),
    })),
  };
}

export async function freeSlots(desk: Desk, serviceId: string, day: Day) {
  const { shop, now } = desk;
  const offers = day === dayOf(shop, now) ? await liveOffers(desk) : [];
  return slotsOn(shop, day, await bookableService(desk, serviceId), await bookingsOn(desk, day))
    .filter(
      ({ state, startAt }) => state === 'free' && startAt >= now && startAt <= plusDays(now, BOOK_AHEAD_DAYS),
    )
    .map(({ startAt }) => ({
      startAt,
      offerPct: offerAt(offers, serviceId, startAt, now)?.discountPct ?? null,
    }));
}

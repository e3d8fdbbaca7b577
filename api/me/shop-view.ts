import { cancelUntil, isPaid, paidCents } from '@/domain/bookings';
import { toCall } from '@/domain/endpoints/endpoint';
import { meApi } from '@/domain/endpoints/me';
import { LIMITS } from '@/domain/limits';
import { idsOf, indexById } from '@/domain/lists';
import { covers, isCodeValid, remainingSlots } from '@/domain/offers';
import { type Price, priceOf } from '@/domain/pricing';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { byName } from '@/domain/search';
import { cardOf } from '@/domain/stamps';
import { readDiary } from '../diary/read';
import type { CardRecord } from '../members/queries';
import { liveOffers, offerView, shopToday } from '../offers/offers';
import { pendingReminders } from '../reminders/refresh';
import { shopFront } from '../shop/shop';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';
import { profileAt } from './profile';

export const cardSummary = (context: ShopContext, { stamps, freeUsed }: Rows['memberships']) => ({
  shop: shopFront(context.shop),
  stampCard: cardOf(stamps, freeUsed),
});

export const shownPrice = ({ totalCents, offerId, discountPct }: Price) => ({
  totalCents,
  offerPct: offerId ? discountPct : null,
});

/** Bookings as their member sees them, each with what was paid or what will be asked. */
export async function ownBookings({ db, shop }: ShopContext, entries: readonly DiaryEntry[]) {
  const services = indexById(await db.services.find({ shopId: shop.id }));
  return entries.map((booking) => ({
    ...booking,
    ...shownPrice(
      priceOf(shop, { item: found(services.get(booking.serviceId), 'Service'), booking }, booking),
    ),
    ...(isPaid(booking) && { totalCents: paidCents(booking) }),
    paid: isPaid(booking),
    cancelUntil: cancelUntil(booking),
  }));
}

export const ownBooking = async (context: ShopContext, id: string) =>
  found((await ownBookings(context, await readDiary(context, { id })))[0], 'Booking');

export async function wholeCard(context: ShopContext, held: CardRecord, publicUrl: string) {
  const { db, now } = context;
  const { membership } = held;
  const profile = await profileAt(db, held);
  const { memberId, shopId, wantsReminders, wantsOffers } = membership;
  const today = await shopToday(context);
  const codes = await db.codes.find({ memberId, shopId, expiresAt: { gt: now } });
  const upcoming = await ownBookings(
    context,
    await readDiary(context, { memberId, startAt: { gte: now } }, { orderBy: ['startAt'] }),
  );
  const offers = (await liveOffers(context)).filter(
    ({ id }) => wantsOffers || codes.some(({ offerId }) => offerId === id),
  );
  const sales = await db.purchases.find(
    { memberId, offerId: { in: idsOf(offers) }, voidedAt: null },
    { only: ['offerId'] },
  );
  const used = [...sales, ...codes.filter((code) => !isCodeValid(code, now))].map(({ offerId }) => offerId);
  return {
    ...cardSummary(context, membership),
    ...profile,
    wantsReminders,
    wantsOffers,
    calendarUrl: `${publicUrl}/api${toCall(meApi.calendar, { params: held.card, query: {} }).url}`,
    permissionLog: await db.permissionLog.find(
      { petId: { in: idsOf(profile.pets) }, shopId },
      { orderBy: ['revision', 'id'], descending: true, limit: LIMITS.pageSize },
    ),
    petsInCare: profile.pets
      .filter(({ lastCustody, stayDismissed }) => lastCustody === 'check_in' && !stayDismissed)
      .map(({ id }) => id),
    services: byName(today.services),
    bookings: upcoming.filter(({ status }) => status === 'booked'),
    cancelledByShop: upcoming.filter(({ cancelledByShop }) => cancelledByShop),
    reminders: wantsReminders ? await pendingReminders(context, memberId) : [],
    codes: codes.filter((code) => isCodeValid(code, now)),
    offers: offers.map((offer) => ({
      ...offerView(offer, now),
      slotTimes: remainingSlots(today, offer),
      used: used.includes(offer.id),
      serviceIds: idsOf(today.services).filter(
        (serviceId) =>
          covers(offer.serviceId, serviceId) && remainingSlots(today, { ...offer, serviceId }).length > 0,
      ),
    })),
  };
}

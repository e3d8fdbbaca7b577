import { BOOK_AHEAD_DAYS } from '@/domain/bookings';
import { dayOf, type Instant, plusDays } from '@/domain/calendar';
import { partySlotsOn } from '@/domain/capacity';
import type { ParsedOf } from '@/domain/endpoints/endpoint';
import { meApi } from '@/domain/endpoints/me';
import { indexById, sumOf, withoutId } from '@/domain/lists';
import { offerAt, termsOf } from '@/domain/offers';
import { priceOf } from '@/domain/pricing';
import { dayPlan } from '../diary/booking';
import { viewMember } from '../members/view';
import { liveOffers } from '../offers/offers';
import { found, type ShopContext } from '../shop-context';
import { shownPrice } from './shop-view';

/** The starts at which all of the pets asked about fit, each with what they would cost together. */
export async function freeSlots(
  context: ShopContext,
  memberId: string,
  { serviceId, petId, date, also = [] }: ParsedOf<typeof meApi.slots>['query'],
) {
  const { db, shop, now } = context;
  const offers = date === dayOf(shop, now) ? await liveOffers(context) : [];
  const services = indexById(await db.services.find({ shopId: shop.id, archived: false }));
  const wishes = [[petId, serviceId] as const, ...also].map(([pet, id]) => ({
    petId: pet,
    service: found(services.get(id), 'Service'),
  }));
  const buyer = { shop, member: await viewMember(context, memberId), at: now };

  function pricesAt(starts: Instant[]) {
    let left = offers;
    return wishes.map(({ service: item }, index) => {
      const offer = offerAt(buyer, left, item.id, String(starts[index]));
      left = withoutId(left, offer?.id);
      return shownPrice(priceOf(shop, { item }, termsOf(offer)));
    });
  }

  return partySlotsOn(shop, date, wishes, await dayPlan(context, date))
    .filter((slots) =>
      slots.every(
        ({ state, startAt }) =>
          state === 'free' && startAt >= now && startAt <= plusDays(now, BOOK_AHEAD_DAYS),
      ),
    )
    .map((slots) => {
      const starts = slots.map(({ startAt }) => startAt);
      const prices = pricesAt(starts);
      return {
        startAt: slots[0].startAt,
        starts,
        totalCents: sumOf(prices, ({ totalCents }) => totalCents),
        offerPct: prices.find(({ offerPct }) => offerPct)?.offerPct ?? null,
      };
    });
}

import { dayOf, type Instant } from './calendar';
import type { Service } from './schemas/catalogue';
import type { Code, Offer, OfferTerms } from './schemas/offer';
import { type Held, slotsOn, type Timetable } from './slots';

export const isOfferLive = (offer: Pick<Offer, 'status' | 'expiresAt'>, now: Instant) =>
  offer.status === 'active' && now < offer.expiresAt;

export const isCodeValid = (code: Code, now: Instant) =>
  !code.redeemedAt && !code.spentOn && now < code.expiresAt;

export const termsOf = (offer?: Pick<Offer, 'id' | 'discountPct' | 'serviceId'> | null): OfferTerms => ({
  offerId: offer?.id ?? null,
  offerPct: offer?.discountPct ?? null,
  offerServiceId: offer?.serviceId ?? null,
});

/** An offer that names no service is for any of them. */
export const covers = (offerServiceId: string | null | undefined, serviceId: string) =>
  !offerServiceId || offerServiceId === serviceId;

/** The best live offer that a booking of this service at this time would get. */
export const offerAt = (
  offers: readonly Omit<Offer, 'kind'>[],
  serviceId: string,
  startAt: Instant,
  now: Instant,
) =>
  offers
    .filter(
      (offer) =>
        isOfferLive(offer, now) && covers(offer.serviceId, serviceId) && offer.slotTimes.includes(startAt),
    )
    .sort((a, b) => b.discountPct - a.discountPct)[0];

export interface ShopToday {
  shop: Timetable;
  services: readonly Service[];
  bookings: readonly Held[];
  now: Instant;
}

/** Today's times, still to come, that are really free for the service or, with none named, for some service. */
export function freeTimesToday(
  { shop, services, bookings, now }: ShopToday,
  serviceId?: string | null,
): Instant[] {
  const times = services
    .filter((service) => !service.archived && covers(serviceId, service.id))
    .flatMap((service) => slotsOn(shop, dayOf(shop, now), service, bookings))
    .filter(({ state, startAt }) => state === 'free' && startAt >= now)
    .map(({ startAt }) => startAt);
  return [...new Set(times)].sort();
}

export const remainingSlots = (today: ShopToday, offer: Pick<Offer, 'serviceId' | 'slotTimes'>) =>
  freeTimesToday(today, offer.serviceId).filter((time) => offer.slotTimes.includes(time));

import { isLive, isPaid } from './bookings';
import { dayOf, type Instant } from './calendar';
import { type DayPlan, slotsOn } from './capacity';
import { sortBy } from './lists';
import type { Till } from './pricing';
import type { Booking } from './schemas/booking';
import type { Service } from './schemas/catalogue';
import type { Ledger } from './schemas/member';
import type { Code, Offer, OfferTerms } from './schemas/offer';
import type { Purchase } from './schemas/purchase';
import type { Shop } from './schemas/shop';
import type { Timetable } from './slots';

export const isOfferLive = (offer: Pick<Offer, 'status' | 'expiresAt'>, now: Instant) =>
  offer.status === 'active' && now < offer.expiresAt;

export const isCodeValid = (code: Code, now: Instant) =>
  !code.redeemedAt && !code.spentOn && now < code.expiresAt;

export const termsOf = (offer?: Pick<Offer, 'id' | 'discountPct' | 'serviceId'> | null): OfferTerms => ({
  offerId: offer?.id ?? null,
  offerPct: offer?.discountPct ?? null,
  offerServiceId: offer?.serviceId ?? null,
});

/** Discounts never stack: the larger applies. An offer counts as used only when it is the larger. */
export function discountOf(
  { memberDiscountPct }: { memberDiscountPct: number },
  offer?: OfferTerms | null,
): Pick<Purchase, 'discountPct' | 'reason' | 'offerId'> {
  if (offer?.offerPct && offer.offerPct > memberDiscountPct)
    return { discountPct: offer.offerPct, reason: 'offer', offerId: offer.offerId };
  return { discountPct: memberDiscountPct, reason: memberDiscountPct ? 'member' : 'list', offerId: null };
}

/** An offer that names no service is for any of them. */
export const covers = (offerServiceId: string | null | undefined, serviceId: string) =>
  !offerServiceId || offerServiceId === serviceId;

export const salesWithOffer = ({ sales }: Pick<Ledger, 'sales'>, offerId: string) =>
  sales.filter((sale) => sale.offerId === offerId && !sale.voidedAt);

/** The unpaid visit that was booked with this offer. The offer is kept for it, and reaches no other sale. */
export const visitWithOffer = ({ visits }: Ledger, offerId: string) =>
  visits.find((visit) => visit.offerId === offerId && isLive(visit) && !isPaid(visit));

/** A member gets an offer once: whether it can still go to this visit or, with none, to something new. */
export function mayTakeOffer(member: Ledger, offerId: string, visit?: Pick<Booking, 'offerId'> | null) {
  if (salesWithOffer(member, offerId).length > 0) return false;
  return visit?.offerId === offerId || !visitWithOffer(member, offerId);
}

/** The best live offer that this member's booking of a service at this time would get. */
export const offerAt = (
  { shop, member, at }: Omit<Till, 'services'>,
  offers: readonly Omit<Offer, 'kind'>[],
  serviceId: string,
  startAt: Instant,
) =>
  sortBy(offers, ({ discountPct }) => discountPct, 'desc').find(
    (offer) =>
      isOfferLive(offer, at) &&
      covers(offer.serviceId, serviceId) &&
      offer.slotTimes.includes(startAt) &&
      discountOf(shop, termsOf(offer)).offerId &&
      mayTakeOffer(member, offer.id),
  );

export interface ShopToday extends DayPlan {
  shop: Timetable;
  services: readonly Service[];

  now: Instant;
}

/** Today's times, still to come, that are really free for the service or, with none named, for some service. */
export function freeTimesToday(
  { shop, services, now, ...plan }: ShopToday,
  serviceId?: string | null,
): Instant[] {
  const times = services
    .filter((service) => !service.archived && covers(serviceId, service.id))
    .flatMap((service) => slotsOn(shop, dayOf(shop, now), { service }, plan))
    .filter(({ state, startAt }) => state === 'free' && startAt >= now)
    .map(({ startAt }) => startAt);
  return [...new Set(times)].sort();
}

export const remainingSlots = (today: ShopToday, offer: Pick<Offer, 'serviceId' | 'slotTimes'>) =>
  freeTimesToday(today, offer.serviceId).filter((time) => offer.slotTimes.includes(time));

/** The offer's public page. It leads to the join form, so a new join QR ends it too. */
export const offerUrl = (shop: Pick<Shop, 'publicUrl' | 'joinToken'>, offerId: string) =>
  `${shop.publicUrl}/offer/${shop.joinToken}/${offerId}`;

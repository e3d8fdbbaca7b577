import { holdsStamp } from './bookings';
import { dayOf, type Instant, plusMinutes } from './calendar';
import { sortBy } from './lists';
import { lineTotal } from './money';
import { covers, discountOf, mayTakeOffer } from './offers';
import type { Booking } from './schemas/booking';
import { isService, type Item, type Service } from './schemas/catalogue';
import type { Ledger, Member } from './schemas/member';
import type { OfferTerms } from './schemas/offer';
import type { Purchase } from './schemas/purchase';
import type { Shop } from './schemas/shop';
import { addStamps, freeOnes } from './stamps';

/** What the till knows when it prices something for a member. */
export interface Till {
  shop: Pick<Shop, 'id' | 'memberDiscountPct' | 'currency' | 'offsets'>;
  services: readonly Service[];
  member: Member;
  at: Instant;
}

/** One sale, as far as it is settled. For the pet, the visit and the free one, undefined is "not decided". */
export interface SaleChoice {
  item: Item;
  quantity?: number;
  petId?: string | null;
  /** The visit that it pays for. Null is a walk-in. */
  booking?: Booking | null;
  useFree?: boolean;
  packDays?: number;
  /** "Other price" */
  unitPriceCents?: number;
}

export type Price = Pick<Purchase, 'unitPriceCents' | 'discountPct' | 'reason' | 'offerId' | 'totalCents'>;
type Tariff = Pick<Booking, 'priceCents' | 'memberDiscountPct'>;
type Buyer = Omit<Till, 'services'>;

function priceAt(tariff: Tariff, offer?: OfferTerms | null, quantity = 1): Price {
  const discount = discountOf(tariff, offer);
  return {
    ...discount,
    unitPriceCents: tariff.priceCents,
    totalCents: lineTotal(tariff.priceCents, quantity, discount.discountPct),
  };
}

/** Today's price or, for the service that a visit was booked as, the booked price if that is no higher. */
export function priceOf(
  { memberDiscountPct }: Pick<Tariff, 'memberDiscountPct'>,
  { item, booking, quantity, unitPriceCents }: SaleChoice,
  offer?: OfferTerms | null,
): Price {
  const priced = (tariff: Tariff) =>
    priceAt({ ...tariff, priceCents: unitPriceCents ?? tariff.priceCents }, offer, quantity);
  const today = priced({ priceCents: item.priceCents, memberDiscountPct });
  const booked = booking?.serviceId === item.id ? priced(booking) : today;
  return booked.totalCents <= today.totalCents ? booked : today;
}

/** Codes redeemed that day whose offer can go to this sale. One from before the redemption, synced late, gets none. */
export const usableCodes = ({ shop, member, at }: Buyer, booking?: Booking | null) =>
  member.codes.filter(
    ({ offerId, redeemedAt }) =>
      offerId &&
      mayTakeOffer(member, offerId, booking) &&
      redeemedAt &&
      // The minute allows for the gap between the tablet's clock and the server's.
      redeemedAt <= plusMinutes(at, 1) &&
      dayOf(shop, redeemedAt) === dayOf(shop, at),
  );

function bestOffer(buyer: Buyer, { item, booking }: SaleChoice): OfferTerms | undefined {
  if (!isService(item)) return undefined;
  const booked = booking?.offerId && mayTakeOffer(buyer.member, booking.offerId, booking) ? [booking] : [];
  return sortBy([...booked, ...usableCodes(buyer, booking)], ({ offerPct }) => offerPct ?? 0, 'desc').find(
    ({ offerServiceId }) => covers(offerServiceId, item.id),
  );
}

/** The sale's own stamp counts, so the tenth is free whether or not it was marked Done first. */
export const canUseFree = ({ stampCard }: Ledger, { item, booking }: SaleChoice) =>
  isService(item) &&
  item.earnsStamp &&
  freeOnes(addStamps(stampCard, booking && holdsStamp(booking) ? 0 : 1)) > 0;

export const asFreeOne = ({ unitPriceCents }: Price): Price => ({
  unitPriceCents,
  discountPct: 100,
  reason: 'free',
  offerId: null,
  totalCents: 0,
});

/** A sale's total and the reason for it. */
export function quote(buyer: Buyer, choice: SaleChoice): Price {
  const price = priceOf(buyer.shop, choice, bestOffer(buyer, choice));
  return choice.useFree && canUseFree(buyer.member, choice) ? asFreeOne(price) : price;
}

import { holdsStamp, isLive, isPaid } from './bookings';
import { dayOf, type Instant, plusDays, plusMinutes } from './calendar';
import { sortBy } from './lists';
import { lineTotal } from './money';
import { covers } from './offers';
import type { Booking } from './schemas/booking';
import { isService, type Item, type Service } from './schemas/catalogue';
import type { Ledger, Member } from './schemas/member';
import type { OfferTerms } from './schemas/offer';
import type { PriceReason } from './schemas/purchase';
import type { Shop } from './schemas/shop';
import { addStamps, freeOnes } from './stamps';

/** How far back a ledger reaches, and so how long a done visit is offered for payment. */
export const LEDGER_DAYS = 7;

/** What the till knows when it prices something for a member. */
export interface Till {
  shop: Pick<Shop, 'id' | 'memberDiscountPct' | 'currency' | 'offsets'>;
  services: readonly Service[];
  member: Member;
  at: Instant;
}

export interface SaleChoice {
  item: Item;
  quantity?: number;
  petId?: string;
  /** The visit that Charge names. */
  booking?: Booking;
  /** The visit that a tablet took the sale to be for, though another may since have charged or moved it. */
  shownBookingId?: string;
  packDays?: number;
  useFree?: boolean;
  /** "Other price" */
  unitPriceCents?: number;
}

export interface Quote {
  unitPriceCents: number;
  quantity: number;
  discountPct: number;
  reason: PriceReason;
  totalCents: number;
  /** The visit that the sale would pay for. */
  booking: Booking | null;
  offerId: string | null;
  codeId: string | null;
  /** Whether to ask "Use free one?" */
  canUseFree: boolean;
}

/** Visits done in the past week and still unpaid, oldest first. */
export const unpaidVisits = ({ visits }: Ledger, now: Instant) =>
  sortBy(
    visits.filter(
      (visit) => visit.status === 'done' && !isPaid(visit) && visit.startAt >= plusDays(now, -LEDGER_DAYS),
    ),
    (visit) => visit.startAt,
  );

function visitToPay({ shop, services, member, at }: Till, service: Service, petId?: string): Booking | null {
  const today = dayOf(shop, at);
  const open = sortBy(member.visits, (visit) => visit.startAt + visit.id).filter(
    (visit) =>
      isLive(visit) &&
      !isPaid(visit) &&
      (!petId || visit.petId === petId) &&
      dayOf(shop, visit.startAt) === today,
  );
  const earnsStamp = (visit: Booking) =>
    services.some((each) => each.id === visit.serviceId && each.earnsStamp);
  return (
    open.find((visit) => visit.serviceId === service.id) ??
    open.find((visit) => service.earnsStamp && earnsStamp(visit)) ??
    null
  );
}

/** Codes redeemed that day and not yet spent. A sale from before the redemption, synced late, cannot take one. */
export const unspentCodes = ({ shop, member, at }: Pick<Till, 'shop' | 'member' | 'at'>) =>
  member.codes.filter(
    // The minute allows for the gap between the tablet's clock and the server's.
    ({ offerId, redeemedAt, spentOn }) =>
      offerId &&
      !spentOn &&
      !member.visits.some((visit) => visit.offerId === offerId && isPaid(visit)) &&
      redeemedAt &&
      redeemedAt <= plusMinutes(at, 1) &&
      dayOf(shop, redeemedAt) === dayOf(shop, at),
  );

/** A sale's total and the reason for it. Discounts never stack: the largest applies. */
export function quote(till: Till, choice: SaleChoice): Quote {
  const { shop, member } = till;
  const { item, quantity = 1, unitPriceCents = item.priceCents } = choice;
  const service = isService(item) ? item : null;
  const shown = member.visits.find((visit) => visit.id === choice.shownBookingId && isLive(visit));
  const booking = service && (choice.booking ?? visitToPay(till, service, choice.petId) ?? shown ?? null);
  const canUseFree = Boolean(service?.earnsStamp) && freeOnes(member.stampCard) > 0;

  const pctOf = (terms?: OfferTerms | null) =>
    service && terms && covers(terms.offerServiceId, service.id) ? (terms.offerPct ?? 0) : 0;
  const bookedPct = booking && !isPaid(booking) ? pctOf(booking) : 0;
  const bookedOfferId = bookedPct > 0 ? (booking?.offerId ?? null) : null;
  // Paying for an offer's booking spends the member's code for that offer too, redeemed or not.
  const bookedCode = member.codes.find(
    (code) => bookedOfferId && code.offerId === bookedOfferId && !code.spentOn,
  );
  const bestCode = sortBy(unspentCodes(till), pctOf, 'desc')[0];

  const priced = (reason: PriceReason, discountPct: number, code = bookedCode): Quote => ({
    unitPriceCents,
    quantity,
    discountPct,
    reason,
    totalCents: lineTotal(unitPriceCents, quantity, discountPct),
    booking,
    offerId: code?.offerId ?? bookedOfferId,
    codeId: code?.id ?? null,
    canUseFree,
  });

  // The tenth visit can be its own free one, even if the Done that earned it never reached the server.
  const completesCard =
    service?.earnsStamp && booking && !holdsStamp(booking) && freeOnes(addStamps(member.stampCard, 1)) > 0;
  if (choice.useFree && (canUseFree || completesCard)) return priced('free', 100);
  if (pctOf(bestCode) > Math.max(bookedPct, shop.memberDiscountPct))
    return priced('offer', pctOf(bestCode), bestCode);
  if (bookedPct > shop.memberDiscountPct) return priced('offer', bookedPct);
  return priced(shop.memberDiscountPct > 0 ? 'member' : 'list', shop.memberDiscountPct);
}

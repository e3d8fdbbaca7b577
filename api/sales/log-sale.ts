import { isPaid } from '@/domain/bookings';
import { earlier } from '@/domain/calendar';
import { checkFields, CHECKS, whyCheck } from '@/domain/checks';
import { itemIdOf } from '@/domain/habits';
import { applyToLedger } from '@/domain/ledger';
import { LIMITS } from '@/domain/limits';
import { lineTotal } from '@/domain/money';
import { discountOf } from '@/domain/offers';
import { asFreeOne, canUseFree, type Price, quote, type SaleChoice, type Till } from '@/domain/pricing';
import { conflict, invalid } from '@/domain/refusal';
import { ringUp } from '@/domain/sales';
import type { Booking } from '@/domain/schemas/booking';
import { isService, type Item } from '@/domain/schemas/catalogue';
import type { Purchase, PurchaseInput } from '@/domain/schemas/purchase';
import { certainPet, matchingVisit } from '@/domain/till';
import { type MemberView, viewAnyMember } from '../members/view';
import { found, type ShopContext } from '../shop-context';
import { together } from '../store';
import { readSale } from './amend-sale';
import { storeSaleChange } from './store-change';

type Buyer = Omit<Till, 'services'> & { member: MemberView };

const isSameSale = (sale: Purchase, input: PurchaseInput, buyer: Buyer) =>
  sale.memberId === buyer.member.id &&
  itemIdOf(sale) === itemIdOf(input) &&
  sale.quantity === input.quantity &&
  sale.chargedCents === (input.chargedCents ?? sale.chargedCents);

/** The pet and the visit that the call names. What it leaves out is filled in only where that is certain. */
function choiceOf(buyer: Buyer, input: PurchaseInput, item: Item, named?: Booking | null): SaleChoice {
  const given =
    input.petId &&
    found(
      buyer.member.allPets.find(({ id }) => id === input.petId),
      'Pet',
    );
  const petId = given ? (given.mergedInto ?? given.id) : input.petId;
  if (petId && named && named.petId !== petId) throw invalid('petId', 'That visit is for another pet.');
  const booking = named === undefined ? matchingVisit(buyer, { item, petId }) : named;
  return { ...input, item, booking, petId: petId ?? certainPet(buyer.member, { item, petId, booking }) };
}

/** With `chargedCents` the money has changed hands, so the sale keeps its price whatever has changed since. */
async function priceCharged({ db, shop }: ShopContext, input: PurchaseInput, current: Price): Promise<Price> {
  const { chargedCents: totalCents, discountPct, quantity, unitPriceCents = current.unitPriceCents } = input;
  if (totalCents === undefined) return current;
  if (input.useFree && totalCents === 0) return asFreeOne(current);
  if (discountPct !== undefined && totalCents === lineTotal(unitPriceCents, quantity, discountPct)) {
    // An offer that nothing referred to may have been deleted meanwhile.
    const offer = input.offerId ? await db.offers.first({ id: input.offerId, shopId: shop.id }) : undefined;
    const reason = input.offerId ? 'offer' : discountOf({ memberDiscountPct: discountPct }).reason;
    return { unitPriceCents, discountPct, reason, offerId: offer?.id ?? null, totalCents };
  }
  if (totalCents === current.totalCents) return current;
  // The call does not say how it came to its total, so the record claims no discount.
  return {
    unitPriceCents: Math.min(LIMITS.priceCents, Math.round(totalCents / quantity)),
    discountPct: 0,
    reason: 'list',
    offerId: null,
    totalCents,
  };
}

/** A sale that has not been charged yet can still be stopped. */
function refuseStale({ member }: Buyer, choice: SaleChoice) {
  const { item, booking } = choice;
  if (!member.active) throw conflict('member_left', `${member.name} is no longer a member.`, 'memberId');
  if (item.archived)
    throw conflict(
      'archived',
      `${item.name} is no longer sold.`,
      isService(item) ? 'serviceId' : 'productId',
    );
  if (booking && isPaid(booking)) throw conflict('already_paid', CHECKS.paidTwice, 'bookingId');
  if (choice.useFree && !canUseFree(member, choice))
    throw conflict('no_free_one', CHECKS.freeTwice, 'useFree');
}

export async function logSale(context: ShopContext, staffId: string, id: string, input: PurchaseInput) {
  const { db, shop, now } = context;
  const { bookingId = input.serviceId && input.shownBookingId, bookingStartAt } = input;

  const at = earlier(input.occurredAt ?? now, now);
  const [{ services, products, sales }, namedMember] = await together([
    db.saleLookup(shop.id, itemIdOf(input), id),
    viewAnyMember(context, input.memberId, at),
  ]);
  const member = namedMember.mergedInto
    ? await viewAnyMember(context, namedMember.mergedInto, at)
    : namedMember;
  const buyer = { shop, at, member };
  if (sales[0] && !isSameSale(sales[0], input, buyer))
    throw conflict('id_reused', 'Another sale already has this id.', 'id');
  if (sales[0]) return readSale(context, id);

  const item = input.productId ? found(products[0], 'Product') : found(services[0], 'Service');
  const named =
    typeof bookingId === 'string'
      ? found(
          buyer.member.visits.find((visit) => visit.id === bookingId) ??
            (await db.bookings.first({ id: bookingId, shopId: shop.id, memberId: member.id })),
          'Booking',
        )
      : bookingId;
  const choice = choiceOf(buyer, input, item, named);
  if (input.chargedCents === undefined) refuseStale(buyer, choice);

  const change = ringUp(buyer, choice, await priceCharged(context, input, quote(buyer, choice)), {
    id,
    staffId,
  });
  const after = applyToLedger(buyer.member, change);
  const moved = named && bookingStartAt && named.startAt !== bookingStartAt;
  const purchase = {
    ...change.purchase,
    ...checkFields(whyCheck(after, change.purchase) ?? (moved ? CHECKS.moved : null)),
  };

  return storeSaleChange(context, { ...change, purchase }, buyer.member, after);
}

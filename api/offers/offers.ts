import { dayOf, type Instant, plusDays } from '@/domain/calendar';
import { formatTime } from '@/domain/formats';
import { idsOf } from '@/domain/lists';
import { freeTimesToday, isOfferLive, type ShopToday, termsOf } from '@/domain/offers';
import { conflict, invalid } from '@/domain/refusal';
import type { Offer, OfferInput } from '@/domain/schemas/offer';
import { bookableService, dayPlan } from '../diary/booking';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';

const LONGEST_OFFER_DAYS = 7;

export const NEWEST_OFFER = { orderBy: ['createdAt'], descending: true } as const;

export const offerView = (offer: Rows['offers'], now: Instant): Offer => ({
  ...offer,
  kind: 'last_minute',
  status: offer.status === 'active' && !isOfferLive(offer, now) ? 'expired' : offer.status,
});

export const offerOf = async ({ db, shop, now }: ShopContext, id: string) =>
  offerView(found(await db.offers.first({ id, shopId: shop.id }), 'Offer'), now);

export const liveOffers = ({ db, shop, now }: ShopContext) =>
  db.offers.find({ shopId: shop.id, status: 'active', expiresAt: { gt: now } }, NEWEST_OFFER);

export async function shopToday(context: ShopContext): Promise<ShopToday> {
  const { db, shop, now } = context;
  return {
    shop,
    now,
    services: await db.services.find({ shopId: shop.id, archived: false }),
    ...(await dayPlan(context, dayOf(shop, now))),
  };
}

/** `held` are slots that the offer already has, which need not still be free. */
async function checked(context: ShopContext, input: OfferInput, held: readonly Instant[] = []) {
  const { shop, now } = context;
  const { title, discountPct, serviceId = null, expiresAt } = input;
  if (serviceId) await bookableService(context, serviceId);
  if (expiresAt <= now) throw invalid('expiresAt', 'The offer must end in the future.');
  if (expiresAt > plusDays(now, LONGEST_OFFER_DAYS))
    throw invalid('expiresAt', `An offer can run for at most ${LONGEST_OFFER_DAYS} days.`);

  const slotTimes = [...new Set(input.slotTimes)].sort();
  const free = [...held, ...freeTimesToday(await shopToday(context), serviceId)];
  const gone = slotTimes.find((time) => !free.includes(time));
  if (gone) throw conflict('slot_taken', `${formatTime(shop, gone)} is not a free time today.`, 'slotTimes');
  const last = slotTimes.at(-1);
  if (last && expiresAt < last)
    throw invalid('expiresAt', `The offer cannot end before its ${formatTime(shop, last)} slot.`);
  return { title, discountPct, serviceId, slotTimes, expiresAt };
}

export async function publishOffer(
  context: ShopContext,
  id: string,
  input: OfferInput,
): Promise<Rows['offers']> {
  const { db, shop, now } = context;
  const offer: Rows['offers'] = {
    ...(await checked(context, input)),
    id,
    shopId: shop.id,
    status: 'active',
    archived: false,
    createdAt: now,
  };
  await db.offers.insert(offer);
  return offer;
}

/** Unredeemed codes follow the change. Bookings and redeemed codes keep the terms that they were given. */
export async function editOffer(context: ShopContext, offer: Offer, changes: Partial<OfferInput>) {
  const { id } = offer;
  if (offer.status !== 'active') throw conflict('offer_ended', 'This offer has ended.');
  const edited = await checked(context, { ...offer, ...changes }, offer.slotTimes);
  await context.db.offers.update({ id }, edited);
  await context.db.codes.update(
    { offerId: id, redeemedAt: null, expiresAt: { gt: context.now } },
    { ...termsOf({ ...edited, id }), expiresAt: edited.expiresAt },
  );
}

/** Ends offers and their unredeemed codes. Bookings already made keep their discount. */
export async function withdrawOffers({ db, now }: ShopContext, offers: readonly { id: string }[]) {
  const ids = { in: idsOf(offers) };
  await db.offers.update({ id: ids, expiresAt: { gt: now } }, { status: 'withdrawn' });
  await db.codes.update({ offerId: ids, redeemedAt: null, expiresAt: { gt: now } }, { expiresAt: now });
}

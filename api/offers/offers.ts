import { randomUUID } from 'node:crypto';
import { dayOf, type Instant, plusDays, timeOf } from '@/domain/calendar';
import { freeTimesToday, isOfferLive, type ShopToday } from '@/domain/offers';
import { conflict, invalid } from '@/domain/refusal';
import type { Offer, OfferInput } from '@/domain/schemas/offer';
import { type Desk, found } from '../desk';
import { bookableService, bookingsOn } from '../diary/booking';
import type { Rows } from '../store';

const LONGEST_OFFER_DAYS = 7;

export const NEWEST_OFFER = { orderBy: ['createdAt'], descending: true } as const;

export const offerView = (offer: Rows['offers'], now: Instant): Offer => ({
  ...offer,
  kind: 'last_minute',
  status: offer.status === 'active' && !isOfferLive(offer, now) ? 'expired' : offer.status,
});

export const offerOf = async ({ db, shop, now }: Desk, id: string) =>
  offerView(found(await db.offers.first({ id, shopId: shop.id }), 'Offer'), now);

export const liveOffers = ({ db, shop, now }: Desk) =>
  db.offers.find({ shopId: shop.id, status: 'active', expiresAt: { gt: now } }, NEWEST_OFFER);

export async function shopToday(desk: Desk): Promise<ShopToday> {
  const { db, shop, now } = desk;
  return {
    shop,
    now,
    services: await db.services.find({ shopId: shop.id, archived: false }),
    bookings: await bookingsOn(desk, dayOf(shop, now)),
  };
}

export async function publishOffer(desk: Desk, input: OfferInput): Promise<Rows['offers']> {
  const { db, shop, now } = desk;
  const { serviceId = null, expiresAt } = input;
  if (serviceId) await bookableService(desk, serviceId);
  if (expiresAt <= now) throw invalid('expiresAt', 'The offer must end in the future.');
  if (expiresAt > plusDays(now, LONGEST_OFFER_DAYS))
    throw invalid('expiresAt', `An offer can run for at most ${LONGEST_OFFER_DAYS} days.`);

  const slotTimes = [...new Set(input.slotTimes)].sort();
  const free = freeTimesToday(await shopToday(desk), serviceId);
  const gone = slotTimes.find((time) => !free.includes(time));
  if (gone) throw conflict('slot_taken', `${timeOf(shop, gone)} is not a free time today.`, 'slotTimes');

  const offer: Rows['offers'] = {
    ...input,
    id: randomUUID(),
    shopId: shop.id,
    serviceId,
    slotTimes,
    status: 'active',
    archived: false,
    createdAt: now,
  };
  await db.offers.insert(offer);
  return offer;
}

/** Ends the offer and its unredeemed codes. Bookings already made keep their discount. */
export async function withdrawOffer({ db, now }: Desk, id: string) {
  await db.offers.update({ id, expiresAt: { gt: now } }, { status: 'withdrawn' });
  await db.codes.update({ offerId: id, redeemedAt: null, expiresAt: { gt: now } }, { expiresAt: now });
}

import { plusDays } from '@/domain/calendar';
import { offersApi } from '@/domain/endpoints/offers';
import { route } from '../http/route';
import { announceOffer } from './announce';
import { editOffer, NEWEST_OFFER, offerOf, offerView, publishOffer, withdrawOffer } from './offers';

export const offerRoutes = [
  route(offersApi.list, async ({ db, shop, now }) => {
    const offers = await db.offers.find(
      { shopId: shop.id, archived: false, expiresAt: { gt: plusDays(now, -7) } },
      NEWEST_OFFER,
    );
    return { items: offers.map((offer) => offerView(offer, now)) };
  }),

  route(offersApi.create, async (desk, { body }) => {
    const id = await desk.once(async () => {
      const offer = await publishOffer(desk, body);
      desk.afterCommit(() => announceOffer(desk, desk.shop, offer));
      return offer.id;
    });
    return offerOf(desk, id);
  }),

  route(offersApi.update, async (desk, { params, body: { status, ...changes } }) => {
    const offer = await offerOf(desk, params.id);
    if (Object.keys(changes).length > 0) await editOffer(desk, offer, changes);
    if (status) await withdrawOffer(desk, offer.id);
    return offerOf(desk, offer.id);
  }),

  route(offersApi.remove, async (desk, { params }) => {
    const { offers, bookings, codes, purchases } = desk.db;
    const { id } = await offerOf(desk, params.id);
    const reference =
      (await bookings.first({ offerId: id })) ??
      (await codes.first({ offerId: id })) ??
      (await purchases.first({ offerId: id }));
    await withdrawOffer(desk, id);
    await (reference ? offers.update({ id }, { archived: true }) : offers.remove({ id }));
    return { outcome: reference ? 'archived' : 'deleted' } as const;
  }),
];

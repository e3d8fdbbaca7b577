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

  route(offersApi.create, async (context, { body }) => {
    const id = await context.once(async () => {
      const offer = await publishOffer(context, body);
      context.afterCommit(() => announceOffer(context, context.shop, offer));
      return offer.id;
    });
    return offerOf(context, id);
  }),

  route(offersApi.update, async (context, { params, body: { status, ...changes } }) => {
    const offer = await offerOf(context, params.id);
    if (Object.keys(changes).length > 0) await editOffer(context, offer, changes);
    if (status) await withdrawOffer(context, offer.id);
    return offerOf(context, offer.id);
  }),

  route(offersApi.remove, async (context, { params }) => {
    const { offers, bookings, codes, purchases } = context.db;
    const { id } = await offerOf(context, params.id);
    const reference =
      (await bookings.first({ offerId: id })) ??
      (await codes.first({ offerId: id })) ??
      (await purchases.first({ offerId: id }));
    await withdrawOffer(context, id);
    await (reference ? offers.update({ id }, { archived: true }) : offers.remove({ id }));
    return { outcome: reference ? 'archived' : 'deleted' } as const;
  }),
];

import { plusDays } from '@/domain/calendar';
import { offersApi } from '@/domain/endpoints/offers';
import { route } from '../http/route';
import { announceOffer } from './announce';
import { editOffer, NEWEST_OFFER, offerOf, offerView, publishOffer, withdrawOffers } from './offers';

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
    if (status) await withdrawOffers(context, [offer]);
    return offerOf(context, offer.id);
  }),

  route(offersApi.remove, async (context, { params }) => {
    const { offers } = context.db;
    const { id } = await offerOf(context, params.id);
    const reference = await context.db.isReferenced(context.shop.id, 'offer', id);
    await withdrawOffers(context, [{ id }]);
    await (reference ? offers.update({ id }, { archived: true }) : offers.remove({ id }));
    return { outcome: reference ? 'archived' : 'deleted' } as const;
  }),
];

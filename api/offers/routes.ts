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
    const id = await context.create(context.db.offers, body.id, {
      async insert(offerId) {
        const offer = await publishOffer(context, offerId, body);
        context.afterCommit(() => announceOffer(context, context.shop, offer));
      },
      correct: async (offerId) => editOffer(context, await offerOf(context, offerId), body),
    });
    return offerOf(context, id);
  }),

  route(offersApi.update, async (context, { params, body: { status, ...changes } }) => {
    const offer = await offerOf(context, params.id);
    await context.once(async () => {
      if (Object.keys(changes).length > 0) await editOffer(context, offer, changes);
      if (status) await withdrawOffers(context, [offer]);
    });
    return offerOf(context, offer.id);
  }),

  route(offersApi.remove, async (context, { params }) => {
    const { offers } = context.db;
    const { id } = params;
    const reference = await context.db.isReferenced(context.shop.id, 'offer', id);
    await context.once(async () => {
      await withdrawOffers(context, [await offerOf(context, id)]);
      await (reference ? offers.update({ id }, { archived: true }) : offers.remove({ id }));
    });
    return { outcome: reference ? 'archived' : 'deleted' } as const;
  }),
];

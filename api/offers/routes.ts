import { LIVE_STATUSES } from '@/domain/bookings';
import { plusDays } from '@/domain/calendar';
import { offersApi } from '@/domain/endpoints/offers';
import { groupBy, idsOf } from '@/domain/lists';
import { route } from '../http/route';
import type { ShopContext } from '../shop-context';
import { editOffer, NEWEST_OFFER, offerOf, offerView, publishOffer, withdrawOffers } from './offers';

const recentOffers = ({ db, shop, now }: ShopContext) =>
  db.offers.find({ shopId: shop.id, archived: false, expiresAt: { gt: plusDays(now, -7) } }, NEWEST_OFFER);

export const offerRoutes = [
  route(offersApi.list, async (context) => ({
    items: (await recentOffers(context)).map((offer) => offerView(offer, context.now)),
  })),

  route(offersApi.reach, async (context) => {
    const { db, shop, deps } = context;
    const audience = await db.offerAudience(shop.id);
    const booked = await db.bookings.find(
      { offerId: { in: idsOf(await recentOffers(context)) }, status: { in: LIVE_STATUSES } },
      { only: ['offerId'] },
    );
    return {
      cards: audience.cards,
      notified: deps.push ? audience.notified : 0,
      slotsFilled: Object.fromEntries(
        [...groupBy(booked, ({ offerId }) => String(offerId))].map(([id, visits]) => [id, visits.length]),
      ),
    };
  }),

  route(offersApi.create, async (context, { body }) => {
    const id = await context.create(context.db.offers, body.id, {
      async insert(offerId) {
        await publishOffer(context, offerId, body);
        if (context.deps.push) await context.db.queueOfferPushes(context.shop.id, offerId);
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

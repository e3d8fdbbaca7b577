import { randomUUID } from 'node:crypto';
import type { OfferQueries } from '@/api/offers/queries';
import { found } from '@/api/shop-context';
import type { Rows } from '@/api/store';
import { groupBy } from '@/domain/lists';
import { type Arrays, memberOf } from './arrays';

export function offerTwins(db: Arrays): OfferQueries {
  const wants = (card: Rows['cards']) =>
    memberOf(db, card).status === 'active' && memberOf(db, card).wantsOffers;
  const listening = (shopId: string) => db.rows('cards', { shopId, moved: false }).filter(wants);
  const phones = (shopId: string) => [
    ...groupBy(
      listening(shopId).filter(({ pushToken }) => pushToken),
      ({ pushToken }) => String(pushToken),
    ).values(),
  ];
  return {
    offerAudience: async (shopId) => ({
      cards: groupBy(listening(shopId), ({ memberId }) => memberId).size,
      notified: phones(shopId).length,
    }),

    queueOfferPushes: (shopId, offerId) =>
      db.add(
        'offerPushes',
        phones(shopId).map(([card]) => ({
          id: randomUUID(),
          shopId,
          offerId,
          cardId: card.id,
          claimedUntil: null,
          failures: 0,
          claimId: null,
        })),
      ),

    offerPushesInFull: async (where) =>
      db.rows('offerPushes', where).map((row) => {
        const [card] = db.rows('cards', { id: row.cardId });
        return {
          ...row,
          offer: db.rows('offers', { id: row.offerId })[0] ?? null,
          shop: found(db.rows('shops', { id: row.shopId })[0], 'Shop'),
          pushToken: card?.pushToken ?? null,
          wanted: card ? wants(card) : null,
        };
      }),
  };
}

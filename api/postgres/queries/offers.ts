import { and, countDistinct, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { OfferQueries } from '../../offers/queries';
import { found } from '../../shop-context';
import { cards } from '../schema/cards';
import { memberships } from '../schema/members';
import { offerPushes } from '../schema/reminders';
import { shops } from '../schema/shops';
import { offers } from '../schema/trade';
import { filtered, type Run } from '../statements';
import { membershipOf } from './helpers';

const wantsOffers = sql<boolean | null>`${memberships.status} = 'active' and ${memberships.wantsOffers}`;
const listening = (shopId: string) => and(eq(cards.shopId, shopId), eq(cards.moved, false), wantsOffers);

export const offerQueries = (db: NodePgDatabase, run: Run): OfferQueries => ({
  async offerAudience(shopId) {
    const [audience] = await db
      .select({ cards: countDistinct(cards.memberId), notified: countDistinct(cards.pushToken) })
      .from(cards)
      .innerJoin(memberships, membershipOf(cards))
      .where(listening(shopId));
    return found(audience, 'Shop');
  },

  async queueOfferPushes(shopId, offerId) {
    await db.insert(offerPushes).select(
      db
        .selectDistinctOn([cards.pushToken], {
          id: sql`gen_random_uuid()`.as('id'),
          shopId: cards.shopId,
          offerId: sql`${offerId}::uuid`.as('offer_id'),
          cardId: cards.id,
          claimedUntil: sql`null::timestamptz`.as('claimed_until'),
          failures: sql`0`.as('failures'),
          claimId: sql`null::uuid`.as('claim_id'),
        })
        .from(cards)
        .innerJoin(memberships, membershipOf(cards))
        .where(and(listening(shopId), isNotNull(cards.pushToken))),
    );
  },

  offerPushesInFull: filtered(run, 'in full', offerPushes, () =>
    db
      .select({
        ...getTableColumns(offerPushes),
        offer: offers,
        shop: shops,
        pushToken: cards.pushToken,
        wanted: wantsOffers,
      })
      .from(offerPushes)
      .innerJoin(shops, eq(shops.id, offerPushes.shopId))
      .leftJoin(offers, eq(offers.id, offerPushes.offerId))
      .leftJoin(cards, eq(cards.id, offerPushes.cardId))
      .leftJoin(memberships, membershipOf(cards))
      .$dynamic(),
  ),
});

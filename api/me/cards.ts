import { cardMoved } from '../http/access';
import type { WriteContext } from '../http/idempotency';
import type { Caller, MemberCaller } from '../http/route';
import type { CardRecord } from '../members/queries';
import { found, shopContext } from '../shop-context';

export const openCards = (cards: readonly CardRecord[]) =>
  cards.filter(({ card, membership }) => !card.moved && membership.status === 'active');

/** The caller's card at a shop where they are an active member. A token opens nothing else there. */
export function cardAt(cards: readonly CardRecord[], shopId: string) {
  if (cards.some(({ card }) => card.shopId === shopId && card.moved)) throw cardMoved(404);
  return found(
    openCards(cards).find(({ card }) => card.shopId === shopId),
    'Member',
  );
}

/** For reading in that shop. */
export function memberShopContext({ deps, cards, now }: MemberCaller, shopId: string) {
  const held = cardAt(cards, shopId);
  return { ...held, context: shopContext(deps.store, held.shop, now) };
}

export const inLockedShop = <Result>(
  { deps, writeIn }: Caller,
  shopId: string,
  work: (context: WriteContext) => Promise<Result>,
) =>
  deps.store.transact(
    async (db) =>
      work(writeIn(shopContext(db, found(await db.lockShop({ id: shopId }), 'Shop'), deps.clock()))),
    shopId,
  );

/** For writing in that shop. The card is read again under its lock, since it may just have been moved or merged. */
export function withCard<Result>(
  caller: MemberCaller,
  shopId: string,
  work: (context: WriteContext, memberId: string) => Promise<Result>,
) {
  const { tokenHash } = cardAt(caller.cards, shopId).card;
  return inLockedShop(caller, shopId, async (context) =>
    work(context, cardAt(await context.db.cardsOf(tokenHash), shopId).card.memberId),
  );
}

/** A member's own change goes to each shop whose card this phone holds, one shop at a time. */
export async function withEachCard(
  caller: MemberCaller,
  work: (context: WriteContext, memberId: string) => Promise<unknown>,
) {
  for (const { shop } of openCards(caller.cards)) await withCard(caller, shop.id, work);
}

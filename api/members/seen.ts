import type { ShopContext } from '../shop-context';

/** Puts a member at the top of the recent ones, and tells the tablets that their record changed. */
export const markSeen = ({ db, shop, now }: ShopContext, memberId: string) =>
  db.memberships.update({ memberId, shopId: shop.id }, { lastSeenAt: now, revision: shop.revision });

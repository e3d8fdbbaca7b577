import type { Desk } from '../desk';

/** Puts a member at the top of the recent ones, and tells the tablets that their record changed. */
export const markSeen = ({ db, shop, now }: Desk, memberId: string) =>
  db.memberships.update({ memberId, shopId: shop.id }, { lastSeenAt: now, revision: shop.revision });

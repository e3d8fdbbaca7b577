import type { ShopContext } from '../shop-context';

/** Takes "New" off bookings. Other tablets' polls find the change through the members' revisions. */
export async function markBookingsSeen({ db, shop }: ShopContext, changeIds: readonly string[]) {
  const unseen = { shopId: shop.id, unseen: true, changeId: { in: changeIds } };
  const memberIds = (await db.bookings.find(unseen, { only: ['memberId'] })).map(({ memberId }) => memberId);
  await db.bookings.update(unseen, { unseen: false });
  await db.memberships.update({ shopId: shop.id, memberId: { in: memberIds } }, { revision: shop.revision });
}

import { cancelUpcoming } from '../diary/outcomes';
import type { ShopContext } from '../shop-context';
import { activeMembership } from './view';

/** Ends a membership. The stamps stay for a rejoin; the permissions don't. */
export async function endMembership(context: ShopContext, memberId: string) {
  const { db, shop, now } = context;
  const { id } = await activeMembership(context, memberId);
  const theirs = { memberId, shopId: shop.id };
  const pets = await db.pets.find({ memberId });
  await cancelUpcoming(context, { memberId });
  await db.codes.update({ ...theirs, redeemedAt: null, expiresAt: { gt: now } }, { expiresAt: now });
  await db.phoneLinks.update({ ...theirs, expiresAt: { gt: now } }, { expiresAt: now });
  await db.reminders.remove({ ...theirs, sentAt: null });
  await db.permissions.update(
    { shopId: shop.id, petId: { in: pets.map((pet) => pet.id) }, granted: true },
    { granted: false, changedAt: now, lastCustody: null },
  );
  await db.memberships.update({ id }, { status: 'left', petsOnLeaving: pets, revision: shop.revision });
}

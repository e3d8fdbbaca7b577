import { cancelUpcoming } from '../diary/outcomes';
import { setPermission } from '../records/permissions';
import { newLinkToken } from '../secrets';
import type { ShopContext } from '../shop-context';
import { petsOf } from './contact';
import { activeMembership } from './view';

/** Ends a membership. The stamps and tags stay for a rejoin; the permissions don't. */
export async function endMembership(context: ShopContext, memberId: string, by: 'member' | 'staff') {
  const { db, shop, now } = context;
  const { id } = await activeMembership(context, memberId);
  const theirs = { memberId, shopId: shop.id };
  const petId = { in: (await petsOf(context, memberId)).map((pet) => pet.id) };

  await cancelUpcoming(context, { memberId }, by);
  await db.codes.update({ ...theirs, redeemedAt: null, expiresAt: { gt: now } }, { expiresAt: now });
  await db.phoneLinks.update({ ...theirs, expiresAt: { gt: now } }, { expiresAt: now });
  await db.reminders.remove({ ...theirs, sentAt: null });
  await db.cards.update(theirs, { calendarToken: newLinkToken() });
  for (const grant of await db.permissions.find(
    { shopId: shop.id, petId, granted: true },
    { only: ['petId', 'scope'] },
  ))
    await setPermission(context, {
      petId: grant.petId,
      scope: grant.scope,
      granted: false,
      method: by === 'member' ? 'phone' : 'removal',
    });
  await db.memberships.update({ id }, { status: 'left', revision: shop.revision });
}

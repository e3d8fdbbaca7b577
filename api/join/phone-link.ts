import { randomUUID } from 'node:crypto';
import { plusMinutes } from '@/domain/calendar';
import { conflict, Refusal } from '@/domain/refusal';
import type { Caller } from '../http/route';
import { withShop } from '../me/profile-lock';
import { activeMembership } from '../members/view';
import { newLinkToken, newToken, sha256 } from '../secrets';
import { found, type ShopContext } from '../shop-context';
import { welcome } from './join';

const LINK_MINUTES = 10;

/** A shop could scan the link itself, so it must not open anything that was closed to that shop. */
async function checkLinkable(context: ShopContext, memberId: string) {
  const { db, shop } = context;
  if ((await activeMembership(context, memberId)).shared)
    throw conflict(
      'link_refused',
      'This member has joined another shop too, so a phone cannot be linked from here.',
    );
  const pets = await db.pets.find({ memberId }, { only: ['id'] });
  if (
    await db.permissions.first({ petId: { in: pets.map(({ id }) => id) }, shopId: shop.id, granted: false })
  ) {
    throw conflict(
      'link_refused',
      'This member has withdrawn a permission, so a phone cannot be linked from here.',
    );
  }
}

export async function offerLink(context: ShopContext, staffId: string, memberId: string) {
  const { db, shop, now } = context;
  await checkLinkable(context, memberId);
  const linkToken = newLinkToken();
  const link = {
    id: randomUUID(),
    shopId: shop.id,
    memberId,
    staffId,
    tokenHash: sha256(linkToken),
    createdAt: now,
    expiresAt: plusMinutes(now, LINK_MINUTES),
    usedAt: null,
  };
  await db.phoneLinks.update({ memberId, shopId: shop.id, expiresAt: { gt: now } }, { expiresAt: now });
  await db.phoneLinks.insert(link);
  return { ...link, linkToken };
}

export async function claimLink(caller: Caller, linkToken: string, attempt = newToken()) {
  const spent = new Refusal(
    404,
    'old_link',
    'This link has been used or is too old. Ask at the counter for a new one.',
  );
  const link = await caller.deps.store.phoneLinks.first({ tokenHash: sha256(linkToken) });
  if (!link) throw spent;
  const token = sha256(linkToken + attempt);

  return withShop(caller, link.memberId, link.shopId, async (context) => {
    const { db, now } = context;
    if (!(await db.members.first({ id: link.memberId, tokenHash: sha256(token) }))) {
      if (
        !(await db.phoneLinks.update({ id: link.id, usedAt: null, expiresAt: { gt: now } }, { usedAt: now }))
      )
        throw spent;
      await checkLinkable(context, link.memberId);
      // The earlier phone loses its sign-in and its notifications.
      await context.once(() =>
        db.members.update({ id: link.memberId }, { tokenHash: sha256(token), pushToken: null }),
      );
    }
    return welcome(context, found(await db.members.first({ id: link.memberId }), 'Member'), token);
  });
}

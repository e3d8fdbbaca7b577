import { randomUUID } from 'node:crypto';
import { plusMinutes } from '@/domain/calendar';
import { conflict, Refusal } from '@/domain/refusal';
import { type Desk, found } from '../desk';
import { withShop } from '../me/profile-lock';
import { activeMembership } from '../members/view';
import type { Parts } from '../parts';
import { newLinkToken, newToken, sha256 } from '../secrets';
import { welcome } from './join';

const LINK_MINUTES = 10;

/** A shop could scan the link itself, so it must not open anything that was closed to that shop. */
async function checkLinkable(desk: Desk, memberId: string) {
  const { db, shop } = desk;
  if ((await activeMembership(desk, memberId)).shared)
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

export async function offerLink(desk: Desk, staffId: string, memberId: string) {
  const { db, shop, now } = desk;
  await checkLinkable(desk, memberId);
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

export async function claimLink(parts: Parts, linkToken: string) {
  const spent = new Refusal(
    404,
    'old_link',
    'This link has been used or is too old. Ask at the counter for a new one.',
  );
  const usable = { tokenHash: sha256(linkToken), usedAt: null, expiresAt: { gt: parts.clock() } };
  const link = await parts.store.phoneLinks.first(usable);
  if (!link) throw spent;
  return withShop(parts, link.memberId, link.shopId, async (desk) => {
    const { db, now } = desk;
    if (!(await db.phoneLinks.update(usable, { usedAt: now }))) throw spent;
    await checkLinkable(desk, link.memberId);
    const token = newToken();
    // The earlier phone loses its sign-in and its notifications.
    await db.members.update({ id: link.memberId }, { tokenHash: sha256(token), pushToken: null });
    return welcome(desk, found(await db.members.first({ id: link.memberId }), 'Member'), token);
  });
}

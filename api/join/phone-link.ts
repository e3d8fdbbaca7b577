import { randomUUID } from 'node:crypto';
import { plusMinutes } from '@/domain/calendar';
import { forbidden, Refusal } from '@/domain/refusal';
import type { Staff } from '@/domain/schemas/staff';
import type { Caller } from '../http/route';
import { inLockedShop } from '../me/cards';
import { petsOf } from '../members/contact';
import { activeMembership } from '../members/view';
import { newLinkToken, newToken, sha256 } from '../secrets';
import { found, type ShopContext } from '../shop-context';
import { insertCard, welcome } from './join';

export const LINK_MINUTES = 10;

/** Whoever holds the card can grant again, and that could be staff on a phone of their own. */
export async function checkMayLink(context: ShopContext, { role }: Pick<Staff, 'role'>, memberId: string) {
  if (role === 'owner') return;
  const petId = { in: (await petsOf(context, memberId)).map(({ id }) => id) };
  if (await context.db.permissions.first({ petId, shopId: context.shop.id, granted: false }))
    throw forbidden(
      'needs_owner',
      'A permission was withdrawn on this card, so linking a phone takes the owner’s PIN.',
    );
}

/** Puts this shop's card on a phone. Any earlier phone loses it, with its notifications, and keeps its other cards. */
export async function moveCard(context: ShopContext, memberId: string, tokenHash: string) {
  await context.db.cards.update({ memberId, shopId: context.shop.id }, { moved: true, pushToken: null });
  await insertCard(context, memberId, tokenHash);
}

export async function offerLink(context: ShopContext, staff: Staff, memberId: string) {
  const { db, shop, now } = context;
  await activeMembership(context, memberId);
  await checkMayLink(context, staff, memberId);
  const linkToken = newLinkToken();
  const link = {
    id: randomUUID(),
    shopId: shop.id,
    memberId,
    staffId: staff.id,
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
  const offered = await caller.deps.store.phoneLinks.first({ tokenHash: sha256(linkToken) });
  if (!offered) throw spent;
  const token = sha256(linkToken + attempt);

  return inLockedShop(caller, offered.shopId, async (context) => {
    const { db, now } = context;
    if (!(await db.cards.first({ tokenHash: sha256(token), shopId: offered.shopId, moved: false }))) {
      const link = await db.phoneLinks.first({ id: offered.id, usedAt: null, expiresAt: { gt: now } });
      if (!link) throw spent;
      await checkMayLink(
        context,
        found(await db.staff.first({ id: link.staffId }), 'Staff member'),
        link.memberId,
      );
      await db.phoneLinks.update({ id: link.id }, { usedAt: now });
      await context.once(() => moveCard(context, link.memberId, sha256(token)));
    }
    return welcome(caller, context, token);
  });
}

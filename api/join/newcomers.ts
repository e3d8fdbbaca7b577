import { LIVE_STATUSES } from '@/domain/bookings';
import { plusDays } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { groupBy } from '@/domain/lists';
import { phoneKeyOf } from '@/domain/phones';
import { forbidden } from '@/domain/refusal';
import { endMembership } from '../members/leave';
import { activeMembership } from '../members/view';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';

const RECENT_DAYS = 30;

const isKnownFace = ({ stamps, lastBought, importId }: Rows['memberships']) =>
  stamps > 0 || importId !== null || Object.keys(lastBought).length > 0;

/** Anyone can join from a photograph of the QR, so the shop knows nothing of a member until they have been in. */
export async function hasBeenIn(context: ShopContext, memberId: string) {
  const membership = await activeMembership(context, memberId);
  return (
    isKnownFace(membership) ||
    Boolean(await context.db.bookings.first({ memberId, shopId: membership.shopId, status: 'done' }))
  );
}

export async function newcomers({ db, shop: { id: shopId }, now }: ShopContext) {
  const recent = await db.memberships.find(
    { shopId, joinedAt: { gte: plusDays(now, -RECENT_DAYS) }, status: 'active', importId: null, stamps: 0 },
    { orderBy: ['joinedAt'], descending: true, limit: LIMITS.newcomers },
  );
  const theirs = { memberId: { in: recent.map(({ memberId }) => memberId) }, shopId };
  const withCard = new Set(
    (await db.cards.find(theirs, { only: ['memberId'] })).map(({ memberId }) => memberId),
  );
  const visits = groupBy(
    await db.bookings.find(
      { ...theirs, status: { in: LIVE_STATUSES } },
      { only: ['memberId', 'status', 'startAt'] },
    ),
    ({ memberId }) => memberId,
  );
  return recent.flatMap((membership) => {
    const { memberId: id } = membership;
    const own = visits.get(id) ?? [];
    if (!withCard.has(id) || isKnownFace(membership) || own.some(({ status }) => status === 'done'))
      return [];
    return [{ ...membership, id, bookings: own.filter(({ startAt }) => startAt >= now).length }];
  });
}

/** One who has come in since the owner saw the list stays. */
export async function blockNewcomer(context: ShopContext, memberId: string) {
  const { db, shop } = context;
  const { id, status } = found(await db.memberships.first({ memberId, shopId: shop.id }), 'Member');
  if (status === 'active') {
    if (await hasBeenIn(context, memberId)) return;
    await endMembership(context, memberId, 'staff');
  }
  await db.memberships.update({ id }, { blocked: true });
}

export async function checkNotBlocked(
  { db, shop }: ShopContext,
  { phone }: { phone: string },
  held?: Rows['memberships'],
) {
  const phoneKey = phoneKeyOf(phone, shop.country);
  if (
    held?.blocked ||
    (phoneKey &&
      held?.status !== 'active' &&
      (await db.memberships.first({ shopId: shop.id, phoneKey, blocked: true })))
  )
    throw forbidden('blocked', 'Please ask at the counter to join.');
}

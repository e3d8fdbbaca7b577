import { earlier, type Instant, plusDays } from '@/domain/calendar';
import { LEDGER_DAYS } from '@/domain/ledger';
import { groupBy } from '@/domain/lists';
import type { Member } from '@/domain/schemas/member';
import { byName } from '@/domain/search';
import { cardOf } from '@/domain/stamps';
import type { Caller } from '../http/route';
import { found, type ShopContext } from '../shop-context';
import type { Rows } from '../store';

type Membership = Rows['memberships'];

export interface MemberView extends Member {
  active: boolean;
}

const byMember = <Row extends { memberId: string }>(rows: Row[]) => groupBy(rows, (row) => row.memberId);

/** Members as one shop sees them. The ledgers reach a week back from `from`, or from now if that is earlier. */
export async function viewMembers(
  { db, shop, now }: ShopContext,
  memberships: readonly Membership[],
  from: Instant = now,
): Promise<MemberView[]> {
  if (memberships.length === 0) return [];
  const since = plusDays(earlier(from, now), -LEDGER_DAYS);
  const ids = { in: memberships.map(({ memberId }) => memberId) };
  const theirs = { memberId: ids, shopId: shop.id };
  const pets = byMember(await db.pets.find({ memberId: ids }));
  const visits = byMember([
    ...(await db.bookings.find({ ...theirs, startAt: { gte: since } })),
    ...(await db.bookings.find({ ...theirs, startAt: { lt: since }, changedAt: { gte: since } })),
  ]);
  const sales = byMember(
    await db.purchases.find(
      { ...theirs, createdAt: { gte: since } },
      { only: ['id', 'memberId', 'voidedAt', 'bookingId', 'offerId'] },
    ),
  );
  const codes = byMember(await db.codes.find({ ...theirs, expiresAt: { gte: since } }));

  return memberships.map(
    ({
      memberId,
      name,
      phone,
      email,
      joinedAt,
      lastSeenAt,
      revision,
      shared,
      status,
      stamps,
      freeUsed,
      foodPets,
      lastBought,
      petsOnLeaving,
    }) => ({
      id: memberId,
      name,
      phone,
      email,
      joinedAt,
      lastSeenAt,
      revision,
      editable: !shared,
      active: status === 'active',
      pets: status === 'active' ? byName(pets.get(memberId) ?? []) : petsOnLeaving,
      stampCard: cardOf(stamps, freeUsed),
      since,
      visits: visits.get(memberId) ?? [],
      sales: sales.get(memberId) ?? [],
      codes: codes.get(memberId) ?? [],
      foodPets,
      lastBought,
    }),
  );
}

export const activeMembership = async ({ db, shop }: ShopContext, memberId: string) =>
  found(await db.memberships.first({ memberId, shopId: shop.id, status: 'active' }), 'Member');

/** A member or a former one, whose queued sales still count. */
export async function viewAnyMember(
  context: ShopContext,
  memberId: string,
  from?: Instant,
): Promise<MemberView> {
  const [member] = await viewMembers(
    context,
    await context.db.memberships.find({ memberId, shopId: context.shop.id }),
    from,
  );
  return found(member, 'Member');
}

export async function viewMember(context: ShopContext, memberId: string): Promise<MemberView> {
  const member = await viewAnyMember(context, memberId);
  return found(member.active ? member : null, 'Member');
}

/** For reading members outside the shop's lock: a card must agree with the visits and sales beside it. */
export const inSnapshot = <Result>(
  context: ShopContext & Pick<Caller, 'deps'>,
  read: (context: ShopContext) => Promise<Result>,
) => context.deps.store.snapshot((db) => read({ ...context, db }));

import { dayOf, dayRange, earlier, later, persistedDays, plusDays } from '@/domain/calendar';
import { LEDGER_DAYS } from '@/domain/ledger';
import { LIMITS } from '@/domain/limits';
import { readDiary } from '../diary/read';
import type { ShopContext } from '../shop-context';
import { viewMembers } from './view';

export const MOST_RECENT = { orderBy: ['lastSeenAt', 'id'], descending: true } as const;

/** The most recent members, and anyone else in the diary that a tablet keeps. */
async function wholeRoster(context: ShopContext) {
  const { db, shop, now } = context;
  const active = { shopId: shop.id, status: 'active' } as const;
  const recent = await db.memberships.find(active, {
    ...MOST_RECENT,
    only: ['memberId'],
    limit: LIMITS.cachedMembers,
  });
  const due = await db.bookings.find(
    { shopId: shop.id, startAt: { gte: plusDays(now, -1), lt: plusDays(now, LEDGER_DAYS) } },
    { only: ['memberId'] },
  );
  const missing = new Set(due.map(({ memberId }) => memberId));
  for (const { memberId } of recent) missing.delete(memberId);
  const others = await db.memberships.find({ ...active, memberId: { in: [...missing] } });
  const erased = await db.memberships.find({ shopId: shop.id, erased: true }, { only: ['memberId'] });
  return {
    whole: true,
    items: await viewMembers(context, [...recent, ...others]),
    left: [],
    erased: erased.map(({ memberId }) => memberId),
  };
}

const MOST_IN_A_POLL = 100;

/** What lets a tablet bring its diary and sales up to date without reading them again. */
async function tradeSince(context: ShopContext, since: number, changed: readonly { memberId: string }[]) {
  const { db, shop, now } = context;
  const sales = await db.purchases.find(
    { shopId: shop.id, revision: { gt: since } },
    { orderBy: ['revision'], limit: MOST_IN_A_POLL },
  );
  if (Math.max(sales.length, changed.length) >= MOST_IN_A_POLL) return undefined;
  const days = persistedDays(dayOf(shop, now));
  const startAt = {
    gte: dayRange(shop, days.reduce(earlier)).gte,
    lt: dayRange(shop, days.reduce(later)).lt,
  };
  return {
    sales,
    days,
    bookings: await readDiary(context, {
      memberId: { in: changed.map(({ memberId }) => memberId) },
      startAt,
    }),
  };
}

export async function changesSince(context: ShopContext, since: number | undefined) {
  const { db, shop } = context;
  // A tablet is ahead of the shop only when the database was restored from a backup.
  if (since === undefined || since > shop.revision) return wholeRoster(context);
  const changed = await db.memberships.find(
    { shopId: shop.id, revision: { gt: since } },
    { orderBy: ['revision'], limit: LIMITS.cachedMembers },
  );
  if (changed.length === LIMITS.cachedMembers) return wholeRoster(context);
  return {
    whole: false,
    trade: await tradeSince(context, since, changed),
    items: await viewMembers(
      context,
      changed.filter(({ status }) => status === 'active'),
    ),
    erased: changed.filter(({ erased }) => erased).map(({ memberId }) => memberId),
    left: changed.filter(({ status }) => status === 'left').map(({ memberId }) => memberId),
  };
}

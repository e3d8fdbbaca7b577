import { dayOf } from '@/domain/calendar';
import type { ReplyOf } from '@/domain/endpoints/endpoint';
import { membersApi } from '@/domain/endpoints/members';
import { idsOf, sortBy, upsert } from '@/domain/lists';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Purchase } from '@/domain/schemas/purchase';
import { cache } from './cache';
import type { CatchUp } from './freshness';
import { shopQuery } from './shop';

/** Applies a poll's sales and bookings to a day that the tablet holds. */
export const catchUpWith =
  ({ trade, items, left }: ReplyOf<typeof membersApi.changes>): CatchUp =>
  ({ queryKey: [name, date], state: { data } }) => {
    const shop = cache.getQueryData(shopQuery.queryKey);
    if (!trade || !shop) return undefined;
    if (name === 'sales')
      return trade.sales
        .filter(({ createdAt }) => dayOf(shop, createdAt) === date)
        .reduce(upsert<Purchase>, data as Purchase[]);
    if (name !== 'diary' || !trade.days.includes(String(date))) return undefined;
    const changed = [...idsOf(items), ...left];
    return sortBy(
      [
        ...(data as DiaryEntry[]).filter(({ memberId }) => !changed.includes(memberId)),
        ...trade.bookings.filter(({ startAt }) => dayOf(shop, startAt) === date),
      ],
      ({ startAt, id }) => startAt + id,
    );
  };

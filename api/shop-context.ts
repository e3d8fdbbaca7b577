import type { Instant, Zoned } from '@/domain/calendar';
import { notFound } from '@/domain/refusal';
import { offsetsOf } from './shop/offsets';
import type { Db, Rows } from './store';

/** What a use case works at: one shop, its records and the time. For a write, the shop is locked. */
export interface ShopContext {
  db: Db;
  shop: Rows['shops'] & Zoned;
  now: Instant;
}

export const shopContext = (db: Db, shop: Rows['shops'], now: Instant): ShopContext => ({
  db,
  shop: { ...shop, offsets: offsetsOf(shop.timeZone, now) },
  now,
});

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (!row) throw notFound(what);
  return row;
}

import type { Instant } from '@/domain/calendar';
import type { Local } from '@/domain/formats';
import { notFound } from '@/domain/refusal';
import { formatsOf } from './shop/country-formats';
import { offsetsOf } from './shop/offsets';
import type { Db, Rows } from './store';

/** What a use case works at: one shop, its records and the time. For a write, the shop is locked. */
export interface ShopContext {
  db: Db;
  shop: Rows['shops'] & Local;
  now: Instant;
}

export const localised = (shop: Rows['shops'], now: Instant) => ({
  ...shop,
  offsets: offsetsOf(shop.timeZone, now),
  formats: formatsOf(shop),
});

export const shopContext = (db: Db, shop: Rows['shops'], now: Instant): ShopContext => ({
  db,
  shop: localised(shop, now),
  now,
});

export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (!row) throw notFound(what);
  return row;
}

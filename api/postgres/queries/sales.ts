import { and, count, desc, eq, getTableColumns, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { LIVE_STATUSES } from '@/domain/bookings';
import type { Instant } from '@/domain/calendar';
import type { SaleQueries } from '../../sales/queries';
import { found } from '../../shop-context';
import { memberships } from '../schema/members';
import { products, services } from '../schema/shops';
import { bookings, purchases } from '../schema/trade';
import { byDay, nested, ONE_ROW, param, prepared, total } from './helpers';

export function saleQueries(db: NodePgDatabase): SaleQueries {
  const isItem = (table: typeof services | typeof products) =>
    and(eq(table.id, param('itemId')), eq(table.shopId, param('shopId')));
  const lookup = prepared('sale_lookup', () =>
    db
      .select({
        services: nested(getTableColumns(services), (columns) =>
          db.select(columns).from(services).where(isItem(services)),
        ),
        products: nested(getTableColumns(products), (columns) =>
          db.select(columns).from(products).where(isItem(products)),
        ),
        sales: nested(getTableColumns(purchases), (columns) =>
          db
            .select(columns)
            .from(purchases)
            .where(eq(purchases.id, param('saleId'))),
        ),
      })
      .from(ONE_ROW),
  );

  const soldIn = (shopId: string, bounds: readonly Instant[]) =>
    and(eq(purchases.shopId, shopId), byDay(purchases.createdAt, bounds).within, isNull(purchases.voidedAt));
  const cents = total(purchases.chargedCents);

  return {
    takingsPerDay: (shopId, bounds) =>
      db
        .select({ day: byDay(purchases.createdAt, bounds).day, sales: count(), cents })
        .from(purchases)
        .where(soldIn(shopId, bounds))
        .groupBy(sql`day`),

    bestSellers(shopId, bounds, limit) {
      const name = sql<string>`coalesce(${services.name}, ${products.name})`;
      return db
        .select({ name, quantity: total(purchases.quantity), cents })
        .from(purchases)
        .leftJoin(services, eq(services.id, purchases.serviceId))
        .leftJoin(products, eq(products.id, purchases.productId))
        .where(soldIn(shopId, bounds))
        .groupBy(services.id, products.id)
        .orderBy(desc(cents), name)
        .limit(limit);
    },

    async memberFigures(shopId, bounds) {
      const visits = and(eq(bookings.shopId, shopId), byDay(bookings.startAt, bounds).within);
      return {
        joined: await db.$count(
          memberships,
          and(
            eq(memberships.shopId, shopId),
            byDay(memberships.joinedAt, bounds).within,
            isNull(memberships.importId),
            isNull(memberships.mergedInto),
          ),
        ),
        offerSlots: await db.$count(
          bookings,
          and(visits, isNotNull(bookings.offerId), inArray(bookings.status, [...LIVE_STATUSES])),
        ),
        noShows: await db.$count(bookings, and(visits, eq(bookings.status, 'no_show'))),
      };
    },

    saleLookup: async (shopId, itemId, saleId) =>
      found((await lookup({ shopId, itemId, saleId }))[0], 'Item'),
  };
}

import { and, eq, exists, getTableColumns, or, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import { LIMITS } from '@/domain/limits';
import { REFERENCES, type ShopQueries } from '../../shop/queries';
import { products, services, shops } from '../schema/shops';
import { bookings } from '../schema/trade';
import { columnOf, type Written } from '../statements';
import { tables } from '../tables';
import { givenRows } from './helpers';

export const shopQueries = (db: NodePgDatabase, written: Written): ShopQueries => ({
  async insertMany(name, rows) {
    const table: PgTable = tables[name];
    if (rows.length > 0)
      await written(
        db
          .insert(table)
          .select(sql`select * from ${givenRows(table, Object.keys(getTableColumns(table)), rows)}`)
          .execute(),
      );
  },

  async isReferenced(shopId, kind, id) {
    const uses = REFERENCES[kind].map(([name, field]) => {
      const table = tables[name];
      return exists(
        db
          .select({ id: table.id })
          .from(table)
          .where(and(eq(table.shopId, shopId), eq(columnOf(table, field), id))),
      );
    });
    return (await db.$count(shops, and(eq(shops.id, shopId), or(...uses)))) > 0;
  },

  async scalePrices(shopId, factor) {
    for (const table of [services, products, bookings])
      await db
        .update(table)
        .set({
          priceCents: sql`least(${LIMITS.priceCents}, round(${table.priceCents} * ${factor}::numeric))`,
        })
        .where(eq(table.shopId, shopId));
  },
});

import { and, eq, getTableColumns } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { SaleQueries } from '../../sales/queries';
import { found } from '../../shop-context';
import { products, services } from '../schema/shops';
import { purchases } from '../schema/trade';
import { nested, ONE_ROW, param, prepared } from './helpers';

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

  return {
    saleLookup: async (shopId, itemId, saleId) =>
      found((await lookup({ shopId, itemId, saleId }))[0], 'Item'),
  };
}

import { getTableColumns, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient } from 'pg';
import { givenOf, type Table, type Tables, type Transaction } from '../store';
import { diaryQueries } from './queries/diary';
import { memberQueries } from './queries/members';
import { offerQueries } from './queries/offers';
import { recordQueries } from './queries/records';
import { reminderQueries } from './queries/reminders';
import { saleQueries } from './queries/sales';
import { searchQueries } from './queries/search';
import { shopQueries } from './queries/shop';
import { shops } from './schema/shops';
import {
  type AnyRange,
  columnOf,
  createRunner,
  placeholders,
  ranged,
  type Run,
  shapeOfRange,
  type Written,
} from './statements';
import { tables } from './tables';

type Row = Record<string, unknown>;

function tableOn(db: NodePgDatabase, run: Run, written: Written, table: PgTable): Table<Row> {
  const fields = Object.keys(getTableColumns(table));

  const find = (where: object, { only, ...range }: AnyRange & { only?: readonly string[] } = {}) =>
    run<Row[]>({
      table,
      where,
      shape: `find ${only} ${shapeOfRange(range)}`,
      values: { offset: range.offset },
      build(filter) {
        const columns = Object.fromEntries((only ?? fields).map((field) => [field, columnOf(table, field)]));
        return ranged(db.select(columns).from(table).where(filter).$dynamic(), table, range);
      },
    });

  return {
    find: find as Table<Row>['find'],
    first: async (where, range) => (await find(where, { ...range, limit: 1 }))[0],
    insert: (row) =>
      written(
        run({
          table,
          shape: 'insert',
          values: row,
          build: () => db.insert(table).values(placeholders(fields)),
        }),
      ),
    async update(where, changes) {
      const values = givenOf(changes);
      const changed = fields.filter((field) => field in values);
      if (changed.length === 0) return 0;
      const result = await run({
        table,
        where,
        values,
        shape: `update ${changed}`,
        build: (filter) => db.update(table).set(placeholders(changed)).where(filter),
      });
      return result.rowCount ?? 0;
    },
    remove: (where) =>
      written(run({ table, where, shape: 'remove', build: (filter) => db.delete(table).where(filter) })),
  };
}

export function dbOn(
  client: Pool | PoolClient,
  written: Written = async (write) => void (await write),
): Transaction {
  const db = drizzle({ client, casing: 'snake_case' });
  const run = createRunner();

  const plain = Object.fromEntries(
    Object.entries(tables).map(([name, table]) => [name, tableOn(db, run, written, table)]),
  );

  return {
    ...(plain as unknown as Tables),
    ...diaryQueries(db, run),
    ...memberQueries(db, written),
    ...offerQueries(db, run),
    ...recordQueries(db, run),
    ...reminderQueries(db, run, written),
    ...saleQueries(db),
    ...searchQueries(db),
    ...shopQueries(db, written),
    async lockShop(where) {
      const [shop] = await run({
        table: shops,
        where,
        shape: 'lock',
        build: (filter) =>
          db
            .update(shops)
            .set({ revision: sql`${shops.revision} + 1` })
            .where(filter)
            .returning(),
      });
      return shop;
    },
  };
}

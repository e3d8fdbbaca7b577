import type { DiaryQueries } from './diary/queries';
import type { MemberQueries, SearchQueries } from './members/queries';
import type { OfferQueries } from './offers/queries';
import type { tables } from './postgres/tables';
import type { RecordQueries } from './records/queries';
import type { ReminderQueries } from './reminders/queries';
import type { SaleQueries } from './sales/queries';
import type { ShopQueries } from './shop/queries';

export type Rows = { [Name in keyof typeof tables]: (typeof tables)[Name]['$inferSelect'] };

export interface Tests<Value> {
  in?: readonly Value[];
  gt?: Value;
  gte?: Value;
  lt?: Value;
  /** Null, or at most this. */
  notAfter?: Value;
}

/** Each field equals its value or passes its tests. */
export type Where<Row> = { [Field in keyof Row]?: Row[Field] | Tests<NonNullable<Row[Field]>> };

export interface Range<Row> {
  orderBy?: readonly (keyof Row & string)[];
  descending?: boolean;
  limit?: number;
  offset?: number;
}

export interface Table<Row> {
  find<Field extends keyof Row & string = keyof Row & string>(
    where: Where<Row>,
    range?: Range<Row> & { only?: readonly Field[] },
  ): Promise<Pick<Row, Field>[]>;
  first(where: Where<Row>, range?: Range<Row>): Promise<Row | undefined>;
  insert(row: Row): Promise<void>;
  /** Answers with how many rows it changed. */
  update(where: Where<Row>, values: Partial<Row>): Promise<number>;
  remove(where: Where<Row>): Promise<void>;
}

export type Tables = { [Name in keyof Rows]: Table<Rows[Name]> };

/**
 * A store only keeps and finds rows, so the rules exist once, in the use cases. A `Table` reads and writes plain rows of
 * one table and gains no operators. Whatever joins, counts, sums or writes many rows is a feature's named query.
 */
export interface Db
  extends
    Tables,
    DiaryQueries,
    MemberQueries,
    OfferQueries,
    RecordQueries,
    ReminderQueries,
    SaleQueries,
    SearchQueries,
    ShopQueries {}

export interface Transaction extends Db {
  /** Waits for the shop's other writers and raises its revision. */
  lockShop(where: { id: string } | { accountId: string }): Promise<Rows['shops'] | undefined>;
}

export interface Store extends Db {
  /**
   * Keeps all of the work's writes or, if it throws, none. Those that name the same `line` wait for each other before
   * taking a connection, so that one stuck shop cannot use them all up.
   */
  transact<Result>(work: (db: Transaction) => Promise<Result>, line?: string): Promise<Result>;
  /** Reads that all see the same moment. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export type Condition = { field: string; test: keyof Tests<unknown> | 'is' | 'isNull'; value: unknown };

/** A filter as a flat list, for the stores. An undefined value throws, since skipping it would widen the filter. */
export function conditionsOf(where: object): Condition[] {
  return Object.entries(where).flatMap(([field, value]: [string, unknown]): Condition[] => {
    if (value === undefined) throw new Error(`The filter on ${field} has no value`);
    if (value === null) return [{ field, test: 'isNull', value }];
    if (typeof value !== 'object') return [{ field, test: 'is', value }];
    return (Object.entries(value) as [keyof Tests<unknown>, unknown][]).map(([test, operand]) => ({
      field,
      test,
      value: operand,
    }));
  });
}

/** The values of an update that were really given. */
export const givenOf = (values: object) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** Waits for queries that share a round trip. One that fails makes the later ones fail too, so it throws the first's error. */
export async function together<const Queries extends readonly unknown[]>(queries: Queries) {
  await Promise.allSettled(queries);
  return Promise.all(queries);
}

import { tables } from '@/api/postgres/tables';
import {
  type Condition,
  conditionsOf,
  givenOf,
  type Range,
  type Store,
  type Tables,
  type Transaction,
} from '@/api/store';
import { sortBy } from '@/domain/lists';
import type { Arrays } from './queries/arrays';
import { diaryTwins } from './queries/diary';
import { memberTwins } from './queries/members';
import { offerTwins } from './queries/offers';
import { recordTwins } from './queries/records';
import { reminderTwins } from './queries/reminders';
import { saleTwins } from './queries/sales';
import { shopTwins } from './queries/shop';

type Row = Record<string, string>;

const TESTS: Record<Condition['test'], (held: string | null, value: never) => boolean> = {
  is: (held, value) => held === value,
  isNull: (held) => held === null,
  in: (held, values: unknown[]) => values.includes(held),
  gt: (held, value: string) => held !== null && held > value,
  gte: (held, value: string) => held !== null && held >= value,
  lt: (held, value: string) => held !== null && held < value,
  notAfter: (held, value: string) => held === null || held <= value,
};

function passing(where: object) {
  const conditions = conditionsOf(where);
  return (row: Row) =>
    conditions.every(({ field, test, value }) => TESTS[test](row[field] ?? null, value as never));
}

/** The stand-in for PostgreSQL. Rows are never changed in place, so a transaction works on a shallow copy. */
export function createMemoryStore(): Store {
  type Data = Record<string, readonly Row[]>;
  let committed: Data = {};
  let turn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: (draft: Data) => Result | Promise<Result>): Promise<Result> {
    const result = turn.then(async () => {
      const draft = { ...committed };
      const value = await work(draft);
      committed = draft;
      return value;
    });
    turn = result.catch(() => undefined);
    return result;
  }

  function arraysOn(draft?: Data) {
    const rewrite = async (name: string, edit: (rows: readonly Row[]) => readonly Row[]) => {
      const apply = (data: Data) => void (data[name] = edit(data[name] ?? []));
      return draft ? apply(draft) : inTurn(apply);
    };
    return {
      rows(
        name: string,
        where = {},
        { orderBy = [], descending, limit = Infinity, offset = 0 }: Range<Row> = {},
      ) {
        const rows = ((draft ?? committed)[name] ?? []).filter(passing(where));
        const sorted = orderBy.reduceRight(
          (list, field) => sortBy(list, (row) => row[field] ?? '', descending ? 'desc' : 'asc'),
          rows,
        );
        return sorted.slice(offset, offset + limit);
      },
      add: (name: string, added: readonly Row[]) =>
        rewrite(name, (rows) => [...rows, ...added.map((row) => ({ ...row }))]),
      async change(name: string, where: object, changes: (row: Row) => object) {
        const passes = passing(where);
        let count = 0;
        await rewrite(name, (rows) =>
          rows.map((row) => (passes(row) && ++count ? ({ ...row, ...givenOf(changes(row)) } as Row) : row)),
        );
        return count;
      },
      remove: (name: string, where: object, passes = passing(where)) =>
        rewrite(name, (rows) => rows.filter((row) => !passes(row))),
    };
  }

  function dbOn(draft?: Data): Transaction {
    const { rows, add, change, remove } = arraysOn(draft);
    const arrays = { rows, add, change } as unknown as Arrays;
    const table = (name: string) => ({
      find: async (where: object, range?: Range<Row>) => rows(name, where, range),
      first: async (where: object, range?: Range<Row>) => rows(name, where, range)[0],
      insert: (row: Row) => add(name, [row]),
      update: (where: object, values: object) => change(name, where, () => values),
      remove: (where: object) => remove(name, where),
    });
    const db = Object.fromEntries(
      Object.keys(tables).map((name) => [name, table(name)]),
    ) as unknown as Tables;
    return {
      ...db,
      ...diaryTwins(arrays),
      ...memberTwins(arrays),
      ...offerTwins(arrays),
      ...recordTwins(arrays),
      ...reminderTwins(arrays),
      ...saleTwins(arrays),
      ...shopTwins(arrays),
      async lockShop(where) {
        const shop = await db.shops.first(where);
        if (shop) await db.shops.update(where, { revision: shop.revision + 1 });
        return db.shops.first(where);
      },
    };
  }

  return {
    ...dbOn(),
    transact: (work) => inTurn((draft) => work(dbOn(draft))),
    snapshot: (work) => work(dbOn(committed)),
    close: async () => undefined,
  };
}

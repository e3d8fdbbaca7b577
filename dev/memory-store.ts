import { tables } from '@/api/postgres/tables';
import { found } from '@/api/shop-context';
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

type Row = Record<string, string>;

const TESTS: Record<Condition['test'], (held: string | null, value: never) => boolean> = {
  is: (held, value) => held === value,
  isNull: (held) => held === null,
  in: (held, values: unknown[]) => values.includes(held),
  gt: (held, value: string) => held !== null && held > value,
  gte: (held, value: string) => held !== null && held >= value,
  lt: (held, value: string) => held !== null && held < value,
  notAfter: (held, value: string) => held === null || held <= value,
  containsAll: (held, value) => held !== null && held.includes(value),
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

  function table(name: string, draft?: Data) {
    const rewrite = async (change: (rows: readonly Row[]) => readonly Row[]) => {
      const apply = (data: Data) => void (data[name] = change(data[name] ?? []));
      return draft ? apply(draft) : inTurn(apply);
    };
    const find = async (
      where: object,
      { orderBy = [], descending, limit = Infinity, offset = 0 }: Range<Row> = {},
    ) => {
      const rows = ((draft ?? committed)[name] ?? []).filter(passing(where));
      const sorted = orderBy.reduceRight(
        (list, field) => sortBy(list, (row) => row[field] ?? '', descending ? 'desc' : 'asc'),
        rows,
      );
      return sorted.slice(offset, offset + limit);
    };
    return {
      find,
      first: async (where: object, range?: Range<Row>) => (await find(where, range))[0],
      insert: (row: Row) => rewrite((rows) => [...rows, { ...row }]),
      async update(where: object, values: object) {
        const passes = passing(where);
        let count = 0;
        await rewrite((rows) =>
          rows.map((row) => (passes(row) && ++count ? ({ ...row, ...givenOf(values) } as Row) : row)),
        );
        return count;
      },
      remove: (where: object, passes = passing(where)) =>
        rewrite((rows) => rows.filter((row) => !passes(row))),
    };
  }

  function dbOn(draft?: Data): Transaction {
    const db = Object.fromEntries(
      Object.keys(tables).map((name) => [name, table(name, draft)]),
    ) as unknown as Tables;
    return {
      ...db,
      diary: async (where, range) =>
        Promise.all(
          (await db.bookings.find(where, range)).map(async (booking) => ({
            ...booking,
            pet: found(await db.pets.first({ id: booking.petId }), 'Pet'),
            member: {
              ...found(
                await db.memberships.first({ memberId: booking.memberId, shopId: booking.shopId }),
                'Member',
              ),
              id: booking.memberId,
            },
            service: found(await db.services.first({ id: booking.serviceId }), 'Service'),
          })),
        ),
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

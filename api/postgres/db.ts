import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Pool, PoolClient } from 'pg';
import { givenOf, type Table, type Tables, type Transaction } from '../store';
import { type AnyRange, columnOf, createRunner, ranged, type Run, shapeOfRange } from './statements';
import { tables } from './tables';

type Row = Record<string, unknown>;

const placeholders = (fields: string[]) =>
  Object.fromEntries(fields.map((field) => [field, sql.placeholder(field)]));

function tableOn(db: NodePgDatabase, run: Run, table: PgTable): Table<Row> {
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
    async insert(row) {
      await run({
        table,
        shape: 'insert',
        values: row,
        build: () => db.insert(table).values(placeholders(fields)),
      });
    },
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
    async remove(where) {
      await run({ table, where, shape: 'remove', build: (filter) => db.delete(table).where(filter) });
    },
  };
}

export function dbOn(client: Pool | PoolClient): Transaction {
  const db = drizzle({ client, casing: 'snake_case' });
  const run = createRunner();
  const { bookings, memberships, pets, services, shops } = tables;
  const plain = Object.fromEntries(
    Object.entries(tables).map(([name, table]) => [name, tableOn(db, run, table)]),
  );

  const diary = () =>
    db
      .select({
        ...getTableColumns(bookings),
        pet: {
          id: pets.id,
          name: pets.name,
          species: pets.species,
          breed: pets.breed,
          birthDate: pets.birthDate,
        },
        member: {
          id: memberships.memberId,
          name: memberships.name,
          phone: memberships.phone,
          petsOnLeaving: memberships.petsOnLeaving,
        },
        service: {
          id: services.id,
          name: services.name,
          kind: services.kind,
          priceCents: services.priceCents,
          earnsStamp: services.earnsStamp,
        },
      })
      .from(bookings)
      .innerJoin(pets, eq(pets.id, bookings.petId))
      .innerJoin(
        memberships,
        and(eq(memberships.memberId, bookings.memberId), eq(memberships.shopId, bookings.shopId)),
      )
      .innerJoin(services, eq(services.id, bookings.serviceId));

  return {
    ...(plain as unknown as Tables),
    diary: (where, range = {}) =>
      run({
        table: bookings,
        where,
        shape: `diary ${shapeOfRange(range)}`,
        values: { offset: range.offset },
        build: (filter) => ranged(diary().where(filter).$dynamic(), bookings, range),
      }),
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

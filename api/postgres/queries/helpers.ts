import { and, eq, type InferColumnsDataTypes, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Instant } from '@/domain/calendar';
import { memberships, pets } from '../schema/members';
import { columnOf, type Statement } from '../statements';

export const param = sql.placeholder;

/** A statement that is built on its first use and then stays prepared. */
export function prepared<Result>(name: string, build: () => { prepare(name: string): Statement<Result> }) {
  let statement: Statement<Result> | undefined;
  return (values: object) => (statement ??= build().prepare(name)).execute({ ...values });
}

/** A subquery's rows as one column, so that several lists arrive in one round trip. */
export function nested<Columns extends Record<string, PgColumn>>(
  columns: Columns,
  select: (columns: Columns) => SQLWrapper,
) {
  const fields = Object.entries(columns).map(([field, column]) => ({
    field,
    column,
    key: toSnakeCase(column.name),
  }));
  function decode(json: Record<string, unknown>) {
    const row: Record<string, unknown> = {};
    for (const { field, column, key } of fields)
      row[field] = json[key] === null ? null : column.mapFromDriverValue(json[key]);
    return row as InferColumnsDataTypes<Columns>;
  }
  return sql`(select coalesce(json_agg(found), '[]') from ${select(columns)} found)`.mapWith(
    (rows: Record<string, unknown>[]) => rows.map(decode),
  );
}

/** Joins a row to the shop's record of its member. */
export const membershipOf = (row: { memberId: PgColumn; shopId: PgColumn }) =>
  and(eq(memberships.memberId, row.memberId), eq(memberships.shopId, row.shopId));

export const petOf = (row: { petId: PgColumn; shopId: PgColumn }) =>
  and(eq(pets.id, row.petId), eq(pets.shopId, row.shopId));

export const CONTACT = { id: memberships.memberId, name: memberships.name, phone: memberships.phone };

/** To select from, when every column is a subquery. */
export const ONE_ROW = sql`(select) one`;

/** Any number of rows in one parameter, as a table named "given". */
export function givenRows(table: PgTable, fields: readonly string[], rows: readonly object[]) {
  const shape = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(columnOf(table, field).getSQLType())}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) given (${sql.join(shape, sql`, `)})`;
}

/** Gives each row its own values, by id, in one statement. */
export async function updateEach(db: NodePgDatabase, table: PgTable, rows: readonly { id: string }[]) {
  const fields = Object.keys(rows[0] ?? {});
  if (fields.length === 0) return;
  await db
    .update(table)
    .set(
      Object.fromEntries(
        fields.filter((field) => field !== 'id').map((field) => [field, sql`given.${sql.identifier(field)}`]),
      ),
    )
    .from(givenRows(table, fields, rows))
    .where(eq(columnOf(table, 'id'), sql`given.id`));
}

/** Which of the days between these bounds a time falls on, from 0, and the filter that it falls on one at all. */
export const byDay = (column: PgColumn, bounds: readonly Instant[]) => ({
  day: sql<number>`width_bucket(${column}, ${sql.param(bounds)}::timestamptz[]) - 1`.as('day'),
  within: sql`${column} >= ${bounds[0]} and ${column} < ${bounds.at(-1)}`,
});

export const total = (value: PgColumn) => sql`coalesce(sum(${value}), 0)`.mapWith(Number);

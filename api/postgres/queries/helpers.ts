import { and, eq, type InferColumnsDataTypes, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { memberships, pets } from '../schema/members';
import type { Statement } from '../statements';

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

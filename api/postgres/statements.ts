import { and, asc, desc, getTableColumns, getTableName, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgSelect, PgTable } from 'drizzle-orm/pg-core';
import { type Condition, conditionsOf, type Range } from '../store';

const TESTS: Record<Condition['test'], (column: PgColumn, value: Placeholder) => SQL> = {
  is: (column, value) => sql`${column} = ${value}`,
  isNull: (column) => sql`${column} is null`,
  in: (column, value) => sql`${column} = any(${value})`,
  gt: (column, value) => sql`${column} > ${value}`,
  gte: (column, value) => sql`${column} >= ${value}`,
  lt: (column, value) => sql`${column} < ${value}`,
  notAfter: (column, value) => sql`(${column} is null or ${column} <= ${value})`,
};

/** A LIKE pattern in which the text stays text. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

function forPostgres(condition: Condition): Condition {
  const { field, value } = condition;
  // PostgreSQL plans "= any" afresh on every call, and reuses its plan for "=".
  return Array.isArray(value) && value.length === 1 ? { field, test: 'is', value: value[0] } : condition;
}

export const columnOf = (table: PgTable, field: string) => getTableColumns(table)[field] as PgColumn;

export type AnyRange = Omit<Range<never>, 'orderBy'> & { orderBy?: readonly string[] };

export function ranged<Select extends PgSelect>(select: Select, table: PgTable, range: AnyRange) {
  const { orderBy = [], descending, limit, offset } = range;
  select.orderBy(...orderBy.map((field) => (descending ? desc : asc)(columnOf(table, field))));
  if (limit !== undefined) select.limit(limit);
  if (offset) select.offset(sql.placeholder('offset'));
  return select;
}

export const shapeOfRange = ({ orderBy, descending, limit, offset }: AnyRange) =>
  `${orderBy} ${descending} ${limit} ${Boolean(offset)}`;

export interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface Request<Result> {
  table: PgTable;
  /** Tells this statement from others on the same table with the same kind of filter. */
  shape: string;
  where?: object;
  values?: object;
  build(filter: SQL | undefined): { prepare(name: string): Statement<Result> };
}

export type Run = <Result>(request: Request<Result>) => Promise<Result>;

/** Takes a write that has nothing to answer, and resolves when its caller may go on. */
export type Written = (write: Promise<unknown>) => Promise<void>;

// A name must mean the same text on every connection.
const names = new Map<string, string>();

/** Builds each shape of query once and keeps it prepared. Building and planning cost more than most of them take to run. */
export function createRunner(): Run {
  const statements = new Map<string, Statement<unknown>>();

  return <Result>({ table, shape, where = {}, values, build }: Request<Result>) => {
    const conditions = conditionsOf(where).map(forPostgres);
    const key = `${getTableName(table)} ${shape} ${conditions.map(({ field, test }) => `${field} ${test}`).join()}`;
    let statement = statements.get(key);
    if (!statement) {
      const name = names.get(key) ?? `wagtill_${names.size}`;
      names.set(key, name);
      const filter = and(
        ...conditions.map(({ field, test }, at) =>
          TESTS[test](columnOf(table, field), sql.placeholder(`where${at}`)),
        ),
      );
      statement = build(filter).prepare(name);
      statements.set(key, statement);
    }
    const bound: Record<string, unknown> = { ...values };
    conditions.forEach(({ value }, at) => (bound[`where${at}`] = value));
    return statement.execute(bound) as Promise<Result>;
  };
}

/** A join that takes its main table's usual filter and range. */
export const filtered =
  <Select extends PgSelect>(run: Run, name: string, table: PgTable, select: () => Select) =>
  (where: object, range: AnyRange = {}) =>
    run({
      table,
      where,
      shape: `${name} ${shapeOfRange(range)}`,
      values: { offset: range.offset },
      build: (filter) => ranged(select().where(filter), table, range),
    }) as Promise<Awaited<Select>>;

export const placeholders = <Field extends string>(fields: readonly Field[], prefix = '') =>
  Object.fromEntries(fields.map((field) => [field, sql.placeholder(prefix + field)])) as Record<
    Field,
    Placeholder
  >;

import { found } from '@/api/shop-context';
import type { Range, Rows, Where } from '@/api/store';
import type { Instant } from '@/domain/calendar';

/** The in-memory store's tables, as the twins of the named queries see them. */
export interface Arrays {
  rows<Name extends keyof Rows>(
    name: Name,
    where?: Where<Rows[Name]>,
    range?: Range<Rows[Name]>,
  ): Rows[Name][];
  add<Name extends keyof Rows>(name: Name, rows: readonly Rows[Name][]): Promise<void>;
  /** Answers with how many rows it changed. */
  change<Name extends keyof Rows>(
    name: Name,
    where: Where<Rows[Name]>,
    changes: (row: Rows[Name]) => Partial<Rows[Name]>,
  ): Promise<number>;
}

export const petOf = ({ rows }: Arrays, { petId, shopId }: { petId: string; shopId: string }) =>
  found(rows('pets', { id: petId, shopId })[0], 'Pet');

export const memberOf = ({ rows }: Arrays, { memberId, shopId }: { memberId: string; shopId: string }) => ({
  ...found(rows('memberships', { memberId, shopId })[0], 'Member'),
  id: memberId,
});

/** Rows grouped by which of the days between these bounds they fall on. */
export const perDay = <Row>(
  bounds: readonly Instant[],
  rowsIn: (range: { gte: Instant; lt: Instant }) => Row[],
) =>
  bounds
    .slice(1)
    .map((lt, day) => ({ day, rows: rowsIn({ gte: bounds[day] ?? lt, lt }) }))
    .filter(({ rows }) => rows.length > 0);

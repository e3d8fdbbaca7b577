import { found } from '@/api/shop-context';
import type { Range, Rows, Where } from '@/api/store';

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

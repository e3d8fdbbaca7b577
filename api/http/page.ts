import type * as z from 'zod';
import type { pageQuery } from '@/domain/schemas/fields';

/** Reads one row more than the page holds, to learn whether there is a next. */
export async function readPage<Row>(
  { limit, cursor }: Omit<z.output<typeof pageQuery>, 'q'>,
  read: (range: { limit: number; offset: number }) => Promise<Row[]>,
) {
  const offset = Number(cursor ?? 0);
  const rows = await read({ limit: limit + 1, offset });
  return { rows: rows.slice(0, limit), next: rows.length > limit ? String(offset + limit) : undefined };
}

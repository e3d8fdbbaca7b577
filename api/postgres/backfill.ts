import { and, eq, isNull } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { searchColumns } from '@/domain/member-search';
import { isPaleLogo } from '../shop/logo';
import { countryOfZone } from '../shop/regions';
import { searchQueries } from './queries/search';
import { logos, shops } from './schema/shops';

const BATCH = 5000;

/** Fills the columns that take the app's own code, and not SQL, to work out. It runs after the migrations. */
export async function backfill(db: NodePgDatabase) {
  for (const { timeZone } of await db
    .selectDistinct({ timeZone: shops.timeZone })
    .from(shops)
    .where(isNull(shops.country))) {
    const country = countryOfZone(timeZone);
    if (country)
      await db
        .update(shops)
        .set({ country })
        .where(and(eq(shops.timeZone, timeZone), isNull(shops.country)));
  }

  for (const { id, base64 } of await db
    .select({ id: shops.id, base64: logos.base64 })
    .from(shops)
    .innerJoin(logos, eq(logos.id, shops.logoId))
    .where(isNull(shops.logoIsPale)))
    await db
      .update(shops)
      .set({ logoIsPale: isPaleLogo(base64) })
      .where(eq(shops.id, id));

  const { membersToIndex, saveSearchColumns } = searchQueries(db);
  for (let batch = await membersToIndex(BATCH); batch.length > 0; batch = await membersToIndex(BATCH))
    await saveSearchColumns(
      batch.map((row) => ({ id: row.id, ...searchColumns(row, row.pets, row.country) })),
    );
}

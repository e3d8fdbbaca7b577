import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { restoreMark, sessions } from './schema/shops';

/**
 * A backup can hold tokens that were signed out after it, so a restore ends every sign-in. The mark holds the id of the
 * transaction that wrote it, and a restore writes the row again under another.
 */
export const endSignInsIfRestored = (db: NodePgDatabase) =>
  db.transaction(async (tx) => {
    if (await tx.$count(restoreMark, sql`${restoreMark.writtenBy} <> xmin::text`)) await tx.delete(sessions);
    await tx.delete(restoreMark);
    await tx.insert(restoreMark).values({ writtenBy: sql`pg_current_xact_id()::xid::text` });
  });

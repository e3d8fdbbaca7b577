import { and, desc, eq, like, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { NOBODY, type SearchQueries } from '../../members/queries';
import { memberships, pets } from '../schema/members';
import { shops } from '../schema/shops';
import { containing } from '../statements';
import { CONTACT, membershipOf, nested, updateEach } from './helpers';

export const searchQueries = (db: NodePgDatabase) => ({
  searchMembers(
    ...[{ shopId, status }, terms, pieces, { limit, offset }]: Parameters<SearchQueries['searchMembers']>
  ) {
    const rank = sql.join(
      pieces.map((piece) => sql`(strpos('^' || ${memberships.searchText}, ${piece}) > 0)::int`),
      sql` + `,
    );
    return db
      .select({ memberId: memberships.memberId })
      .from(memberships)
      .where(
        and(
          eq(memberships.shopId, shopId),
          eq(memberships.status, status),
          sql`${memberships.searchText} <> ${NOBODY}`,
          ...terms.map((term) => like(memberships.searchText, containing(term))),
        ),
      )
      .orderBy(...(terms.length > 0 ? [desc(rank)] : []), desc(memberships.lastSeenAt), desc(memberships.id))
      .limit(limit)
      .offset(offset);
  },

  membershipsNamed: (shopId: string, start: string) =>
    db
      .select()
      .from(memberships)
      .where(and(eq(memberships.shopId, shopId), like(memberships.searchText, containing(start).slice(1)))),

  saveSearchColumns: (rows: Parameters<SearchQueries['saveSearchColumns']>[0]) =>
    updateEach(db, memberships, rows),

  membersToIndex: (limit: number) =>
    db
      .select({
        ...CONTACT,
        id: memberships.id,
        country: shops.country,
        pets: nested({ name: pets.name }, (columns) =>
          db.select(columns).from(pets).where(membershipOf(pets)),
        ),
      })
      .from(memberships)
      .innerJoin(shops, eq(shops.id, memberships.shopId))
      .where(eq(memberships.searchText, ''))
      .limit(limit),
});

import { and, eq, getTableColumns, gte, type SQL, sql, type WithSubquery } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { LedgerRows, MemberQueries } from '../../members/queries';
import { cards } from '../schema/cards';
import { members, memberships, pets, stampEntries } from '../schema/members';
import { shops } from '../schema/shops';
import { bookings, codes, lastActivity, purchases } from '../schema/trade';
import { placeholders, type Written } from '../statements';
import { membershipOf, nested, param, prepared } from './helpers';

const CARD = ['stamps', 'freeUsed', 'foodPets', 'lastBought', 'lastSeenAt', 'revision'];
const VISIT_STATE = [
  'status',
  'doneStamp',
  'unseen',
  'cancelledByShop',
  'changeId',
  'changedAt',
  'updatedBy',
  'payments',
  'offerId',
  'offerPct',
  'offerServiceId',
];

export function memberQueries(db: NodePgDatabase, written: Written): MemberQueries {
  const { searchText, ...membership } = getTableColumns(memberships);
  const since = param('since');
  const records = (whose: SQL) =>
    db
      .select({
        ...membership,
        pets: nested(getTableColumns(pets), (columns) =>
          db.select(columns).from(pets).where(membershipOf(pets)),
        ),
        visits: nested(getTableColumns(bookings), (columns) =>
          db
            .select(columns)
            .from(bookings)
            .where(and(membershipOf(bookings), gte(lastActivity(bookings), since))),
        ),
        sales: nested(
          {
            id: purchases.id,
            voidedAt: purchases.voidedAt,
            bookingId: purchases.bookingId,
            offerId: purchases.offerId,
          },
          (columns) =>
            db
              .select(columns)
              .from(purchases)
              .where(and(membershipOf(purchases), gte(purchases.createdAt, since))),
        ),
        codes: nested(getTableColumns(codes), (columns) =>
          db
            .select(columns)
            .from(codes)
            .where(and(membershipOf(codes), gte(codes.expiresAt, since))),
        ),
      })
      .from(memberships)
      .where(and(eq(memberships.shopId, param('shopId')), whose));
  // PostgreSQL plans "= any" afresh on every call, and reuses its plan for "=".
  const oneRecord = prepared('member_record', () => records(eq(memberships.memberId, param('memberId'))));
  const manyRecords = prepared('member_records', () =>
    records(sql`${memberships.memberId} = any(${param('memberIds')})`),
  );

  const bookersRecord = prepared('bookers_record', () =>
    records(
      eq(
        memberships.memberId,
        db
          .select({ id: bookings.memberId })
          .from(bookings)
          .where(eq(bookings.id, param('bookingId'))),
      ),
    ),
  );

  const cardsOfToken = prepared('cards_of', () =>
    db
      .select({ card: cards, member: members, membership: memberships, shop: shops })
      .from(cards)
      .innerJoin(members, eq(members.id, cards.memberId))
      .innerJoin(memberships, membershipOf(cards))
      .innerJoin(shops, eq(shops.id, cards.shopId))
      .where(eq(cards.tokenHash, param('tokenHash')))
      .orderBy(memberships.joinedAt, cards.id),
  );

  const insert = (table: PgTable, part: string) =>
    db.$with(part).as(db.insert(table).values(placeholders(Object.keys(getTableColumns(table)), `${part}.`)));
  const update = (table: PgTable, fields: string[], part: string, ...along: WithSubquery[]) =>
    db
      .with(...along)
      .update(table)
      .set(placeholders(fields, `${part}.`));
  const savers = new Map<string, (values: object) => Promise<unknown>>();
  const saverFor = ({ newSale, stampEntry, booking }: LedgerRows) =>
    update(
      memberships,
      CARD,
      'card',
      ...(newSale ? [insert(purchases, 'newSale')] : []),
      ...(stampEntry ? [insert(stampEntries, 'stampEntry')] : []),
      ...(booking
        ? [
            db
              .$with('visit')
              .as(update(bookings, VISIT_STATE, 'booking').where(eq(bookings.id, param('booking.id')))),
          ]
        : []),
    ).where(
      and(eq(memberships.memberId, param('card.memberId')), eq(memberships.shopId, param('card.shopId'))),
    );

  return {
    memberRecords: (shopId, memberIds, from) =>
      (memberIds.length === 1 ? oneRecord : manyRecords)({
        shopId,
        memberIds,
        memberId: memberIds[0],
        since: from,
      }),

    memberRecordsByBooking: (shopId, bookingId, from) => bookersRecord({ shopId, bookingId, since: from }),

    saveLedgerRows(rows) {
      const values: Record<string, unknown> = {};
      for (const [part, row] of Object.entries(rows))
        for (const field in row) values[`${part}.${field}`] = row[field];
      const name = `save_ledger_${[rows.newSale, rows.stampEntry, rows.booking].map((row) => (row ? 1 : 0)).join('')}`;
      const save = savers.get(name) ?? prepared(name, () => saverFor(rows));
      savers.set(name, save);
      return written(save(values));
    },

    cardsOf: (tokenHash) => cardsOfToken({ tokenHash }),
  };
}

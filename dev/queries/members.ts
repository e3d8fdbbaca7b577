import { MOST_RECENT } from '@/api/members/changes';
import { type MemberQueries, NOBODY, type SearchQueries } from '@/api/members/queries';
import { found } from '@/api/shop-context';
import { type Instant, later } from '@/domain/calendar';
import { sortBy } from '@/domain/lists';
import { rankOf } from '@/domain/member-search';
import { booking as bookingSchema } from '@/domain/schemas/booking';
import { matches } from '@/domain/search';
import type { Arrays } from './arrays';

const recordsOf = (rows: Arrays['rows'], shopId: string, memberIds: readonly string[], since: Instant) =>
  rows('memberships', { shopId, memberId: { in: memberIds } }).map((membership) => {
    const theirs = { shopId, memberId: membership.memberId };
    return {
      ...membership,
      pets: rows('pets', theirs),
      visits: rows('bookings', theirs).filter(({ startAt, changedAt }) => later(startAt, changedAt) >= since),
      sales: rows('purchases', { ...theirs, createdAt: { gte: since } }),
      codes: rows('codes', { ...theirs, expiresAt: { gte: since } }),
    };
  });

export const memberTwins = ({ rows, add, change }: Arrays): MemberQueries & SearchQueries => ({
  memberRecords: async (...wanted) => recordsOf(rows, ...wanted),
  memberRecordsByBooking: async (shopId, id, since) =>
    recordsOf(
      rows,
      shopId,
      rows('bookings', { id }).map(({ memberId }) => memberId),
      since,
    ),

  async saveLedgerRows({ card, stampEntry, newSale, booking }) {
    await change('memberships', { memberId: card.memberId, shopId: card.shopId }, () => card);
    if (stampEntry) await add('stampEntries', [stampEntry]);
    if (newSale) await add('purchases', [newSale]);
    if (booking) await change('bookings', { id: booking.id }, () => bookingSchema.parse(booking));
  },

  cardsOf: async (tokenHash) =>
    sortBy(
      rows('cards', { tokenHash }).map((card) => ({
        card,
        member: found(rows('members', { id: card.memberId })[0], 'Member'),
        membership: found(rows('memberships', { memberId: card.memberId, shopId: card.shopId })[0], 'Member'),
        shop: found(rows('shops', { id: card.shopId })[0], 'Shop'),
      })),
      ({ membership, card }) => membership.joinedAt + card.id,
    ),

  searchMembers: async (among, terms, pieces, { limit, offset }) =>
    sortBy(
      rows('memberships', among, MOST_RECENT).filter(
        ({ searchText }) => searchText !== NOBODY && matches(searchText, terms),
      ),
      ({ searchText }) => rankOf(searchText, pieces),
      'desc',
    ).slice(offset, offset + limit),

  membershipsNamed: async (shopId, start) =>
    rows('memberships', { shopId }).filter(({ searchText }) => searchText.startsWith(start)),

  async saveSearchColumns(given) {
    for (const { id, ...columns } of given) await change('memberships', { id }, () => columns);
  },
});

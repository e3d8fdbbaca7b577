import type { MemberQueries } from '@/api/members/queries';
import { later } from '@/domain/calendar';
import { booking as bookingSchema } from '@/domain/schemas/booking';
import type { Arrays } from './arrays';

export const memberTwins = ({ rows, add, change }: Arrays): MemberQueries => ({
  memberRecords: async (shopId, memberIds, since) =>
    rows('memberships', { shopId, memberId: { in: memberIds } }).map((membership) => {
      const theirs = { shopId, memberId: membership.memberId };
      return {
        ...membership,
        pets: rows('pets', { memberId: membership.memberId }),
        visits: rows('bookings', theirs).filter(
          ({ startAt, changedAt }) => later(startAt, changedAt) >= since,
        ),
        sales: rows('purchases', { ...theirs, createdAt: { gte: since } }),
        codes: rows('codes', { ...theirs, expiresAt: { gte: since } }),
      };
    }),

  async saveLedgerRows({ card, stampEntry, newSale, booking }) {
    await change('memberships', { memberId: card.memberId, shopId: card.shopId }, () => card);
    if (stampEntry) await add('stampEntries', [stampEntry]);
    if (newSale) await add('purchases', [newSale]);
    if (booking) await change('bookings', { id: booking.id }, () => bookingSchema.parse(booking));
  },

  insertPets: (pets) => add('pets', pets),

  shopsOf: async (memberId) =>
    rows('memberships', { memberId, status: 'active' }, { orderBy: ['joinedAt'] }).flatMap((membership) =>
      rows('shops', { id: membership.shopId }).map((shop) => ({ shop, membership })),
    ),
});

import type { ReminderQueries } from '@/api/reminders/queries';
import { found } from '@/api/shop-context';
import { plusDays } from '@/domain/calendar';
import { BATH_KINDS } from '@/domain/schemas/catalogue';
import { type Arrays, memberOf, petOf } from './arrays';

export const reminderTwins = (db: Arrays): ReminderQueries => ({
  foodHistory: async (pet) => ({
    reminders: db.rows('reminders', { ...pet, kind: 'food' }),
    sales: db.rows('purchases', { ...pet, reminds: 'food', voidedAt: null }),
  }),

  async bathHistory(pet) {
    const baths = db.rows('services', { shopId: pet.shopId, kind: { in: BATH_KINDS } });
    const bookings = db.rows('bookings', { ...pet, serviceId: { in: baths.map(({ id }) => id) } });
    return {
      reminders: db.rows('reminders', { ...pet, kind: 'bath' }),
      bookings,
      walkIns: db
        .rows('purchases', { ...pet, reminds: 'bath', voidedAt: null })
        .filter(({ bookingId }) => !bookings.some(({ id }) => id === bookingId)),
    };
  },

  remindersWithNames: async (where, range) =>
    db
      .rows('reminders', where, range)
      .map((row) => ({ ...row, member: memberOf(db, row), pet: petOf(db, row) })),

  remindersToPush: async (where, { limit, ...range }) =>
    db
      .rows('reminders', where, range)
      .map((row) => ({
        ...row,
        pushToken:
          db.rows('cards', { memberId: row.memberId, shopId: row.shopId, moved: false })[0]?.pushToken ??
          null,
        shopName: found(db.rows('shops', { id: row.shopId })[0], 'Shop').name,
        petName: petOf(db, row).name,
      }))
      .filter(({ pushToken }) => pushToken)
      .slice(0, limit),

  async shiftBathReminders(shopId, days) {
    await db.change('reminders', { shopId, kind: 'bath', sentAt: null }, ({ dueAt }) => ({
      dueAt: plusDays(dueAt, days),
    }));
  },
});

import type { DueFilter, ReminderQueries } from '@/api/reminders/queries';
import { found } from '@/api/shop-context';
import { plusDays } from '@/domain/calendar';
import { idsOf } from '@/domain/lists';
import { BATH_KINDS } from '@/domain/schemas/catalogue';
import { type Arrays, memberOf, petOf } from './arrays';

const dueRows = (db: Arrays, { shopId, dueBefore, heldUntil }: DueFilter) =>
  db
    .rows(
      'reminders',
      { shopId, sentAt: null, dueAt: { lt: dueBefore }, heldUntil: { notAfter: heldUntil } },
      { orderBy: ['dueAt', 'id'] },
    )
    .map((row) => ({
      ...row,
      member: memberOf(db, row),
      pet: petOf(db, row),
      tick: db.rows('ticks', { subject: row.sourceId, shopId })[0] ?? null,
    }))
    .filter(({ member }) => member.wantsReminders);

export const reminderTwins = (db: Arrays): ReminderQueries => ({
  foodHistory: async (pet) => ({
    reminders: db.rows('reminders', { ...pet, kind: 'food' }),
    sales: db.rows('purchases', { ...pet, reminds: 'food', voidedAt: null }),
  }),

  async bathHistory(pet) {
    const baths = db.rows('services', { shopId: pet.shopId, kind: { in: BATH_KINDS } });
    const bookings = db.rows('bookings', { ...pet, serviceId: { in: idsOf(baths) } });
    return {
      reminders: db.rows('reminders', { ...pet, kind: 'bath' }),
      bookings,
      walkIns: db
        .rows('purchases', { ...pet, reminds: 'bath', voidedAt: null })
        .filter(({ bookingId }) => !bookings.some(({ id }) => id === bookingId)),
    };
  },

  async savePendingReminder(reminder) {
    const { memberId, shopId, petId, kind } = reminder;
    const pending = { memberId, shopId, petId, kind, sentAt: null };
    if (
      !(await db.change('reminders', pending, ({ id, claimedUntil }) => ({ ...reminder, id, claimedUntil })))
    )
      await db.add('reminders', [reminder]);
  },

  remindersToSend: async (due, tickedSince, { limit, offset }) =>
    dueRows(db, due)
      .filter(({ tick }) => !tick || tick.at >= tickedSince)
      .slice(offset, offset + limit),

  countUnticked: async (due) => dueRows(db, due).filter(({ tick }) => !tick).length,

  remindersToPush: async (where, { limit, ...range }) =>
    db
      .rows('reminders', where, range)
      .map((row) => ({
        ...row,
        pushTokens: db
          .rows('cards', { memberId: row.memberId, shopId: row.shopId })
          .flatMap(({ pushToken }) => pushToken ?? []),
        shop: found(db.rows('shops', { id: row.shopId })[0], 'Shop'),
        petName: petOf(db, row).name,
      }))
      .filter((row) => row.pushTokens.length > 0 && memberOf(db, row).wantsReminders)
      .slice(0, limit),

  async shiftBathReminders(shopId, days) {
    await db.change('reminders', { shopId, kind: 'bath', sentAt: null }, ({ dueAt }) => ({
      dueAt: plusDays(dueAt, days),
    }));
  },
});

import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  lt,
  lte,
  max,
  notExists,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { BookingStatus } from '@/domain/schemas/booking';
import { BATH_KINDS } from '@/domain/schemas/catalogue';
import type { ReminderKind } from '@/domain/schemas/reminder';
import type { DueFilter, ReminderQueries } from '../../reminders/queries';
import { found } from '../../shop-context';
import type { Rows } from '../../store';
import { cards } from '../schema/cards';
import { memberships, pets } from '../schema/members';
import { reminders, ticks } from '../schema/reminders';
import { services, shops } from '../schema/shops';
import { bookings, purchases } from '../schema/trade';
import { filtered, placeholders, type Run, type Written } from '../statements';
import { CONTACT, membershipOf, nested, ONE_ROW, param, petOf, prepared } from './helpers';

export function reminderQueries(db: NodePgDatabase, run: Run, written: Written): ReminderQueries {
  const ofPet = (table: { petId: PgColumn; shopId: PgColumn }) =>
    and(eq(table.petId, param('petId')), eq(table.shopId, param('shopId')));
  // Written into the statement, so that its one plan can use the partial indexes.
  const literal = (text: string) => sql`${text}`.inlineParams();
  const soldFor = (kind: ReminderKind) =>
    and(ofPet(purchases), eq(purchases.reminds, literal(kind)), isNull(purchases.voidedAt));
  const stored = (kind: ReminderKind) =>
    nested({ id: reminders.id, sourceId: reminders.sourceId, sentAt: reminders.sentAt }, (columns) =>
      db
        .select(columns)
        .from(reminders)
        .where(and(ofPet(reminders), eq(reminders.kind, literal(kind)))),
    );

  const food = prepared('food_history', () => {
    const packs = and(soldFor('food'), isNotNull(purchases.packDays));
    const latest = db
      .select({ at: purchases.createdAt })
      .from(purchases)
      .where(packs)
      .orderBy(desc(purchases.createdAt))
      .limit(1);
    const { id, productId, itemName, packDays, quantity, createdAt } = purchases;
    return db
      .select({
        reminders: stored('food'),
        sales: nested({ id, productId, itemName, packDays, quantity, createdAt }, (columns) =>
          db
            .select(columns)
            .from(purchases)
            .where(and(packs, gte(createdAt, sql`${latest} - interval '25 hours'`))),
        ),
      })
      .from(ONE_ROW);
  });

  const bath = prepared('bath_history', () => {
    const { id, status, startAt, changedAt, payments } = bookings;
    const isBath =
      sql`${db.select({ kind: services.kind }).from(services).where(eq(services.id, bookings.serviceId))} in ${BATH_KINDS}`.inlineParams();
    const marked = (outcome: BookingStatus) => and(ofPet(bookings), eq(status, literal(outcome)), isBath);
    const doneAt = sql`least(${startAt}, ${changedAt})`;
    const lastDone = db
      .select({ at: max(doneAt) })
      .from(bookings)
      .where(marked('done'));
    return db
      .select({
        reminders: stored('bath'),
        bookings: nested({ id, status, startAt, changedAt, payments }, (columns) =>
          db
            .select(columns)
            .from(bookings)
            .where(marked('booked'))
            .unionAll(
              db
                .select(columns)
                .from(bookings)
                .where(marked('done'))
                .orderBy(desc(doneAt), desc(id))
                .limit(1),
            ),
        ),
        walkIns: nested({ id: purchases.id, createdAt: purchases.createdAt }, (columns) =>
          db
            .select(columns)
            .from(purchases)
            .where(
              and(
                soldFor('bath'),
                gte(purchases.createdAt, sql`coalesce(${lastDone}, '-infinity')`),
                notExists(
                  db
                    .select({ id })
                    .from(bookings)
                    .where(and(eq(id, purchases.bookingId), isBath)),
                ),
              ),
            )
            .orderBy(desc(purchases.createdAt), desc(purchases.id))
            .limit(1),
        ),
      })
      .from(ONE_ROW);
  });

  const savePending = prepared('save_pending_reminder', () =>
    db
      .insert(reminders)
      .values(placeholders(Object.keys(getTableColumns(reminders)) as (keyof Rows['reminders'])[]))
      .onConflictDoUpdate({
        target: [reminders.memberId, reminders.shopId, reminders.petId, reminders.kind],
        targetWhere: isNull(reminders.sentAt),
        set: {
          sourceId: sql`excluded.source_id`,
          itemName: sql`excluded.item_name`,
          dueAt: sql`excluded.due_at`,
          heldUntil: sql`excluded.held_until`,
          failures: 0,
        },
      }),
  );

  const isDue = ({ shopId, dueBefore, heldUntil }: DueFilter) =>
    and(
      eq(reminders.shopId, shopId),
      isNull(reminders.sentAt),
      lt(reminders.dueAt, dueBefore),
      or(isNull(reminders.heldUntil), lte(reminders.heldUntil, heldUntil)),
    );
  const willingMember = and(membershipOf(reminders), sql`${memberships.wantsReminders}`);
  const itsTick = and(
    eq(ticks.subject, sql`${reminders.sourceId}::text`),
    eq(ticks.shopId, reminders.shopId),
  );

  return {
    foodHistory: async (pet) => found((await food(pet))[0], 'History'),
    bathHistory: async (pet) => found((await bath(pet))[0], 'History'),
    savePendingReminder: (reminder) => written(savePending(reminder)),

    remindersToSend: (due, tickedSince, { limit, offset }) =>
      db
        .select({
          ...getTableColumns(reminders),
          member: CONTACT,
          pet: { id: pets.id, name: pets.name },
          tick: ticks,
        })
        .from(reminders)
        .innerJoin(memberships, willingMember)
        .innerJoin(pets, petOf(reminders))
        .leftJoin(ticks, itsTick)
        .where(and(isDue(due), or(isNull(ticks.at), gte(ticks.at, tickedSince))))
        .orderBy(reminders.dueAt, reminders.id)
        .limit(limit)
        .offset(offset),

    async countUnticked(due) {
      // Every tablet asks after every sale, so this reads only the few members who said no.
      const unwilling = db
        .select({ id: memberships.memberId })
        .from(memberships)
        .where(and(eq(memberships.shopId, due.shopId), sql`not ${memberships.wantsReminders}`));
      const [row] = await db
        .select({ count: count() })
        .from(reminders)
        .leftJoin(ticks, itsTick)
        .where(and(isDue(due), isNull(ticks.subject), notInArray(reminders.memberId, unwilling)));
      return row?.count ?? 0;
    },

    remindersToPush: filtered(run, 'to push', reminders, () =>
      db
        .select({
          ...getTableColumns(reminders),
          pushTokens: sql<string[]>`array_agg(distinct ${cards.pushToken})`,
          shop: { name: shops.name, timeZone: shops.timeZone },
          petName: pets.name,
        })
        .from(reminders)
        .innerJoin(memberships, willingMember)
        .innerJoin(cards, and(membershipOf(cards), isNotNull(cards.pushToken)))
        .innerJoin(shops, eq(shops.id, reminders.shopId))
        .innerJoin(pets, petOf(reminders))
        .groupBy(reminders.id, shops.id, pets.name)
        .$dynamic(),
    ),

    async shiftBathReminders(shopId, days) {
      await db
        .update(reminders)
        .set({ dueAt: sql`${reminders.dueAt} + make_interval(hours => ${days * 24})` })
        .where(and(eq(reminders.shopId, shopId), eq(reminders.kind, 'bath'), isNull(reminders.sentAt)));
    },
  };
}

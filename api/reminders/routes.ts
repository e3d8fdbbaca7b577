import { randomUUID } from 'node:crypto';
import { dayOf, dayRange, plusDays, shiftDay } from '@/domain/calendar';
import { remindersApi } from '@/domain/endpoints/reminders';
import { groupBy } from '@/domain/lists';
import { subjectOfVisit } from '@/domain/reminders';
import { nextOpenDay } from '@/domain/slots';
import { readDiary } from '../diary/read';
import { readPage } from '../http/page';
import { route } from '../http/route';
import { activeMembership } from '../members/view';
import type { ShopContext } from '../shop-context';
import { heldNoLaterThan, pendingReminders } from './refresh';

const DAYS_AHEAD = 7;

const dueFilter = ({ shop, now }: ShopContext) => ({
  shopId: shop.id,
  dueBefore: plusDays(now, DAYS_AHEAD),
  heldUntil: heldNoLaterThan(now),
});

async function bookedTomorrow(context: ShopContext) {
  const { db, shop, now } = context;
  const tomorrow = shiftDay(dayOf(shop, now), 1);
  const startAt = {
    gte: dayRange(shop, tomorrow).gte,
    lt: dayRange(shop, nextOpenDay(shop, tomorrow, 1, now)).lt,
  };
  const entries = await readDiary(context, { startAt, status: 'booked' }, { orderBy: ['startAt', 'id'] });
  const unwilling = await db.memberships.find(
    { memberId: { in: entries.map(({ memberId }) => memberId) }, shopId: shop.id, wantsReminders: false },
    { only: ['memberId'] },
  );
  const ticked = groupBy(
    await db.ticks.find({ subject: { in: entries.map(subjectOfVisit) }, shopId: shop.id }),
    ({ subject }) => subject,
  );
  return entries
    .filter((entry) => !unwilling.some(({ memberId }) => memberId === entry.memberId))
    .map((entry) => ({
      ...entry,
      subject: subjectOfVisit(entry),
      tick: ticked.get(subjectOfVisit(entry))?.[0] ?? null,
    }));
}

export const reminderRoutes = [
  route(remindersApi.pending, async (context, { query }) => {
    const { memberId } = await activeMembership(context, query.memberId);
    return { items: await pendingReminders(context, memberId) };
  }),

  route(remindersApi.due, async (context, { query }) => {
    const { db, shop, now } = context;
    const { rows, next } = await readPage(query, (page) =>
      db.remindersToSend(dueFilter(context), dayRange(shop, dayOf(shop, now)).gte, page),
    );
    return { items: rows.map((row) => ({ ...row, subject: row.sourceId })), next };
  }),

  route(remindersApi.tomorrow, async (context) => ({ items: await bookedTomorrow(context) })),

  route(remindersApi.count, async (context) => ({
    due: await context.db.countUnticked(dueFilter(context)),
    tomorrow: (await bookedTomorrow(context)).filter((entry) => !entry.tick).length,
  })),

  route(remindersApi.tick, async ({ db, shop, staff, now, once }, { body: { subject, state } }) => {
    const which = { subject, shopId: shop.id };
    await once(async () => {
      if (!state) await db.ticks.remove(which);
      else if (!(await db.ticks.first(which)))
        await db.ticks.insert({ id: randomUUID(), ...which, state, staffId: staff.id, at: now });
    });
    return { subject, tick: (await db.ticks.first(which)) ?? null };
  }),
];

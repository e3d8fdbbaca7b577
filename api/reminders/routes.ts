import { plusDays } from '@/domain/calendar';
import { remindersApi } from '@/domain/endpoints/reminders';
import { readPage } from '../http/page';
import { route } from '../http/route';
import { activeMembership } from '../members/view';
import { pendingReminders } from './refresh';

export const reminderRoutes = [
  route(remindersApi.pending, async (context, { query }) => {
    const { memberId } = await activeMembership(context, query.memberId);
    return { items: await pendingReminders(context, { memberId }) };
  }),

  route(remindersApi.due, async (context, { query }) => {
    const { now } = context;
    const { rows, next } = await readPage(query, (range) =>
      pendingReminders(context, { dueAt: { gte: plusDays(now, -7), lt: plusDays(now, 7) } }, range),
    );
    return { items: rows, next };
  }),
];

import { plusDays } from '@/domain/calendar';
import { remindersApi } from '@/domain/endpoints/reminders';
import { indexById } from '@/domain/lists';
import { readPage } from '../http/page';
import { route } from '../http/route';
import { activeMembership } from '../members/view';
import { found } from '../shop-context';
import { pendingReminders } from './refresh';

export const reminderRoutes = [
  route(remindersApi.pending, async (context, { query }) => {
    const { memberId } = await activeMembership(context, query.memberId);
    return { items: await pendingReminders(context, { memberId }) };
  }),

  route(remindersApi.due, async (context, { query }) => {
    const { db, now } = context;
    const { rows, next } = await readPage(query, (range) =>
      pendingReminders(context, { dueAt: { gte: plusDays(now, -7), lt: plusDays(now, 7) } }, range),
    );
    const members = indexById(
      await db.members.find(
        { id: { in: rows.map(({ memberId }) => memberId) } },
        { only: ['id', 'name', 'phone'] },
      ),
    );
    const pets = indexById(
      await db.pets.find({ id: { in: rows.map(({ petId }) => petId) } }, { only: ['id', 'name'] }),
    );
    return {
      items: rows.map((row) => ({
        ...row,
        member: found(members.get(row.memberId), 'Member'),
        pet: found(pets.get(row.petId), 'Pet'),
      })),
      next,
    };
  }),
];

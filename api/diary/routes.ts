import { randomUUID } from 'node:crypto';
import { dayRange } from '@/domain/calendar';
import { diaryApi } from '@/domain/endpoints/diary';
import { route } from '../http/route';
import { viewAnyMember } from '../members/view';
import { applyOnce } from '../sales/apply-once';
import { addBooking, bookOnce, moveBooking } from './booking';
import { setStatus } from './outcomes';
import { diaryEntryOf, readDiary } from './read';

export const diaryRoutes = [
  route(diaryApi.day, async (context, { query }) => ({
    items: await readDiary(
      context,
      { startAt: dayRange(context.shop, query.date) },
      { orderBy: ['startAt', 'id'] },
    ),
  })),

  route(diaryApi.get, (context, { params }) => diaryEntryOf(context, params.id)),

  route(diaryApi.create, async (context, { body }) =>
    diaryEntryOf(
      context,
      await bookOnce(context, body, (id) => addBooking(context, context.staff.id, id, body)),
    ),
  ),

  route(diaryApi.move, async (context, { params, body }) => {
    await context.once(() => moveBooking(context, context.staff.id, params.id, body));
    return diaryEntryOf(context, params.id);
  }),

  route(diaryApi.setStatus, (context, { params: { id }, body }) =>
    applyOnce(context, id, {
      apply: () =>
        setStatus(context, { id, staffId: context.staff.id, changeId: context.key ?? randomUUID() }, body),
      async reread() {
        const booking = await diaryEntryOf(context, id);
        return { booking, member: await viewAnyMember(context, booking.memberId) };
      },
    }),
  ),
];

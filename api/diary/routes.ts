import { randomUUID } from 'node:crypto';
import { dayRange } from '@/domain/calendar';
import { diaryApi } from '@/domain/endpoints/diary';
import { route } from '../http/route';
import { viewAnyMember } from '../members/view';
import { answerTap } from '../sales/answer-tap';
import { addBooking, moveBooking } from './booking';
import { setStatus } from './outcomes';
import { diaryEntryOf, readDiary } from './read';

export const diaryRoutes = [
  route(diaryApi.day, async (desk, { query }) => ({
    items: await readDiary(
      desk,
      { startAt: dayRange(desk.shop, query.date) },
      { orderBy: ['startAt', 'id'] },
    ),
  })),

  route(diaryApi.create, async (desk, { body }) =>
    diaryEntryOf(desk, await desk.once(() => addBooking(desk, desk.staff.id, body))),
  ),

  route(diaryApi.move, async (desk, { params, body }) => {
    await moveBooking(desk, desk.staff.id, params.id, body.startAt);
    return diaryEntryOf(desk, params.id);
  }),

  route(diaryApi.setStatus, (desk, { params: { id }, body }) =>
    answerTap(desk, id, {
      apply: () => setStatus(desk, { id, staffId: desk.staff.id, changeId: desk.key ?? randomUUID() }, body),
      async reread() {
        const booking = await diaryEntryOf(desk, id);
        return { booking, member: await viewAnyMember(desk, booking.memberId) };
      },
    }),
  ),
];

import { randomUUID } from 'node:crypto';
import { dayRange, plusDays } from '@/domain/calendar';
import { blocksApi, diaryApi } from '@/domain/endpoints/diary';
import { LIMITS } from '@/domain/limits';
import { OK, route } from '../http/route';
import { applyOnce } from '../sales/apply-once';
import { found } from '../shop-context';
import { together } from '../store';
import { addBooking, moveBooking } from './booking';
import { setStatus } from './outcomes';
import { bookParty } from './party';
import { affectedBookings, blockTime, monthLoad } from './planning';
import { diaryEntryOf, readDiary, readVisit } from './read';
import { markBookingsSeen } from './seen';

export const diaryRoutes = [
  route(diaryApi.day, async (context, { query }) => ({
    items: await readDiary(
      context,
      { startAt: dayRange(context.shop, query.date) },
      { orderBy: ['startAt', 'id'] },
    ),
  })),

  route(diaryApi.get, (context, { params }) => diaryEntryOf(context, params.id)),

  route(diaryApi.month, async (context, { query }) => ({ items: await monthLoad(context, query.date) })),
  route(diaryApi.affected, async (context, { body }) => ({ items: await affectedBookings(context, body) })),

  route(diaryApi.unseen, async (context) => ({
    items: await readDiary(context, { unseen: true }, { orderBy: ['startAt', 'id'], limit: LIMITS.pageSize }),
  })),
  route(diaryApi.markSeen, (context, { body }) =>
    context.once(() => markBookingsSeen(context, body.changeIds)).then(() => OK),
  ),

  route(blocksApi.list, async ({ db, shop, now }) => ({
    items: await db.blocks.find(
      { shopId: shop.id, until: { gt: plusDays(now, -31) } },
      { orderBy: ['from', 'id'] },
    ),
  })),
  route(blocksApi.create, (context, { body }) => blockTime(context, body)),
  route(blocksApi.remove, ({ db, shop, once }, { params }) =>
    once(async () =>
      db.blocks.remove({
        id: found(await db.blocks.first({ id: params.id, shopId: shop.id }), 'Blocked time').id,
      }),
    ).then(() => OK),
  ),

  route(diaryApi.create, (context, { body }) =>
    bookParty(context, body, (booking) => addBooking(context, context.staff.id, booking)),
  ),

  route(diaryApi.move, async (context, { params, body }) => {
    await context.once(() => moveBooking(context, context.staff.id, params.id, body));
    return diaryEntryOf(context, params.id);
  }),

  route(diaryApi.setStatus, async (context, { params: { id }, body }) => {
    const by = { staffId: context.staff.id, changeId: context.key ?? randomUUID() };
    const reading = readVisit(context, id, body.occurredAt);
    const [, reply] = await together([
      reading,
      applyOnce(context, id, {
        apply: async () => setStatus(context, await reading, by, body),
        reread: () => reading,
      }),
    ]);
    return reply;
  }),
];

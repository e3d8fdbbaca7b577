import { randomUUID } from 'node:crypto';
import { dayRange } from '@/domain/calendar';
import { salesApi } from '@/domain/endpoints/sales';
import { found } from '../desk';
import { route } from '../http/route';
import { acceptSale, attachSale, readSale, voidSale } from './amend-sale';
import { answerTap } from './answer-tap';
import { logSale } from './log-sale';

const NEWEST = { orderBy: ['createdAt', 'id'], descending: true } as const;

export const salesRoutes = [
  route(salesApi.day, async ({ db, shop }, { query }) => ({
    items: await db.purchases.find({ shopId: shop.id, createdAt: dayRange(shop, query.date) }, NEWEST),
  })),

  route(salesApi.toCheck, async ({ db, shop }) => ({
    items: await db.purchases.find({ shopId: shop.id, needsCheck: true }, NEWEST),
  })),
  route(salesApi.get, async ({ db, shop }, { params }) =>
    found(await db.purchases.first({ id: params.id, shopId: shop.id }), 'Sale'),
  ),
  route(salesApi.create, (desk, { body }) => {
    const { id = randomUUID() } = body;
    return answerTap(desk, id, {
      apply: () => logSale(desk, desk.staff.id, id, body),
      reread: (saleId) => readSale(desk, saleId),
      repeatable: desk.key === id,
    });
  }),

  route(salesApi.void, (desk, { params: { id }, body }) =>
    answerTap(desk, id, {
      apply: () => voidSale(desk, desk.staff, id, body?.occurredAt),
      reread: () => readSale(desk, id),
    }),
  ),
  route(salesApi.accept, (desk, { params: { id } }) =>
    answerTap(desk, id, {
      apply: () => acceptSale(desk, desk.staff.id, id),
      reread: () => readSale(desk, id),
    }),
  ),
  route(salesApi.attach, (desk, { params: { id }, body }) =>
    answerTap(desk, id, {
      apply: () => attachSale(desk, id, body.bookingId),
      reread: () => readSale(desk, id),
    }),
  ),
];

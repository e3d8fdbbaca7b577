import { randomUUID } from 'node:crypto';
import { dayRange } from '@/domain/calendar';
import { salesApi } from '@/domain/endpoints/sales';
import { route } from '../http/route';
import { answerTap } from './answer-tap';
import { logSale, readSale, voidSale } from './sales';

export const salesRoutes = [
  route(salesApi.day, async ({ db, shop }, { query }) => ({
    items: await db.purchases.find(
      { shopId: shop.id, createdAt: dayRange(shop, query.date) },
      { orderBy: ['createdAt', 'id'], descending: true },
    ),
  })),

  route(salesApi.create, (desk, { body }) => {
    const { id = randomUUID() } = body;
    return answerTap(desk, id, {
      apply: () => logSale(desk, desk.staff.id, id, body),
      reread: (saleId) => readSale(desk, saleId),
    });
  }),

  route(salesApi.void, (desk, { params: { id }, body }) =>
    answerTap(desk, id, {
      apply: () => voidSale(desk, desk.staff, id, body?.occurredAt),
      reread: () => readSale(desk, id),
    }),
  ),
];

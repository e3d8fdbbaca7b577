import { randomUUID } from 'node:crypto';
import { dayRange } from '@/domain/calendar';
import { salesApi } from '@/domain/endpoints/sales';
import { route } from '../http/route';
import { found } from '../shop-context';
import { acceptSale, attachSale, readSale, voidSale } from './amend-sale';
import { applyOnce } from './apply-once';
import { logSale } from './log-sale';
import { monthFigures } from './month';

const NEWEST = { orderBy: ['createdAt', 'id'], descending: true } as const;

export const salesRoutes = [
  route(salesApi.day, async ({ db, shop }, { query }) => ({
    items: await db.purchases.find({ shopId: shop.id, createdAt: dayRange(shop, query.date) }, NEWEST),
  })),

  route(salesApi.month, (context, { query }) => monthFigures(context, query.date)),

  route(salesApi.toCheck, async ({ db, shop }) => ({
    items: await db.purchases.find({ shopId: shop.id, needsCheck: true }, NEWEST),
  })),
  route(salesApi.get, async ({ db, shop }, { params }) =>
    found(await db.purchases.first({ id: params.id, shopId: shop.id }), 'Sale'),
  ),
  route(salesApi.create, (context, { body }) => {
    const { id = randomUUID() } = body;
    return applyOnce(context, id, {
      apply: () => logSale(context, context.staff.id, id, body),
      reread: (saleId) => readSale(context, saleId),
      repeatable: context.key === id,
    });
  }),

  route(salesApi.void, (context, { params: { id }, body }) =>
    applyOnce(context, id, {
      apply: () => voidSale(context, context.staff, id, body?.occurredAt),
      reread: () => readSale(context, id),
    }),
  ),
  route(salesApi.accept, (context, { params: { id } }) =>
    applyOnce(context, id, {
      apply: () => acceptSale(context, context.staff.id, id),
      reread: () => readSale(context, id),
    }),
  ),
  route(salesApi.attach, (context, { params: { id }, body }) =>
    applyOnce(context, id, {
      apply: () => attachSale(context, id, body.bookingId),
      reread: () => readSale(context, id),
    }),
  ),
];

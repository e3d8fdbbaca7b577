import { queryOptions } from '@tanstack/react-query';
import { type Day, dayOf } from '@/domain/calendar';
import { salesApi } from '@/domain/endpoints/sales';
import { applyToSales, type Change } from '@/domain/ledger';
import { upsert } from '@/domain/lists';
import type { Purchase } from '@/domain/schemas/purchase';
import { cache, editCached, PERSISTED } from './cache';
import { itemsOf, read, type Send } from './server';
import { shopQuery } from './shop';

export const salesQuery = (date: Day) =>
  queryOptions({
    ...PERSISTED,
    queryKey: ['sales', date],
    queryFn: () => read(salesApi.day, { query: { date } }).then(itemsOf),
  });

export const checksQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['checks'],
  queryFn: () => read(salesApi.toCheck).then(itemsOf),
});

export function cacheSale(sale: Purchase) {
  const shop = cache.getQueryData(shopQuery.queryKey);
  if (shop) editCached(salesQuery(dayOf(shop, sale.createdAt)), (sales) => upsert(sales, sale));
  if (sale.check) editCached(checksQuery, (sales) => upsert(sales, sale));
}

/** These sales, from the tablet or, for one that it does not keep, from the server. */
export function findSales(ids: readonly string[], pending: readonly Change[]) {
  const cached = cache
    .getQueriesData<Purchase[]>({ queryKey: ['sales'] })
    .flatMap(([, sales]) => sales ?? []);
  const held = applyToSales(cached, pending);
  return Promise.all(
    ids.map((id) => held.find((sale) => sale.id === id) ?? read(salesApi.get, { params: { id } })),
  );
}

export const monthQuery = (send: Send, date: Day) =>
  queryOptions({ queryKey: ['month', date], queryFn: () => send(salesApi.month, { query: { date } }) });

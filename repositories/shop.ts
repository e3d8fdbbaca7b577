import { queryOptions } from '@tanstack/react-query';
import type { Day } from '@/domain/calendar';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { diaryApi } from '@/domain/endpoints/diary';
import { offersApi } from '@/domain/endpoints/offers';
import { salesApi } from '@/domain/endpoints/sales';
import { shopApi } from '@/domain/endpoints/shop';
import { staffApi } from '@/domain/endpoints/staff';
import { applyToSales, type Change } from '@/domain/ledger';
import { isRefusal } from '@/domain/refusal';
import type { Purchase } from '@/domain/schemas/purchase';
import type { Shop } from '@/domain/schemas/shop';
import { cacheStorage } from '@/services/cache-storage';
import { usePreferences } from '@/services/preferences';
import { cache, PERSISTED, POLL_MS } from './cache';
import { read } from './server';
import { lockTill } from './session';

const itemsOf = <Item>({ items }: { items: Item[] }) => items;

export const nullWithoutShop = (error: unknown) =>
  isRefusal(error, 'no_shop') ? null : Promise.reject(error);

/** Null until the shop is set up. If the server now has another shop for this token, nothing of the old one is shown. */
export const shopQuery = queryOptions<Shop | null>({
  queryKey: ['shop'],
  gcTime: Infinity,
  refetchInterval: ({ state }) => (state.data && !state.error ? false : POLL_MS),
  async queryFn({ queryKey }) {
    const shop = await read(shopApi.get).catch(nullWithoutShop);
    const held = cache.getQueryData<Shop | null>(queryKey);
    if (held && held.id !== shop?.id) {
      cache.removeQueries({ predicate: (query) => query.queryKey[0] !== 'shop' });
      lockTill();
      usePreferences.setState({ counterMode: false });
      await cacheStorage.removeItem();
    }
    return shop;
  },
});

export const staffQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['staff'],
  queryFn: () => read(staffApi.list).then(itemsOf),
});

export const servicesQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['services'],
  queryFn: () => read(servicesApi.list).then(itemsOf),
});

export const productsQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['products'],
  queryFn: () => read(productsApi.list).then(itemsOf),
});

export const offersQuery = queryOptions({
  ...PERSISTED,
  queryKey: ['offers'],
  queryFn: () => read(offersApi.list).then(itemsOf),
});

export const diaryQuery = (date: Day) =>
  queryOptions({
    ...PERSISTED,
    queryKey: ['diary', date],
    queryFn: () => read(diaryApi.day, { query: { date } }).then(itemsOf),
  });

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

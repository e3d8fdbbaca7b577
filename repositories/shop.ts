import { queryOptions } from '@tanstack/react-query';
import { lockTill } from '@/contexts/session';
import { shopApi } from '@/domain/endpoints/shop';
import { isRefusal } from '@/domain/refusal';
import type { Shop, ShopChanges } from '@/domain/schemas/shop';
import { cacheStorage } from '@/services/cache-storage';
import { usePreferences } from '@/services/preferences';
import { cache, POLL_MS } from './cache';
import { productsQuery, servicesQuery } from './catalogue';
import { type BodyOf, itemsOf, read, type Send } from './server';
import { staffQuery } from './staff';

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
      await cacheStorage.clear();
    }
    return shop;
  },
});

export const regionsQuery = queryOptions({
  queryKey: ['regions'],
  staleTime: 'static',
  queryFn: () => read(shopApi.regions),
});

export const newcomersQuery = queryOptions({
  queryKey: ['newcomers'],
  queryFn: () => read(shopApi.newcomers).then(itemsOf),
});

export function cacheShop(shop: Shop) {
  void cache.cancelQueries(shopQuery);
  cache.setQueryData(shopQuery.queryKey, shop);
}

export const shopWrites = (send: Send) => ({
  async setUp(body: BodyOf<typeof shopApi.create>) {
    cacheShop(await send(shopApi.create, { body }));
    return cache.fetchQuery({ ...staffQuery, staleTime: 0 });
  },
  async update(body: ShopChanges) {
    cacheShop(await send(shopApi.update, { body }));
    if (body.currency)
      await Promise.all([cache.invalidateQueries(servicesQuery), cache.invalidateQueries(productsQuery)]);
  },
  setLogo: (image: string | null) => send(shopApi.setLogo, { body: { image } }).then(cacheShop),
  rotateJoinToken: (block: string[]) => send(shopApi.rotateJoinToken, { body: { block } }).then(cacheShop),
});

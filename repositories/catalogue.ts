import { queryOptions } from '@tanstack/react-query';
import { productsApi, servicesApi } from '@/domain/endpoints/catalogue';
import { upsert, withoutId } from '@/domain/lists';
import { isService, type Item } from '@/domain/schemas/catalogue';
import { byName } from '@/domain/search';
import { editCached, PERSISTED } from './cache';
import { type BodyOf, itemsOf, read, type Send } from './server';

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

export function cacheItem(item: Item) {
  if (isService(item)) editCached(servicesQuery, (items) => byName(upsert(items, item)));
  else editCached(productsQuery, (items) => byName(upsert(items, item)));
}

export type ItemChanges = BodyOf<typeof servicesApi.update> & BodyOf<typeof productsApi.update>;
const apiOf = (item: Item) => (isService(item) ? servicesApi : productsApi);

export const catalogueWrites = (send: Send) => ({
  addService: (body: BodyOf<typeof servicesApi.create>) => send(servicesApi.create, { body }).then(cacheItem),
  addProduct: (body: BodyOf<typeof productsApi.create>) => send(productsApi.create, { body }).then(cacheItem),
  update: (item: Item, body: ItemChanges) =>
    send(apiOf(item).update, { params: { id: item.id }, body }).then(cacheItem),
  async remove(item: Item) {
    const { outcome } = await send(apiOf(item).remove, { params: { id: item.id } });
    if (outcome === 'archived') cacheItem({ ...item, archived: true });
    else if (isService(item)) editCached(servicesQuery, (items) => withoutId(items, item.id));
    else editCached(productsQuery, (items) => withoutId(items, item.id));
    return outcome;
  },
});

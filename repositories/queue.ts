import type { QueryKey } from '@tanstack/react-query';
import { dayOf } from '@/domain/calendar';
import type { WriteReply } from '@/domain/endpoints/write-reply';
import { upsert } from '@/domain/lists';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Product } from '@/domain/schemas/catalogue';
import type { Purchase } from '@/domain/schemas/purchase';
import { queueStorage } from '@/services/cache-storage';
import { createQueue } from '@/services/queue';
import { cache, saveCacheSoon } from './cache';
import { cacheMember } from './roster';
import { sendAsCounter } from './server';
import { checksQuery, diaryQuery, productsQuery, salesQuery, shopQuery } from './shop';

function patch<Item>(queryKey: QueryKey, change: (items: Item[]) => Item[]) {
  // A read that set off before the tap landed must not bring the old list back.
  void cache.cancelQueries({ queryKey });
  const held = cache.getQueryData<Item[]>(queryKey);
  if (held) cache.setQueryData(queryKey, change(held));
  else void cache.invalidateQueries({ queryKey });
}

function cacheReply({ member, booking, purchase, product }: Partial<WriteReply> & { product?: Product }) {
  const shop = cache.getQueryData(shopQuery.queryKey);
  if (!shop) return;
  if (member) cacheMember(member);
  if (product) patch<Product>(productsQuery.queryKey, (products) => upsert(products, product));
  if (purchase)
    patch<Purchase>(salesQuery(dayOf(shop, purchase.createdAt)).queryKey, (sales) => upsert(sales, purchase));
  if (purchase?.check) patch<Purchase>(checksQuery.queryKey, (sales) => upsert(sales, purchase));
  if (booking) {
    patch<DiaryEntry>(diaryQuery(dayOf(shop, booking.startAt)).queryKey, (entries) =>
      entries.map((entry) => (entry.id === booking.id ? { ...entry, ...booking } : entry)),
    );
  }
}

/** The queue sends with the token that it was opened under, so a shop's taps can never go to another. */
export const openQueue = (shopId: string, token: string | null) =>
  createQueue({
    shopId,
    storage: queueStorage,
    send: ({ call, key, staffId }) => sendAsCounter(call, { token, key, staffId }) as Promise<WriteReply>,
    cacheReply,
    whenPersisted: saveCacheSoon,
  });
